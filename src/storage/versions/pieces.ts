import { Deflate, Inflate } from 'fflate';
import { PbfReader, PbfWriter } from 'pbf';
import { encodeInSteps, readStrokes } from '@/ink/encoding';
import { sameStroke, type Stroke } from '@/ink/stroke';
import { layoutChange, paragraphFieldsSchema } from '@/notebook/document/changes';
import { Draft } from '@/notebook/document/draft';
import type { InkPatch } from '@/notebook/document/encodedInk';
import { wholeParagraph } from '@/notebook/document/paragraph';
import { checksumming } from '@/platform/checksum';
import { passingThrough, QUICKLY } from '@/platform/compression';
import { WORK_PER_PAUSE, type Steps } from '@/work/steps';
import { readInkPatch, readJson, writeInkPatch } from '../format/protobuf';
import { keysIn, type Manifest, type Piece } from './records';

type Pieces = Map<string, Piece>;

function* keyOf(owner: string, bytes: Uint8Array): Steps<string> {
  const checksum = (yield* checksumming(bytes)) >>> 0;
  return `${owner}:${bytes.length.toString(36)}:${checksum.toString(36)}`;
}

function encodePatch(patch: InkPatch, fields?: object): Uint8Array {
  const writer = new PbfWriter();
  if (fields) writer.writeString(JSON.stringify(fields));
  writeInkPatch(writer, patch);
  return writer.finish();
}

function* pieceOf(key: string, bytes: Uint8Array, base?: string): Steps<Piece> {
  const data = yield* passingThrough(new Deflate(QUICKLY), bytes);
  return { type: 'piece', key, base, data };
}

function* readerOf({ data }: Piece): Steps<PbfReader> {
  return new PbfReader(yield* passingThrough(new Inflate(), data));
}

function* patchBetween(before: Uint8Array, after: Uint8Array): Steps<InkPatch> {
  const unmatched = new Map<number, Stroke>();
  for (const stroke of readStrokes(before)) {
    unmatched.set(stroke.id, stroke);
    yield stroke.points.length / 3;
  }
  const changed: Stroke[] = [];
  for (const stroke of readStrokes(after)) {
    const old = unmatched.get(stroke.id);
    unmatched.delete(stroke.id);
    if (!old || !sameStroke(old, stroke)) changed.push(stroke);
    yield stroke.points.length / 3;
  }
  return { removedIds: [...unmatched.keys()], added: yield* encodeInSteps(changed) };
}

/** A patch of the chunk's last whole piece, unless half of the ink is new since that. */
function* inkPiece(owner: string, key: string, ink: Uint8Array, pieces: Pieces): Steps<Piece> {
  const base = [...pieces.values()]
    .filter((one) => !one.base && one.key.startsWith(`${owner}:`))
    .pop();
  const patch = base && (yield* patchBetween(readInkPatch(yield* readerOf(base)).added, ink));
  return yield* patch && patch.added.length < ink.length / 2
    ? pieceOf(key, encodePatch(patch), base.key)
    : pieceOf(key, encodePatch({ removedIds: [], added: ink }));
}

/** Says which pieces make up a draft, and adds to `pieces` those that it lacks. */
export function* takingApart({ ink, text }: Draft, pieces: Pieces) {
  const blocks = text.layouts;
  const paragraphs: Manifest['paragraphs'] = [];
  const chunks: Manifest['chunks'] = [];
  for (const paragraph of text.allParagraphs()) {
    yield* paragraph.ink.packInSteps();
    for (const change of wholeParagraph(paragraph)) {
      const bytes = encodePatch(change, paragraphFieldsSchema.parse(change));
      const key = yield* keyOf(`p${change.id}`, bytes);
      if (!pieces.has(key)) pieces.set(key, yield* pieceOf(key, bytes));
      paragraphs.push(key);
    }
    yield WORK_PER_PAUSE;
  }
  for (const { ink: strokes, ...place } of ink.chunks.sort((a, b) => a.id - b.id)) {
    yield* strokes.packInSteps();
    const [owner, bytes] = [`c${place.id}`, strokes.pack()];
    const key = yield* keyOf(owner, bytes);
    if (!pieces.has(key)) pieces.set(key, yield* inkPiece(owner, key, bytes, pieces));
    chunks.push({ ...place, key });
    yield WORK_PER_PAUSE;
  }
  return { blocks, paragraphs, chunks };
}

/** A version's writing, less any paragraph or chunk whose piece was lost. */
export function* puttingTogether(manifest: Manifest, pieces: Pieces) {
  const draft = new Draft();
  draft.sheetCount = manifest.sheetCount;
  draft.nextStrokeId = manifest.nextStrokeId;
  draft.apply(layoutChange({ blocks: manifest.blocks }));
  const found = (keys: string[]) => keys.flatMap((key) => pieces.get(key) ?? []);
  for (const piece of found(manifest.paragraphs)) {
    const reader = yield* readerOf(piece);
    const fields = readJson(reader, paragraphFieldsSchema);
    draft.apply({ type: 'paragraph', ...fields, ...readInkPatch(reader) });
    yield WORK_PER_PAUSE;
  }
  for (const { key, ...place } of manifest.chunks) {
    const base = pieces.get(key)?.base;
    for (const piece of found(base ? [base, key] : [key]))
      draft.apply({ type: 'ink', ...place, ...readInkPatch(yield* readerOf(piece)) });
    yield WORK_PER_PAUSE;
  }
  return { draft, isWhole: keysIn(manifest).every((key) => pieces.has(key)) };
}
