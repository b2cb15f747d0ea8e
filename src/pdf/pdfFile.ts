import { PDFRawStream, type PDFContext } from '@cantoo/pdf-lib';
import { strToU8 } from 'fflate';
import { joiningBytes } from '@/platform/bytes';
import { WORK_PER_PAUSE, type Steps } from '@/work/steps';

/**
 * Writes out objects that are numbered from 1 with no gap. The library's own `save` copies streams
 * a byte at a time, and pauses by a count of objects, whatever they cost.
 */
export function* writingFile(context: PDFContext): Steps<Uint8Array<ArrayBuffer>> {
  const parts: Uint8Array[] = [];
  let size = 0;
  const add = (part: string | Uint8Array) => {
    parts.push(typeof part === 'string' ? strToU8(part, true) : part);
    size += part.length;
  };

  add(`${context.header}\n`);
  const offsets: number[] = [];
  for (const [{ objectNumber }, object] of context.enumerateIndirectObjects()) {
    offsets.push(size);
    if (object instanceof PDFRawStream) {
      object.updateDict();
      add(`${objectNumber} 0 obj\n${object.dict}\nstream\n`);
      add(object.contents);
      add('\nendstream\nendobj\n');
    } else add(`${objectNumber} 0 obj\n${object}\nendobj\n`);
    yield WORK_PER_PAUSE;
  }

  const [tableOffset, Size] = [size, offsets.length + 1];
  add(`xref\n0 ${Size}\n0000000000 65535 f \n`);
  for (const offset of offsets) {
    add(`${String(offset).padStart(10, '0')} 00000 n \n`);
    yield 1;
  }
  const trailer = context.obj({ Size, ...context.trailerInfo });
  add(`trailer\n${trailer}\nstartxref\n${tableOffset}\n%%EOF`);
  return yield* joiningBytes(parts);
}
