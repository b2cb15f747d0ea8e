import { expect, type Page } from '@playwright/test';
import { handsOn, line } from './hands';
import { newDocument } from './notebook';

export async function typeAt(page: Page, x: number, y: number, text: string) {
  await newDocument(page, 'Typed', { paper: 'plain' });
  await page.getByTestId('editor-keyboard').click();
  await page.touchscreen.tap(x, y);
  await expect(page.getByTestId('text-field')).toBeFocused();
  await page.keyboard.insertText(text);
}

export async function dragHandle(page: Page, testID: string, by: { x: number; y: number }) {
  const { x, y } = await page.getByTestId(testID).boundingBox();
  await (
    await handsOn(page)
  ).fingers.sweep(line({ x: x + 22, y: y + 22 }, { x: x + 22 + by.x, y: y + 22 + by.y }));
}
