import { decodeFromBase64 } from '@cantoo/pdf-lib';
import { joinBytes } from '@/platform/bytes';
import { WORK_PER_PAUSE, type Steps } from '@/work/steps';

/** A multiple of four. */
const CHARACTERS_PER_STEP = 4096;

export function* decodingBase64(text: string): Steps<Uint8Array> {
  const parts: Uint8Array[] = [];
  for (let at = 0; at < text.length; at += CHARACTERS_PER_STEP) {
    parts.push(decodeFromBase64(text.slice(at, at + CHARACTERS_PER_STEP)));
    yield WORK_PER_PAUSE;
  }
  return joinBytes(parts);
}
