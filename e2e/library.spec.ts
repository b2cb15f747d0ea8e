import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';
import { handsOn, line } from './support/hands';
import {
  actionsFor,
  addDocument,
  addFolder,
  editorReady,
  submitNewDocument,
  titles,
  typeAndLeave,
} from './support/notebook';

const PHONE = { width: 390, height: 844 };

test.beforeEach(({ page }) => page.goto('/write'));

test('check 1: a fresh install has no documents and says how to start', async ({ page }) => {
  await page.goto('/');
  await page.getByTestId('home-write').click();
  await expect(page.getByText('No documents yet — tap New to start.')).toBeVisible();
  await expect(page.getByTestId('document-card')).toHaveCount(0);
});

test('check 6: deleting a folder leaves its two documents under Unfiled', async ({ page }) => {
  await addFolder(page, 'History');
  await addDocument(page, 'Rome', { folder: 'History' });
  await page.getByTestId('folder-chip').click();
  // The open folder is already chosen in the sheet.
  await addDocument(page, 'Carthage');
  await expect(titles(page)).toHaveText(['Carthage', 'Rome']);

  await actionsFor(page, 'History');
  await page.getByTestId('folder-delete').click();
  await page.getByTestId('confirm-accept').click();
  await expect(page.getByTestId('toast')).toHaveText('Deleted the folder “History”');
  await expect(page.getByTestId('folder-unfiled')).toBeChecked();
  await expect(titles(page)).toHaveText(['Carthage', 'Rome']);

  await page.reload();
  await page.getByTestId('folder-unfiled').click();
  await expect(titles(page)).toHaveText(['Carthage', 'Rome']);
  await expect(page.getByTestId('folder-chip')).toHaveCount(0);
});

test('a card opens its document, and a blank title becomes Untitled', async ({ page }) => {
  await addDocument(page, '   ');
  await expect(titles(page)).toHaveText(['Untitled']);
  await page.getByTestId('document-card').click();
  await expect(page).toHaveURL(/\/write\/[\da-f-]{36}$/);
});

test('a card shows what was just written, and comes first', async ({ page }) => {
  await addDocument(page, 'Older', { paper: 'plain', pageColor: 'white' });
  await addDocument(page, 'Newer');
  const card = page.getByTestId('document-card').filter({ hasText: 'Older' });
  const darkPixels = () =>
    card.locator('img').evaluate(async (image) => {
      // One that is replaced meanwhile has no pixels.
      await image.decode().catch(() => {});
      const { naturalWidth: width, naturalHeight: height } = image;
      if (width === 0) return NaN;
      const context = new OffscreenCanvas(width, height).getContext('2d');
      context.drawImage(image, 0, 0);
      const { data } = context.getImageData(0, 0, width, height);
      return data.filter((channel, at) => at % 4 === 0 && channel < 160).length;
    });
  expect(await darkPixels()).toBe(0);

  await card.click();
  await editorReady(page);
  const { pen } = await handsOn(page);
  await pen.draw(line({ x: 200, y: 400 }, { x: 800, y: 500 }));
  await page.getByTestId('editor-back').click();
  await expect(titles(page)).toHaveText(['Older', 'Newer']);
  await expect.poll(darkPixels).toBeGreaterThan(100);
});

test('a refused rename keeps what was typed and says why', async ({ page, context }) => {
  await addDocument(page, 'Shared');
  const other = await context.newPage();
  await other.goto('/write');
  await other.getByTestId('document-card').click();
  await editorReady(other);

  await actionsFor(page, 'Shared');
  await page.getByTestId('document-rename').click();
  await page.getByTestId('rename-title').fill('Mine');
  await page.getByTestId('rename-confirm').click();
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText('another window');
  await expect(page.getByTestId('rename-title')).toHaveValue('Mine');
});

test('a document is renamed, and any characters stay as typed', async ({ page }) => {
  const odd = '../<b>“Ça”</b> {{name}} $t(library.all) 作文 😀';
  await addDocument(page, 'First');
  await actionsFor(page, 'First');
  await page.getByTestId('document-rename').click();
  await expect(page.getByTestId('rename-title')).toBeFocused();
  await expect.poll(() => page.evaluate(() => String(getSelection()))).toBe('First');
  await page.keyboard.insertText(odd);
  await page.keyboard.press('Enter');
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.reload();
  await expect(titles(page)).toHaveText([odd]);
  await actionsFor(page, odd);
  await page.getByTestId('document-delete').click();
  await expect(page.getByText(`Delete “${odd}”?`)).toBeVisible();
});

test('a document moves into a folder and out again', async ({ page }) => {
  await addFolder(page, 'Biology');
  await addDocument(page, 'Cells');
  const moveTo = async (name: string) => {
    await actionsFor(page, 'Cells');
    await page.getByTestId('document-move').click();
    await page.getByTestId('move-target').filter({ hasText: name }).click();
    await expect(page.getByTestId('toast')).toHaveText(`Moved to ${name}`);
  };
  await moveTo('Biology');
  await page.getByTestId('folder-unfiled').click();
  await expect(titles(page)).toHaveCount(0);
  await page.getByTestId('folder-chip').click();
  await moveTo('Unfiled');
  await expect(titles(page)).toHaveCount(0);
  await page.getByTestId('folder-unfiled').click();
  await expect(titles(page)).toHaveText(['Cells']);
});

test('a document is deleted only once that is confirmed', async ({ page }) => {
  await addDocument(page, 'Keep');
  await addDocument(page, 'Drop');
  const askToDelete = async () => {
    await actionsFor(page, 'Drop');
    await page.getByTestId('document-delete').click();
  };
  await askToDelete();
  await page.getByTestId('confirm-cancel').click();
  await expect(titles(page)).toHaveText(['Drop', 'Keep']);
  await askToDelete();
  await page.getByTestId('confirm-accept').click();
  await expect(page.getByTestId('toast')).toHaveText('Deleted “Drop”Undo');
  await page.reload();
  await expect(titles(page)).toHaveText(['Keep']);
});

test('a folder needs a name of at most 60 characters, and can be renamed', async ({ page }) => {
  await addFolder(page, 'Englsh');
  await page.getByTestId('folder-chip').click();
  await actionsFor(page, 'Englsh');
  await page.getByTestId('folder-rename').click();
  const submit = async (name: string) => {
    await page.getByTestId('folder-title').fill(name);
    await page.getByTestId('folder-confirm').click();
  };
  await submit(' ');
  await expect(page.getByRole('alert')).toHaveText('Type a name for the folder.');
  await submit('x'.repeat(61));
  await expect(page.getByRole('alert')).toHaveText('Use at most 60 characters. This has 61.');
  await submit('English');
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.reload();
  await expect(page.getByTestId('folder-chip')).toHaveAccessibleName('English');
});

test('a long title is refused, and a tap outside the sheet does not lose it', async ({ page }) => {
  const long = 'x'.repeat(121);
  await page.getByTestId('library-new').click();
  await page.getByTestId('new-title').fill(long);
  await page.getByTestId('new-confirm').click();
  await expect(page.getByRole('alert')).toHaveText('Use at most 120 characters. This has 121.');
  await page.getByTestId('sheet-backdrop').click({ position: { x: 5, y: 5 } });
  await expect(page.getByTestId('new-title')).toHaveValue(long);
  await page.getByTestId('sheet-close').click();
  await expect(page.getByTestId('empty-state')).toBeVisible();
});

test('on a phone, nothing covers a chosen folder or the field of a sheet', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 844 });
  for (const name of ['Biology', 'Chemistry', 'Zoology']) await addFolder(page, name);
  const lastChip = page.getByTestId('folder-chip').last();
  await lastChip.click();
  await expect(lastChip).toBeInViewport({ ratio: 0.99 });

  await addFolder(page, 'Art');
  await page.getByTestId('library-new-folder').click();
  const toast = await page.getByTestId('toast').boundingBox();
  const field = await page.getByTestId('folder-title').boundingBox();
  expect(toast.y + toast.height).toBeLessThan(field.y);
});

test('the line about the only copy leads to Settings, and Back retraces the way', async ({
  page,
}) => {
  await page.getByText('This device holds the only copy.').click();
  await expect(page.getByTestId('settings-sync')).toBeVisible();
  await page.getByTestId('settings-back').click();
  await page.getByTestId('library-back').click();
  await expect(page.getByTestId('home-write')).toBeVisible();
});

test('a duplicate has the text, and a long title never hides that it is the copy', async ({
  page,
}) => {
  const long = 'W'.repeat(100);
  await submitNewDocument(page, long);
  await typeAndLeave(page, 'Seven hills');
  await page.setViewportSize(PHONE);
  await actionsFor(page, long);
  await page.getByTestId('document-duplicate').click();
  await expect(titles(page)).toHaveText([`${long} (copy)`, long]);
  await page.reload();
  await page.getByTestId('library-search').fill('hills');
  await expect(page.getByTestId('document-match')).toHaveText(['Seven hills', 'Seven hills']);
  await expect(page.getByText('(copy)', { exact: true })).toBeInViewport({ ratio: 1 });

  await actionsFor(page, `${long} (copy)`);
  await page.getByTestId('document-delete').click();
  const question = page.getByRole('dialog').getByRole('heading');
  await expect(question).toBeInViewport({ ratio: 1 });
  expect(
    await question.evaluate((text) => [
      text.scrollWidth - text.clientWidth,
      text.scrollHeight - text.clientHeight,
    ]),
  ).toEqual([0, 0]);
  await expect(page.getByTestId('sheet-close')).toBeInViewport({ ratio: 1 });
});

test('a folder cannot take a name that is in use', async ({ page }) => {
  await addFolder(page, 'English');
  await page.getByTestId('library-new-folder').click();
  for (const [typed, taken] of [
    [' ENGLISH ', 'English'],
    ['unfiled', 'Unfiled'],
  ]) {
    await page.getByTestId('folder-title').fill(typed);
    await page.keyboard.press('Enter');
    await expect(page.getByRole('alert')).toContainText(`“${taken}” is already in use.`);
  }
  await expect(page.getByTestId('folder-chip')).toHaveCount(1);
});

test('on a phone, an opened list and the chosen folder come wholly into view', async ({ page }) => {
  await page.setViewportSize({ width: 375, height: 667 });
  for (const name of ['Art', 'Biology', 'Chemistry', 'Drama', 'English', 'French'])
    await addFolder(page, name);
  await page.getByTestId('folder-chip').first().click();
  await actionsFor(page, 'Art');
  await page.getByTestId('folder-rename').click();
  await page.getByTestId('folder-title').fill('Zoology');
  await page.getByTestId('folder-confirm').click();
  await expect(page.getByRole('radio', { name: 'Zoology' })).toBeInViewport({ ratio: 0.99 });

  await page.getByTestId('library-new').click();
  await page.getByTestId('new-folder').click();
  for (const name of ['Unfiled', 'Zoology'])
    await expect(page.getByRole('dialog').getByRole('radio', { name })).toBeInViewport({
      ratio: 1,
    });

  await page.goto('/settings');
  await page.getByTestId('settings-paper').evaluate((field) => field.scrollIntoView(false));
  await page.getByTestId('settings-paper').click();
  await expect(page.getByTestId('settings-paper-grid')).toBeInViewport({ ratio: 1 });
});

test('a long press opens a card’s sheet, and its handle drags it shut', async ({ page }) => {
  await page.setViewportSize(PHONE);
  await addDocument(page, 'Draft');
  await page.getByTestId('document-card').hover();
  const { session } = await handsOn(page);
  const touch = (type, ...touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  const handle = page.getByTestId('sheet-handle');
  const top = async () => (await handle.boundingBox()).y;
  const card = await page.getByTestId('document-card').boundingBox();
  await touch('touchStart', { x: card.x + 40, y: card.y + 40 });
  await expect(handle).toBeVisible();
  await touch('touchEnd');

  const resting = await top();
  const pull = async (distance: number) => {
    await touch('touchStart', { x: 195, y: resting + 10 });
    await touch('touchMove', { x: 195, y: resting + 10 + distance });
    await expect.poll(top).toBe(resting + distance);
    await touch('touchEnd');
  };
  await pull(20);
  await expect.poll(top).toBe(resting);
  await pull(120);
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page).toHaveURL(/\/write$/);
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`the Library and its sheets are accessible on a phone, ${colorScheme}`, async ({ page }) => {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width: 320, height: 568 });
    const expectAccessible = async () => {
      const { violations } = await new AxeBuilder({ page })
        .withTags(['wcag2a', 'wcag2aa'])
        .analyze();
      expect(violations).toEqual([]);
    };
    await addFolder(page, 'Essays');
    await addDocument(page, 'Draft', { paper: 'grid', pageColor: 'white', folder: 'Essays' });
    await expectAccessible();
    await actionsFor(page, 'Draft');
    await page.getByTestId('document-move').click();
    await expectAccessible();
    await page.getByTestId('sheet-close').click();
    await page.getByTestId('library-new').click();
    await page.getByTestId('new-paper').click();
    await expectAccessible();
    await page.goto('/settings');
    await page.getByTestId('settings-sync').click();
    await expectAccessible();
  });
}
