// Metro would otherwise load this where it is first used, while the writer goes on.
import 'fflate';
import { cleaningParagraphs } from '@/notebook/cleanCopy/paragraphs';
import { inSlices } from '@/work/steps';
import type { FileWriter } from './contract';
import { writingParagraph } from './word/paragraph';
import { partsOf } from './word/parts';
import { zipping } from './word/zip';

/** The clean copy as a Word file. */
export const writeWord: FileWriter = async ({ info, draft }, pause, onProgress) => {
  const texts = await inSlices(cleaningParagraphs(draft.blocks), pause);
  const paragraphs: string[] = [];
  for (const text of texts) {
    paragraphs.push(await inSlices(writingParagraph(text), pause));
    onProgress?.(paragraphs.length / texts.length);
  }
  return inSlices(zipping(partsOf(info.title, paragraphs.join(''))), pause);
};
