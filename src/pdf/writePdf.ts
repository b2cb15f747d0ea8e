// Metro would otherwise load these where they are first used, while the writer goes on.
import '@cantoo/pdf-lib';
import 'fflate';
import { cleaningParagraphs } from '@/notebook/cleanCopy/paragraphs';
import { paintInSteps } from '@/notebook/paintPage';
import { sheetBox } from '@/notebook/paper';
import { inSlices } from '@/work/steps';
import { LINES_PER_PAGE, paintCleanPage, settingParagraph } from './cleanPage';
import type { FileWriter } from './contract';
import { startPdf } from './pdfPages';
import { findingPrintScale } from './printScale';
import type { SheetPainter } from './sheetPainter';

/** The sheets as they were written, on white. */
export const writePdf: FileWriter = async ({ info, draft }, pause, onProgress) => {
  const pdf = await startPdf(info.title, pause);
  const style = { paper: info.paper, pageColor: 'white' } as const;
  let scale = 1;
  for (const block of draft.blocks)
    scale = Math.min(scale, await inSlices(findingPrintScale(block), pause));

  // An empty sheet gets its page only once writing is found after it.
  const waiting: SheetPainter[] = [];
  for (let sheet = 0; sheet < draft.sheetCount; sheet++) {
    const box = sheetBox(sheet);
    const page = await pdf.paintSheet(box, scale, function* (painter) {
      yield* draft.prepareInSteps(box);
      yield* paintInSteps(painter, box, draft.marksIn(box), style);
    });
    waiting.push(page);
    if (page.hasWriting || sheet === 0) {
      for (const each of waiting.splice(0)) {
        pdf.addPage(each);
        await pause();
      }
    }
    onProgress?.((sheet + 1) / draft.sheetCount);
  }
  return pdf.save();
};

/** The typed text alone, set as an essay is handed in. */
export const writeCleanPdf: FileWriter = async ({ info, draft }, pause, onProgress) => {
  const pdf = await startPdf(info.title, pause);
  const paragraphs = [];
  for (const paragraph of await inSlices(cleaningParagraphs(draft.blocks), pause))
    paragraphs.push(await inSlices(settingParagraph(paragraph), pause));
  const lines = paragraphs.flat();
  const pageCount = Math.max(1, Math.ceil(lines.length / LINES_PER_PAGE));
  for (let number = 1; number <= pageCount; number++) {
    const its = lines.slice((number - 1) * LINES_PER_PAGE, number * LINES_PER_PAGE);
    pdf.addPage(
      await pdf.paintSheet(sheetBox(0), 1, (painter) => paintCleanPage(painter, its, number)),
    );
    onProgress?.(number / pageCount);
  }
  return pdf.save();
};
