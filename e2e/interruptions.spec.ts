import { expect, test, type Page } from '@playwright/test';
import { findBrowser } from '../scripts/findBrowser';
import { handsOn, line } from './support/hands';
import { drawRow, expectRows } from './support/inkRows';
import { newDocument } from './support/notebook';

/** As Safari shows its keyboard: the page keeps its size, and is panned under a shorter viewport. */
const showKeyboard = (page: Page, room: { pageTop: number; height: number }) =>
  page.evaluate((sizes) => {
    for (const [name, value] of Object.entries(sizes))
      Object.defineProperty(visualViewport, name, { value, configurable: true });
    visualViewport.dispatchEvent(new Event('resize'));
  }, room);

const expectWithin = (page: Page, testID: string, { pageTop, height }) =>
  expect(async () => {
    const box = await page.getByTestId(testID).boundingBox();
    expect(box.y).toBeGreaterThanOrEqual(pageTop);
    expect(box.y + box.height).toBeLessThanOrEqual(pageTop + height);
  }).toPass({ timeout: 10_000 });

test('Safari’s keyboard covers neither the line being typed nor the toolbar', async ({ page }) => {
  await newDocument(page);
  const whole = await page.getByTestId('editor-canvas').boundingBox();
  await page.getByTestId('editor-keyboard').click();
  await page.touchscreen.tap(200, 1150);
  await page.getByTestId('text-field').fill('Low on the page');
  const room = { pageTop: 120, height: 800 };
  await showKeyboard(page, room);
  await expectWithin(page, 'text-field', room);
  await expectWithin(page, 'editor-back', room);

  await showKeyboard(page, { pageTop: 0, height: 1366 });
  await expect.poll(() => page.getByTestId('editor-canvas').boundingBox()).toEqual(whole);
});

test('Safari’s keyboard does not cover a dialog’s field', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 844 });
  await page.goto('/write');
  await page.getByTestId('library-new').click();
  await page.getByTestId('new-title').focus();
  const room = { pageTop: 0, height: 400 };
  await showKeyboard(page, room);
  await expectWithin(page, 'new-title', room);
});

test('touches on the page are kept from Scribble, and those in the field are not', async ({
  page,
}) => {
  await newDocument(page);
  const canceled = await page.evaluateHandle(() => {
    const seen = {};
    for (const type of ['touchstart', 'touchmove'])
      addEventListener(type, (event) => (seen[type] = event.defaultPrevented));
    return seen;
  });
  await (await handsOn(page)).fingers.sweep(line({ x: 200, y: 800 }, { x: 400, y: 800 }));
  expect(await canceled.jsonValue()).toEqual({ touchstart: true, touchmove: true });

  await page.getByTestId('editor-keyboard').click();
  await page.touchscreen.tap(200, 400);
  await page.getByTestId('text-field').tap();
  expect((await canceled.jsonValue()).touchstart).toBe(false);
});

test('the page repaints by itself when the browser loses its graphics memory', async ({
  playwright,
}) => {
  // A browser of its own, since one that has crashed a few times draws differently.
  const browser = await playwright.chromium.launch({ executablePath: findBrowser() });
  try {
    const page = await browser.newPage();
    await newDocument(page);
    await drawRow(page, 3);
    await expectRows(page, [3]);
    const restored = await page.evaluateHandle(() => {
      const context = document.createElement('canvas').getContext('2d');
      context.fillRect(0, 0, 1, 1);
      return {
        context,
        event: new Promise((resolve) => (context.canvas.oncontextrestored = resolve)),
      };
    });
    await (await browser.newBrowserCDPSession()).send('Browser.crashGpuProcess');
    await restored.evaluate(({ event }) => event);
    await expectRows(page, [3]);
    await drawRow(page, 5);
    await expectRows(page, [3, 5]);
  } finally {
    await browser.close();
  }
});
