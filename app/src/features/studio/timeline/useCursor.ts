import { SECOND_MS } from '@bogosa/contract';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import type { Playback } from '@/components';
import { useForeground } from '@/services/foreground';
import { haptics } from '@/services/haptics';

export interface Cursor {
  second: number;
  moveTo: (second: number) => void;
  togglePlaying: () => void;
  /** For the frame, which the cursor follows while it plays. */
  playback: Pick<Playback, 'isPlaying' | 'cue' | 'onTime'> & { ms: number };
}

/** Until it is moved, the cursor rests on `restingSecond`, which a new sale may change. */
export function useCursor(restingSecond: number, secondCount: number): Cursor {
  const [cue, setCue] = useState<{ second: number }>();
  const [played, setPlayed] = useState<number>();
  const [isFocused, isForeground] = [useIsFocused(), useForeground()];
  const cued = cue?.second ?? restingSecond;
  const second = played ?? cued;

  const stopAt = (wanted: number): void => {
    setCue({ second: Math.max(0, Math.min(secondCount - 1, wanted)) });
    setPlayed(undefined);
  };
  const play = (): void => {
    const from = second === secondCount - 1 ? 0 : second;
    setCue({ second: from });
    setPlayed(from);
  };
  return {
    second,
    moveTo(wanted) {
      if (wanted === second) return;
      haptics.tap();
      stopAt(wanted);
    },
    togglePlaying: () => (played === undefined ? play() : stopAt(second)),
    playback: {
      // The middle of a second stands for it better than its first frame, which may be a cut.
      ms: (cued + 0.5) * SECOND_MS,
      cue,
      isPlaying: played !== undefined && isFocused && isForeground,
      onTime(ms) {
        const reached = Math.floor(ms / SECOND_MS);
        if (reached < secondCount) setPlayed(reached);
        else stopAt(reached);
      },
    },
  };
}
