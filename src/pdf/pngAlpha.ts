import { strFromU8, Unzlib } from 'fflate';
import { joinBytes, piecesOf, sameBytes, viewOf } from '@/platform/bytes';
import { passingThrough } from '@/platform/compression';
import type { Steps } from '@/work/steps';

const AT = { firstChunk: 8, width: 16, kind: 24 };
/** Eight bits each of red, green, blue and alpha, not interlaced. */
const RGBA = Uint8Array.of(8, 6, 0, 0, 0);
const PIXELS_TO_A_SAMPLE = 16;

function compressedRows(png: Uint8Array): Uint8Array {
  const parts: Uint8Array[] = [];
  // A chunk is a length, a type, its data and a checksum.
  for (let at = AT.firstChunk, end; at < png.length; at = end + 4) {
    end = at + 8 + viewOf(png).getUint32(at);
    const type = strFromU8(png.subarray(at + 4, at + 8), true);
    if (type === 'IDAT') parts.push(png.subarray(at + 8, end));
  }
  return joinBytes(parts);
}

/** What a row's filter took away from a value: None, Sub, Up, Average or Paeth. */
function predicted(filter: number, left: number, up: number, corner: number): number {
  if (filter < 3) return filter === 2 ? up : filter * left;
  if (filter === 3) return (left + up) >> 1;
  const toLeft = Math.abs(up - corner);
  const toUp = Math.abs(left - corner);
  const toCorner = Math.abs(left + up - 2 * corner);
  return toLeft <= toUp && toLeft <= toCorner ? left : toUp <= toCorner ? up : corner;
}

function alphaOfRow(filtered: Uint8Array, above: Uint8Array): Uint8Array {
  const { length } = above;
  const alpha = new Uint8Array(length);
  for (let x = 0, left = 0, corner = 0; x < length; x++) {
    const value = filtered[4 * x + 4]!;
    const up = above[x]!;
    // Most of a picture is clear.
    if (value | left | up | corner)
      alpha[x] = left = (value + predicted(filtered[0]!, left, up, corner)) & 0xff;
    corner = up;
  }
  return alpha;
}

/** The rows of a PNG's alpha, without decoding its colors. Null for an unusual kind of PNG. */
export function* alphaOf(png: Uint8Array): Steps<Uint8Array[] | null> {
  if (!sameBytes(png.subarray(AT.kind, AT.kind + RGBA.length), RGBA)) return null;
  const width = viewOf(png).getUint32(AT.width);
  const filtered = yield* passingThrough(new Unzlib(), compressedRows(png));
  const rows: Uint8Array[] = [];
  for (const row of piecesOf(filtered, 1 + 4 * width)) {
    rows.push(alphaOfRow(row, rows.at(-1) ?? new Uint8Array(width)));
    yield width / PIXELS_TO_A_SAMPLE;
  }
  return rows;
}
