import { api, SECOND_MS, type Video } from '@bogosa/contract';
import { useState } from 'react';
import { createStore, type StoreApi } from 'zustand';
import { invalidate } from '@/services/api';
import { useOnline } from '@/services/online';
import { useSocketEvent } from '@/services/socket';
import type { Cue } from '../logic/cues';
import { useOpening } from '../opening';
import { usePlayerTurn } from './usePlayerTurn';
import { useWatchMeter } from './useWatchMeter';

interface Position {
  seconds: number;
  durationSec: number;
  /** The shopper put it here; the video did not play its way here. */
  wasMoved: boolean;
}

/** Outside React's state, since it changes several times a second. It outlives the card's player. */
export type Playhead = StoreApi<Position>;

/** The video that a key has just turned to. Its player hears of that before React does. */
export type Heading = StoreApi<{ videoId?: string }>;

export const PLAYHEAD_TICK_MS = 250;

export interface Playback {
  playhead: Playhead;
  heading: Heading;
  hasPlayer: boolean;
  isPlaying: boolean;
  isPaused: boolean;
  setPaused: (isPaused: boolean) => void;
  isScrubbing: boolean;
  setScrubbing: (isScrubbing: boolean) => void;
  hasFailed: boolean;
  fail: () => void;
  retry: () => void;
}

export function usePlayback(
  video: Video,
  { need, isCurrent, isLive }: Cue,
  heading: Heading,
): Playback {
  const { startMs = 0 } = useOpening(video.id);
  const [playhead] = useState(() =>
    createStore<Position>(() => ({
      seconds: startMs / SECOND_MS,
      durationSec: video.durationMs / SECOND_MS,
      wasMoved: false,
    })),
  );
  const [isScrubbing, setScrubbing] = useState(false);
  const [isPaused, setPaused] = useState(false);
  if (isPaused && !isCurrent && !isLive) setPaused(false);

  // A failure is forgotten once the address or the connection changes, either of which may cure it.
  // One from preloading is forgotten when the card's turn comes.
  const conditions = `${useOnline()} ${isCurrent} ${video.url}`;
  const [failedUnder, setFailedUnder] = useState<string | null>(null);
  if (failedUnder !== null && failedUnder !== conditions) setFailedUnder(null);
  const hasFailed = failedUnder === conditions;
  // A short outage ends before the app counts as offline, but the socket notices it.
  useSocketEvent('connect', () => setFailedUnder(null));

  const hasPlayer = usePlayerTurn(hasFailed ? null : need);
  const isPlaying = hasPlayer && isLive && !isPaused && !isScrubbing;
  useWatchMeter(video, playhead, { isCurrent, isPlaying });

  return {
    playhead,
    heading,
    hasPlayer,
    isPlaying,
    isPaused,
    setPaused,
    isScrubbing,
    setScrubbing,
    hasFailed,
    fail: () => setFailedUnder(conditions),
    retry: () => {
      setFailedUnder(null);
      // A signed address may have expired.
      void invalidate(api.getVideo);
    },
  };
}
