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
