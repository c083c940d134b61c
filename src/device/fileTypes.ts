export interface PickedFile {
  name: string;
  /** A cache file or blob URL that may not survive a restart. */
  uri: string;
  sizeBytes: number;
  readBytes(): Promise<Uint8Array<ArrayBuffer>>;
}

export interface TextFile {
  name: string;
  mimeType: string;
  content: string | Uint8Array<ArrayBuffer>;
}
