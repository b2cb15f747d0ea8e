import type { Box, PagePoint } from '@/geometry/box';
import type { FigureColor } from './figureColors';

export const ESSAY_KINDS = [
  'argumentative',
  'compareContrast',
  'causeEffect',
  'definition',
  'descriptive',
  'illustration',
  'narrative',
  'process',
  'classificationDivision',
] as const;

/** What a paragraph does for its essay. Each has one colour throughout the book. */
export const JOBS = ['claim', 'context', 'support', 'turn', 'close'] as const;
export type Job = (typeof JOBS)[number];

/** The sentences that instructors have a usual name for. */
export const MOVE_TERMS = ['thesis statement', 'topic sentence', 'hook', 'transition'] as const;

export interface Move {
  name: string;
  term?: (typeof MOVE_TERMS)[number];
  detail: string;
  starter: string;
}

export interface StructureRow {
  /** Counted from 1, as the reader sees it. */
  paragraphIndex: number;
  role: string;
  /** Its usual name in a classroom. */
  term: string;
  job: Job;
  /** Its length beside the other paragraphs, from 1 to 5. */
  weight: number;
  repeats?: string;
  /** The compared subjects that it treats. */
  subjects?: { letter: string; name: string }[];
  purpose: string;
  moves: Move[];
  breakingMistake: string;
}

/** One paragraph of a silhouette. */
export interface Piece {
  path: string;
  number: PagePoint;
  /** The role, line by line, each placed by the middle of its baseline. */
  label: (PagePoint & { text: string })[];
  /** Joins a label that stands outside the piece to its number. */
  leader?: string;
  /** Large enough for a thumb, so it may reach over other pieces. */
  tapBox: Box;
  /** Lie above every `tapBox`, to win back the parts of this piece that its own misses. */
  tapPatches: Box[];
}

/** A line or shape that joins the pieces, or sets the scene for them. */
export interface Join {
  path: string;
  color: FigureColor;
  fill?: FigureColor;
  width: number;
  dashed?: boolean;
  inFront?: boolean;
}

interface Note extends PagePoint {
  text: string;
  color: FigureColor;
}

export interface Silhouette {
  height: number;
  /** Says in words what the drawing shows. */
  caption: string;
  /** One for each row, in the same order. */
  pieces: Piece[];
  joins: Join[];
  notes: Note[];
}

export interface Arrangement {
  id: string;
  name: string;
  chooseWhen: string;
  /** Says what carries the thesis, where no move states it. */
  impliedThesis?: string;
  /** Its starters are whole sample openings, with no blanks. */
  sampleOpenings?: boolean;
  rows: StructureRow[];
  silhouette: Silhouette;
  model: ModelEssay;
}

export interface ChangeRun {
  text: string;
  /** The other version of the passage differs here. */
  changed?: boolean;
}

export interface ModelParagraph {
  /** `move` counts from 1, and is absent from unmarked words. */
  runs: { text: string; move?: number }[];
  broken: ChangeRun[];
  repaired: ChangeRun[];
  reason: string;
}

export interface ModelEssay {
  title: string;
  note: string;
  /** One for each row of its arrangement. */
  paragraphs: ModelParagraph[];
}

export interface Structure {
  breaksWhen: string;
  /** The first is the main one. */
  arrangements: [Arrangement, ...Arrangement[]];
}

export interface Figure {
  id: string;
  /** SVG with its colours still named. */
  markup: string;
  height: number;
  caption: string;
  description: string;
}

export interface WorkedExample {
  title: string;
  context?: string;
  options: { text: string; best: boolean; reason: string }[];
}

export interface StyledRun {
  text: string;
  style?: 'em' | 'strong';
}

/** A whole essay or a reference list. */
export interface Sample {
  title: string;
  note: string;
  paragraphs: StyledRun[][];
}

export type Block = {
  /** It is shown only while this arrangement is chosen. */
  only?: string;
} & (
  | { type: 'prose'; markdown: string }
  | { type: 'essay' | 'references'; sample: Sample }
  | { type: 'figure'; figure: Figure }
  | { type: 'example'; example: WorkedExample }
  | { type: 'model' }
);

export type NamedBlock = Block & { place: string };

export interface Chapter {
  id: string;
  shelfId: string;
  /** Its number in the whole book, from 1. */
  order: number;
  title: string;
  summary: string;
  kind: (typeof ESSAY_KINDS)[number] | 'none';
  /** A figure's id. The nine kinds show their silhouette instead. */
  thumbnail?: string;
  blocks: NamedBlock[];
  structure: Structure | null;
}

export interface Shelf {
  id: string;
  order: number;
  title: string;
  /** One word, for the link that leads to the shelf. */
  shortTitle: string;
  chapters: Chapter[];
}
