import { encodeStrokes } from '@/ink/encoding';
import type { Draft } from '@/notebook/document/draft';
import { extentOnPage } from '@/notebook/document/inkLayer';
import { sheetsUnder } from '@/notebook/paper';
import { sameBytes } from '@/platform/bytes';
import { documentDetailsOf, type Item } from '../format/item';

export const titleOf = (item: Item) => documentDetailsOf(item)?.title ?? '';

function pageAndText(item: Item): string {
  const details = documentDetailsOf(item);
  const page = [details?.paper, details?.pageColor];
  const text = item.draft.blocks.map(({ id, x, y, width, fontSize, text }) => [
    id,
    x,
    y,
    width,
    fontSize,
    text,
  ]);
  return JSON.stringify([page, text]);
}

/** The sheets where a draft has ink that the other does not store in the very same bytes. */
function sheetsToCompare({ ink, text }: Draft, other: Draft): number[] {
  const unmatched = ink.chunks.filter(
    (chunk) =>
      !other.ink
        .chunksIn(extentOnPage(chunk))
        .some(
          (twin) => twin.offset === chunk.offset && sameBytes(twin.ink.pack(), chunk.ink.pack()),
        ),
  );
  return [
    ...unmatched.map(extentOnPage),
    ...text
      .annotatedParagraphs()
      .flatMap((one) => text.annotationsOf(one).map(({ bounds }) => bounds)),
  ].flatMap(sheetsUnder);
}

/** By what is on the page, however it is divided into chunks and paragraphs. */
export function samePages(a: Item, b: Item): boolean {
  if (pageAndText(a) !== pageAndText(b)) return false;
  const inkOn = ({ draft }: Item, sheet: number) => encodeStrokes(draft.strokesOn(sheet));
  const sheets = new Set([
    ...sheetsToCompare(a.draft, b.draft),
    ...sheetsToCompare(b.draft, a.draft),
  ]);
  return [...sheets].every((sheet) => sameBytes(inkOn(a, sheet), inkOn(b, sheet)));
}

/** Where an item is filed, when it was changed and what a folder is called make no second copy. */
export const sameWriting = (a: Item, b: Item) => titleOf(a) === titleOf(b) && samePages(a, b);
