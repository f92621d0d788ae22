import { api, type Media } from '@bogosa/contract';
import { send } from '@/services/api/http';
import type { LocalFile, UploadOptions } from './types';

const NO_TIMEOUT = 0;

export async function transfer(
  file: LocalFile,
  { onProgress, signal }: UploadOptions,
  accessToken: string,
): Promise<Media> {
  const body = new FormData();
  body.append('file', await (await fetch(file.uri)).blob());
  return send(
    api.uploadMedia,
    {
      body,
      signal,
      timeout: NO_TIMEOUT,
      onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
    },
    accessToken,
  );
}
