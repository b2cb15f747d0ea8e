import { joinBoxes } from '@/geometry/box';
import type { Stroke } from '@/ink/stroke';
import { annotationIdOf } from '../annotations/anchor';
import { layoutChange } from '../changes';
import type { Command } from '../draft';
import type { Marks } from '../marks';
import { paragraphChange } from '../paragraph';
import { add } from './add';

/** Removes just these marks: the other pieces of an annotation stay, as does a block's ink. */
export function remove({ strokes = [], blocks = [] }: Partial<Marks>): Command {
  return function* (draft) {
    const { ink, text } = draft;
    const ids = new Set(strokes.map(({ id }) => id));
    const region = joinBoxes(strokes.map(({ bounds }) => bounds));
    const removedBlockIds = blocks.map(({ id }) => id).filter((id) => text.layoutOf(id));
    const survivors: Stroke[] = [];

    for (const chunk of ink.chunksIn(region)) {
      const change = ink.removal(chunk, ids);
      if (change.removedIds.length > 0) yield change;
    }
    for (const paragraph of text.annotatedParagraphs(region)) {
      const pieces = text.annotationsOf(paragraph);
      const hit = new Set(pieces.filter(({ id }) => ids.has(id)).map(annotationIdOf));
      if (hit.size === 0) continue;
      survivors.push(...pieces.filter((one) => hit.has(annotationIdOf(one)) && !ids.has(one.id)));
      yield paragraphChange(paragraph, { removedIds: [...hit] });
    }
    if (removedBlockIds.length > 0) {
      survivors.push(...text.annotationsIn(blocks));
      yield layoutChange({ removedBlockIds });
    }
    yield* add({ strokes: survivors })(draft);
  };
}
