import { expect, test } from '@playwright/test';
import { newDocument } from './support/notebook';
import { linesInField, linesOnPage, SAMPLE_BLOCKS } from './support/wrapping';

test('the text field wraps exactly as the page does', async ({ page }) => {
  await newDocument(page);
  await page.getByTestId('editor-keyboard').click();
  await page.touchscreen.tap(100, 400);
  const wrapped = await page.getByTestId('text-field').evaluate(linesInField, SAMPLE_BLOCKS);
  expect(linesOnPage(SAMPLE_BLOCKS)).toEqual(wrapped);
});
