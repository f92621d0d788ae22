import { limits } from '@bogosa/contract';

/** Played without a break, from that place in the video. */
interface Stretch {
  fromMs: number;
  watchMs: number;
}

export type Reading = { type: 'view' } | ({ type: 'watch' } & Stretch);

/**
 * Measures one visit to a video by how far its playhead moves, so pauses, stalls and time in the
 * background add nothing.
 */
export class WatchMeter {
  private positionMs: number | null = null;
  private watchedMs = 0;
  private stretch: Stretch = { fromMs: 0, watchMs: 0 };
  /** Stretches wait here until they add up to a view. */
  private readonly unreported: Stretch[] = [];

  constructor(
    private readonly durationMs: number,
    private readonly report: (reading: Reading) => void,
  ) {}

  playedTo(positionMs: number): void {
    // A step back is the loop starting over.
    if (positionMs < (this.positionMs ?? 0)) this.stop();
    if (this.positionMs === null) this.stretch.fromMs = positionMs;
    const leftMs = this.durationMs - this.watchedMs;
    const stepMs = Math.min(positionMs - (this.positionMs ?? positionMs), leftMs);
    const wasViewed = this.isViewed();
    this.positionMs = positionMs;
    this.watchedMs += stepMs;
    this.stretch.watchMs += stepMs;

    if (!wasViewed && this.isViewed()) this.report({ type: 'view' });
    if (stepMs === leftMs) this.stop();
  }

  /** Play has stopped. Wherever it starts again, the way there was not watched. */
  stop(): void {
    const { fromMs, watchMs } = this.stretch;
    if (watchMs >= 1)
      this.unreported.push({ fromMs: Math.floor(fromMs), watchMs: Math.floor(watchMs) });
    this.positionMs = null;
    this.stretch = { fromMs: 0, watchMs: 0 };
    if (!this.isViewed()) return;
    for (const stretch of this.unreported.splice(0)) this.report({ type: 'watch', ...stretch });
  }

  private isViewed(): boolean {
    return this.watchedMs >= limits.events.viewAfterMs;
  }
}
