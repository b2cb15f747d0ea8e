import type { Stroke } from '@/ink/stroke';
import { splitParagraphs } from '../../text/layout';
import { applySplice, type Splice } from '../../text/splice';
import { anchorAfterSplice, anchorWithin, type Anchor } from '../annotations/anchor';
import { layoutChange, type ParagraphChange } from '../changes';
import type { Command, Draft } from '../draft';
import { inkPatch } from '../encodedInk';
import { paragraphChange, type Paragraph } from '../paragraph';
import { patchFor } from '../textPatch';

/** A paragraph of ordinary length is restated whole this often, which mends any lost keystroke. */
const RESTATED = { everyCharacters: 64, upToLength: 4000 };

function editParagraph(paragraph: Paragraph, splice: Splice): ParagraphChange {
  const whole = applySplice(paragraph.text, splice);
  const stepOf = ({ length }: string) => Math.ceil(length / RESTATED.everyCharacters);
  const restated = whole.length <= RESTATED.upToLength && stepOf(whole) !== stepOf(paragraph.text);
  const anchors = paragraph.anchors.flatMap((anchor) => {
    const moved = anchorAfterSplice(anchor, splice);
    return moved === anchor ? [] : moved;
  });
  return paragraphChange(paragraph, {
    text: restated ? whole : patchFor(paragraph.text, splice),
    ...(anchors.length > 0 && { anchors }),
  });
}

/** With their anchors counted through the paragraphs' joined text. */
function annotationsIn(paragraphs: readonly Paragraph[]) {
  const annotations: { stroke: Stroke; anchor: Anchor }[] = [];
  let before = '';
  for (const { text, ink, anchors } of paragraphs) {
    const prefix = { at: 0, cut: 0, text: before };
    for (const stroke of ink.decode()) {
      const anchor = anchors.find(({ id }) => id === stroke.id);
      if (anchor) annotations.push({ stroke, anchor: anchorAfterSplice(anchor, prefix) });
    }
    before += `${text}\n`;
  }
  return annotations;
}

/** Joins or splits paragraphs. An annotation whose words are parted goes to each part. */
function* replaceParagraphs(draft: Draft, old: readonly Paragraph[], splice: Splice) {
  const { id: firstId, blockId } = old[0]!;
  const annotations = annotationsIn(old).map(({ stroke, anchor }) => ({
    stroke,
    anchor: anchorAfterSplice(anchor, splice),
  }));
  const placedIds = new Set<number>();
  let start = 0;
  const texts = applySplice(old.map(({ text }) => text).join('\n'), splice).split('\n');
  const changes = texts.map((text) => {
    const own = annotations.flatMap(({ stroke, anchor }) => {
      const within = anchorWithin(anchor, start, start + text.length);
      if (!within) return [];
      const id = placedIds.has(stroke.id) ? draft.takeStrokeId() : stroke.id;
      placedIds.add(id);
      return { stroke: { ...stroke, id }, anchor: { ...within, id } };
    });
    start += text.length + 1;
    const anchors = own.map(({ anchor }) => anchor);
    const ink = own.length > 0 && { anchors, ...inkPatch(own.map(({ stroke }) => stroke)) };
    return paragraphChange(draft.text.newParagraph(blockId), { text, ...ink });
  });

  const { frame, paragraphIds: oldIds } = draft.text.layoutOf(blockId)!;
  const index = oldIds.indexOf(firstId);
  const paragraphIds = [
    ...oldIds.slice(0, index),
    ...changes.map(({ id }) => id),
    ...oldIds.slice(index + old.length),
  ];
  yield layoutChange({ blocks: [{ frame, paragraphIds }] });
  yield* changes.filter(({ text, anchors }) => text || anchors);
}

/** Edits a block's text. Its annotations stay with their words. */
export function spliceText(blockId: string, { at, cut, text }: Splice): Command {
  return function* (draft) {
    const touched: Paragraph[] = [];
    const splice = { at, cut, text: splitParagraphs(text).join('\n') };
    let start = 0;
    for (const paragraph of draft.text.paragraphsOf(blockId)) {
      if (start > at + cut) break;
      start += paragraph.text.length + 1;
      if (start > at) touched.push(paragraph);
      else splice.at = at - start;
    }
    if (touched.length === 0 || cut + text.length === 0) return;
    if (touched.length > 1 || splice.text.includes('\n'))
      yield* replaceParagraphs(draft, touched, splice);
    else yield editParagraph(touched[0]!, splice);
  };
}
