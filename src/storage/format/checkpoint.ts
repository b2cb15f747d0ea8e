import { layoutChange } from '@/notebook/document/changes';
import { wholeParagraph } from '@/notebook/document/paragraph';
import { joiningBytes } from '@/platform/bytes';
import { inSlices, type Steps } from '@/work/steps';
import type { Pause } from '@/platform/scheduling/timeSlices';
import { framing } from './frames';
import { isLive, newItem, type Item } from './item';
import type { Metadata } from './metadata';
import { encodeRecord, type Payload } from './records';
import { inWrites } from './writes';

function* recordsOf(item: Item, metadata: Partial<Metadata>): Generator<Uint8Array> {
  const { ink, text } = item.draft;
  const { layouts } = text;
  const ends: Payload[] = [{ type: 'metadata', metadata }];
  if (layouts.length > 0) ends.push(layoutChange({ blocks: layouts }));
  const paragraphs = text.allParagraphs().flatMap(wholeParagraph);

  const count = 2 * ends.length + paragraphs.length + ink.chunks.length;
  let index = 0;
  const encode = (payload: Payload) => encodeRecord(item, payload, index++, count);
  for (const payload of [...ends, ...paragraphs]) yield encode(payload);
  for (const chunk of ink.chunks)
    yield encode({ type: 'ink', ...chunk, removedIds: [], added: chunk.ink.pack() });
  for (const payload of ends.reverse()) yield encode(payload);
}

/** Encoding an edited chunk again outlasts a slice, so work that can pause does this first. */
export function* packingInk({ draft }: Item): Steps {
  for (const { ink } of [...draft.ink.chunks, ...draft.text.allParagraphs()])
    yield* ink.packInSteps();
}

/**
 * The transaction that builds an item from nothing, a slice at a time. It has a record for each
 * paragraph and chunk, so that damage costs no more than that, and says the rest at both ends.
 */
export async function* checkpointOf(item: Item, extras: Partial<Metadata> = {}, pause?: Pause) {
  if (pause) await inSlices(packingInk(item), pause);
  yield* inWrites(recordsOf(item, { details: item.details, ...extras }), pause);
}

/** An item's checkpoint in one piece, without what stays on this device, such as deleted writing. */
export async function packItem(item: Item, pause: Pause): Promise<Uint8Array> {
  const shared = isLive(item) ? item : newItem(item.details, item.updatedAt);
  const parts: Uint8Array[] = [];
  let number = 0;
  for await (const slice of checkpointOf(shared, {}, pause)) {
    parts.push(await inSlices(framing(slice, number), pause));
    number += slice.length;
  }
  return inSlices(joiningBytes(parts), pause);
}
