import { isLongPicture, type PictureSize } from '@bogosa/contract';
import { useState } from 'react';

export interface Photo {
  uri: string;
  /** Width over height, once it has loaded and turned out to be a long picture. */
  longRatio?: number;
  onLoad: (size: PictureSize) => void;
}

export function usePhotos(uris: string[]): Photo[] {
  const [longRatios, setLongRatios] = useState<Record<string, number>>({});
  return uris.map((uri) => ({
    uri,
    longRatio: longRatios[uri],
    onLoad(size) {
      if (!isLongPicture(size)) return;
      setLongRatios((others) => ({ [uri]: size.width / size.height, ...others }));
    },
  }));
}
