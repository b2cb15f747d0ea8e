import { readFileSync } from 'node:fs';
import { expect, type Page } from '@playwright/test';
import { handsOn, line } from './hands';
import { editorReady, submitNewDocument } from './notebook';

/** Called on each screen and sheet that the tour shows. */
type Look = (name: string) => Promise<void>;

function guide(page: Page, look: Look) {
  const control = (testID: string) => page.getByTestId(testID).filter({ visible: true }).first();
  async function tap(...testIDs: string[]) {
    for (const testID of testIDs) await control(testID).click();
  }
  /** Taps a control that opens a screen or a sheet, and looks once `shown` is there. */
  async function open(testID: string, shown = 'sheet-close') {
    await tap(testID);
    await expect(control(shown)).toBeVisible();
    await look(testID);
  }
  async function download(testID: string) {
    const [file] = await Promise.all([page.waitForEvent('download'), tap(testID)]);
    return file.path();
  }
  return { page, look, control, tap, open, download };
}
type Guide = ReturnType<typeof guide>;

async function tryEveryTool({ page, control, tap, open, look }: Guide) {
  const { pen, fingers } = await handsOn(page);
  const across = (y: number) => line({ x: 200, y }, { x: 500, y: y + 20 }, 6);
  await pen.draw(across(300));
  await expect(control('editor-undo')).toBeEnabled();
  await tap('ink-red', 'width-broad');
  await open('tool-marker', 'width-fine');
  await pen.draw(across(360));
  await open('tool-ruler', 'ruler');
  await pen.draw(across(640));
  await tap('tool-ruler');
  await open('tool-eraser', 'editor-undo');
  await pen.draw(across(360));
  await tap('editor-undo', 'editor-redo', 'tool-lasso');
  const corners = [
    [150, 250],
    [560, 250],
    [560, 350],
    [150, 350],
    [150, 255],
  ].map(([x, y]) => ({ x, y }));
  await pen.draw(corners.slice(1).flatMap((corner, side) => line(corners[side], corner, 3)));
  await expect(control('selection-delete')).toBeVisible();
  await look('a selection');
  await tap('selection-delete', 'editor-keyboard');
  await page.mouse.click(200, 450);
  // Scripts that the bundled fonts lack would be the likeliest reason to fetch one.
  await control('text-field').fill('My own words, 我的话 😀, https://example.invalid/');
  await look('typing');
  await tap('tool-pen', 'editor-finger');
  await fingers.sweep(across(800));
  await fingers.sweep(
    line({ x: 450, y: 700 }, { x: 300, y: 700 }),
    line({ x: 550, y: 700 }, { x: 700, y: 700 }),
  );
}

async function tourEditor(tools: Guide) {
  const { page, control, tap, open, look, download } = tools;
  await submitNewDocument(page, 'Private', { paper: 'grid' });
  await look('the editor');
  await tryEveryTool(tools);
  await open('editor-zoom');
  await tap('zoom-actual', 'editor-zoom', 'zoom-fit');
  await open('editor-position');
  await tap('sheet-last');
  await open('editor-settings');
  await tap('document-color-white', 'sheet-close');
  await open('editor-title');
  await control('rename-title').fill('Private draft');
  await tap('rename-confirm');
  await open('editor-structure', 'panel-close');
  await open('panel-kind-compare-contrast', 'structure-diagram');
  await tap('panel-close');
  expect(readFileSync(await download('editor-export'), 'latin1')).toMatch(/^%PDF/);
  // A browser with no share sheet downloads the PDF instead.
  await page.evaluate(() => delete Navigator.prototype.share);
  await download('editor-share');
  await tap('editor-settings');
  await download('editor-send');
  await open('editor-back', 'document-thumbnail');
}

async function tourLibrary({ page, control, tap, open }: Guide) {
  await open('library-new-folder');
  await control('folder-title').fill('English');
  await tap('folder-confirm');
  await open('document-actions');
  await open('document-move', 'move-target');
  await page.getByTestId('move-target').filter({ hasText: 'English' }).click();
  await tap('folder-chip');
  await open('folder-actions');
  await open('folder-rename', 'folder-title');
  await tap('folder-confirm', 'folder-actions');
  await open('folder-delete', 'confirm-accept');
  await tap('confirm-accept');
  await open('library-sort');
  await tap('sort-title');
  await control('library-search').fill('private');
  await tap('library-search-clear');
  await open('library-new');
  await open('new-paper', 'new-paper-plain');
  await tap('new-paper-plain', 'new-confirm');
  await editorReady(page);
  await tap('editor-back');
  await page.getByRole('button', { name: 'Actions for Untitled' }).click();
  await open('document-delete', 'confirm-accept');
  await tap('confirm-accept');
  await expect(page.getByTestId('document-title')).toHaveText(['Private draft']);
}

async function tourRecovery({ page, control, tap, open }: Guide) {
  await open('library-deleted', 'deleted-restore');
  await open('deleted-restore', 'empty-state');
  await tap('deleted-back');
  await page.getByRole('button', { name: 'Actions for Untitled' }).click();
  await tap('document-delete', 'confirm-accept');
  await page.getByTestId('document-card').filter({ hasText: 'Private draft' }).click();
  await editorReady(page);
  await (await handsOn(page)).pen.draw(line({ x: 200, y: 500 }, { x: 500, y: 520 }, 6));
  await tap('editor-back', 'document-actions');
  await open('document-versions', 'version-sheet');
  await tap('version-open-copy');
  await editorReady(page);
  await tap('editor-back');
  await page.getByRole('button', { name: /Actions for .*earlier version/ }).click();
  await tap('document-delete');
  await open('confirm-accept', 'toast-action');
  await tap('library-deleted');
  await open('deleted-all', 'confirm-accept');
  await tap('confirm-accept');
  await expect(control('empty-state')).toBeVisible();
  await tap('deleted-back');
}

async function tourSettings({ control, tap, open }: Guide) {
  await open('library-only-copy', 'settings-sync');
  await expect(control('sync-status')).toHaveText('Off');
  await open('settings-paper', 'settings-paper-grid');
  await tap('settings-paper-grid');
  await open('settings-tip', 'tip-tier');
  await open('tip-tier', 'tip-purchase');
  await open('tip-purchase', 'tip-thanks');
  await tap('tip-done');
}

async function tourWebEdition({ page, tap }: Guide) {
  const [edition] = await Promise.all([page.context().waitForEvent('page'), tap('settings-book')]);
  await edition
    .getByRole('link', { name: /Argumentative/ })
    .first()
    .click();
  await expect(edition).toHaveURL(/\/book\/argumentative/);
  await expect(edition.getByRole('heading', { level: 1 })).toContainText('Argumentative');
  await edition.evaluate(() => document.fonts.ready);
  await edition.close();
}

async function tourYourData({ page, control, tap, open, look, download }: Guide) {
  const backup = await download('data-backup');
  await open('data-erase', 'confirm-accept');
  await tap('confirm-accept');
  await expect(control('data-size')).toContainText('No documents');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap('data-restore')]);
  await chooser.setFiles(backup);
  await expect(control('data-outcome')).toContainText('Restored 1 document.');
  await look('a restored backup');
}

async function tourBook({ control, tap, open, look }: Guide) {
  await open('home-learn', 'chapter-card');
  await control('book-search').fill('frag');
  await expect(control('book-result')).toBeVisible();
  await look('search results');
  await tap('book-search-clear');
  await open('book-glossary', 'glossary-entry');
  await tap('glossary-back');
  await open('chapter-card', 'chapter-body');
  await open('term', 'term-meaning');
  await tap('sheet-close');
  await open('text-size', 'text-larger');
  await tap('sheet-close');
  await open('figure-enlarge', 'figure-viewer');
  await tap('full-screen-close', 'chapter-next');
  await open('chapter-menu', 'chapter-list');
  await open('chapter-list-argumentative', 'structure-diagram');
  await open('diagram-enlarge', 'diagram-viewer');
  await tap('full-screen-close');
  await open('diagram-step', 'stepper');
  await tap('stepper-next', 'full-screen-close', 'row-to-model');
  await open('chapter-back', 'continue-reading');
  await tap('shelves-back');
}

/** From Home, with no writing yet, visits every screen and uses every action, with sync off. */
export async function tour(page: Page, look: Look = async () => {}) {
  const tools = guide(page, look);
  await expect(tools.control('home-write')).toBeVisible();
  await look('Home');
  await tourBook(tools);
  await tools.open('home-write', 'empty-state');
  await tourEditor(tools);
  await tourLibrary(tools);
  await tourRecovery(tools);
  await tourSettings(tools);
  await tourYourData(tools);
  await tourWebEdition(tools);
}
