import { mergeUint8Arrays, type PDFContext, type PDFRef } from '@cantoo/pdf-lib';
import { strToU8, Zlib } from 'fflate';
import type { Box, PagePoint } from '@/geometry/box';
import type { Outline } from '@/ink/outline';
import { GRID } from '@/ink/stroke';
import type { Paint } from '@/notebook/pageColors';
import type { PagePainter } from '@/notebook/painter';
import { SHEET_HEIGHT } from '@/notebook/paper';
import type { TextRun } from '@/notebook/text/layout';
import { inVisualOrder } from '@/notebook/text/runs';
import type { EmbeddedFont } from './embeddedFont';
import { polygonOf } from './polygon';
import type { RunPictures } from './runPictures';

/** What all the pages of one PDF use. */
interface SharedParts {
  context: PDFContext;
  font: EmbeddedFont;
  pictures: RunPictures;
}

/** Pages are drawn downwards in whole units of the ink's grid, which keeps numbers short. */
const TO_GRID = `q ${1 / GRID} 0 0 ${-1 / GRID} 0 ${SHEET_HEIGHT} cm\n`;
const units = (length: number) => Math.round(length * GRID);

const channels = (color: string) =>
  [1, 3, 5].map((at) => (parseInt(color.slice(at, at + 2), 16) / 255).toFixed(3)).join(' ');

/** Turns what is painted on one sheet into the content and resources of a PDF page. */
export class SheetPainter implements PagePainter {
  readonly density = GRID;
  /** Whether any ink or text has landed on the sheet. Paper does not count. */
  hasWriting = false;
  readonly resources = {
    Font: {} as Record<string, PDFRef>,
    XObject: {} as Record<string, PDFRef>,
    ExtGState: {} as Record<string, { ca: number }>,
  };
  private operators = TO_GRID;
  private fill: Paint = { color: '#000000', opacity: 1 };
  private readonly deflated: Uint8Array[] = [];
  // The next level takes half as long again, to save one byte in a hundred.
  private readonly deflater = new Zlib({ level: 3 }, (chunk) => this.deflated.push(chunk));

  constructor(
    private readonly sheet: Box,
    private readonly shared: SharedParts,
  ) {}

  fillBox(box: Box, color: string): void {
    this.fillWith({ color, opacity: 1 });
    const size = `${units(box.right - box.left)} ${units(box.bottom - box.top)}`;
    this.operators += `${this.place(box.left, box.top)} ${size} re f\n`;
  }

  fillOutline(outline: Outline, origin: PagePoint, paint: Paint): void {
    const corners = polygonOf(outline);
    let path = '';
    let [top, bottom] = [Infinity, -Infinity];
    for (let at = 0; at < corners.length; at += 2) {
      const y = corners[at + 1]!;
      if (y < top) top = y;
      if (y > bottom) bottom = y;
      path += `${units(corners[at]!)} ${units(y)}${at ? ' l ' : ' m '}`;
    }
    if (origin.y + bottom <= this.sheet.top || origin.y + top >= this.sheet.bottom) return;
    this.hasWriting = true;
    this.fillWith(paint);
    this.operators += `q 1 0 0 1 ${this.place(origin.x, origin.y)} cm ${path}f Q\n`;
  }

  drawRun(run: TextRun, start: PagePoint, fontSize: number, color: string): void {
    // A line belongs to one page only, or readers would copy it twice.
    if (start.y < this.sheet.top || start.y >= this.sheet.bottom) return;
    const { font, pictures } = this.shared;
    this.hasWriting = true;
    this.fillWith({ color, opacity: 1 });
    this.resources.Font.Page = font.ref;
    const { literal, width } = font.encode(run.bundled ? run.text : inVisualOrder(run.text));
    // Stretching changes only the unseen text that goes with a picture.
    const stretch = width ? run.width / (width * fontSize) : 1;
    this.operators +=
      `BT /Page ${units(fontSize)} Tf ${run.bundled ? 0 : 3} Tr ` +
      `${stretch.toFixed(4)} 0 0 -1 ${this.place(start.x, start.y)} Tm ${literal} Tj ET\n`;
    if (run.bundled) return;

    const { ref, box } = pictures.reserve(run, fontSize, color);
    const name = `Run${ref.objectNumber}`;
    this.resources.XObject[name] = ref;
    const scale = `${units(box.right - box.left)} 0 0 ${units(box.top - box.bottom)}`;
    const corner = this.place(start.x + box.left, start.y + box.bottom);
    this.operators += `q ${scale} ${corner} cm /${name} Do Q\n`;
  }

  /** Compresses what has been painted so far, so that no one step takes long. */
  compress(final = false): void {
    this.deflater.push(strToU8(this.operators), final);
    this.operators = '';
  }

  /** Ends the painting, and gives the page's content. */
  finish(): PDFRef {
    this.operators += 'Q\n';
    this.compress(true);
    const { context } = this.shared;
    const content = mergeUint8Arrays(this.deflated);
    return context.register(context.stream(content, { Filter: 'FlateDecode' }));
  }

  private place(x: number, y: number): string {
    return `${units(x)} ${units(y - this.sheet.top)}`;
  }

  private fillWith({ color, opacity }: Paint): void {
    if (color !== this.fill.color) this.operators += `${channels(color)} rg\n`;
    if (opacity !== this.fill.opacity) {
      const name = `Opacity${Math.round(opacity * 100)}`;
      this.resources.ExtGState[name] = { ca: opacity };
      this.operators += `/${name} gs\n`;
    }
    this.fill = { color, opacity };
  }
}
