import type { Page } from '@playwright/test';
import { PNG } from 'pngjs';
import type { Spot } from './hands';
import { editorReady } from './notebook';

export type Rgb = [number, number, number];

export const isWhite = (color: Rgb) => Math.min(...color) > 140;

/** Long enough for the page to catch up with fingers that may still be on it. */
export const framesPass = (page: Page) =>
  page.evaluate(async () => {
    for (let frame = 0; frame < 10; frame++) await new Promise(requestAnimationFrame);
  });

/** The window's pixels, once the page is at rest. */
export async function lookAt(page: Page) {
  // Two frames, so that the last input has been taken up.
  await page.evaluate(
    () => new Promise((done) => requestAnimationFrame(() => requestAnimationFrame(done))),
  );
  await editorReady(page);
  return pixelsOf(await page.screenshot());
}

export function pixelsOf(png: Buffer) {
  const { width, height, data } = PNG.sync.read(png);
  const colorAt = ({ x, y }: Spot): Rgb => {
    const start = 4 * (Math.floor(y) * width + Math.floor(x));
    return [data[start], data[start + 1], data[start + 2]];
  };
  /** The box around the matching pixels between two corners, or null if there are none. */
  const find = (from: Spot, to: Spot, matches: (color: Rgb) => boolean = isWhite) => {
    let box = null;
    for (let y = from.y; y < to.y; y++) {
      for (let x = from.x; x < to.x; x++) {
        if (!matches(colorAt({ x, y }))) continue;
        box ??= { left: x, top: y, right: x, bottom: y };
        box = {
          left: Math.min(box.left, x),
          top: box.top,
          right: Math.max(box.right, x),
          bottom: y,
        };
      }
    }
    return box;
  };
  /** Whether a matching pixel lies within one of the spot. */
  const inkAt = ({ x, y }: Spot, matches?: (color: Rgb) => boolean) =>
    find({ x: x - 1, y: y - 1 }, { x: x + 1, y: y + 1 }, matches) !== null;
  return { width, height, colorAt, find, inkAt };
}

export async function zoomPercent(page: Page) {
  await lookAt(page);
  return parseInt(await page.getByTestId('editor-zoom').innerText());
}
