import * as z from '@/schema/zod';
import type { Stroke } from '@/ink/stroke';

export const textFrameSchema = z.object({
  id: z.string(),
  x: z.number(),
  /** The top of a row. */
  y: z.number(),
  width: z.number(),
  fontSize: z.number(),
  /** Set on a paragraph's name in a plan, which is no part of the essay: the name as it was first typed. */
  planLabel: z.optional(z.string()),
  /** Set where inserted space split a paragraph: the block that has its first part. */
  continues: z.optional(z.string()),
});

/** Where a text block stands. */
export type TextFrame = z.infer<typeof textFrameSchema>;

/** Immutable. Paragraphs are parted by `\n`. */
export interface TextBlock extends TextFrame {
  text: string;
}

export const hasWords = ({ text }: TextBlock) => /\S/.test(text);

/** Ink and text, as they lie on the page. */
export interface Marks {
  strokes: readonly Stroke[];
  blocks: readonly TextBlock[];
}

export const NO_MARKS: Marks = { strokes: [], blocks: [] };

export const isBlank = ({ strokes, blocks }: Marks) => strokes.length + blocks.length === 0;

export const inReadingOrder = (a: TextFrame, b: TextFrame) =>
  a.y - b.y || a.x - b.x || (a.id < b.id ? -1 : 1);

/** The height that decides which row, sheet and side of a line a stroke belongs to. */
export const middleOf = ({ bounds }: Stroke) => (bounds.top + bounds.bottom) / 2;
