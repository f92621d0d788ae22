import { useVideoPlayer, type VideoPlayer } from 'expo-video';
import { useEffect, useEffectEvent, useState } from 'react';

export interface Playback {
  uri: string;
  speed: number;
  isPlaying: boolean;
  /** The player goes to `sourceMs` whenever that or `cue` changes. */
  sourceMs: number;
  cue?: object;
  /** Reports the time within the clip's own file, and Infinity at its end. */
  onTime: (sourceMs: number) => void;
}

const TICK_MS = 40;

function seek(player: VideoPlayer, ms: number): void {
  player.currentTime = ms / 1000;
}

function playAt(player: VideoPlayer, speed: number): void {
  player.playbackRate = speed;
  player.play();
}

export function useClipPlayback({
  uri,
  speed,
  isPlaying,
  sourceMs,
  cue,
  onTime,
}: Playback): VideoPlayer {
  const player = useVideoPlayer(uri);
  const [isLoaded, setLoaded] = useState(player.status === 'readyToPlay');
  const report = useEffectEvent(onTime);

  useEffect(() => {
    const listening = player.addListener('statusChange', ({ status }) => {
      if (status === 'readyToPlay') setLoaded(true);
    });
    return () => listening.remove();
  }, [player]);

  useEffect(() => {
    if (isLoaded) seek(player, sourceMs);
  }, [player, isLoaded, sourceMs, cue]);

  // The clean-up leaves the player alone: by then a phone may have released it.
  useEffect(() => {
    if (!isLoaded) return undefined;
    if (!isPlaying) return player.pause();
    playAt(player, speed);
    const ticking = setInterval(() => report(player.currentTime * 1000), TICK_MS);
    const listening = player.addListener('playToEnd', () => report(Infinity));
    return () => {
      clearInterval(ticking);
      listening.remove();
    };
  }, [player, isLoaded, isPlaying, speed]);

  return player;
}
