import { useEffect, useState } from 'react';
import { videoCache, type OpenClip } from '@/services/videoCache';

/** A signed address changes with each read, and a clip already open has no use for the new one. */
export function useOpenClip(videoId: string, url: string): OpenClip | null {
  const [firstUrl] = useState(url);
  const [clip, setClip] = useState<OpenClip | null>(null);
  useEffect(() => {
    const opening = videoCache.open(videoId, firstUrl);
    void opening.then(setClip);
    return () => void opening.then((opened) => opened.close());
  }, [videoId, firstUrl]);
  return clip;
}
