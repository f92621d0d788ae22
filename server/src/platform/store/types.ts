import type { Readable } from 'node:stream';

import type { Response } from 'express';

export const MEDIA_FOLDER = 'media';

/** A file's place, the same in the data folder, in a bucket and in a backup. */
export type MediaKey = `${typeof MEDIA_FOLDER}/${string}`;

/** Ids end in random digits, which spread the files evenly over 256 folders. */
export function mediaKey(id: string, extension = ''): MediaKey {
  return `${MEDIA_FOLDER}/${id.slice(-2)}/${id}${extension}`;
}

/** A file that the caller has been found to have a right to. */
export interface StoredFile {
  key: MediaKey;
  contentType: string;
  /** A public video may be withdrawn at any moment. A public photo is only ever replaced. */
  reach: 'private' | 'public video' | 'public photo';
}

/** `no-cache` lets a client keep the bytes, but only on our word each time that it still may. */
export const CACHE_CONTROL: Record<StoredFile['reach'], string> = {
  private: 'private, no-cache',
  'public video': 'public, max-age=0, s-maxage=60',
  'public photo': 'public, max-age=86400, s-maxage=60',
};

/** Where media is kept. A file is never changed once it is there. */
export interface Store {
  /** Takes a file from this machine's disk. It is safely stored by the time this returns. */
  put(key: MediaKey, file: string): Promise<void>;
  /** Undefined if there is no such file. */
  read(key: MediaKey): Promise<{ bytes: number; stream: Readable } | undefined>;
  /** A path from which a program can read it, for as long as the scratch folder lasts. */
  localPath(key: MediaKey, scratchFolder: string): Promise<string>;
  /** Answers a request with it, or with the `Range` of it that was asked for. */
  send(response: Response, file: StoredFile): Promise<void>;
  remove(key: MediaKey): Promise<void>;
  keys(): AsyncIterable<MediaKey>;
}
