const SHEETS_IN_A_LOT = 16;

/**
 * Groups short items, so that their waits for the disk can overlap while little is in memory.
 * A long item ends its lot.
 */
export async function* inLots<Item>(
  items: AsyncIterable<Item> | Iterable<Item>,
  sheetsOf: (item: Item) => number,
): AsyncGenerator<Item[]> {
  let lot: Item[] = [];
  let sheets = 0;
  for await (const item of items) {
    lot.push(item);
    sheets += sheetsOf(item);
    if (sheets < SHEETS_IN_A_LOT) continue;
    yield lot;
    [lot, sheets] = [[], 0];
  }
  yield lot;
}
