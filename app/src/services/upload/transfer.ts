import { api, type Media } from '@bogosa/contract';
import { File, UploadType } from 'expo-file-system';
import { serverUrl } from '@/config/server';
import { ApiError } from '@/services/api/errors';
import { headersFor } from '@/services/api/http';
import { isOnline } from '../online';
import type { LocalFile, UploadOptions } from './types';

function parseBody(body: string): unknown {
  try {
    return JSON.parse(body);
  } catch {
    return undefined;
  }
}

/** The native task streams from disk, so a long clip never passes through JavaScript. */
export async function transfer(
  file: LocalFile,
  { onProgress, signal }: UploadOptions,
  accessToken: string,
): Promise<Media> {
  if (!isOnline()) throw ApiError.unanswered();
  const task = new File(file.uri).createUploadTask(serverUrl(api.uploadMedia.path), {
    uploadType: UploadType.MULTIPART,
    fieldName: 'file',
    mimeType: file.mimeType,
    headers: headersFor(accessToken),
    onProgress: ({ bytesSent, totalBytes }) =>
      onProgress?.(totalBytes > 0 ? bytesSent / totalBytes : 0),
    signal,
    // On iOS a background upload outlives the lock screen, but waits days for a lost connection.
    // That suits only an upload that the member can call off.
    sessionType: signal ? 'background' : 'foreground',
  });
  const { status, body } = await task.uploadAsync().catch((error: unknown) => {
    throw signal?.aborted ? error : ApiError.unanswered();
  });
  if (status !== api.uploadMedia.status) throw ApiError.fromAnswer(status, parseBody(body));
  return JSON.parse(body);
}
