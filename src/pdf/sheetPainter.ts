import type { PDFRef } from '@cantoo/pdf-lib';
import type { Box, PagePoint } from '@/geometry/box';
import { centerlineOf, FINE_GRID } from '@/ink/centerline';
import { GRID, type Stroke } from '@/ink/stroke';
import type { PagePainter } from '@/notebook/painter';
import { SHEET_HEIGHT, SHEET_WIDTH } from '@/notebook/paper';
import type { TextRun } from '@/notebook/text/layout';
import { inVisualOrder } from '@/notebook/text/runs';
import { channelsOf } from './colors';
import { openContentStream } from './contentStream';
import type { EmbeddedFont } from './embeddedFont';
import { polylinesOf } from './polylines';
import type { RunPictures } from './runPictures';

/** What all the pages of one PDF use. */
interface SharedParts {
  font: EmbeddedFont;
  pictures: RunPictures;
}

const units = (length: number) => Math.round(length * GRID);
/** Takes a centerline's units to the ink's grid. */
const COARSER = Math.log2(FINE_GRID / GRID);
const HALF_UNIT = FINE_GRID / GRID / 2;

const channels = (color: string) =>
  channelsOf(color)
    .map((value) => (value / 255).toFixed(3))
    .join(' ');

/**
 * Pages are drawn downward in whole units of the ink's grid, which keeps numbers short. The sheet
 * is scaled about its middle and clipped to its edges, and lines have round ends and corners.
 */
function opening(scale: number): string {
  const unit = (scale / GRID).toFixed(7);
  const left = ((SHEET_WIDTH * (1 - scale)) / 2).toFixed(3);
  const top = ((SHEET_HEIGHT * (1 + scale)) / 2).toFixed(3);
  const clip = `0 0 ${units(SHEET_WIDTH)} ${units(SHEET_HEIGHT)} re W n`;
  return `q ${unit} 0 0 -${unit} ${left} ${top} cm ${clip} 1 J 1 j\n`;
}

/** Turns what is painted on one sheet into the content and resources of a PDF page. */
export class SheetPainter implements PagePainter {
  readonly density = GRID;
  readonly printsOneSheet = true;
  /** Whether there is ink or text on the sheet, other than the rim of a stroke above it. */
  hasWriting = false;
  readonly resources = {
    Font: {} as Record<string, PDFRef>,
    XObject: {} as Record<string, PDFRef>,
  };
  private readonly content = openContentStream();
  /** Where on the sheet numbers count from, in units. It follows the ink. */
  private origin = { x: 0, y: 0 };
  private color = '#000000';
  private lineWidth = 0;
  /** The runs of the line being painted, which are written together. */
  private readonly line: (PagePoint & { text: string; picture: string })[] = [];

  constructor(
    private readonly sheet: Box,
    private readonly shared: SharedParts,
    scale = 1,
  ) {
    this.content.write(opening(scale));
  }

  fillBox(box: Box, color: string): void {
    this.endLine();
    this.setColor(color);
    const size = `${units(box.right - box.left)} ${units(box.bottom - box.top)}`;
    this.content.write(`${this.place(box.left, box.top)} ${size} re f\n`);
  }

  drawStroke(stroke: Stroke, _: Box, color: string): void {
    this.endLine();
    const { bounds, width } = stroke;
    const [left, top] = [bounds.left + width, bounds.top + width];
    this.hasWriting ||= top >= this.sheet.top || bounds.bottom - width > this.sheet.top + width / 2;
    this.setColor(color);
    this.moveOrigin(left, top);
    const fromX = Math.round((stroke.x - left) * FINE_GRID) + HALF_UNIT;
    const fromY = Math.round((stroke.y - top) * FINE_GRID) + HALF_UNIT;
    for (const { corners, width: lineWidth } of polylinesOf(centerlineOf(stroke), width)) {
      for (let at = 0, { length } = corners; at < length; at += 2) {
        corners[at] = (fromX + corners[at]!) >> COARSER;
        corners[at + 1] = (fromY + corners[at + 1]!) >> COARSER;
      }
      this.setLineWidth((lineWidth + HALF_UNIT) >> COARSER);
      this.content.strokeThrough(corners);
    }
  }

  drawRun(run: TextRun, start: PagePoint, fontSize: number, color: string): void {
    // A line belongs to one page only, or readers would copy it twice.
    if (start.y < this.sheet.top || start.y >= this.sheet.bottom) return;
    if (start.y !== this.line[0]?.y) this.endLine();
    const { font } = this.shared;
    this.hasWriting = true;
    this.setColor(color);
    this.resources.Font.Page = font.ref;
    const { literal, width } = font.encode(inVisualOrder(run));
    // Stretching changes only the unseen text that goes with a picture.
    const stretch = width ? run.width / (width * fontSize) : 1;
    const text =
      `BT /Page ${units(fontSize)} Tf ${run.bundled ? 0 : 3} Tr ` +
      `${(100 * stretch).toFixed(2)} Tz 1 0 0 -1 ${this.place(start.x, start.y)} Tm ${literal} Tj ET\n`;
    const picture = run.bundled ? '' : this.pictureOf(run, start, fontSize, color);
    this.line.push({ ...start, text, picture });
  }

  /** Ends the painting, and gives the page's content, compressed. */
  finish(): Uint8Array {
    this.endLine();
    this.content.write('Q\n');
    return this.content.finish();
  }

  private pictureOf(run: TextRun, start: PagePoint, fontSize: number, color: string): string {
    const { ref, box } = this.shared.pictures.reserve(run, fontSize, color);
    const name = `Run${ref.objectNumber}`;
    this.resources.XObject[name] = ref;
    const scale = `${units(box.right - box.left)} 0 0 ${units(box.top - box.bottom)}`;
    const corner = this.place(start.x + box.left, start.y + box.bottom);
    return `q ${scale} ${corner} cm /${name} Do Q\n`;
  }

  /** Readers find a line's spaces and direction only if its text comes unbroken, from the left. */
  private endLine(): void {
    if (this.line.length === 0) return;
    const runs = this.line.splice(0).sort((a, b) => a.x - b.x);
    for (const { text } of runs) this.content.write(text);
    for (const { picture } of runs) this.content.write(picture);
  }

  private place(x: number, y: number): string {
    return `${units(x) - this.origin.x} ${units(y - this.sheet.top) - this.origin.y}`;
  }

  private moveOrigin(x: number, y: number): void {
    this.content.write(`1 0 0 1 ${this.place(x, y)} cm `);
    this.origin = { x: units(x), y: units(y - this.sheet.top) };
  }

  private setColor(color: string): void {
    if (color !== this.color) this.content.write(`${channels(color)} rg ${channels(color)} RG\n`);
    this.color = color;
  }

  private setLineWidth(width: number): void {
    if (width !== this.lineWidth) this.content.write(`${width} w `);
    this.lineWidth = width;
  }
}
