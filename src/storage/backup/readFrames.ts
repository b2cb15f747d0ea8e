import { atOnce, inSlices, type Steps } from '@/work/steps';
import type { IncomingFile } from '@/platform/sharing/pickFileContract';
import { StorageError } from '../errors';
import { HEADER_SIZE, isBodyOf, MARKER, readHeader, type Frame } from '../format/frames';
import { LABEL_SIZE, type Progress } from './backupFormat';

const READ_SIZE = 1 << 20;
const LABEL_FRAME_SIZE = HEADER_SIZE + LABEL_SIZE;

/** Gives the bytes from an offset on: at least `length`, if the file has them. It reads large pieces. */
function bufferedReader(file: IncomingFile) {
  let start = 0;
  let piece: Uint8Array = new Uint8Array();
  return async (offset: number, length: number) => {
    if (Math.min(offset + length, file.size) > start + piece.length) {
      piece = await file.read(offset, Math.min(file.size - offset, Math.max(length, READ_SIZE)));
      start = offset;
    }
    return piece.subarray(offset - start);
  };
}

function* intactFrame(bytes: Uint8Array): Steps<Frame | null> {
  const header = readHeader(bytes);
  if (!header) return null;
  const body = bytes.subarray(HEADER_SIZE, HEADER_SIZE + header.length);
  const { format, number } = header;
  return (yield* isBodyOf(header, body)) ? { format, number, body } : null;
}

/** Only its label gives a format 1 item's id, and a label is short enough to try each bit. */
function repairedFrame(bytes: Uint8Array): Frame | null {
  const trial = Uint8Array.from(bytes.subarray(0, LABEL_FRAME_SIZE));
  for (let bit = 0; bit < trial.length * 8; bit++) {
    const [at, mask] = [bit >> 3, 1 << (bit & 7)];
    trial[at]! ^= mask;
    const frame = atOnce(intactFrame(trial));
    if (frame) return frame;
    trial[at]! ^= mask;
  }
  return null;
}

/** Every readable frame of a file, in its order. After damage it searches for the next marker. */
export async function* framesIn(
  file: IncomingFile,
  { report, pause }: Progress,
  longestBody: number,
): AsyncGenerator<Frame> {
  const bytesFrom = bufferedReader(file);
  let isSearching = false;
  for (let offset = 0; offset < file.size;) {
    const length = readHeader(await bytesFrom(offset, HEADER_SIZE))?.length ?? 0;
    if (length > longestBody) throw new StorageError('tooLarge');
    const bytes = await bytesFrom(offset, Math.max(HEADER_SIZE + length, LABEL_FRAME_SIZE));
    if (bytes.length === 0) return;
    const intact = await inSlices(intactFrame(bytes), pause);
    const frame: Frame | null = intact ?? (isSearching ? null : repairedFrame(bytes));
    isSearching = !frame;
    if (frame) {
      offset += HEADER_SIZE + frame.body.length;
      yield frame;
    } else {
      const marker = bytes.indexOf(MARKER[0], 1);
      offset += marker < 0 ? bytes.length : marker;
    }
    report(offset / file.size);
  }
}
