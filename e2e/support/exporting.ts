import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { readPdf } from '../../__tests__/support/readPdf';
import type { Spot } from './hands';
import { lookAt } from './screen';

/** Presses a toolbar button, and reads the PDF that it downloads. */
export async function downloadPdf(page: Page, button = 'editor-export') {
  const downloading = page.waitForEvent('download');
  await page.getByTestId(button).click();
  const download = await downloading;
  const bytes = readFileSync(await download.path());
  return { name: download.suggestedFilename(), ...readPdf(bytes, 3) };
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
