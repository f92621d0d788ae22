import { createMemberStore } from '@/services/session';

interface Playhead {
  positionMs: number;
  /** Where the preview was last sent. A new object for every seek, even to the same moment. */
  cue: { ms: number };
  isPlaying: boolean;
}

/** Outside the screen's state, so that playing redraws the preview alone. */
export const usePlayhead = createMemberStore<Playhead>(() => ({
  positionMs: 0,
  cue: { ms: 0 },
  isPlaying: false,
}));

export const playhead = {
  play: (): void => usePlayhead.setState({ isPlaying: true }),
  pause: (): void => usePlayhead.setState({ isPlaying: false }),
  seek: (ms: number): void => usePlayhead.setState({ positionMs: ms, cue: { ms } }),
  /** Stops on a moment. */
  show: (ms: number): void =>
    usePlayhead.setState({ positionMs: ms, cue: { ms }, isPlaying: false }),
  report: (positionMs: number): void => usePlayhead.setState({ positionMs }),
};
