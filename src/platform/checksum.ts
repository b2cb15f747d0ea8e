import { buf as crc32 } from 'crc-32';
import { piecesOf } from './bytes';
import { WORK_PER_PAUSE, type Steps } from '@/work/steps';

const BYTES_PER_STEP = 4096;

/** Works out the CRC-32 of any number of bytes. */
export function* checksumming(bytes: Uint8Array): Steps<number> {
  let checksum = 0;
  for (const piece of piecesOf(bytes, BYTES_PER_STEP)) {
    checksum = crc32(piece, checksum);
    yield (WORK_PER_PAUSE * piece.length) / BYTES_PER_STEP;
  }
  return checksum;
}
