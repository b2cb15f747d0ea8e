import { PDFDocument, PDFHexString, PDFName } from '@cantoo/pdf-lib';
import type { Box } from '@/geometry/box';
import { SHEET_HEIGHT, SHEET_WIDTH } from '@/notebook/paper';
import { inSlices, type Steps } from '@/work/steps';
import type { Pause } from '@/platform/scheduling/timeSlices';
import { EmbeddedFont } from './embeddedFont';
import { writingFile } from './pdfFile';
import { RunPictures } from './runPictures';
import { SheetPainter } from './sheetPainter';

/** A PDF of Letter pages in the making. */
export async function startPdf(title: string, pause: Pause) {
  // The title is the only metadata: no producer, author or date.
  const pdf = await PDFDocument.create({ updateMetadata: false });
  const { context } = pdf;
  context.trailerInfo.Info = context.register(context.obj({ Title: PDFHexString.fromText(title) }));
  const shared = { font: new EmbeddedFont(context), pictures: new RunPictures(context) };

  return {
    async paintSheet(sheet: Box, scale: number, paint: (painter: SheetPainter) => Steps) {
      const painter = new SheetPainter(sheet, shared, scale);
      await inSlices(paint(painter), pause);
      await shared.pictures.paintReserved(pause);
      return painter;
    },

    addPage(painter: SheetPainter): void {
      const { node } = pdf.addPage([SHEET_WIDTH, SHEET_HEIGHT]);
      const content = context.stream(painter.finish(), { Filter: 'FlateDecode' });
      node.set(PDFName.Contents, context.register(content));
      node.set(PDFName.Resources, context.obj(painter.resources));
    },

    async save(): Promise<Uint8Array<ArrayBuffer>> {
      await inSlices(shared.font.writing(), pause);
      return inSlices(writingFile(context), pause);
    },
  };
}
