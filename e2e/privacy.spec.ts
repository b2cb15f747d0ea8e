import { readdirSync, readFileSync } from 'node:fs';
import { test as base, expect, type Page } from '@playwright/test';
import { watchForLeaks } from './support/leaks';
import { startServer } from './support/servers';
import { tour } from './support/tour';

const test = base.extend({
  seen: async ({ context, baseURL }, use) => use(await watchForLeaks(context, baseURL)),
  /** Stands for anyone who is not the app. */
  outsider: async ({}, use) => {
    const server = await startServer((_, response) => response.end());
    await use(server);
    server.stop();
  },
});
test.use({ serviceWorkers: 'allow' });

test('check 10: with sync off, no screen or action asks for more than the app’s own files', async ({
  page,
  context,
  seen,
}) => {
  test.slow();
  await page.goto('/');
  await tour(page);
  expect(seen.leaks).toEqual([]);
  expect(seen.ownFiles).toContainEqual(expect.stringMatching(/Literata.*\.ttf$/));
  expect(await context.cookies()).toEqual([]);
  await expect(page).toHaveTitle('Essay Notebook');
});

test('every page of the build, the book’s included, carries the policy ahead of its content', () => {
  const pages = readdirSync('dist', { recursive: true }).filter((name) => name.endsWith('.html'));
  expect(pages).toContain('index.html');
  for (const name of pages) {
    const [start] = readFileSync(`dist/${name}`, 'utf8').split(/<(?:link|script|style|body)/);
    expect(start, name).toContain(`"Content-Security-Policy" content="default-src 'self';`);
  }
});

async function tryToLeak(page: Page, origin: string) {
  await page.goto('/');
  await page.evaluate(async (origin) => {
    new Image().src = `${origin}/image`;
    navigator.sendBeacon(`${origin}/beacon`, 'draft');
    new WebSocket(`${origin.replace('http', 'ws')}/socket`);
    await fetch(`${origin}/fetch`, { mode: 'no-cors' }).catch(() => {});
  }, origin);
}
const WAYS_OUT = ['/image', '/beacon', '/socket', '/fetch'];
const eachWayOut = (start: string) =>
  expect.arrayContaining(WAYS_OUT.map((path) => expect.stringMatching(`^${start}.*${path}$`)));

test.describe('check 10 can fail', () => {
  test('on attempts that the policy stops', async ({ page, seen, outsider }) => {
    await tryToLeak(page, outsider.origin);
    await expect.poll(() => seen.leaks).toEqual(eachWayOut('blocked'));
    expect(outsider.asked).toEqual([]);
  });

  test('on writing sent to the app’s own host', async ({ page, seen, baseURL }) => {
    await page.goto('/');
    await page.evaluate(async () => {
      await fetch('/manifest.json?draft');
      await fetch('/manifest.json', { method: 'POST', body: 'draft' });
      await fetch('/draft');
    });
    expect(seen.leaks).toEqual(
      expect.arrayContaining([
        `GET ${baseURL}/manifest.json?draft`,
        `POST ${baseURL}/manifest.json`,
        `GET ${baseURL}/draft`,
      ]),
    );
  });

  test.describe('with no policy', () => {
    test.use({ bypassCSP: true });

    test('on requests that get out', async ({ page, seen, outsider }) => {
      await tryToLeak(page, outsider.origin);
      await expect.poll(() => outsider.asked).toEqual(expect.arrayContaining(WAYS_OUT));
      await expect.poll(() => seen.leaks).toEqual(eachWayOut('(GET|POST|socket)'));
    });
  });
});
