import type { Pause } from '@/platform/scheduling/timeSlices';

/** Bytes. A device writes on the JS thread, and each write has a cost of its own. */
export const WRITE_SIZE = 1 << 18;

/** Groups records into writes, with a pause after each record is made. */
export async function* inWrites(
  records: Iterable<Uint8Array>,
  pause?: Pause,
): AsyncGenerator<Uint8Array[]> {
  let group: Uint8Array[] = [];
  let size = 0;
  for (const record of records) {
    if (pause) await pause();
    group.push(record);
    size += record.length;
    if (size < WRITE_SIZE) continue;
    yield group;
    [group, size] = [[], 0];
  }
  if (group.length > 0) yield group;
}
