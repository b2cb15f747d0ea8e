interface OutgoingFile {
  /** With its extension, and free of characters that a file name cannot hold. */
  name: string;
  mimeType: string;
  /** It may be read from its start a second time. If it throws, no file is left behind. */
  chunks: AsyncIterable<Uint8Array> | Iterable<Uint8Array>;
}

/** Saves a file where the writer chooses; in a browser, as a download. */
export type SaveFile = (file: OutgoingFile) => Promise<'saved' | 'cancelled'>;
