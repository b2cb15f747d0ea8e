import { PngEmbedder, type PDFContext, type PDFRef } from '@cantoo/pdf-lib';
import { Zlib } from 'fflate';
import { bitmaps } from '@/canvas/bitmaps';
import type { TextRun } from '@/notebook/text/layout';
import { joinBytes } from '@/platform/bytes';
import { passingThrough, QUICKLY } from '@/platform/compression';
import { inSlices, WORK_PER_PAUSE, type Steps } from '@/work/steps';
import type { Pause } from '@/platform/scheduling/timeSlices';
import { decodingBase64 } from './base64';
import { channelsOf } from './colors';
import { alphaOf } from './pngAlpha';
import { DENSITY, paintStrip, reachOf, stripsOf, type RunPicture, type Strip } from './runStrips';

const EMOJI = /[\p{Extended_Pictographic}\p{Regional_Indicator}\p{Emoji_Modifier}\u20e3]/u;
/** Most are clear, and so compress quickly. */
const PIXELS_PER_STEP = 8192;
const IMAGE = { Subtype: 'Image', BitsPerComponent: 8 };

type Reserved = RunPicture & { ref: PDFRef };

const hasOwnColors = ({ run }: RunPicture) => EMOJI.test(run.text);

/** Pictures of the runs that the page font lacks, each only once. */
export class RunPictures {
  private readonly refs = new Map<string, PDFRef>();
  private readonly unpainted: Reserved[] = [];

  constructor(private readonly context: PDFContext) {}

  reserve(run: TextRun, fontSize: number, color: string): Reserved {
    const key = `${fontSize} ${color} ${run.rightToLeft} ${run.text}`;
    const ref = this.refs.get(key) ?? this.context.nextRef();
    const picture = { ref, run, fontSize, color, box: reachOf(run, fontSize) };
    if (!this.refs.has(key)) this.unpainted.push(picture);
    this.refs.set(key, ref);
    return picture;
  }

  async paintReserved(pause: Pause): Promise<void> {
    const pictures = this.unpainted.splice(0);
    if (pictures.length > 0) await bitmaps.loadFont();
    const inFullColor = pictures.filter(hasOwnColors);
    for (const strip of stripsOf(pictures.filter((one) => !hasOwnColors(one)))) {
      if (!(await inSlices(this.embeddingAsMasks(strip), pause))) inFullColor.push(...strip);
    }
    for (const picture of inFullColor) {
      const png = await inSlices(decodingBase64(paintStrip([{ ...picture, x: 0 }])), pause);
      const decoded = await PngEmbedder.for(png);
      await pause();
      await decoded.embedIntoContext(this.context, picture.ref);
      await pause();
    }
  }

  /** Each picture is one pixel of ink, seen through its letters. False if that cannot be done. */
  private *embeddingAsMasks(strip: Strip<Reserved>): Steps<boolean> {
    const { context } = this;
    const rows = yield* alphaOf(yield* decodingBase64(paintStrip(strip)));
    if (!rows) return false;
    for (const { ref, color, box, x } of strip) {
      const [Width, Height] = [(box.right - box.left) * DENSITY, (box.bottom - box.top) * DENSITY];
      const its = rows
        .slice(0, Height)
        .map((row) => row.subarray(x * DENSITY, x * DENSITY + Width));
      const letters = yield* passingThrough(new Zlib(QUICKLY), joinBytes(its), PIXELS_PER_STEP);
      const mask = { ...IMAGE, Width, Height, ColorSpace: 'DeviceGray', Filter: 'FlateDecode' };
      const SMask = context.register(context.stream(letters, mask));
      const ink = { ...IMAGE, Width: 1, Height: 1, ColorSpace: 'DeviceRGB', SMask };
      context.assign(ref, context.stream(Uint8Array.from(channelsOf(color)), ink));
      yield WORK_PER_PAUSE;
    }
    return true;
  }
}
