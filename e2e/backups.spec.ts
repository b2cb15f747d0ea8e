import { randomBytes, randomUUID } from 'node:crypto';
import { expect, test, type Page } from '@playwright/test';
import { add } from '../src/notebook/document/commands';
import { backupOfItems } from '../src/storage/backup/writeBackup';
import { newItem } from '../src/storage/format/item';
import { drawRow, expectRows } from './support/inkRows';
import {
  addDocument,
  editorReady,
  newDocument,
  submitNewDocument,
  titles,
} from './support/notebook';
import { backUp, outcome, restore } from './support/yourData';

const DAY = 24 * 60 * 60 * 1000;

const card = (page: Page, title: string) =>
  page.getByTestId('document-card').filter({ hasText: title });

/** A backup of typed essays, each with a last paragraph of `filler` bytes that do not compress. */
async function essays(count: number, filler = 3) {
  const entries = Array.from({ length: count }, (_, n) => {
    const look = { folderId: null, paper: 'ruled', pageColor: 'white' } as const;
    const item = newItem({ kind: 'document', title: `Essay ${n}`, createdAt: 1e12, ...look }, 1e12);
    const text = `Opening ${n}\nBody ${n}\n${randomBytes(filler).toString('base64').replace(/.{8}/g, '$& ')}`;
    item.draft.perform(
      add({ blocks: [{ id: 'b', x: 36, y: 48, width: 500, fontSize: 12, text }] }),
    );
    return { ...item, id: randomUUID(), sheetCount: item.draft.sheetCount, savedAs: null };
  });
  const library = { read: async (id) => entries.find((entry) => entry.id === id) };
  const progress = { report() {}, async pause() {} };
  const pieces = [];
  for await (const piece of backupOfItems(library as never, entries, progress, () => {}))
    pieces.push(piece);
  return Buffer.concat(pieces);
}

async function openSettings(page: Page) {
  await page.goto('/write');
  await page.getByTestId('library-only-copy').click();
}

async function limitQuota(page: Page, quotaSize: number) {
  const session = await page.context().newCDPSession(page);
  const { origin } = new URL(page.url());
  await session.send('Storage.overrideQuotaForOrigin', { origin, quotaSize });
  return () => session.send('Storage.overrideQuotaForOrigin', { origin });
}

/** Holds back a picked file's large reads, as a slow drive would, until the result is called. */
async function holdReads(page: Page) {
  await page.evaluate(() => {
    const released = new Promise((resolve) => addEventListener('release', resolve));
    const { arrayBuffer } = Blob.prototype;
    Blob.prototype.arrayBuffer = async function () {
      if (this.size > 100) {
        document.body.dataset.held = 'true';
        await released;
      }
      return arrayBuffer.call(this);
    };
  });
  return () => page.evaluate(() => dispatchEvent(new Event('release')));
}

test('a damaged, cut backup gives what can be read and names the rest; a good one mends it', async ({
  page,
}) => {
  const good = await essays(10);
  const bad = Buffer.from(good.subarray(0, good.indexOf('Opening 8')));
  bad[bad.indexOf('Body 4')] ^= 1;
  await openSettings(page);
  await restore(page, bad);
  await expect(outcome(page)).toHaveText(
    'Restored 7 documents. That backup is damaged or cut off. ' +
      'Only part of “Essay 4” could be read. It is in your library as a “damaged copy”. ' +
      '2 documents are missing from it: “Essay 8”, “Essay 9”.',
  );
  await backUp(page);
  await expect(outcome(page)).toContainText('“Essay 4 (damaged copy)” is damaged');

  await restore(page, Buffer.concat([good, Buffer.from('\r\n')]));
  await expect(outcome(page)).toHaveText('Restored 3 documents.');
  await page.getByTestId('settings-back').click();
  await expect(titles(page)).toHaveCount(11);
  await card(page, 'damaged copy').click();
  await expect(page.getByTestId('damage-notice')).toBeVisible();
});

test('an empty library has nothing to back up, and Erase is far from Restore', async ({ page }) => {
  const downloads = [];
  page.on('download', (download) => downloads.push(download));
  await page.goto('/settings');
  await page.getByTestId('data-backup').click();
  await expect(outcome(page)).toHaveText('There is nothing to back up yet.');
  await expect(page.getByTestId('data-last-backup')).toContainText('No backup');
  await expect(page.getByText('Recently deleted and earlier versions are left out')).toBeVisible();
  const top = async (testID: string) => (await page.getByTestId(testID).boundingBox()).y;
  expect((await top('data-erase')) - (await top('data-restore'))).toBeGreaterThan(300);
  expect(downloads).toEqual([]);
});

test('an editable copy, from the Library or the editor, opens on another device', async ({
  page,
  browser,
}) => {
  await page.goto('/write');
  await addDocument(page, 'Private');
  await newDocument(page, 'Rome: a/b');
  await drawRow(page, 3);
  const name = /^Rome a b\.essaybackup$/;
  await page.getByTestId('editor-settings').click();
  const fromEditor = await backUp(page, 'editor-send', name);
  await page.getByTestId('editor-back').click();
  await page.getByRole('button', { name: 'Actions for Rome' }).click();
  const fromLibrary = await backUp(page, 'document-send', name);
  expect(fromLibrary.includes('Private')).toBe(false);

  const friend = await browser.newPage();
  await openSettings(friend);
  await restore(friend, fromEditor);
  await expect(outcome(friend)).toHaveText('Restored 1 document.');
  await restore(friend, fromLibrary);
  await expect(outcome(friend)).toContainText('already in your library');
  await friend.getByTestId('settings-back').click();
  await card(friend, 'Rome: a/b').click();
  await editorReady(friend);
  await drawRow(friend, 1);
  await expectRows(friend, [1, 3]);
  await friend.close();
});

test('a backup names work that another window has failed to save', async ({ page, context }) => {
  await page.goto('/write');
  const makeRoom = await limitQuota(page, 1);
  await addDocument(page, 'Mine');
  await page.getByTestId('library-only-copy').click();
  const other = await context.newPage();
  await newDocument(other, 'Elsewhere');
  const notice = other.getByTestId('saving-notice').filter({ visible: true });
  await expect(notice).toBeVisible();

  await page.bringToFront();
  expect((await backUp(page)).includes('Mine')).toBe(true);
  await expect(outcome(page)).toContainText('“Elsewhere” has unsaved work in another window');
  await expect(outcome(page)).not.toContainText('Mine');
  await makeRoom();
  await expect(notice).toBeHidden({ timeout: 30_000 });
  expect((await backUp(page)).includes('Elsewhere')).toBe(true);
  await expect(outcome(page)).toContainText('Backup saved.');
});

test('a restore that runs out of room says so in the Library, and after a restart', async ({
  page,
}) => {
  const backup = await essays(120, 4000);
  const notice = page.getByTestId('library-outcome');
  await page.goto('/');
  const makeRoom = await limitQuota(page, backup.length / 2);
  await openSettings(page);
  const release = await holdReads(page);
  await restore(page, backup);
  await page.getByTestId('settings-back').click();
  await expect(page.getByTestId('library-progress')).toBeVisible();
  await release();
  await expect(notice).toContainText(/stopped after [1-9]\d* of 120 documents\. Free up space/);

  await page.reload();
  await expect(notice).toContainText('The last restore didn’t finish');
  await makeRoom();
  await page.getByTestId('library-only-copy').click();
  await restore(page, backup);
  await expect(outcome(page)).toHaveText(/^Restored \d+ documents\.$/, { timeout: 30_000 });
  await page.reload();
  await expect(page.getByTestId('data-size')).toContainText('120 documents');
  await expect(outcome(page)).toBeHidden();
});

test('a restore that a restart cuts short is reported until that is dismissed', async ({
  page,
}) => {
  const notice = page.getByTestId('library-outcome');
  await openSettings(page);
  await holdReads(page);
  await restore(page, await essays(2));
  await expect(page.locator('body')).toHaveAttribute('data-held');
  await page.reload();
  await expect(outcome(page)).toContainText('The last restore didn’t finish');
  await page.goto('/write');
  await expect(notice).toContainText('The last restore didn’t finish');
  await page.getByTestId('outcome-dismiss').click();
  await page.getByTestId('library-only-copy').click();
  await expect(page.getByTestId('data-size')).toHaveText('No documents · 0 kB used');
  await expect(outcome(page)).toBeHidden();
});

test('the Library tells how a restore ended, with long lists of names on request', async ({
  page,
}) => {
  const backup = await essays(30);
  async function restoreAndLeave(bytes: Buffer) {
    await openSettings(page);
    const release = await holdReads(page);
    await restore(page, bytes);
    await page.getByTestId('settings-back').click();
    await expect(page.getByTestId('library-progress')).toBeVisible();
    await release();
  }
  await restoreAndLeave(backup.subarray(0, backup.indexOf('Opening 5')));
  await expect(page.getByTestId('library-outcome')).toContainText('damaged or cut off');
  await page.getByTestId('outcome-details').click();
  await expect(page.getByRole('dialog')).toContainText(/25 documents are missing.*“Essay 29”/);
  await restoreAndLeave(backup);
  await expect(page.getByTestId('toast')).toHaveText('Restored 25 documents.');
});

test('writing that goes two weeks without a backup gets a quiet line', async ({ page }) => {
  const line = page.getByTestId('library-only-copy');
  const start = Date.UTC(2030, 2, 1, 12);
  async function expectOnDay(day: number, words: string) {
    await page.clock.setSystemTime(start + day * DAY);
    await page.goto('/write');
    await expect(line).toContainText(words);
  }
  async function writeRow(row: number) {
    await page.getByTestId('document-card').click();
    await editorReady(page);
    await drawRow(page, row);
    await page.getByTestId('editor-back').click();
  }
  await expectOnDay(0, 'only copy');
  await addDocument(page, 'Rome');
  await expectOnDay(13, 'only copy');
  await expectOnDay(15, 'two weeks without a backup');
  await page.getByTestId('library-only-copy-dismiss').click();
  await expectOnDay(16, 'only copy');
  await expectOnDay(30, 'two weeks');
  await line.click();
  await backUp(page);
  await expect(page.getByTestId('data-last-backup')).toHaveText(
    /^Last backup: (Mar 31|Apr 1), 2030/,
  );

  // Unchanged writing needs no backup, and writing on does not put the reminder off.
  await expectOnDay(60, 'only copy');
  await writeRow(1);
  await expectOnDay(70, 'only copy');
  await writeRow(2);
  await expectOnDay(75, 'two weeks');
  await expect(page.getByTestId('home-screen-advice')).toHaveCount(0);
});

test.describe('in an iPad’s browser', () => {
  const userAgent =
    'Mozilla/5.0 (Macintosh; Intel Mac OS X 10_15_7) AppleWebKit/605.1.15 (KHTML, like Gecko) Version/18.0 Safari/605.1.15';
  test.use({ userAgent });

  test('the Library leads to the Home Screen, and the writing is carried over', async ({
    page,
    browser,
  }) => {
    const advice = page.getByTestId('home-screen-advice');
    await page.goto('/write');
    await expect(advice).toContainText('before you write');
    await advice.click();
    await expect(page.getByRole('dialog')).toContainText(/1\.Tap the browser’s Share button/);
    await page.getByTestId('sheet-close').click();
    await submitNewDocument(page, 'Rome');
    await page.getByTestId('editor-back').click();
    await advice.click();
    const backup = await backUp(page, 'home-screen-backup');
    await page.getByTestId('sheet-close').click();
    await page.getByTestId('home-screen-advice-dismiss').click();
    await openSettings(page);
    await expect(advice).toHaveCount(0);
    await expect(page.getByTestId('home-screen-steps')).toBeVisible();

    const added = await browser.newPage();
    await added.addInitScript(() => Object.assign(navigator, { standalone: true }));
    await added.goto('/write');
    await expect(added.getByTestId('home-screen-advice')).toContainText('write in the browser?');
    await restore(added, backup, 'home-screen-advice');
    await expect(titles(added)).toHaveText(['Rome']);
    await expect(added.getByTestId('home-screen-advice')).toHaveCount(0);
    await added.close();
  });
});
