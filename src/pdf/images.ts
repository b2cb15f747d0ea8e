import type { PDFContext, PDFRawStream } from '@cantoo/pdf-lib';
import { Zlib } from 'fflate';
import { joinBytes, piecesOf } from '@/platform/bytes';
import { passingThrough, QUICKLY } from '@/platform/compression';
import { WORK_PER_PAUSE, type Steps } from '@/work/steps';
import { channelsOf } from './colors';

export interface Pixels {
  width: number;
  height: number;
  rgba: Uint8Array;
  /** Given if all that shows is of this color. Only the alpha is then kept. */
  color?: string;
}

const IMAGE = { Subtype: 'Image', BitsPerComponent: 8 };
const PIXELS_PER_STEP = 4096;
const COLORS = { ColorSpace: 'DeviceRGB', from: 0, to: 3 };
const ALPHA = { ColorSpace: 'DeviceGray', from: 3, to: 4 };
type Channels = typeof COLORS;

function channelsIn(rgba: Uint8Array, { from, to }: Channels): Uint8Array {
  const count = to - from;
  const values = new Uint8Array((rgba.length / 4) * count);
  for (let channel = from; channel < to; channel++) {
    for (let at = channel, next = channel - from; at < rgba.length; at += 4, next += count)
      values[next] = rgba[at]!;
  }
  return values;
}

function* layerOf(pixels: Pixels, channels: Channels, context: PDFContext): Steps<PDFRawStream> {
  const parts: Uint8Array[] = [];
  for (const piece of piecesOf(pixels.rgba, 4 * PIXELS_PER_STEP)) {
    parts.push(channelsIn(piece, channels));
    yield WORK_PER_PAUSE;
  }
  const data = yield* passingThrough(new Zlib(QUICKLY), joinBytes(parts), PIXELS_PER_STEP);
  return context.stream(data, {
    ...IMAGE,
    Width: pixels.width,
    Height: pixels.height,
    ColorSpace: channels.ColorSpace,
    Filter: 'FlateDecode',
  });
}

/** Colors, seen through a mask. */
export function* imageOf(pixels: Pixels, context: PDFContext): Steps<PDFRawStream> {
  const onePixel = { ...IMAGE, Width: 1, Height: 1, ColorSpace: COLORS.ColorSpace };
  const image = pixels.color
    ? context.stream(Uint8Array.from(channelsOf(pixels.color)), onePixel)
    : yield* layerOf(pixels, COLORS, context);
  image.dict.set(context.obj('SMask'), context.register(yield* layerOf(pixels, ALPHA, context)));
  return image;
}
