import type { ReactElement } from 'react';
import { Picture } from '@/components';
import type { Photo } from '../hooks/usePhotos';

/** A page of details in one picture, at full width, to be read top to bottom. Nothing for any other. */
export function LongPicture({
  photo,
  label,
}: {
  photo: Photo;
  label: string;
}): ReactElement | null {
  if (!photo.longRatio) return null;
  return <Picture uri={photo.uri} label={label} style={{ aspectRatio: photo.longRatio }} />;
}
