export interface IncomingFile {
  size: number;
  read(offset: number, length: number): Promise<Uint8Array>;
}

/** Lets the writer choose a file, and lends it to `work`. Null if none was chosen. */
export type PickFile = <Result>(
  work: (file: IncomingFile) => Promise<Result>,
) => Promise<Result | null>;
