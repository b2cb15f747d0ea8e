import { decodeStrokes, encodeInSteps, readStrokes } from '@/ink/encoding';
import { byOrder, type Stroke } from '@/ink/stroke';
import { atOnce, type Steps } from '@/work/steps';

/** Removal comes first, and the added strokes stay encoded. */
export interface InkPatch {
  removedIds: number[];
  added: Uint8Array;
}

export function* encodingPatch(
  added: readonly Stroke[],
  removedIds: number[] = [],
): Steps<InkPatch> {
  return { removedIds, added: yield* encodeInSteps([...added].sort(byOrder)) };
}

export const inkPatch = (added: readonly Stroke[], removedIds?: number[]) =>
  atOnce(encodingPatch(added, removedIds));

export const NO_INK: InkPatch = { removedIds: [], added: new Uint8Array() };

/** `strokesBefore` is called only if the patch removes something. */
export function invertInkPatch(patch: InkPatch, strokesBefore: () => readonly Stroke[]): InkPatch {
  const removed = new Set(patch.removedIds);
  return inkPatch(
    removed.size > 0 ? strokesBefore().filter(({ id }) => removed.has(id)) : [],
    decodeStrokes(patch.added).map(({ id }) => id),
  );
}

interface DecodedInk {
  ink: EncodedInk;
  strokes: readonly Stroke[];
}

/** Strokes as the bytes that they were stored in, a tenth of their decoded size. Immutable. */
export class EncodedInk {
  static readonly EMPTY = new EncodedInk([]);

  private constructor(private patches: readonly InkPatch[]) {}

  with({ removedIds, added }: InkPatch): EncodedInk {
    if (removedIds.length + added.length === 0) return this;
    return new EncodedInk([...this.patches, { removedIds, added }]);
  }

  /** In painting order. Given the strokes of an earlier state, it decodes only what came since. */
  decode(earlier?: DecodedInk): Stroke[] {
    return atOnce(this.decodeInSteps(earlier));
  }

  /** Each step gives the number of samples that it decoded. */
  *decodeInSteps(earlier?: DecodedInk): Steps<Stroke[]> {
    const known = earlier?.ink.patches ?? [];
    const continues = earlier && known.every((patch, index) => patch === this.patches[index]);
    const strokes = new Map(continues ? earlier.strokes.map((one) => [one.id, one]) : []);
    for (const { removedIds, added } of this.patches.slice(continues ? known.length : 0)) {
      for (const id of removedIds) strokes.delete(id);
      for (const stroke of readStrokes(added)) {
        strokes.set(stroke.id, stroke);
        yield stroke.points.length / 3;
      }
    }
    return [...strokes.values()].sort(byOrder);
  }

  /** Equal ink gives equal bytes. They then replace the patches, which frees what was erased. */
  pack(): Uint8Array {
    atOnce(this.packInSteps());
    return (this.patches[0] ?? NO_INK).added;
  }

  /** Leaves `pack` nothing to do. */
  *packInSteps(): Steps {
    if (this.patches.length < 2) return;
    this.patches = [{ removedIds: [], added: yield* encodeInSteps(yield* this.decodeInSteps()) }];
  }
}
