import { joinBoxes, type Box } from '@/geometry/box';
import type { Stroke } from '@/ink/stroke';
import { SHEET_WIDTH } from '../paper';
import { blockBounds } from '../text/layout';
import { ANNOTATION_REACH } from './annotations/anchor';
import type { Extent } from './changes';
import type { Draft } from './draft';
import { extentOnPage } from './inkLayer';
import { NO_MARKS, type Marks, type TextBlock } from './marks';

/** What lay below `line` now lies `distance` lower. */
export interface Slide {
  line: number;
  distance: number;
}

/** How the page looks different: what must be repainted, and shown to the writer. */
export interface Difference {
  removed: Marks;
  added: Marks;
  /** Covers the ink that only moved with its rows, which is not decoded to be listed. */
  shifted?: Box;
  /** If given, what is added looks like what is removed, except in these regions. */
  changed?: Box[];
  /** If given, nearly all of the difference is this. */
  slide?: Slide;
}

export function differenceOf(marks: {
  removed?: Partial<Marks>;
  added?: Partial<Marks>;
}): Difference {
  return { removed: { ...NO_MARKS, ...marks.removed }, added: { ...NO_MARKS, ...marks.added } };
}

export const boundsOfEach = ({ strokes, blocks }: Marks): Box[] => [
  ...strokes.map((stroke) => stroke.bounds),
  ...blocks.map(blockBounds),
];

/** A chunk, or a paragraph's annotations. */
interface InkGroup {
  position: string;
  extent: Extent;
  strokes(): readonly Stroke[];
}

function inkGroupsOf({ ink, text }: Draft, unchanged: ReadonlySet<object>): Map<string, InkGroup> {
  const groups = new Map<string, InkGroup>();
  for (const source of ink.chunks.filter((chunk) => !unchanged.has(chunk))) {
    groups.set(`chunk ${source.id}`, {
      position: `${source.offset}`,
      extent: extentOnPage(source),
      strokes: () => ink.strokesOf(source),
    });
  }
  for (const source of text.annotatedParagraphs().filter((one) => !unchanged.has(one))) {
    const { id, top, bottom, frame } = source;
    groups.set(`paragraph ${id}`, {
      position: `${top} ${frame.x} ${frame.width}`,
      extent: { top: top - ANNOTATION_REACH, bottom: bottom + ANNOTATION_REACH },
      strokes: () => text.annotationsOf(source),
    });
  }
  return groups;
}

const inkSourcesOf = ({ ink, text }: Draft) =>
  new Set([...ink.chunks, ...text.annotatedParagraphs()]);

const strokeKey = ({ id, bounds: { left, top, right } }: Stroke) => `${id} ${left} ${top} ${right}`;

function strokesMissingFrom(others: readonly Stroke[], strokes: readonly Stroke[]): Stroke[] {
  const known = new Set(others.map(strokeKey));
  return strokes.filter((stroke) => !known.has(strokeKey(stroke)));
}

function blocksMissingFrom({ text }: Draft, blocks: readonly TextBlock[]): TextBlock[] {
  const keys = ['x', 'y', 'width', 'fontSize', 'planLabel', 'text'] as const;
  return blocks.filter((block) => keys.some((key) => block[key] !== text.block(block.id)?.[key]));
}

/** Between a snapshot and what edits have made of it. */
export function differenceBetween(before: Draft, after: Draft): Difference {
  const old = inkGroupsOf(before, inkSourcesOf(after));
  const fresh = inkGroupsOf(after, inkSourcesOf(before));
  const shifted: Box[] = [];
  for (const [key, now] of fresh) {
    const was = old.get(key);
    if (!was || was.position === now.position) continue;
    for (const { extent } of [was, now]) shifted.push({ ...extent, left: 0, right: SHEET_WIDTH });
    old.delete(key);
    fresh.delete(key);
  }
  const [was, now] = [old, fresh].map((groups) =>
    [...groups.values()].flatMap((group) => group.strokes()),
  ) as [Stroke[], Stroke[]];
  return {
    removed: {
      strokes: strokesMissingFrom(now, was),
      blocks: blocksMissingFrom(after, before.blocks),
    },
    added: {
      strokes: strokesMissingFrom(was, now),
      blocks: blocksMissingFrom(before, after.blocks),
    },
    ...(shifted.length > 0 && { shifted: joinBoxes(shifted) }),
  };
}
