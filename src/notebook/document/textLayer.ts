import type { Stroke } from '@/ink/stroke';
import { WORK_PER_PAUSE, type Steps } from '@/work/steps';
import { ROW_HEIGHT } from '../paper';
import { placingCells } from '../text/cellBoxes';
import { joinParagraphs, layingOut, layOutParagraph } from '../text/layout';
import { ANNOTATION_REACH } from './annotations/anchor';
import { placeAnnotations } from './annotations/place';
import type { BlockLayout, Extent, LayoutChange, ParagraphChange } from './changes';
import type { DecodedCache } from './decodedCache';
import { inReadingOrder, type TextBlock, type TextFrame } from './marks';
import { changedParagraph, emptyParagraph, type Paragraph } from './paragraph';

/** A paragraph with the rows that it fills. The same object until it changes or moves. */
export interface PlacedParagraph extends Paragraph, Extent {
  frame: TextFrame;
}

/** What follows from a block's paragraphs, worked out when it is first needed. */
interface Derived {
  block?: TextBlock;
  placed?: PlacedParagraph[];
  annotated?: PlacedParagraph[];
}

const EVERYWHERE: Extent = { top: -Infinity, bottom: Infinity };

const isAnnotated = ({ anchors }: Paragraph) => anchors.length > 0;
const keyOf = ({ id }: Paragraph) => `paragraph ${id}`;

const lastPlaced = new WeakMap<Paragraph, PlacedParagraph>();

function placeAt(top: number, paragraph: Paragraph, frame: TextFrame): PlacedParagraph {
  const last = lastPlaced.get(paragraph);
  if (last?.frame === frame && last.top === top) return last;
  const height =
    last?.frame === frame
      ? last.bottom - last.top
      : layOutParagraph(paragraph.text, frame).length * ROW_HEIGHT;
  const placed = { ...paragraph, frame, top, bottom: top + height };
  lastPlaced.set(paragraph, placed);
  return placed;
}

/** Typed text, as blocks of paragraphs, with the ink that is tied to it. */
export class TextLayer {
  private layoutsById = new Map<string, BlockLayout>();
  private paragraphs = new Map<number, Paragraph>();
  private derived = new Map<string, Derived>();
  private lastId = 0;

  constructor(private readonly cache: DecodedCache) {}

  get layouts(): BlockLayout[] {
    return [...this.layoutsById.values()];
  }

  /** In reading order. */
  get blocks(): TextBlock[] {
    return this.layouts.map(({ frame }) => this.block(frame.id)!).sort(inReadingOrder);
  }

  layoutOf(blockId: string): BlockLayout | undefined {
    return this.layoutsById.get(blockId);
  }

  block(blockId: string): TextBlock | undefined {
    const layout = this.layoutOf(blockId);
    if (!layout) return undefined;
    const texts = () => this.paragraphsOf(blockId).map(({ text }) => text);
    return (this.derivedFrom(blockId).block ??= joinParagraphs(layout.frame, texts()));
  }

  paragraph(id: number, blockId: string): Paragraph {
    return this.paragraphs.get(id) ?? emptyParagraph(id, blockId);
  }

  paragraphsOf(blockId: string): Paragraph[] {
    return this.layoutOf(blockId)?.paragraphIds.map((id) => this.paragraph(id, blockId)) ?? [];
  }

  allParagraphs(): Paragraph[] {
    return this.layouts.flatMap(({ frame }) => this.paragraphsOf(frame.id));
  }

  newParagraph(blockId: string): Paragraph {
    return emptyParagraph(++this.lastId, blockId);
  }

  placedParagraphsOf(blockId: string): PlacedParagraph[] {
    const { frame } = this.layoutOf(blockId)!;
    let top = frame.y;
    return (this.derivedFrom(blockId).placed ??= this.paragraphsOf(blockId).map((paragraph) => {
      const placed = placeAt(top, paragraph, frame);
      top = placed.bottom;
      return placed;
    }));
  }

  /** The paragraphs that have annotations; given a region, those whose annotations may reach it. */
  annotatedParagraphs({ top, bottom }: Extent = EVERYWHERE) {
    const annotatedIn = (blockId: string) =>
      (this.derivedFrom(blockId).annotated ??= this.paragraphsOf(blockId).some(isAnnotated)
        ? this.placedParagraphsOf(blockId).filter(isAnnotated)
        : []);
    return [...this.layoutsById.keys()]
      .flatMap(annotatedIn)
      .filter((one) => one.top - ANNOTATION_REACH < bottom && one.bottom + ANNOTATION_REACH > top);
  }

  /** On the page, where their words are now. */
  annotationsOf(paragraph: PlacedParagraph): readonly Stroke[] {
    const place = (strokes: readonly Stroke[]) => placeAnnotations(strokes, paragraph);
    return this.cache.read(keyOf(paragraph), paragraph, place).onPage;
  }

  /** Lays out the blocks that start above a height, for work that must not hold up the pen. */
  *layOutInSteps(bottom = Infinity): Steps {
    for (const block of this.blocks) if (block.y < bottom) yield* layingOut(block);
  }

  /** The annotations of `annotatedParagraphs`, for work that must not hold up the pen. */
  *annotationsInSteps(region = EVERYWHERE): Steps<Stroke[]> {
    for (const block of this.blocks)
      if (this.paragraphsOf(block.id).some(isAnnotated)) yield* layingOut(block);
    const annotations: (readonly Stroke[])[] = [];
    for (const paragraph of this.annotatedParagraphs(region)) {
      yield WORK_PER_PAUSE;
      // The cells that were placed last are remembered.
      if (!this.cache.holds(keyOf(paragraph), paragraph.ink))
        yield* placingCells(paragraph.text, paragraph.frame);
      annotations.push(this.annotationsOf(paragraph));
    }
    return annotations.flat();
  }

  annotationsIn(blocks: readonly { id: string }[]): Stroke[] {
    return this.annotatedParagraphs()
      .filter(({ blockId }) => blocks.some(({ id }) => id === blockId))
      .flatMap((paragraph) => this.annotationsOf(paragraph));
  }

  apply(change: ParagraphChange): void {
    const { id, blockId } = change;
    this.paragraphs.set(id, changedParagraph(this.paragraph(id, blockId), change));
    const { block } = this.derivedFrom(blockId);
    this.derived.set(blockId, change.text === undefined ? { block } : {});
    this.lastId = Math.max(this.lastId, id);
  }

  /** The paragraphs that a change takes out of their blocks, and so deletes. */
  droppedBy({ blocks, removedBlockIds }: LayoutChange): Paragraph[] {
    const kept = new Set(blocks.flatMap(({ paragraphIds }) => paragraphIds));
    return [...removedBlockIds, ...blocks.map(({ frame }) => frame.id)]
      .flatMap((blockId) => this.paragraphsOf(blockId))
      .filter(({ id }) => !kept.has(id));
  }

  place(change: LayoutChange): void {
    for (const { id } of this.droppedBy(change)) this.paragraphs.delete(id);
    for (const blockId of change.removedBlockIds) {
      this.layoutsById.delete(blockId);
      this.derived.delete(blockId);
    }
    for (const layout of change.blocks) {
      this.layoutsById.set(layout.frame.id, layout);
      this.derived.delete(layout.frame.id);
      this.lastId = layout.paragraphIds.reduce((a, b) => Math.max(a, b), this.lastId);
    }
  }

  copyFrom({ layoutsById, paragraphs, derived, lastId }: TextLayer): void {
    this.layoutsById = new Map(layoutsById);
    this.paragraphs = new Map(paragraphs);
    this.derived = new Map(derived);
    this.lastId = lastId;
  }

  private derivedFrom(blockId: string): Derived {
    if (!this.derived.has(blockId)) this.derived.set(blockId, {});
    return this.derived.get(blockId)!;
  }
}
