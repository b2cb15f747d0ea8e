import { joinBytes, piecesOf } from './bytes';
import { WORK_PER_PAUSE, type Steps } from '@/work/steps';

/** Options for a stream that compresses. By default each would set aside 2 MB. */
export const QUICKLY = { level: 1, mem: 4 } as const;

/** Any of fflate's streams. */
interface Stream {
  ondata: (bytes: Uint8Array<ArrayBuffer>, isLast: boolean) => void;
  push(bytes: Uint8Array, isLast?: boolean): void;
  flush?(): void;
}

/** Compresses or expands bytes, a few at a time. */
export function* passingThrough(
  stream: Stream,
  bytes: Uint8Array,
  bytesPerStep = 2048,
): Steps<Uint8Array<ArrayBuffer>> {
  const parts: Uint8Array[] = [];
  stream.ondata = (part) => parts.push(part);
  const pieces = piecesOf(bytes, bytesPerStep);
  const last = pieces.pop() ?? bytes;
  for (const piece of pieces) {
    stream.push(piece);
    // It would otherwise save up several steps' work.
    stream.flush?.();
    yield WORK_PER_PAUSE;
  }
  stream.push(last, true);
  return joinBytes(parts);
}
