import { expect, type Page } from '@playwright/test';

/** Creates a document from the Library and waits for its editor. */
export async function newDocument(page: Page, title = 'Draft') {
  await page.goto('/write');
  await page.getByTestId('library-new').click();
  await page.getByTestId('new-title').fill(title);
  await page.getByTestId('new-confirm').click();
  await editorReady(page);
}

/** Waits until the page is at rest and painted sharp. */
export async function editorReady(page: Page) {
  await expect(page.getByTestId('editor-canvas').locator('[data-sharp=true]')).toBeAttached();
}
