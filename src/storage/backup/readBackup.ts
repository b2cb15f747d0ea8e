import { sameBytes } from '@/platform/bytes';
import type { IncomingFile } from '@/platform/sharing/pickFileContract';
import { StorageError } from '../errors';
import { HEADER_SIZE, isBodyOf, readHeader, type Frame } from '../format/frames';
import type { Item } from '../format/item';
import { isId } from '../format/metadata';
import { unpack } from '../format/unpack';
import { BACKUP_LIMITS, ENDING, ITEM_LABEL, OPENING, type Progress } from './backupFormat';

const ID_LENGTH = 36;
const READ_SIZE = 1 << 20;

/** Refuses a wrong, oversized or cut-off file from its size and its two ends alone. */
async function checkEnds(file: IncomingFile, limits: typeof BACKUP_LIMITS): Promise<void> {
  const holds = async (offset: number, body: Uint8Array) => {
    const bytes = await file.read(offset, HEADER_SIZE + body.length);
    return readHeader(bytes) !== null && sameBytes(bytes.subarray(HEADER_SIZE), body);
  };
  if (!(await holds(0, OPENING))) throw new StorageError('notABackup');
  if (file.size > limits.file) throw new StorageError('tooLarge');
  if (!(await holds(file.size - HEADER_SIZE - ENDING.length, ENDING)))
    throw new StorageError('cutOff');
}

/** Reads a file from start to end in large pieces, however small the pieces asked for. */
function bufferedReader(file: IncomingFile) {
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

function labeledId(body: Uint8Array): string | null {
  const label = body.length === ITEM_LABEL.length + ID_LENGTH ? String.fromCharCode(...body) : '';
  const id = label.slice(ITEM_LABEL.length);
  return label.startsWith(ITEM_LABEL) && isId(id) ? id : null;
}

/** The items of a backup, each read as it is asked for. Throws a `StorageError` at any flaw. */
export async function* itemsIn(
  file: IncomingFile,
  { report, pause }: Progress,
  limits = BACKUP_LIMITS,
): AsyncGenerator<{ id: string; item: Item }> {
  await checkEnds(file, limits);
  const reader = bufferedReader(file);
  let current: { id: string; frames: Frame[]; size: number } | null = null;
  for (let number = 0; reader.offset < file.size; number++) {
    const header = readHeader(await reader.take(HEADER_SIZE));
    if (header?.number !== number) throw new StorageError('damagedFile');
    if (header.length > limits.item) throw new StorageError('tooLarge');
    const body = await reader.take(header.length);
    if (!isBodyOf(header, body)) throw new StorageError('damagedFile');
    const isManifest = number === 1 && header.format > 1;
    if (number === 0 || isManifest) continue;

    const id = labeledId(body);
    if (id || reader.offset === file.size) {
      if (current) yield { id: current.id, item: await unpack(current.frames, pause) };
      current = id ? { id, frames: [], size: 0 } : null;
    } else {
      if (!current) throw new StorageError('damagedFile');
      current.frames.push({ format: header.format, number, body });
      current.size += body.length;
      if (current.size > limits.item) throw new StorageError('tooLarge');
    }
    report(reader.offset / file.size);
  }
}
