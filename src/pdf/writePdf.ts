import { PDFDocument, PDFHexString, PDFName } from '@cantoo/pdf-lib';
import { NO_MARKS, type Marks } from '@/notebook/document/marks';
import { paintMarks, paintPaper } from '@/notebook/paintPage';
import { SHEET_HEIGHT, SHEET_WIDTH, sheetBox } from '@/notebook/paper';
import { timeSlices } from '@/platform/scheduling/timeSlices';
import type { ExportedDocument, RenderOptions } from './contract';
import { EmbeddedFont } from './embeddedFont';
import { RunPictures } from './runPictures';
import { SheetPainter } from './sheetPainter';

const STROKES_PER_STEP = 8;
const OBJECTS_PER_STEP = 16;

/** A sheet's marks in small batches: its text first, in reading order, and then the ink over it. */
function stepsOf({ blocks, strokes }: Marks): Marks[] {
  const steps = [{ ...NO_MARKS, blocks: [...blocks].sort((a, b) => a.y - b.y || a.x - b.x) }];
  for (let first = 0; first < strokes.length; first += STROKES_PER_STEP) {
    steps.push({ blocks: [], strokes: strokes.slice(first, first + STROKES_PER_STEP) });
  }
  return steps;
}

export async function writePdf(
  { info, draft }: ExportedDocument,
  { signal, onProgress }: RenderOptions,
): Promise<Uint8Array<ArrayBuffer>> {
  const pause = timeSlices(signal);
  // The title is the only metadata: no producer, author or date.
  const pdf = await PDFDocument.create({ updateMetadata: false });
  const { context } = pdf;
  context.trailerInfo.Info = context.register(
    context.obj({ Title: PDFHexString.fromText(info.title) }),
  );
  const shared = { context, font: new EmbeddedFont(context), pictures: new RunPictures(context) };

  const paper = new SheetPainter(sheetBox(0), shared);
  paintPaper(paper, sheetBox(0), { paper: info.paper, pageColor: 'white' });
  const paperContent = paper.finish();
  const addPage = (writing?: SheetPainter) => {
    const { node } = pdf.addPage([SHEET_WIDTH, SHEET_HEIGHT]);
    node.set(PDFName.Contents, context.obj([paperContent, ...(writing ? [writing.finish()] : [])]));
    if (writing) node.set(PDFName.Resources, context.obj(writing.resources));
  };

  for (let sheet = 0; sheet < draft.sheetCount; sheet++) {
    const box = sheetBox(sheet);
    const painter = new SheetPainter(box, shared);
    for (const marks of stepsOf(draft.marksIn(box))) {
      await pause();
      paintMarks(painter, box, marks, 'white');
      painter.compress();
    }
    await shared.pictures.paintReserved(pause);
    if (painter.hasWriting || sheet === 0) {
      // An empty sheet gets its page only once writing is found after it.
      while (pdf.getPageCount() < sheet) addPage();
      addPage(painter);
    }
    onProgress?.((sheet + 1) / draft.sheetCount);
  }

  shared.font.write();
  const bytes = await pdf.save({ useObjectStreams: false, objectsPerTick: OBJECTS_PER_STEP });
  await pause();
  return bytes as Uint8Array<ArrayBuffer>;
}
