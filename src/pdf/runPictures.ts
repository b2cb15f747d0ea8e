import type { PDFContext, PDFRef } from '@cantoo/pdf-lib';
import { bitmaps } from '@/canvas/bitmaps';
import type { Box } from '@/geometry/box';
import type { TextRun } from '@/notebook/text/layout';
import type { Pause } from '@/platform/scheduling/timeSlices';
import { inSlices } from '@/work/steps';
import { imageOf, type Pixels } from './images';

/** Pixels to a point, which makes 216 dpi. */
const DENSITY = 3;
const EMOJI = /[\p{Extended_Pictographic}\p{Regional_Indicator}\p{Emoji_Modifier}\u20e3]/u;

/** The whole points that a run's glyphs may reach, from the start of its baseline. */
const reachOf = (run: TextRun, fontSize: number): Box => ({
  left: -Math.ceil(fontSize * 0.2),
  top: -Math.ceil(fontSize * 1.3),
  right: Math.ceil(run.width + fontSize * 0.2),
  bottom: Math.ceil(fontSize * 0.6),
});

function paintRun(run: TextRun, fontSize: number, color: string): Pixels {
  const box = reachOf(run, fontSize);
  const size = {
    width: (box.right - box.left) * DENSITY,
    height: (box.bottom - box.top) * DENSITY,
  };
  const origin = { x: box.left, y: box.top };
  const bitmap = bitmaps.create({ origin, density: DENSITY, ...size }, 'clear');
  try {
    bitmap.paint(box, (painter) => painter.drawRun(run, { x: 0, y: 0 }, fontSize, color));
    return { ...size, rgba: bitmap.toRgba(), color: EMOJI.test(run.text) ? undefined : color };
  } finally {
    bitmap.dispose();
  }
}

/** Pictures of the runs that the page font lacks, painted as on the canvas, each only once. */
export class RunPictures {
  private readonly refs = new Map<string, PDFRef>();
  private readonly unpainted: { ref: PDFRef; paint: () => Pixels }[] = [];

  constructor(private readonly context: PDFContext) {}

  reserve(run: TextRun, fontSize: number, color: string): { ref: PDFRef; box: Box } {
    const key = `${fontSize} ${color} ${run.rightToLeft} ${run.text}`;
    let ref = this.refs.get(key);
    if (!ref) {
      this.refs.set(key, (ref = this.context.nextRef()));
      this.unpainted.push({ ref, paint: () => paintRun(run, fontSize, color) });
    }
    return { ref, box: reachOf(run, fontSize) };
  }

  async paintReserved(pause: Pause): Promise<void> {
    if (this.unpainted.length > 0) await bitmaps.loadFont();
    for (const { ref, paint } of this.unpainted.splice(0)) {
      this.context.assign(ref, await inSlices(imageOf(paint(), this.context), pause));
    }
  }
}
