import type { PagePoint } from '@/geometry/box';
import { moveStroke } from '@/ink/stroke';
import { layoutChange } from '../changes';
import type { Command } from '../draft';
import type { Marks, TextFrame } from '../marks';
import { add } from './add';
import { remove } from './remove';

/** Moves or resizes a text block. Its annotations follow their words. */
export function reframe(blockId: string, change: Partial<Omit<TextFrame, 'id'>>): Command {
  return function* ({ text }) {
    const layout = text.layoutOf(blockId);
    if (layout)
      yield layoutChange({ blocks: [{ ...layout, frame: { ...layout.frame, ...change } }] });
  };
}

export function move({ strokes, blocks }: Marks, by: PagePoint): Command {
  return function* (draft) {
    if (by.x === 0 && by.y === 0) return;
    const following = new Set(draft.text.annotationsIn(blocks).map(({ id }) => id));
    const others = strokes.filter(({ id }) => !following.has(id));
    yield* remove({ strokes: others })(draft);
    for (const { id, x, y } of blocks) yield* reframe(id, { x: x + by.x, y: y + by.y })(draft);
    yield* add({ strokes: others.map((stroke) => moveStroke(stroke, by)) })(draft);
  };
}
