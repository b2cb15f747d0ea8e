import type { SaveFile } from './saveFileContract';

/** A browser does not say when a download has read its source. */
const DOWNLOAD_MS = 60_000;

export const saveFile: SaveFile = async ({ name, mimeType, chunks }) => {
  // A blob for each chunk, which the browser may move out of memory.
  const parts: Blob[] = [];
  for await (const chunk of chunks) parts.push(new Blob([chunk as Uint8Array<ArrayBuffer>]));
  const href = URL.createObjectURL(new Blob(parts, { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_MS);
  return 'saved';
};
