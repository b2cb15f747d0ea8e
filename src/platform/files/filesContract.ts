export interface FileEntry {
  /** `name` or `folder/name`. */
  path: string;
  size: number;
}

/** Bytes that belong at the end of a file of `offset` bytes. */
export interface Tail {
  path: string;
  offset: number;
  bytes: Uint8Array;
}

/** A file is gone, or has lost bytes that were once written to it. */
export class FileCutShort extends Error {}

/**
 * All that storage asks of a platform. A write may stop at any byte, whether it fails or the app
 * is killed. `rename` and `remove` happen whole or not at all.
 */
export interface Files {
  /** The files in one folder, or in the whole library. */
  list(folder?: string): Promise<FileEntry[]>;
  read(path: string): Promise<Uint8Array | null>;
  /**
   * Creates the file if need be. If it is under `leastSize`, writes nothing and rejects with
   * `FileCutShort`. A window must read or remove a file that another one wrote first.
   */
  append(path: string, bytes: Uint8Array, leastSize?: number): Promise<void>;
  /** Only for files that can be made again, since a stop loses both versions. */
  overwrite(path: string, bytes: Uint8Array): Promise<void>;
  /** Within one folder, to a name that is free. */
  rename(path: string, to: string): Promise<void>;
  remove(path: string): Promise<void>;
  /** Only a browser takes the files away from a running app. The next call connects again. */
  onDisconnect?(listener: () => void): void;
}
