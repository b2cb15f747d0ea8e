import { readFileSync } from 'node:fs';
import { expect, type Page } from '@playwright/test';

export const outcome = (page: Page) => page.getByTestId('data-outcome');

export async function restore(page: Page, buffer: Buffer, button = 'data-restore') {
  const chooser = page.waitForEvent('filechooser');
  await page.getByTestId(button).click();
  await (await chooser).setFiles({ name: 'chosen', mimeType: 'application/octet-stream', buffer });
}

export async function backUp(
  page: Page,
  button = 'data-backup',
  name = /^Essay Notebook [\d-]+\.essaybackup$/,
) {
  const started = page.waitForEvent('download');
  await page.getByTestId(button).click();
  const download = await started;
  expect(download.suggestedFilename()).toMatch(name);
  return readFileSync(await download.path());
}
