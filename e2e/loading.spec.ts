import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from '@playwright/test';
import { newDocument } from './support/notebook';

test('the notebook opens without the book, and outlives a failure to load it', async ({ page }) => {
  const scripts = [];
  page.on(
    'response',
    (response) => response.url().endsWith('.js') && scripts.push(response.text()),
  );
  await newDocument(page);
  const loaded = (await Promise.all(scripts)).join();
  expect(['editor-canvas', 'compare-contrast'].map((text) => loaded.includes(text))).toEqual([
    true,
    false,
  ]);

  await page.route('**/bookParts-*.js', (route) => route.abort(), { times: 1 });
  await page.getByTestId('editor-structure').click();
  await expect(page.getByTestId('lookup-retry')).toBeVisible();
  await expect(page.getByTestId('editor-canvas')).toBeVisible();
  await page.getByTestId('lookup-retry').click();
  await expect(page.getByTestId('panel-kind-compare-contrast')).toBeVisible();
});

test('no script holds the libraries that only a device needs, or all of Zod', () => {
  const folder = 'dist/_expo/static/js/web';
  const code = readdirSync(folder)
    .map((name) => readFileSync(join(folder, name), 'utf8'))
    .join();
  const marks = [
    'editor-canvas',
    '[Reanimated]',
    '[Worklets]',
    'PanGestureHandler',
    'toJSONSchema',
  ];
  expect(marks.filter((mark) => code.includes(mark))).toEqual(['editor-canvas']);
});

test('the editor’s code runs while the Library rests, and puts nothing on the page', async ({
  page,
}) => {
  await page.addInitScript(() => {
    const { setAttribute } = Element.prototype;
    window.pagesMade = [];
    Element.prototype.setAttribute = function (name, value) {
      if (value === 'editor-canvas') window.pagesMade.push(this);
      setAttribute.call(this, name, value);
    };
    new MutationObserver(() => {
      window.pageShown ||= window.pagesMade.some((made) => made.isConnected);
    }).observe(document, { childList: true, subtree: true });
  });
  await page.goto('/write');
  await page.waitForFunction(() => window.pagesMade.length > 0);
  await page.getByTestId('library-search').fill('rivers');
  expect(await page.evaluate(() => window.pageShown)).toBe(false);
});
