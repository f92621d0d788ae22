import { SECOND_MS } from '@bogosa/contract';
import type { VideoPlayer } from 'expo-video';
import { useEffect } from 'react';
import { isOnline } from '@/services/online';
import { noteLoaded, noteSpeed } from '../linkSpeed';
import { speedOf } from '../logic/renditions';
import type { ChosenClip } from './useOpenClip';

const LOOK_EVERY_MS = 125;
const LOOKS = 4;

/**
 * Measures the link by how fast a new player fills. The best of several looks counts, since a player
 * stops loading once it has enough.
 */
export function useSpeedSample(
  player: VideoPlayer,
  { videoId, isSmall, isStored }: ChosenClip,
): void {
  useEffect(() => {
    if (isStored || !isOnline()) return undefined;
    noteLoaded(videoId, isSmall);
    const startedAt = Date.now();
    const startSec = player.currentTime;
    const speeds: number[] = [];
    const timer = setInterval(() => {
      const elapsedSec = (Date.now() - startedAt) / SECOND_MS;
      speeds.push(speedOf(player.bufferedPosition - startSec, elapsedSec, isSmall));
      if (speeds.length < LOOKS) return;
      clearInterval(timer);
      noteSpeed(Math.max(...speeds));
    }, LOOK_EVERY_MS);
    return () => clearInterval(timer);
  }, [player, videoId, isSmall, isStored]);
}
