import { atOnce, mapping, type Steps } from '@/work/steps';
import { hasWords, type TextBlock } from '../document/marks';
import { withoutPlanLabel } from '../document/planLabels';
import { splitParagraphs } from '../text/layout';
import { withPlainMarks } from '../text/wordSymbols';

const VISIBLE = /[^\s\p{Cc}\p{Default_Ignorable_Code_Point}]/u;

/** The blocks that a clean copy is made of. */
export const essayBlocks = (blocks: readonly TextBlock[]) =>
  blocks.filter((block) => hasWords(withoutPlanLabel(block)));

/** A paragraph that inserted space split is one again, with whatever was typed in the gap. */
function rejoinedTexts(blocks: readonly TextBlock[]): string[] {
  const texts: { ids: string[]; text: string }[] = [];
  for (const { id, text, continues } of blocks) {
    const first = texts.findIndex(({ ids }) => ids.some((one) => one === continues));
    const parts = [...(first < 0 ? [] : texts.splice(first)), { ids: [id], text }];
    const spaced = (part: string, index: number) =>
      index > 0 && index < parts.length - 1 ? `${part.trimEnd()} ` : part;
    texts.push({
      ids: parts.flatMap(({ ids }) => ids),
      text: parts.map((part, index) => spaced(part.text, index)).join(''),
    });
  }
  return texts.map(({ text }) => text);
}

/** Empty lines and typed indents go, since a clean copy spaces and indents every paragraph alike. */
export function* cleaningParagraphs(blocks: readonly TextBlock[]): Steps<string[]> {
  const texts = rejoinedTexts(essayBlocks(blocks).map(withoutPlanLabel));
  const typed = (yield* mapping(texts, splitParagraphs)).flat();
  const clean = (paragraph: string) =>
    VISIBLE.test(paragraph) ? withPlainMarks(paragraph).trim() : [];
  return (yield* mapping(typed, clean)).flat();
}

export const cleanParagraphs = (blocks: readonly TextBlock[]) => atOnce(cleaningParagraphs(blocks));
