import { PDFDocument, PDFHexString, PDFName, PDFStream, type PDFDict } from '@cantoo/pdf-lib';
import { strToU8 } from 'fflate';
import type { Box } from '@/geometry/box';
import type { PaintSteps } from '@/notebook/paintPage';
import { SHEET_HEIGHT, SHEET_WIDTH } from '@/notebook/paper';
import type { Pause } from '@/platform/scheduling/timeSlices';
import { EmbeddedFont } from './embeddedFont';
import { RunPictures } from './runPictures';
import { SheetPainter } from './sheetPainter';

/** Samples or letters that are drawn between two looks at the clock. */
const DRAWN_PER_STEP = 150;
const OBJECTS_PER_STEP = 24;

/** The library's own streams are copied into the file a byte at a time. */
class PageContent extends PDFStream {
  constructor(
    dict: PDFDict,
    private readonly bytes: Uint8Array,
  ) {
    super(dict);
  }

  override getContentsSize(): number {
    return this.bytes.length;
  }

  override copyBytesInto(file: Uint8Array, offset: number): number {
    this.updateDict();
    let end = offset + this.dict.copyBytesInto(file, offset);
    for (const part of [strToU8('\nstream\n'), this.bytes, strToU8('\nendstream')]) {
      file.set(part, end);
      end += part.length;
    }
    return end - offset;
  }
}

/** A PDF of Letter pages in the making. */
export async function startPdf(title: string, pause: Pause) {
  // The title is the only metadata: no producer, author or date.
  const pdf = await PDFDocument.create({ updateMetadata: false });
  const { context } = pdf;
  context.trailerInfo.Info = context.register(context.obj({ Title: PDFHexString.fromText(title) }));
  const shared = { font: new EmbeddedFont(context), pictures: new RunPictures(context) };

  return {
    async paintSheet(sheet: Box, scale: number, paint: (painter: SheetPainter) => PaintSteps) {
      const painter = new SheetPainter(sheet, shared, scale);
      let drawn = 0;
      await pause();
      for (const step of paint(painter)) {
        if ((drawn += step) < DRAWN_PER_STEP) continue;
        drawn = 0;
        await pause();
      }
      await shared.pictures.paintReserved(pause);
      return painter;
    },

    addPage(painter: SheetPainter): void {
      const { node } = pdf.addPage([SHEET_WIDTH, SHEET_HEIGHT]);
      const content = new PageContent(context.obj({ Filter: 'FlateDecode' }), painter.finish());
      node.set(PDFName.Contents, context.register(content));
      node.set(PDFName.Resources, context.obj(painter.resources));
    },

    async save(): Promise<Uint8Array<ArrayBuffer>> {
      await shared.font.write(pause);
      const bytes = await pdf.save({ useObjectStreams: false, objectsPerTick: OBJECTS_PER_STEP });
      await pause();
      return bytes as Uint8Array<ArrayBuffer>;
    },
  };
}
