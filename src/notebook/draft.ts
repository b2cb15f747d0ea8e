import { boxesOverlap, type Box } from '@/geometry/box';
import { byOrder, type Stroke } from '@/ink/stroke';
import type { Edit, Marks, TextBlock } from './edit';
import { sheetAt, sheetsUnder } from './paper';
import { blockBounds } from './text/layout';

/** Marks this close to the bottom add a sheet. */
const GROWTH_MARGIN = 100;
/** How many unedited sheets stay decoded. */
const DECODED_SHEETS = 12;

/** A draft as it was when opened. */
export interface DraftSource {
  sheetCount: number;
  nextStrokeId: number;
  blocks: readonly TextBlock[];
  /** In `byOrder` order. A stroke is on every sheet in `sheetsUnder(stroke.bounds)`. */
  readSheet(sheet: number): readonly Stroke[];
}

export const BLANK_SOURCE: DraftSource = {
  sheetCount: 1,
  nextStrokeId: 1,
  blocks: [],
  readSheet: () => [],
};

export const boundsOfEach = ({ strokes, blocks }: Marks): Box[] => [
  ...strokes.map((stroke) => stroke.bounds),
  ...blocks.map(blockBounds),
];

export function groupBySheet(strokes: readonly Stroke[]): Map<number, Stroke[]> {
  const groups = new Map<number, Stroke[]>();
  for (const stroke of strokes) {
    for (const sheet of sheetsUnder(stroke.bounds)) {
      if (!groups.has(sheet)) groups.set(sheet, []);
      groups.get(sheet)!.push(stroke);
    }
  }
  return groups;
}

/** A document's ink and text in memory. Work on one sheet never touches the others. */
export class Draft {
  sheetCount: number;
  nextStrokeId: number;
  private readonly blocksById: Map<string, TextBlock>;
  private readonly editedSheets = new Map<number, readonly Stroke[]>();
  private readonly decodedSheets = new Map<number, readonly Stroke[]>();
  private readonly listeners = new Set<(edit: Edit) => void>();

  constructor(private readonly source: DraftSource = BLANK_SOURCE) {
    this.sheetCount = source.sheetCount;
    this.nextStrokeId = source.nextStrokeId;
    this.blocksById = new Map(source.blocks.map((block) => [block.id, block]));
  }

  get blocks(): TextBlock[] {
    return [...this.blocksById.values()];
  }

  strokesOn(sheet: number): readonly Stroke[] {
    const edited = this.editedSheets.get(sheet);
    if (edited) return edited;
    const strokes = this.decodedSheets.get(sheet) ?? this.source.readSheet(sheet);
    // A Map keeps insertion order, so its first key is the least recently used.
    this.decodedSheets.delete(sheet);
    this.decodedSheets.set(sheet, strokes);
    if (this.decodedSheets.size > DECODED_SHEETS) {
      this.decodedSheets.delete(this.decodedSheets.keys().next().value!);
    }
    return strokes;
  }

  /** Whatever may show in a region, each once, with strokes in painting order. */
  marksIn(region: Box): Marks {
    const strokes = new Map<number, Stroke>();
    for (const sheet of sheetsUnder(region)) {
      for (const stroke of this.strokesOn(sheet)) {
        if (boxesOverlap(stroke.bounds, region)) strokes.set(stroke.id, stroke);
      }
    }
    return {
      strokes: [...strokes.values()].sort(byOrder),
      blocks: this.blocks.filter(
        (block) => block.y < region.bottom && boxesOverlap(blockBounds(block), region),
      ),
    };
  }

  takeStrokeId(): number {
    return this.nextStrokeId++;
  }

  apply(edit: Edit): void {
    for (const [sheet, strokes] of groupBySheet(edit.removed.strokes)) {
      const gone = new Set(strokes.map((stroke) => stroke.id));
      this.editedSheets.set(
        sheet,
        this.strokesOn(sheet).filter((stroke) => !gone.has(stroke.id)),
      );
    }
    for (const [sheet, strokes] of groupBySheet(edit.added.strokes)) {
      this.editedSheets.set(sheet, [...this.strokesOn(sheet), ...strokes].sort(byOrder));
    }
    for (const block of edit.removed.blocks) this.blocksById.delete(block.id);
    for (const block of edit.added.blocks) this.blocksById.set(block.id, block);
    for (const { id } of edit.added.strokes)
      this.nextStrokeId = Math.max(this.nextStrokeId, id + 1);
    for (const { bottom } of boundsOfEach(edit.added)) {
      this.sheetCount = Math.max(this.sheetCount, sheetAt(bottom + GROWTH_MARGIN) + 1);
    }
    this.listeners.forEach((listener) => listener(edit));
  }

  /** Calls `listener` after each edit, until the returned function is called. */
  onEdit(listener: (edit: Edit) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** A copy that later edits leave alone, for work that takes a while. */
  snapshot(): Draft {
    const edited = new Map(this.editedSheets);
    const { source, sheetCount, nextStrokeId, blocks } = this;
    return new Draft({
      sheetCount,
      nextStrokeId,
      blocks,
      readSheet: (sheet) => edited.get(sheet) ?? source.readSheet(sheet),
    });
  }
}
