import { expect, test } from '@playwright/test';
import {
  actionsFor,
  addDocument,
  addFolder,
  submitNewDocument,
  titles,
  typeAndLeave,
} from './support/notebook';

test.beforeEach(({ page }) => page.goto('/write'));

test('search ignores case and accents, and can be widened to all folders', async ({ page }) => {
  await addFolder(page, 'French');
  await addDocument(page, 'Café society', { folder: 'French' });
  await addDocument(page, 'Tea');
  await page.getByTestId('folder-unfiled').click();
  await page.getByTestId('library-search').fill('CAFE');
  await expect(page.getByText('No title or typed text here matches “CAFE”.')).toBeVisible();
  await page.getByTestId('library-search-all').click();
  await expect(titles(page)).toHaveText(['Café society']);
  await page.getByTestId('library-search-clear').click();
  await expect(titles(page)).toHaveCount(2);
});

test('search shows the matching line of typed text, and follows another window', async ({
  page,
  context,
}) => {
  await addDocument(page, 'Naïve art');
  await submitNewDocument(page, 'Rome');
  await typeAndLeave(page, 'First line.\nThe senate was naïve about <b>Caesar</b>.');
  await page.reload();
  await page.getByTestId('library-search').fill('NAIVE');
  await expect(titles(page)).toHaveText(['Naïve art', 'Rome']);
  await expect(page.getByTestId('document-match')).toHaveText(
    'The senate was naïve about <b>Caesar</b>.',
  );
  await expect(page.getByTestId('matched-words')).toHaveText('naïve');

  await page.getByTestId('library-search').fill('rousseau');
  await expect(page.getByTestId('empty-state')).toBeVisible();
  const other = await context.newPage();
  await other.goto('/write');
  await other.getByTestId('document-card').filter({ hasText: 'Naïve art' }).click();
  await typeAndLeave(other, 'Henri Rousseau');
  await expect(page.getByTestId('document-match')).toHaveText('Henri Rousseau');
});

test('the sort order is remembered', async ({ page }) => {
  for (const title of ['Draft 2', 'apple', 'Draft 10']) await addDocument(page, title);
  await expect(titles(page)).toHaveText(['Draft 10', 'apple', 'Draft 2']);
  await page.getByTestId('library-sort').click();
  await page.getByTestId('sort-title').click();
  await page.reload();
  await expect(titles(page)).toHaveText(['apple', 'Draft 2', 'Draft 10']);
});

test('a card is dated by its writing, and a wrong clock does not keep it on top', async ({
  page,
}) => {
  const launchOn = async (day: string) => {
    await page.clock.setSystemTime(`${day}T12:00`);
    await page.reload();
  };
  await launchOn('2099-06-01');
  await addDocument(page, 'Wrong');
  await launchOn('2027-03-01');
  await addDocument(page, 'Moved');
  await launchOn('2027-03-02');
  await addDocument(page, 'Latest');
  await launchOn('2027-03-03');
  await addFolder(page, 'Art');
  await actionsFor(page, 'Moved');
  await page.getByTestId('document-move').click();
  await page.getByTestId('move-target').last().click();
  await expect(page.getByTestId('toast')).toHaveText('Moved to Art');
  const cards = page.getByTestId('document-card');
  await expect(cards).toHaveText(['LatestMar 2, 2027', 'MovedMar 1, 2027', 'WrongMar 1, 2027']);

  await cards.last().click();
  await typeAndLeave(page, 'Again');
  await expect(cards.first()).toHaveText('WrongMar 3, 2027');
});

test('a search or a new order starts at the top', async ({ page }) => {
  for (const count of [1, 2, 3, 4, 5]) await addDocument(page, `Draft ${count}`);
  const grid = page.getByTestId('library-grid');
  const wideGrid = await grid.elementHandle();
  await page.setViewportSize({ width: 390, height: 500 });
  // Fewer columns make a new list, and it is that one which must be scrolled.
  await wideGrid.waitForElementState('hidden');
  const scrolled = () => grid.evaluate(({ scrollTop }) => scrollTop);
  const search = () => page.getByTestId('library-search').fill('draft');
  const sort = async () => {
    await page.getByTestId('library-sort').click();
    await page.getByTestId('sort-title').click();
  };
  for (const change of [search, sort]) {
    await grid.evaluate((scroller) => (scroller.scrollTop = 300));
    expect(await scrolled()).toBe(300);
    await change();
    await expect.poll(scrolled).toBe(0);
  }
});
