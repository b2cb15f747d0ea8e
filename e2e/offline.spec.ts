import { cpSync, readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test as base, chromium, expect, type Page } from '@playwright/test';
import handler from 'serve-handler';
import { buildWorker } from '../scripts/buildWorker';
import { handsOn, line } from './support/hands';
import { watchForLeaks } from './support/leaks';
import { editorReady, newDocument } from './support/notebook';
import { startServer } from './support/servers';
import { tour } from './support/tour';

const test = base.extend({
  /** A copy of the build, on a static server with no rewrites that the test may stop. */
  site: async ({}, use, testInfo) => {
    const root = testInfo.outputPath('site');
    cpSync('dist', root, { recursive: true });
    const server = await startServer((request, response) => {
      void handler(request, response, { public: root });
    });
    await use({ ...server, root });
    server.stop();
    rmSync(root, { recursive: true });
  },
  baseURL: ({ site }, use) => use(site.origin),
});
test.use({ serviceWorkers: 'allow' });

const cached = (page: Page) =>
  page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');

/** Replaces the site as a deployment would: every script has a new name, and the old are gone. */
async function deployNewVersion(root: string) {
  const scripts = join(root, '_expo/static/js/web');
  const renamed = (text: string) => text.replace(/-[0-9a-f]{32}\.js/g, '-next$&');
  const rewrite = (path: string) => writeFileSync(path, renamed(readFileSync(path, 'utf8')));
  rewrite(join(root, 'index.html'));
  for (const name of readdirSync(scripts)) {
    rewrite(join(scripts, name));
    renameSync(join(scripts, name), join(scripts, renamed(name)));
  }
  await buildWorker(root);
}
const runsNewVersion = (page: Page) =>
  page.evaluate(() => [...document.scripts].some(({ src }) => src.includes('-next-')));

test('after one visit to Home, every screen and action works with no server', async ({
  page,
  context,
  site,
}) => {
  test.slow();
  const seen = await watchForLeaks(context, site.origin);
  const failed = [];
  await page.goto('/');
  await cached(page);
  site.stop();
  await context.setOffline(true);
  context.on('requestfailed', (request) => failed.push(request.url()));

  await page.reload();
  await tour(page);
  await newDocument(page);
  await page.reload();
  await editorReady(page);
  expect(failed).toEqual([]);
  expect(seen.leaks).toEqual([]);
});

test('an update waits until the writer has closed the app', async ({ page, context, site }) => {
  test.slow();
  await newDocument(page, 'Under way');
  await cached(page);
  const address = page.url();
  const { pen } = await handsOn(page);
  const stroke = line({ x: 200, y: 300 }, { x: 600, y: 400 });
  await pen.down(stroke[0]);

  await deployNewVersion(site.root);
  await page.evaluate(async () => {
    window.registration = await navigator.serviceWorker.ready;
    await window.registration.update();
  });
  await page.waitForFunction(() => window.registration.waiting);
  for (const spot of stroke) await pen.move(spot);
  await pen.up(stroke.at(-1));
  await expect(page.getByTestId('editor-undo')).toBeEnabled();
  // The exporter is a chunk that this window has yet to load, and that the server no longer has.
  await Promise.all([page.waitForEvent('download'), page.getByTestId('editor-export').click()]);
  expect(await page.evaluate(() => window.registration.waiting.state)).toBe('installed');
  expect(await runsNewVersion(page)).toBe(false);

  await page.close();
  site.stop();
  // A window that opens before the browser has swapped workers would hold the old one in place.
  await expect(async () => {
    const reopened = await context.newPage();
    try {
      await reopened.goto(address);
      await expect(reopened.getByTestId('editor-title')).toHaveText('Under way');
      expect(await runsNewVersion(reopened)).toBe(true);
    } finally {
      await reopened.close();
    }
  }).toPass({ timeout: 60_000 });
});

test('the browser offers to install the app', async ({ site, launchOptions }, testInfo) => {
  // Only a lasting profile can install: the usual test context counts as a private window.
  const context = await chromium.launchPersistentContext(testInfo.outputPath('profile'), {
    ...launchOptions,
    channel: 'chromium',
  });
  const page = await context.newPage();
  await page.goto(site.origin);
  await cached(page);
  const session = await context.newCDPSession(page);
  const { errors, url } = await session.send('Page.getAppManifest');
  const { installabilityErrors } = await session.send('Page.getInstallabilityErrors');
  await context.close();
  expect(url).toBe(`${site.origin}/manifest.json`);
  expect([...errors, ...installabilityErrors]).toEqual([]);
});

test.describe('with no worker', () => {
  test.use({ serviceWorkers: 'block' });

  test('a static server answers every fixed route, and 404.html opens a document', async ({
    page,
  }) => {
    for (const [route, shown] of [
      ['/learn', 'chapter-card'],
      ['/learn/argumentative', 'structure-diagram'],
      ['/settings', 'settings-sync'],
      ['/write', 'library-new'],
      ['/write/', 'library-new'],
    ]) {
      expect((await page.goto(route)).status(), route).toBe(200);
      await expect(page.getByTestId(shown).first()).toBeVisible();
    }
    await newDocument(page);
    expect((await page.reload()).status()).toBe(404);
    await editorReady(page);
  });

  test('the page never scrolls, bounces or swipes under the editor', async ({ page }) => {
    await newDocument(page);
    await expect(page.locator('html')).toHaveCSS('overscroll-behavior', 'none');
    const { fingers } = await handsOn(page);
    await fingers.sweep(line({ x: 30, y: 300 }, { x: 900, y: 320 }));
    await fingers.sweep(line({ x: 500, y: 1200 }, { x: 500, y: 200 }));
    expect(await page.evaluate(() => [scrollX, scrollY, visualViewport.scale])).toEqual([0, 0, 1]);
    await expect(page.getByTestId('editor-canvas')).toBeVisible();
  });
});
