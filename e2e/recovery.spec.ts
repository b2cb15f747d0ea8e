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
import { openBlock, retype, spoilWords, storedBytes, tap } from './support/recovery';

const DAY = 86_400_000;
const DELETE = ['document-actions', 'document-delete', 'confirm-accept'];

/** Writes a document in one sitting for each text, and ends in the Library. */
async function writeInSittings(page: Page, title: string, [first, ...later]: string[]) {
  await newDocument(page, title);
  await retype(page, first);
  for (const text of later) {
    await tap(page, 'editor-back', 'document-card');
    await retype(page, text);
  }
  await tap(page, 'editor-back');
  await expect(page.getByTestId('document-thumbnail')).toBeVisible();
}

test('a deletion is undone from its toast, or restored to its folder after a restart', async ({
  page,
}) => {
  await page.goto('/write');
  await addFolder(page, 'History');
  await submitNewDocument(page, 'Rome', { folder: 'History' });
  await drawRow(page, 3);
  await tap(page, 'editor-back', ...DELETE);
  await expect(titles(page)).toHaveCount(0);
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(titles(page)).toHaveText(['Rome']);

  await tap(page, ...DELETE, 'library-deleted');
  await expect(page.getByTestId('deleted-item')).toContainText('History · 30 days left');
  await page.clock.setSystemTime(Date.now() + 400 * DAY);
  await page.reload();
  await expect(page.getByTestId('deleted-item')).toContainText('29 days left');
  await tap(page, 'deleted-restore');
  await expect(page.getByTestId('toast')).toHaveText('Restored “Rome” to History');
  await tap(page, 'deleted-back', 'folder-chip', 'document-card');
  await expectRows(page, [3]);
});

test('with no room, it says what Recently deleted holds, and deleting that for good leaves nothing', async ({
  page,
  context,
  baseURL,
}) => {
  await writeInSittings(page, 'Private diary', ['A secret', 'Another secret']);
  await tap(page, ...DELETE);
  await expect(titles(page)).toHaveCount(0);
  // So that every write fails from here on, however small.
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
  });
  const session = await context.newCDPSession(page);
  await session.send('Storage.overrideQuotaForOrigin', { origin: baseURL, quotaSize: 1 });
  await addDocument(page, 'No room');
  await expect(page.getByTestId('saving-notice')).toContainText(/Recently deleted holds \d+ kB/);
  await tap(page, 'library-deleted', 'deleted-all', 'confirm-accept');
  await expect(page.getByTestId('toast')).toHaveText('Deleted for good');
  expect(await storedBytes(page)).not.toMatch(/Private diary|secret|"png"|"piece"/);
});

test('a long unbroken name keeps its toast, and Undo, on a phone’s screen', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 700 });
  await page.goto('/write');
  await addDocument(page, 'W'.repeat(120));
  await tap(page, ...DELETE);
  const toast = page.getByTestId('toast');
  for (const part of [toast, toast.getByText('Deleted'), toast.getByRole('button')])
    await expect(part).toBeInViewport({ ratio: 1 });
  await tap(page, 'library-deleted');
  await expect(page.getByTestId('deleted-title')).toBeInViewport({ ratio: 1 });
});

test('an earlier version is previewed, and opens as a copy', async ({ page }) => {
  await writeInSittings(page, 'Rome', ['First draft', 'Second draft', 'Third draft']);
  await tap(page, 'document-actions', 'document-versions');
  const sheet = page.getByTestId('version-sheet');
  await expect(page.getByTestId('version-choice')).toHaveCount(2);
  await expect(sheet).toHaveAccessibleName(/Second draft/);
  await page.getByTestId('version-choice').last().click();
  await expect(sheet).toHaveAccessibleName(/First draft/);
  await expect(sheet.locator('img')).toHaveAttribute('src', /^data:image\/png/);
  await tap(page, 'version-open-copy');
  await expect(await openBlock(page)).toHaveValue('First draft');
  await tap(page, 'editor-back');
  await expect(titles(page)).toHaveText(['Rome (earlier version)', 'Rome']);
});

test('the notice of damage offers the last earlier version', async ({ page }) => {
  await writeInSittings(page, 'Rome', ['The thesis', 'The thesis, revised']);
  await spoilWords(page, 'The thesis');
  await tap(page, 'document-card');
  await expect(page.getByTestId('damage-notice')).toBeVisible();
  await tap(page, 'damage-version', 'version-open-copy');
  await expect(await openBlock(page)).toHaveValue('The thesis');
});

test('a document that cannot be read can be deleted', async ({ page }) => {
  await writeInSittings(page, 'Rome', ['The thesis']);
  await page.evaluate(() => {
    const { getAll } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.getAll = function (...given) {
      if (this.name === 'chunks') throw new DOMException('Data lost', 'NotReadableError');
      return getAll.apply(this, given);
    };
  });
  await tap(page, 'document-card', 'unavailable-delete', 'confirm-accept');
  await expect(titles(page)).toHaveCount(0);
  await tap(page, 'library-deleted', 'deleted-for-good', 'confirm-accept');
  await expect(page.getByTestId('toast')).toHaveText('Deleted for good');
  await page.reload();
  expect(await storedBytes(page)).not.toMatch(/Rome|thesis/);
});

const MISHAPS = {
  async 'clears the site’s storage'(page: Page) {
    const session = await page.context().newCDPSession(page);
    const { origin } = new URL(page.url());
    await session.send('Storage.clearDataForOrigin', { origin, storageTypes: 'all' });
  },
  async 'clears it in the middle of a write'(page: Page) {
    // Chromium often never answers such a write. This one is made to go unanswered.
    await page.evaluate(() => {
      const { addEventListener } = EventTarget.prototype;
      IDBTransaction.prototype.addEventListener = function (...given) {
        if (this.mode === 'readwrite') globalThis.unanswered ??= this;
        if (this !== globalThis.unanswered) addEventListener.apply(this, given);
      };
    });
    await page.keyboard.type('x');
    await page.keyboard.press('Backspace');
    await MISHAPS['clears the site’s storage'](page);
  },
  'deletes the database': (page: Page) =>
    page.evaluate(
      () =>
        new Promise((done) => (indexedDB.deleteDatabase('library').onsuccess = () => done(null))),
    ),
  'closes the database with no word': (page: Page) =>
    page.evaluate(() => globalThis.connection.close()),
};

for (const [mishap, strike] of Object.entries(MISHAPS)) {
  test(`an open document stays whole, and is backed up, when the browser ${mishap}`, async ({
    page,
  }) => {
    await page.addInitScript(() => {
      const { transaction } = IDBDatabase.prototype;
      IDBDatabase.prototype.transaction = function (...given) {
        globalThis.connection = this;
        return transaction.apply(this, given);
      };
    });
    await newDocument(page, 'Rome');
    const url = page.url();
    await retype(page, 'Before the mishap');
    await expect.poll(() => storedBytes(page)).toContain('Before the mishap');
    await strike(page);
    await page.keyboard.type(', and after');
    await tap(page, 'editor-back', 'library-only-copy');
    const [download] = await Promise.all([page.waitForEvent('download'), tap(page, 'data-backup')]);
    expect(readFileSync(await download.path(), 'latin1')).toContain('Before the mishap, and after');

    await page.goto(url);
    await editorReady(page);
    await expect(page.getByTestId('damage-notice')).toBeHidden();
    await expect(await openBlock(page)).toHaveValue('Before the mishap, and after');
  });
}
