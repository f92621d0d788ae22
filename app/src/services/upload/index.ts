import type { Media } from '@bogosa/contract';
import { withAccessToken } from '@/services/session';
import { transfer } from './transfer';
import type { LocalFile, UploadOptions } from './types';

export type { LocalFile };

export function uploadMedia(file: LocalFile, options: UploadOptions = {}): Promise<Media> {
  return withAccessToken((token) => transfer(file, options, token));
}
