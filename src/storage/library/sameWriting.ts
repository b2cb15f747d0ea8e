import { sameStroke, type Stroke } from '@/ink/stroke';
import type { Draft } from '@/notebook/document/draft';
import { extentOnPage, type Chunk } from '@/notebook/document/inkLayer';
import { sheetBox, sheetsUnder } from '@/notebook/paper';
import { piecesOf, sameBytes } from '@/platform/bytes';
import { WORK_PER_PAUSE, type Steps } from '@/work/steps';
import { packingInk } from '../format/checkpoint';
import { documentDetailsOf, type Item } from '../format/item';

const BYTES_PER_STEP = 8192;

export const titleOf = (item: Item) => documentDetailsOf(item)?.title ?? '';

function pageAndText(item: Item) {
  const details = documentDetailsOf(item);
  const blocks = item.draft.blocks.flatMap(({ id, x, y, width, fontSize, text }) => [
    id,
    x,
    y,
    width,
    fontSize,
    text,
  ]);
  return [details?.paper, details?.pageColor, ...blocks];
}

const sameValues = (a: unknown[], b: unknown[]) =>
  a.length === b.length && a.every((value, index) => value === b[index]);

function* comparingBytes(a: Uint8Array, b: Uint8Array): Steps<boolean> {
  if (a.length !== b.length) return false;
  const others = piecesOf(b, BYTES_PER_STEP);
  for (const [index, piece] of piecesOf(a, BYTES_PER_STEP).entries()) {
    if (!sameBytes(piece, others[index]!)) return false;
    yield WORK_PER_PAUSE;
  }
  return true;
}

function* hasTwinOf(chunk: Chunk, { ink }: Draft): Steps<boolean> {
  for (const twin of ink.chunksIn(extentOnPage(chunk))) {
    if (twin.offset === chunk.offset && (yield* comparingBytes(twin.ink.pack(), chunk.ink.pack())))
      return true;
  }
  return false;
}

/** The sheets where a draft has ink that the other does not store in the very same bytes. */
function* sheetsToCompare({ ink, text }: Draft, other: Draft): Steps<number[]> {
  const unmatched: Chunk[] = [];
  for (const chunk of ink.chunks) if (!(yield* hasTwinOf(chunk, other))) unmatched.push(chunk);
  const annotations = yield* text.annotationsInSteps();
  return [...unmatched.map(extentOnPage), ...annotations.map(({ bounds }) => bounds)].flatMap(
    sheetsUnder,
  );
}

function* inkOn(draft: Draft, sheet: number): Steps<readonly Stroke[]> {
  yield* draft.prepareInSteps(sheetBox(sheet));
  return draft.strokesOn(sheet);
}

/** By what is on the page, however it is divided into chunks and paragraphs. */
export function* comparingPages(one: Item, other: Item): Steps<boolean> {
  if (!sameValues(pageAndText(one), pageAndText(other))) return false;
  for (const item of [one, other]) yield* packingInk(item);
  const [a, b] = [one.draft, other.draft];
  const sheets = new Set([...(yield* sheetsToCompare(a, b)), ...(yield* sheetsToCompare(b, a))]);
  for (const sheet of sheets) {
    const [strokes, others] = [yield* inkOn(a, sheet), yield* inkOn(b, sheet)];
    if (strokes.length !== others.length) return false;
    for (const [index, stroke] of strokes.entries()) {
      if (!sameStroke(stroke, others[index]!)) return false;
      yield stroke.points.length / 3;
    }
  }
  return true;
}

/** Where an item is filed, when it was changed and what a folder is called make no second copy. */
export function* comparingWriting(a: Item, b: Item): Steps<boolean> {
  return titleOf(a) === titleOf(b) && (yield* comparingPages(a, b));
}
