const SHEETS_IN_A_BATCH = 16;

/**
 * Groups short items, so that their waits for the disk can overlap while little is in memory.
 * A long item ends its batch.
 */
export async function* inBatches<Member>(
  members: AsyncIterable<Member> | Iterable<Member>,
  sheetsOf: (member: Member) => number,
): AsyncGenerator<Member[]> {
  let batch: Member[] = [];
  let sheets = 0;
  for await (const member of members) {
    batch.push(member);
    sheets += sheetsOf(member);
    if (sheets < SHEETS_IN_A_BATCH) continue;
    yield batch;
    [batch, sheets] = [[], 0];
  }
  yield batch;
}
