import { expect, type Page } from '@playwright/test';

interface NewDocumentOptions {
  paper?: 'plain' | 'ruled' | 'grid';
  pageColor?: 'black' | 'white';
  /** The name of a folder that exists. */
  folder?: string;
}

/** Creates a document from the Library and waits for its editor. */
export async function newDocument(page: Page, title = 'Draft', options: NewDocumentOptions = {}) {
  await page.goto('/write');
  await submitNewDocument(page, title, options);
}

/** Fills in and confirms the New document sheet, from the Library as it stands. */
export async function submitNewDocument(
  page: Page,
  title: string,
  { paper, pageColor, folder }: NewDocumentOptions = {},
) {
  await page.getByTestId('library-new').click();
  await page.getByTestId('new-title').fill(title);
  if (paper) {
    await page.getByTestId('new-paper').click();
    await page.getByTestId(`new-paper-${paper}`).click();
  }
  if (pageColor) await page.getByTestId(`new-color-${pageColor}`).click();
  if (folder) {
    await page.getByTestId('new-folder').click();
    await page.getByRole('dialog').getByRole('radio', { name: folder, exact: true }).click();
  }
  await page.getByTestId('new-confirm').click();
  await editorReady(page);
}

/** Creates a document and comes back to the Library. */
export async function addDocument(page: Page, title: string, options: NewDocumentOptions = {}) {
  await submitNewDocument(page, title, options);
  await page.getByTestId('editor-back').click();
  await expect(page.getByTestId('library-new')).toBeVisible();
}

export async function addFolder(page: Page, name: string) {
  await page.getByTestId('library-new-folder').click();
  await page.getByTestId('folder-title').fill(name);
  await page.getByTestId('folder-confirm').click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Undoes everything, and says how many steps that took. */
export async function undoAll(page: Page) {
  const undo = page.getByTestId('editor-undo');
  let steps = 0;
  for (; await undo.isEnabled(); steps++) await undo.click();
  return steps;
}

/** Waits until the page is at rest and painted sharp. */
export async function editorReady(page: Page) {
  await expect(page.getByTestId('editor-canvas').locator('[data-sharp=true]')).toBeAttached();
}

export const titles = (page: Page) => page.getByTestId('document-title');

export const actionsFor = (page: Page, name: string) =>
  page.getByRole('button', { name: `Actions for ${name}`, exact: true }).click();

export async function typeAndLeave(page: Page, text: string) {
  await editorReady(page);
  await page.keyboard.press('Control+Enter');
  await page.getByTestId('text-field').fill(text);
  await page.getByTestId('editor-back').click();
}
