import { sameBytes, sizeOf } from './bytes';
import { checkpointOf, type Pause } from './checkpoint';
import type { Contents } from './contents';
import type { Entry } from './entry';
import { framed, HEADER_SIZE, isBodyOf, readHeader } from './frames';
import type { Library } from './library';
import { inLots } from './lots';
import type { IncomingFile } from './pickFileContract';
import { Refusal } from './refusal';
import { isId } from './schema';
import { unpack } from './unpack';

/** In bytes. Nothing is compressed, so a file is as large as it is unpacked. */
export const BACKUP_LIMITS = { file: 8e9, item: 5e8 };

const utf8 = (text: string) => new TextEncoder().encode(text);
const OPENING = utf8('Essay Notebook backup');
const ENDING = utf8('End of backup');
/** Followed by the id of the item whose checkpoint comes next. */
const ITEM = 'Item ';
const ITEM_LABEL_SIZE = ITEM.length + 36;
const READ_SIZE = 1 << 20;
/** Small items go out together, since each piece costs a write of its own. */
const SMALLEST_PIECE = 1 << 18;

export interface Progress {
  /** Told the share of the work that is done, from 0 to 1. */
  report(share: number): void;
  pause: Pause;
}

async function* readAll(library: Library, entries: Entry[], onLeftOut: (id: string) => void) {
  const read = async ({ id, sheetCount }: Entry) => {
    const contents = await library.read(id).catch(() => void onLeftOut(id));
    return { id, sheetCount, contents };
  };
  for await (const lot of inLots(entries, ({ sheetCount }) => sheetCount)) {
    yield* await Promise.all(lot.map(read));
  }
}

/** The whole library as one file, unsaved work included. It keeps to the limits of a restore. */
export async function* backupOf(
  library: Library,
  { report, pause }: Progress,
  onLeftOut: (id: string) => void,
  limits = BACKUP_LIMITS,
): AsyncGenerator<Uint8Array> {
  let [frames, size] = [0, 0];
  const waiting: Uint8Array[] = [OPENING];
  const nextPiece = () => {
    const bodies = waiting.splice(0);
    const bytes = framed(bodies, frames);
    frames += bodies.length;
    size += bytes.length;
    if (size > limits.file) throw new Refusal('tooLarge');
    return bytes;
  };
  const entries = [...library.entries.values()].filter(({ subject }) => subject.kind !== 'deleted');
  const allSheets = entries.reduce((sum, { sheetCount }) => sum + sheetCount, 0);
  let doneSheets = 0;

  for await (const { id, sheetCount, contents } of readAll(library, entries, onLeftOut)) {
    if (contents && contents.subject.kind !== 'deleted') {
      waiting.push(utf8(ITEM + id));
      let [itemSize, records] = [0, 0];
      for (const slice of checkpointOf(contents, { view: contents.view })) {
        itemSize += sizeOf(slice);
        if (itemSize > limits.item) throw new Refusal('tooLarge');
        waiting.push(...slice);
        if (sizeOf(waiting) >= SMALLEST_PIECE) yield nextPiece();
        records += slice.length;
        report((doneSheets + Math.min(records, sheetCount)) / allSheets);
        await pause();
      }
    }
    doneSheets += sheetCount;
  }
  waiting.push(ENDING);
  yield nextPiece();
}

/** Refuses a wrong, oversized or cut-off file from its size and its two ends alone. */
async function checkEnds(file: IncomingFile, limits: typeof BACKUP_LIMITS): Promise<void> {
  const holds = async (offset: number, body: Uint8Array) => {
    const bytes = await file.read(offset, HEADER_SIZE + body.length);
    return readHeader(bytes) !== null && sameBytes(bytes.subarray(HEADER_SIZE), body);
  };
  if (!(await holds(0, OPENING))) throw new Refusal('notABackup');
  if (file.size > limits.file) throw new Refusal('tooLarge');
  if (!(await holds(file.size - HEADER_SIZE - ENDING.length, ENDING))) throw new Refusal('cutOff');
}

/** Reads a file from start to end in large pieces, however small the pieces asked for. */
function inOrder(file: IncomingFile) {
  let ahead: Uint8Array = new Uint8Array();
  const reader = {
    offset: 0,
    async take(length: number): Promise<Uint8Array> {
      if (length > ahead.length) {
        const rest = file.size - reader.offset;
        ahead = await file.read(reader.offset, Math.min(rest, Math.max(length, READ_SIZE)));
      }
      const taken = ahead.subarray(0, length);
      ahead = ahead.subarray(length);
      reader.offset += length;
      return taken;
    },
  };
  return reader;
}

function labelledId(body: Uint8Array): string | null {
  const label = body.length === ITEM_LABEL_SIZE ? String.fromCharCode(...body) : '';
  const id = label.slice(ITEM.length);
  return label.startsWith(ITEM) && isId(id) ? id : null;
}

/** The items of a backup, each read as it is asked for. Throws a `Refusal` at any flaw. */
export async function* itemsIn(
  file: IncomingFile,
  report: Progress['report'],
  limits = BACKUP_LIMITS,
): AsyncGenerator<{ id: string; contents: Contents }> {
  await checkEnds(file, limits);
  const reader = inOrder(file);
  let item: { id: string; records: Uint8Array[]; size: number } | null = null;
  for (let number = 0; reader.offset < file.size; number++) {
    const header = readHeader(await reader.take(HEADER_SIZE));
    if (header?.number !== number) throw new Refusal('damagedFile');
    if (header.length > limits.item) throw new Refusal('tooLarge');
    const body = await reader.take(header.length);
    if (!isBodyOf(header, body)) throw new Refusal('damagedFile');
    if (number === 0) continue;

    const id = labelledId(body);
    if (id || reader.offset === file.size) {
      if (item) yield { id: item.id, contents: unpack(item.records) };
      item = id ? { id, records: [], size: 0 } : null;
    } else {
      if (!item) throw new Refusal('damagedFile');
      item.records.push(body);
      item.size += body.length;
      if (item.size > limits.item) throw new Refusal('tooLarge');
    }
    report(reader.offset / file.size);
  }
}
