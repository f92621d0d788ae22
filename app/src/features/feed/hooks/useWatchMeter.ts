import { SECOND_MS, type Video } from '@bogosa/contract';
import { useEffect, useRef } from 'react';
import { recordEvent } from '@/services/events';
import { WatchMeter } from '../logic/WatchMeter';
import type { Playhead } from './usePlayback';

/** Records the view and the watch time of each visit to a card. */
export function useWatchMeter(
  { id: videoId, durationMs }: Video,
  playhead: Playhead,
  { isCurrent, isPlaying }: { isCurrent: boolean; isPlaying: boolean },
): void {
  const visit = useRef<WatchMeter>(null);

  useEffect(() => {
    if (!isCurrent) visit.current = null;
    if (!isCurrent || !isPlaying) return undefined;
    const meter = (visit.current ??= new WatchMeter(durationMs, (reading) =>
      recordEvent({ ...reading, videoId }),
    ));
    meter.playedTo(playhead.getState().seconds * SECOND_MS);
    const unsubscribe = playhead.subscribe(({ seconds, wasMoved }) => {
      if (wasMoved) meter.stop();
      meter.playedTo(seconds * SECOND_MS);
    });
    return () => {
      unsubscribe();
      meter.stop();
    };
  }, [videoId, durationMs, playhead, isCurrent, isPlaying]);
}
