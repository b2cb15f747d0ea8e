import { readFileSync } from 'node:fs';
import { expect, type Page } from '@playwright/test';
import { readPdf } from '../../__tests__/support/readPdf';
import type { Spot } from './hands';
import { newDocument } from './notebook';
import { lookAt } from './screen';

/** Presses a button, and gives the file that it downloads. */
export async function download(page: Page, button: string) {
  const downloading = page.waitForEvent('download');
  await page.getByTestId(button).click();
  const file = await downloading;
  return { name: file.suggestedFilename(), bytes: readFileSync(await file.path()) };
}

export async function downloadPdf(page: Page, button = 'editor-export') {
  const { name, bytes } = await download(page, button);
  return { name, ...readPdf(bytes, 3) };
}

/** Finds an empty black sheet on screen, and gives the window position of any point of it. */
export async function locateSheet(page: Page) {
  const screen = await lookAt(page);
  const { left, top, right } = screen.find(
    { x: 0, y: 0 },
    { x: screen.width, y: screen.height },
    (color) => Math.max(...color) === 0,
  );
  const scale = (right + 1 - left) / 612;
  return <Point extends Spot>(point: Point) => ({
    ...point,
    x: left + point.x * scale,
    y: top + point.y * scale,
  });
}

export const around = ({ x, y }: Spot, reach = 1) => ({
  left: x - reach,
  top: y - reach,
  right: x + reach,
  bottom: y + reach,
});

export async function typeOnNewSheet(page: Page, text: string, spot = { x: 60, y: 110 }) {
  await newDocument(page, 'Typed', { paper: 'plain' });
  const onScreen = await locateSheet(page);
  await page.getByTestId('editor-keyboard').click();
  const { x, y } = onScreen(spot);
  await page.touchscreen.tap(x, y);
  await expect(page.getByTestId('text-field')).toBeFocused();
  await page.keyboard.insertText(text);
  return onScreen;
}

/** From the left margin of the fifth row. It ends with the pen in hand, at the top of the page. */
export async function pasteEssay(page: Page, text: string) {
  const onScreen = await typeOnNewSheet(page, text, { x: 36, y: 110 });
  await page.getByTestId('editor-keyboard').click();
  await lookAt(page);
  await page.getByTestId('editor-canvas').hover();
  await page.mouse.wheel(0, -10_000);
  await lookAt(page);
  return onScreen;
}

/** Paragraphs of 100 words, no two of them alike. */
export const essayOf = (words: number) =>
  Array.from({ length: words / 100 }, (_, paragraph) =>
    Array.from(
      { length: 10 },
      (_, sentence) =>
        `The river shaped the town long before bridge number ${paragraph}${sentence}.`,
    ).join(' '),
  );
