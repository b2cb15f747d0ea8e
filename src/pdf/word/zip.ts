import { Deflate, strToU8, Zip, type ZipInputFile } from 'fflate';
import { joiningBytes } from '@/platform/bytes';
import { checksumming } from '@/platform/checksum';
import { passingThrough, QUICKLY } from '@/platform/compression';
import type { Steps } from '@/work/steps';

const DEFLATED = 8;
/** As in Word's own files. fflate would refuse the date of a clock that is far off. */
const NO_DATE = new Date(1980, 0, 1);

/** Compresses each text itself, since fflate's `ZipDeflate` saves up more than a slice of work. */
export function* zipping(texts: [path: string, text: string][]): Steps<Uint8Array<ArrayBuffer>> {
  const parts: Uint8Array[] = [];
  const zip = new Zip((error, part) => {
    if (error) throw error;
    parts.push(part);
  });
  for (const [filename, text] of texts) {
    const bytes = strToU8(text);
    const file: ZipInputFile = {
      filename,
      size: bytes.length,
      crc: yield* checksumming(bytes),
      compression: DEFLATED,
      mtime: NO_DATE,
    };
    const data = yield* passingThrough(new Deflate(QUICKLY), bytes);
    zip.add(file);
    file.ondata!(null, data, true);
  }
  zip.end();
  return yield* joiningBytes(parts);
}
