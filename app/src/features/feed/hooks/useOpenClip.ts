import type { Video } from '@bogosa/contract';
import { useEffect, useState } from 'react';
import { videoCache, type OpenClip } from '@/services/videoCache';
import { chooseRendition } from '../linkSpeed';

export type Playable = Video & { url: string };
export type ChosenClip = OpenClip & { videoId: string; isSmall: boolean };

/** A signed address changes with each read, and a clip already open has no use for the new one. */
export function useOpenClip(video: Playable): ChosenClip | null {
  const videoId = video.id;
  const [{ url, isSmall }] = useState(() => chooseRendition(video));
  const [clip, setClip] = useState<ChosenClip | null>(null);
  useEffect(() => {
    const opening = videoCache.open(videoId, url);
    void opening.then((opened) => setClip({ ...opened, videoId, isSmall }));
    return () => void opening.then((opened) => opened.close());
  }, [videoId, url, isSmall]);
  return clip;
}
