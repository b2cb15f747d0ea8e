export interface SharedFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array<ArrayBuffer>;
}

/** Met by the share sheet on a device, and by the Web Share API in a browser. */
export interface ShareMenu {
  /** Resolves to false if the platform will not share this file. Canceling is no failure. */
  offer(file: SharedFile): Promise<boolean>;
  /** Removes the copies that sharing left behind. It is called at launch. */
  removeCopies(): Promise<void>;
}
