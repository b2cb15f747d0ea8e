import { joinBoxes } from '@/geometry/box';
import { moveStroke, type Stroke } from '@/ink/stroke';
import type { Steps } from '@/work/steps';
import type { ChunkPlace, Extent, InkChange } from './changes';
import type { DecodedCache } from './decodedCache';
import { EncodedInk, encodingPatch, inkPatch, invertInkPatch } from './encodedInk';

/** About a sheet of ink at most, in coordinates of its own, so that moving it rewrites no stroke. */
export interface Chunk extends ChunkPlace, Extent {
  ink: EncodedInk;
}

const NO_EXTENT: Extent = { top: 0, bottom: 0 };

const keyOf = ({ id }: Chunk) => `chunk ${id}`;

const movedDown = (strokes: readonly Stroke[], y: number) =>
  y === 0 ? strokes : strokes.map((stroke) => moveStroke(stroke, { x: 0, y }));

export const joinExtents = (a: Extent, b: Extent): Extent => ({
  top: Math.min(a.top, b.top),
  bottom: Math.max(a.bottom, b.bottom),
});

export const extentOnPage = ({ top, bottom, offset }: Chunk): Extent => ({
  top: top + offset,
  bottom: bottom + offset,
});

function extentIn({ offset }: ChunkPlace, strokes: readonly Stroke[]): Extent {
  if (strokes.length === 0) return NO_EXTENT;
  const { top, bottom } = joinBoxes(strokes.map((stroke) => stroke.bounds));
  return { top: Math.floor(top - offset), bottom: Math.floor(bottom - offset) + 1 };
}

/** The ink that is tied to no text. Strokes go in and come out in page coordinates. */
export class InkLayer {
  private chunksById = new Map<number, Chunk>();
  private lastId = 0;

  constructor(private readonly cache: DecodedCache) {}

  get chunks(): Chunk[] {
    return [...this.chunksById.values()];
  }

  chunksIn(region: Extent): Chunk[] {
    return this.chunks.filter(
      ({ top, bottom, offset }) => top + offset < region.bottom && bottom + offset > region.top,
    );
  }

  strokesOf(chunk: Chunk): readonly Stroke[] {
    return this.decode(chunk).onPage;
  }

  /** Decodes a region's ink a stroke at a time, for work that must not hold up the pen. */
  *decodeInSteps(region: Extent): Steps {
    for (const chunk of this.chunksIn(region)) {
      if (!this.cache.holds(keyOf(chunk), chunk.ink))
        this.decode(chunk, yield* chunk.ink.decodeInSteps());
    }
  }

  newChunk(): ChunkPlace {
    return { id: ++this.lastId, offset: 0 };
  }

  *additionInSteps(place: ChunkPlace, strokes: readonly Stroke[]): Steps<InkChange> {
    const { id, offset } = place;
    const patch = yield* encodingPatch(movedDown(strokes, -offset));
    return { type: 'ink', id, offset, ...extentIn(place, strokes), ...patch };
  }

  /** Of those strokes in `ids` that the chunk has. */
  removal(chunk: Chunk, ids: ReadonlySet<number>): InkChange {
    const { id, offset } = chunk;
    const strokes = this.strokesOf(chunk);
    const left = strokes.filter((stroke) => !ids.has(stroke.id));
    const removedIds = strokes.map((stroke) => stroke.id).filter((one) => ids.has(one));
    return { type: 'ink', id, offset, ...extentIn(chunk, left), ...inkPatch([], removedIds) };
  }

  apply(change: InkChange): void {
    const { id, offset } = change;
    const old = this.chunksById.get(id);
    const { top, bottom } = old && !change.removedIds.length ? joinExtents(old, change) : change;
    const ink = (old?.ink ?? EncodedInk.EMPTY).with(change);
    if (top < bottom) this.chunksById.set(id, { id, offset, top, bottom, ink });
    else this.chunksById.delete(id);
    this.lastId = Math.max(this.lastId, id);
  }

  invert(change: InkChange): InkChange {
    const old = this.chunksById.get(change.id);
    const { top, bottom } = old ?? NO_EXTENT;
    const patch = invertInkPatch(change, () => (old ? this.decode(old).strokes : []));
    return { type: 'ink', id: change.id, offset: (old ?? change).offset, top, bottom, ...patch };
  }

  place(places: readonly ChunkPlace[]): void {
    for (const { id, offset } of places) {
      const old = this.chunksById.get(id);
      if (old)
        this.chunksById.set(id, { id, offset, top: old.top, bottom: old.bottom, ink: old.ink });
    }
  }

  placesOf(chunks: readonly { id: number }[]): ChunkPlace[] {
    return chunks
      .flatMap(({ id }) => this.chunksById.get(id) ?? [])
      .map(({ id, offset }) => ({ id, offset }));
  }

  copyFrom({ chunksById, lastId }: InkLayer): void {
    this.chunksById = new Map(chunksById);
    this.lastId = lastId;
  }

  private decode(chunk: Chunk, decoded?: readonly Stroke[]) {
    return this.cache.read(keyOf(chunk), chunk, (own) => movedDown(own, chunk.offset), decoded);
  }
}
