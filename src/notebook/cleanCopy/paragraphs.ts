import type { TextBlock } from '../document/marks';
import { splitParagraphs } from '../text/layout';

const VISIBLE = /[^\s\p{Cc}\p{Default_Ignorable_Code_Point}]/u;

/** The blocks that a clean copy is made of. */
export const essayBlocks = (blocks: readonly TextBlock[]) =>
  blocks.filter((block) => block.planLabel === undefined);

/** Empty lines and typed indents go, since a clean copy spaces and indents every paragraph alike. */
export function cleanParagraphs(blocks: readonly TextBlock[]): string[] {
  return essayBlocks(blocks)
    .flatMap((block) => splitParagraphs(block.text))
    .filter((paragraph) => VISIBLE.test(paragraph))
    .map((paragraph) => paragraph.trim());
}
