import type { Anchor } from './annotations/anchor';
import type { ParagraphChange } from './changes';
import { EncodedInk, invertInkPatch, NO_INK } from './encodedInk';
import { applyPatch, invertPatch, type PatchedText } from './textPatch';

/** Immutable. Its annotations are the strokes in `ink`, each with one of `anchors`. */
export interface Paragraph extends PatchedText {
  id: number;
  blockId: string;
  ink: EncodedInk;
  anchors: Anchor[];
}

export function emptyParagraph(id: number, blockId: string): Paragraph {
  return { id, blockId, text: '', ink: EncodedInk.EMPTY, anchors: [] };
}

export function paragraphChange(
  { id, blockId }: Paragraph,
  fields: Partial<ParagraphChange>,
): ParagraphChange {
  return { type: 'paragraph', id, blockId, ...NO_INK, ...fields };
}

/** The change that makes a paragraph from nothing. An empty one needs none. */
export function wholeParagraph(paragraph: Paragraph): ParagraphChange[] {
  const { text, anchors, ink } = paragraph;
  if (anchors.length > 0) return [paragraphChange(paragraph, { text, anchors, added: ink.pack() })];
  return text ? [paragraphChange(paragraph, { text })] : [];
}

const replacedAnchorIds = ({ removedIds, anchors = [] }: ParagraphChange) =>
  new Set([...removedIds, ...anchors.map(({ id }) => id)]);

export function changedParagraph(old: Paragraph, change: ParagraphChange): Paragraph {
  const { text = old.text, anchors = [] } = change;
  const replaced = replacedAnchorIds(change);
  return {
    ...old,
    ...(typeof text === 'string' ? { text, checksum: undefined } : applyPatch(old, text)),
    ink: old.ink.with(change),
    anchors: [...old.anchors.filter(({ id }) => !replaced.has(id)), ...anchors],
  };
}

export function invertParagraphChange(old: Paragraph, change: ParagraphChange): ParagraphChange {
  const { text } = change;
  const replaced = replacedAnchorIds(change);
  return paragraphChange(old, {
    ...invertInkPatch(change, () => old.ink.decode()),
    ...(text !== undefined && {
      text: typeof text === 'string' ? old.text : invertPatch(old.text, text),
    }),
    ...(replaced.size > 0 && { anchors: old.anchors.filter(({ id }) => replaced.has(id)) }),
  });
}
