import { expect, type Page } from '@playwright/test';
import { PNG } from 'pngjs';
import { handsOn, line } from './hands';

const AREA = { x: 200, y: 300, width: 200, height: 800 };

/** Draws a level line on one of twenty rows, so that strokes can be counted on screen. */
export async function drawRow(page: Page, row: number) {
  const y = AREA.y + 20 + row * 40;
  await (await handsOn(page)).pen.draw(line({ x: AREA.x, y }, { x: AREA.x + AREA.width, y }));
}

async function rowsShown(page: Page) {
  const { data, width, height } = PNG.sync.read(await page.screenshot({ clip: AREA }));
  const rows = new Set<number>();
  for (let y = 0; y < height; y++) {
    if (data[(y * width + width / 2) * 4] > 160) rows.add(Math.floor(y / 40));
  }
  return [...rows];
}

/** On a black page. */
export const expectRows = (page: Page, rows: number[]) =>
  expect.poll(() => rowsShown(page)).toEqual(rows);
