import { readFileSync } from 'node:fs';
import { expect, test, type Page } from '@playwright/test';
import { drawRow, expectRows } from './support/inkRows';
import {
  addDocument,
  addFolder,
  editorReady,
  newDocument,
  submitNewDocument,
  titles,
} from './support/notebook';
import { backUp, outcome, restore } from './support/yourData';
import { storedBytes, tap } from './support/recovery';

async function erase(page: Page) {
  await page.getByTestId('data-erase').click();
  await page.getByTestId('confirm-accept').click();
}

test('Back up stays in place while the facts above it arrive', async ({ page }) => {
  await page.addInitScript(() => {
    const answer = new Promise((resolve) => (window.answer = resolve));
    navigator.storage.persist = () => answer;
  });
  await page.goto('/settings');
  await page.getByTestId('data-backup').hover();
  await page.evaluate(() => document.fonts.ready);
  const before = await page.getByTestId('data-backup').boundingBox();
  await page.evaluate(() => window.answer(false));
  await expect(page.getByTestId('data-keeping')).toContainText('has not granted');
  await expect(page.getByTestId('data-size')).toBeVisible();
  expect(await page.getByTestId('data-backup').boundingBox()).toEqual(before);
});

test('a backup brings back folders, ink and thumbnails after everything is erased', async ({
  page,
}) => {
  await page.goto('/write');
  await addFolder(page, 'History');
  await newDocument(page, 'Rome', { folder: 'History' });
  await drawRow(page, 3);
  await page.getByTestId('editor-back').click();
  await page.getByTestId('library-only-copy').click();
  await expect(page.getByTestId('data-size')).toHaveText(/^1 document · \d+ kB used$/);
  await expect(page.getByTestId('data-keeping')).toContainText('granted persistent storage');
  const backup = await backUp(page);

  await erase(page);
  await expect(outcome(page)).toHaveText('Everything was erased.');
  await expect(page.getByTestId('data-size')).toHaveText('No documents · 0 kB used');
  expect([await storedBytes(page), await page.evaluate(() => localStorage.length)]).toEqual([
    '',
    0,
  ]);

  await restore(page, backup);
  await expect(outcome(page)).toHaveText('Restored 1 document. Restored 1 folder.');
  await restore(page, backup);
  await expect(outcome(page)).toContainText('already in your library');
  await page.goto('/write');
  await page.getByTestId('folder-chip').click();
  await expect(page.locator('[data-testid=document-card] img')).toHaveJSProperty(
    'naturalWidth',
    408,
  );
  await page.getByTestId('document-card').click();
  await expectRows(page, [3]);
});

test('a wrong file is refused with its cause, and a format-1 one restores even if cut', async ({
  page,
}) => {
  const backup = readFileSync('__tests__/fixtures/format-1/library.essaybackup');
  await page.goto('/settings');
  await restore(page, Buffer.from('%PDF-1.7'));
  await expect(outcome(page)).toContainText('isn’t an Essay Notebook backup');
  expect(await storedBytes(page)).toBe('');
  await restore(page, backup.subarray(0, -9));
  await expect(outcome(page)).toHaveText(
    /^Restored 2 documents\. Restored 1 folder\. .*cut off\.\sIt may have held other documents/,
  );
  await restore(page, backup);
  await expect(outcome(page)).toContainText('already in your library');
});

test('deleting a document for good leaves neither its title nor its picture in storage', async ({
  page,
}) => {
  await page.goto('/write');
  await addDocument(page, 'Private diary');
  await expect.poll(() => storedBytes(page)).toContain('"png"');
  await page.getByTestId('document-actions').click();
  await page.getByTestId('document-delete').click();
  await page.getByTestId('confirm-accept').click();
  await tap(page, 'library-deleted', 'deleted-for-good', 'confirm-accept');
  await expect(page.getByTestId('toast')).toHaveText('Deleted for good');
  expect(await storedBytes(page)).not.toMatch(/Private diary|"png"/);
});

test('two windows see each other’s documents, and only one at a time writes in each', async ({
  page,
  context,
}) => {
  const other = await context.newPage();
  await other.goto('/write');
  await page.bringToFront();
  await newDocument(page, 'Shared');
  await drawRow(page, 0);

  await other.bringToFront();
  await expect(titles(other)).toHaveText(['Shared']);
  await other.getByTestId('document-card').click();
  await expect(other.getByText('open in another window')).toBeVisible();
  const third = await context.newPage();
  await third.goto('/settings');
  await erase(third);
  await expect(outcome(third)).toContainText('nothing was erased');

  await page.bringToFront();
  await page.getByTestId('editor-back').click();
  await other.bringToFront();
  await other.getByTestId('unavailable-retry').click();
  await editorReady(other);
  await drawRow(other, 1);
  await other.getByTestId('editor-back').click();
  await page.bringToFront();
  await page.getByTestId('document-card').click();
  await expectRows(page, [0, 1]);
});

test('over quota, work stays in memory, guards the window, and is saved when room returns', async ({
  page,
  context,
  baseURL,
}) => {
  const session = await context.newCDPSession(page);
  await page.goto('/write');
  await session.send('Storage.overrideQuotaForOrigin', { origin: baseURL, quotaSize: 1 });
  await submitNewDocument(page, 'No room');
  await editorReady(page);
  await drawRow(page, 2);
  const notice = page.getByTestId('saving-notice').filter({ visible: true });
  await expect(notice).toContainText(/Saving failed — your work is kept in memory.*Free up space/);

  await page.getByTestId('editor-back').click();
  await expect(notice).toBeVisible();
  const warning = page.waitForEvent('dialog');
  await page.close({ runBeforeUnload: true });
  await (await warning).dismiss();
  await page.getByTestId('document-card').click();
  await expectRows(page, [2]);

  await session.send('Storage.overrideQuotaForOrigin', { origin: baseURL });
  await expect(notice).toBeHidden({ timeout: 30_000 });
  await page.reload();
  await expectRows(page, [2]);
});
