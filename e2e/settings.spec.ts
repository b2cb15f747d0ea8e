import { expect, test, type Page } from '@playwright/test';
import { addDocument } from './support/notebook';

const tipRecords = (page: Page) =>
  page.evaluate(() => JSON.parse(localStorage.getItem('tips') ?? '{}').state?.records ?? []);

async function chooseTip(page: Page) {
  await page.goto('/settings');
  await page.getByTestId('settings-tip').click();
  await expect(page.getByTestId('tip-tier')).toHaveCount(3);
  await page.getByTestId('tip-tier').first().click();
  await expect(page.getByText('No money is charged.')).toBeVisible();
}

test('check 11: sync with no cloud account says so and leaves documents intact', async ({
  page,
}) => {
  await page.goto('/write');
  await addDocument(page, 'Mine');
  await page.getByTestId('library-only-copy').click();
  await expect(page.getByTestId('settings-sync')).not.toBeChecked();
  await expect(page.getByTestId('sync-status')).toHaveText('Off');

  await page.getByTestId('settings-sync').click();
  await expect(page.getByTestId('sync-status')).toHaveText('Cloud account unavailable');
  await page.goto('/write');
  await expect(page.getByTestId('document-title')).toHaveText(['Mine']);

  await page.getByTestId('library-only-copy').click();
  await expect(page.getByTestId('sync-status')).toHaveText('Cloud account unavailable');
  await page.getByTestId('settings-sync').click();
  await expect(page.getByTestId('sync-status')).toHaveText('Off');
  await page.getByTestId('settings-back').click();
  await expect(page.getByTestId('document-title')).toHaveText(['Mine']);
});

test('check 12: a cancelled tip stores nothing and locks nothing', async ({ page }) => {
  await chooseTip(page);
  await page.getByTestId('tip-cancel').click();
  // Closing the sheet in the middle of a purchase cancels it too.
  await page.getByTestId('tip-tier').last().click();
  await page.getByTestId('sheet-close').click();
  await page.getByTestId('settings-tip').click();
  await expect(page.getByTestId('tip-tier')).toHaveCount(3);
  expect(await tipRecords(page)).toEqual([]);

  await page.goto('/write');
  await addDocument(page, 'Still free');
  await expect(page.getByTestId('document-title')).toHaveText(['Still free']);
});

test('a failed tip says so, and only a purchase is recorded and thanked', async ({ page }) => {
  await chooseTip(page);
  await page.getByTestId('tip-fail').click();
  await expect(page.getByTestId('tip-failed')).toBeVisible();
  expect(await tipRecords(page)).toEqual([]);

  await page.getByTestId('tip-tier').first().click();
  await page.getByTestId('tip-purchase').click();
  await expect(page.getByTestId('tip-thanks')).toBeVisible();
  await page.reload();
  await expect(page.getByTestId('tip-remembered')).toBeVisible();
  expect(await tipRecords(page)).toMatchObject([{ productId: 'tip.small' }]);
});

test('the default paper is preselected in the New document sheet', async ({ page }) => {
  await page.goto('/settings');
  await page.getByTestId('settings-paper').click();
  await page.getByTestId('settings-paper-grid').click();
  await page.goto('/write');
  await page.getByTestId('library-new').click();
  await expect(page.getByTestId('new-paper')).toHaveAccessibleName('Paper: Grid');
  await expect(page.getByTestId('new-color-black')).toBeChecked();
});

test('About opens the book at this build’s own address', async ({ page }) => {
  await page.goto('/settings');
  await expect(page.getByText('The book is also on the web')).toBeVisible();
  const opening = page.context().waitForEvent('page');
  await page.getByTestId('settings-book').click();
  await expect(await opening).toHaveURL(/^http:\/\/127\.0\.0\.1:\d+\/book\/?$/);
});

test('Settings, opened by its address, goes back to Home', async ({ page }) => {
  await page.goto('/settings');
  await page.getByTestId('settings-back').click();
  await expect(page.getByTestId('home-write')).toBeVisible();
});

test('windows follow each other’s settings, and a stale one undoes none', async ({
  page,
  context,
}) => {
  await page.goto('/settings');
  await page.getByTestId('settings-sync').click();
  const [follower, stale] = [await context.newPage(), await context.newPage()];
  // As if it had been frozen when the news came.
  await stale.addInitScript(() =>
    addEventListener('storage', (event) => event.stopImmediatePropagation()),
  );
  for (const other of [follower, stale]) {
    await other.goto('/settings');
    await expect(other.getByTestId('settings-sync')).toBeChecked();
  }

  await page.getByTestId('settings-sync').click();
  await expect(follower.getByTestId('sync-status')).toHaveText('Off');
  await stale.getByTestId('settings-paper').click();
  await stale.getByTestId('settings-paper-grid').click();
  await expect(page.getByTestId('settings-paper')).toContainText('Grid');
  await stale.reload();
  for (const each of [page, follower, stale])
    await expect(each.getByTestId('sync-status')).toHaveText('Off');
});
