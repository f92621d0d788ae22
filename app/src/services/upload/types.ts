export interface LocalFile {
  /** A `file:` address on a phone, a `blob:` address in a browser. */
  uri: string;
  mimeType?: string;
}

export interface UploadOptions {
  /** From 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}
