import { buf as crc32 } from 'crc-32';
import { deflateSync, inflateSync } from 'fflate';
import { PbfReader, PbfWriter } from 'pbf';
import { decodeStrokes, encodeStrokes } from '@/ink/encoding';
import { layoutChange, paragraphFieldsSchema } from '@/notebook/document/changes';
import { Draft } from '@/notebook/document/draft';
import { inkPatch, type InkPatch } from '@/notebook/document/encodedInk';
import { wholeParagraph } from '@/notebook/document/paragraph';
import { sameBytes } from '@/platform/bytes';
import type { Pause } from '@/platform/scheduling/timeSlices';
import { readInkPatch, readJson, writeInkPatch } from '../format/protobuf';
import { keysIn, type Manifest, type Piece } from './records';

type Pieces = Map<string, Piece>;

const keyOf = (owner: string, bytes: Uint8Array) =>
  `${owner}:${bytes.length.toString(36)}:${(crc32(bytes) >>> 0).toString(36)}`;

function encodePatch(patch: InkPatch, fields?: object): Uint8Array {
  const writer = new PbfWriter();
  if (fields) writer.writeString(JSON.stringify(fields));
  writeInkPatch(writer, patch);
  return writer.finish();
}

function pieceOf(key: string, bytes: Uint8Array, base?: string): Piece {
  return { type: 'piece', key, base, data: deflateSync(bytes, { level: 1 }) };
}

const readerOf = ({ data }: Piece) => new PbfReader(inflateSync(data));

function patchBetween(before: Uint8Array, after: Uint8Array): InkPatch {
  const unmatched = new Map(decodeStrokes(before).map((stroke) => [stroke.id, stroke]));
  const changed = decodeStrokes(after).filter((stroke) => {
    const old = unmatched.get(stroke.id);
    unmatched.delete(stroke.id);
    return !old || !sameBytes(encodeStrokes([old]), encodeStrokes([stroke]));
  });
  return inkPatch(changed, [...unmatched.keys()]);
}

/** A patch of the chunk's last whole piece, unless half of the ink is new since that. */
function inkPiece(owner: string, ink: Uint8Array, pieces: Pieces): Piece {
  const key = keyOf(owner, ink);
  const base = [...pieces.values()]
    .filter((one) => !one.base && one.key.startsWith(`${owner}:`))
    .pop();
  const patch = base && patchBetween(readInkPatch(readerOf(base)).added, ink);
  return patch && patch.added.length < ink.length / 2
    ? pieceOf(key, encodePatch(patch), base.key)
    : pieceOf(key, encodePatch({ removedIds: [], added: ink }));
}

/** Says which pieces make up a draft, and adds to `pieces` those that it lacks. */
export async function takeApart({ ink, text }: Draft, pieces: Pieces, pause: Pause) {
  const blocks = text.layouts;
  const paragraphs: Manifest['paragraphs'] = [];
  const chunks: Manifest['chunks'] = [];
  for (const paragraph of blocks.flatMap(({ frame }) => text.paragraphsOf(frame.id))) {
    for (const change of wholeParagraph(paragraph)) {
      const bytes = encodePatch(change, paragraphFieldsSchema.parse(change));
      const key = keyOf(`p${change.id}`, bytes);
      if (!pieces.has(key)) pieces.set(key, pieceOf(key, bytes));
      paragraphs.push(key);
    }
    await pause();
  }
  for (const { ink: strokes, ...place } of ink.chunks.sort((a, b) => a.id - b.id)) {
    const [owner, bytes] = [`c${place.id}`, strokes.pack()];
    const key = keyOf(owner, bytes);
    if (!pieces.has(key)) pieces.set(key, inkPiece(owner, bytes, pieces));
    chunks.push({ ...place, key });
    await pause();
  }
  return { blocks, paragraphs, chunks };
}

/** A version's writing, less any paragraph or chunk whose piece was lost. */
export async function putTogether(manifest: Manifest, pieces: Pieces, pause: Pause) {
  const draft = new Draft();
  draft.sheetCount = manifest.sheetCount;
  draft.nextStrokeId = manifest.nextStrokeId;
  draft.apply(layoutChange({ blocks: manifest.blocks }));
  const readersOf = (keys: string[]) => keys.flatMap((key) => pieces.get(key) ?? []).map(readerOf);
  for (const reader of readersOf(manifest.paragraphs)) {
    const fields = readJson(reader, paragraphFieldsSchema);
    draft.apply({ type: 'paragraph', ...fields, ...readInkPatch(reader) });
  }
  for (const { key, ...place } of manifest.chunks) {
    const base = pieces.get(key)?.base;
    for (const reader of readersOf(base ? [base, key] : [key]))
      draft.apply({ type: 'ink', ...place, ...readInkPatch(reader) });
    await pause();
  }
  return { draft, isWhole: keysIn(manifest).every((key) => pieces.has(key)) };
}
