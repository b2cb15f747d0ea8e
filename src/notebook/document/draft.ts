import { boxesOverlap, type Box } from '@/geometry/box';
import { byOrder, type Stroke } from '@/ink/stroke';
import type { Steps } from '@/work/steps';
import { sheetAt, sheetBox } from '../paper';
import { blockBounds } from '../text/layout';
import { layoutChange, type Change, type Extent } from './changes';
import { DecodedCache } from './decodedCache';
import { extentOnPage, InkLayer } from './inkLayer';
import type { Marks, TextBlock } from './marks';
import { invertParagraphChange, wholeParagraph } from './paragraph';
import { TextLayer } from './textLayer';

/** Writing this close to the bottom adds a sheet. */
const GROWTH_MARGIN = 100;

/** Says how to change a draft. Each change is applied before the next one is asked for. */
export type Command = (draft: Draft) => Iterable<Change>;

const lowestOf = (extents: readonly Extent[]) =>
  extents.reduce((lowest, { bottom }) => Math.max(lowest, bottom), 0);

/** A document's ink and text: the one model, for editing, storing, syncing and drawing. */
export class Draft {
  sheetCount = 1;
  nextStrokeId = 1;
  readonly ink: InkLayer;
  readonly text: TextLayer;
  private readonly listeners = new Set<(changes: readonly Change[]) => void>();

  constructor(private readonly cache = new DecodedCache()) {
    this.ink = new InkLayer(cache);
    this.text = new TextLayer(cache);
  }

  /** In reading order. */
  get blocks(): TextBlock[] {
    return this.text.blocks;
  }

  /** Whatever may show in a region, with strokes in painting order. It decodes no other ink. */
  marksIn(region: Box): Marks {
    const { ink, text } = this;
    const inRegion = (strokes: readonly Stroke[]) =>
      strokes.filter((stroke) => boxesOverlap(stroke.bounds, region));
    return {
      strokes: [
        ...ink.chunksIn(region).flatMap((chunk) => inRegion(ink.strokesOf(chunk))),
        ...text.annotatedParagraphs(region).flatMap((one) => inRegion(text.annotationsOf(one))),
      ].sort(byOrder),
      blocks: this.blocks.filter(
        (block) => block.y < region.bottom && boxesOverlap(blockBounds(block), region),
      ),
    };
  }

  /** Does the decoding and layout that `marksIn` needs, for work that must not hold up the pen. */
  *prepareInSteps(region: Extent): Steps {
    yield* this.text.layOutInSteps(region.bottom);
    yield* this.text.annotationsInSteps(region);
    yield* this.ink.decodeInSteps(region);
  }

  strokesOn(sheet: number): readonly Stroke[] {
    return this.marksIn({ ...sheetBox(sheet), left: -Infinity, right: Infinity }).strokes;
  }

  takeStrokeId(): number {
    return this.nextStrokeId++;
  }

  /** The only way that the writing changes. It decodes no ink, and tells no listener. */
  apply(change: Change): void {
    if (change.type === 'ink') return this.ink.apply(change);
    if (change.type === 'paragraph') return this.text.apply(change);
    this.ink.place(change.chunks);
    this.text.place(change);
  }

  /** Makes one edit. Returns the command that undoes it, or null if it changed nothing. */
  perform(command: Command): Command | null {
    const changes: Change[] = [];
    const inverses: Change[][] = [];
    for (const change of command(this)) {
      inverses.push(this.invert(change));
      changes.push(change);
      this.apply(change);
    }
    if (changes.length === 0) return null;
    this.countSheets();
    this.listeners.forEach((listener) => listener(changes));
    return replay(inverses.reverse().flat());
  }

  /** Calls `listener` after each edit, until the returned function is called. */
  onEdit(listener: (changes: readonly Change[]) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Makes `sheetCount` follow the writing. */
  countSheets(): void {
    const { ink, text } = this;
    const end = lowestOf([...ink.chunks.map(extentOnPage), ...this.blocks.map(blockBounds)]);
    const overhanging = text
      .annotatedParagraphs({ top: end, bottom: Infinity })
      .flatMap((paragraph) => text.annotationsOf(paragraph).map(({ bounds }) => bounds));
    this.sheetCount = sheetAt(Math.max(end, lowestOf(overhanging)) + GROWTH_MARGIN) + 1;
  }

  /** A copy that later edits leave alone. It shares all the ink and text. */
  snapshot(): Draft {
    const copy = new Draft(this.cache.copy());
    copy.sheetCount = this.sheetCount;
    copy.nextStrokeId = this.nextStrokeId;
    copy.ink.copyFrom(this.ink);
    copy.text.copyFrom(this.text);
    return copy;
  }

  /** The changes that will take back one that is about to be applied. */
  private invert(change: Change): Change[] {
    const { ink, text } = this;
    if (change.type === 'ink') return [ink.invert(change)];
    if (change.type === 'paragraph')
      return [invertParagraphChange(text.paragraph(change.id, change.blockId), change)];
    const blockIds = [...change.removedBlockIds, ...change.blocks.map(({ frame }) => frame.id)];
    const layout = layoutChange({
      chunks: ink.placesOf(change.chunks),
      blocks: blockIds.flatMap((id) => text.layoutOf(id) ?? []),
      removedBlockIds: blockIds.filter((id) => !text.layoutOf(id)),
    });
    return [layout, ...text.droppedBy(change).flatMap(wholeParagraph)];
  }
}

/** The command that makes these very changes. */
export function replay(changes: readonly Change[]): Command {
  return () => changes;
}
