import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { deserialize } from 'node:v8';

const WHOLE_PAGE = { left: 0, top: 0, right: 612, bottom: 792 };

export const isDark = (color: number[]) => Math.max(...color) < 128;

/** How near a box comes to the edge of its page. */
export const marginOf = ({ left, top, right, bottom }) =>
  Math.min(left, top, WHOLE_PAGE.right - right, WHOLE_PAGE.bottom - bottom);

/** RGBA pixels, `scale` to a point, looked at in points. */
export function pictureOf(pixels: Uint8Array, width: number, scale: number) {
  const pixel = (column: number, row: number) => {
    const at = (row * width + column) * 4;
    return [pixels[at], pixels[at + 1], pixels[at + 2]];
  };
  return {
    colorAt: (x: number, y: number) => pixel(Math.floor(x * scale), Math.floor(y * scale)),
    /** The box around the pixels that match, or null when none does. */
    boxOf(matches = isDark, within = WHOLE_PAGE) {
      let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
      for (let row = Math.floor(within.top * scale); row < within.bottom * scale; row++) {
        for (
          let column = Math.floor(within.left * scale);
          column < within.right * scale;
          column++
        ) {
          if (!matches(pixel(column, row))) continue;
          left = Math.min(left, column / scale);
          top = Math.min(top, row / scale);
          right = Math.max(right, (column + 1) / scale);
          bottom = Math.max(bottom, (row + 1) / scale);
        }
      }
      return left === Infinity ? null : { left, top, right, bottom };
    },
  };
}

/** A PDF as pdf.js sees it, which shares no code with our writer. */
export function readPdf(bytes: Uint8Array, scale = 1) {
  const reader = join(__dirname, 'pdfReader.mjs');
  const { info, pages } = deserialize(
    execFileSync(process.execPath, [reader, String(scale)], { input: bytes, maxBuffer: Infinity }),
  );
  return {
    info,
    pages: pages.map(({ pixels, ...page }) => ({
      ...page,
      ...pictureOf(pixels, page.size[0] * scale, scale),
    })),
  };
}
