export const TITLE_LIMIT = 120;
export const FOLDER_NAME_LIMIT = 60;

/** Limits count code points, so that a cut never splits a character in two. */
export function shortenTo(limit: number, text: string): string {
  return Array.from(text).slice(0, limit).join('').trimEnd();
}

const oneLine = (typed: string) => typed.normalize('NFC').replace(/\s+/g, ' ').trim();

/** The length that a limit is held against. */
export const nameLength = (typed: string) => Array.from(oneLine(typed)).length;

export const cleanTitle = (typed: string) => shortenTo(TITLE_LIMIT, oneLine(typed)) || 'Untitled';

/** Empty when no name was typed. */
export const cleanFolderName = (typed: string) => shortenTo(FOLDER_NAME_LIMIT, oneLine(typed));

/** "Title (suffix)", with the title cut short if the two would pass the limit. */
export function withSuffix(title: string, suffix: string): string {
  const ending = ` (${suffix})`;
  return shortenTo(TITLE_LIMIT - ending.length, title) + ending;
}

/** Equal for names that a reader would take for the same. */
export const nameKey = (name: string) =>
  oneLine(name.normalize('NFKC').replace(/[\u00ad\u200b\u2060]/g, '')).toUpperCase();

/** The first of `nameFor(1)`, `nameFor(2)` and so on whose key is not taken. */
export function firstFreeName(takenKeys: Set<string>, nameFor: (count: number) => string): string {
  let count = 1;
  while (takenKeys.has(nameKey(nameFor(count)))) count++;
  return nameFor(count);
}

/** "Rome (copy)", then "Rome (copy 2)", whether it is made from Rome or from a copy. */
export function titleForCopy(title: string, taken: readonly string[]): string {
  const original = title.replace(/ \(copy( \d+)?\)$/, '');
  return firstFreeName(new Set(taken.map(nameKey)), (count) =>
    withSuffix(original, count === 1 ? 'copy' : `copy ${count}`),
  );
}
