import { atOnce } from '@/work/steps';
import { layoutChange, type ChunkPlace } from '../changes';
import type { Command } from '../draft';
import { extentOnPage } from '../inkLayer';
import { middleOf } from '../marks';

/**
 * Moves every stroke whose middle is at or below `line`, and every text block that starts there.
 * Only a chunk that the line crosses has ink rewritten: its smaller part becomes a new chunk.
 */
export function shiftBelow(line: number, distance: number, exceptBlockId?: string): Command {
  return function* ({ ink, text }) {
    if (distance === 0) return;
    const moving: ChunkPlace[] = ink.chunks.filter((chunk) => extentOnPage(chunk).top >= line);
    for (const chunk of ink.chunksIn({ top: line, bottom: line })) {
      const strokes = ink.strokesOf(chunk);
      const below = strokes.filter((stroke) => middleOf(stroke) >= line);
      const above = strokes.filter((stroke) => middleOf(stroke) < line);
      const smaller = below.length <= above.length ? below : above;
      if (smaller === above) moving.push(chunk);
      if (smaller.length === 0) continue;
      const parted = ink.newChunk();
      if (smaller === below) moving.push(parted);
      yield ink.removal(chunk, new Set(smaller.map(({ id }) => id)));
      yield atOnce(ink.additionInSteps(parted, smaller));
    }
    const chunks = moving.map(({ id, offset }) => ({ id, offset: offset + distance }));
    const blocks = text.layouts
      .filter(({ frame }) => frame.y >= line && frame.id !== exceptBlockId)
      .map((layout) => ({ ...layout, frame: { ...layout.frame, y: layout.frame.y + distance } }));
    if (chunks.length + blocks.length > 0) yield layoutChange({ chunks, blocks });
  };
}
