import { limits } from '@bogosa/contract';

export type Reading = { type: 'view' } | { type: 'watch'; watchMs: number };

/**
 * Measures one visit to a video by how far its playhead moves, so pauses, stalls and time in the
 * background add nothing.
 */
export class WatchMeter {
  private positionMs: number | null = null;
  private watchedMs = 0;
  private reportedMs = 0;

  constructor(
    private readonly durationMs: number,
    private readonly report: (reading: Reading) => void,
  ) {}

  playedTo(positionMs: number): void {
    // A step back is the loop starting over.
    const stepMs = Math.max(0, positionMs - (this.positionMs ?? positionMs));
    const wasViewed = this.isViewed();
    this.positionMs = positionMs;
    this.watchedMs = Math.min(this.watchedMs + stepMs, this.durationMs);

    if (!wasViewed && this.isViewed()) this.report({ type: 'view' });
    if (this.watchedMs === this.durationMs) this.reportWatchTime();
  }

  /** Play has stopped. Wherever it starts again, the way there was not watched. */
  stop(): void {
    this.positionMs = null;
    this.reportWatchTime();
  }

  private reportWatchTime(): void {
    const watchMs = Math.floor(this.watchedMs - this.reportedMs);
    if (!this.isViewed() || watchMs === 0) return;
    this.reportedMs += watchMs;
    this.report({ type: 'watch', watchMs });
  }

  private isViewed(): boolean {
    return this.watchedMs >= limits.events.viewAfterMs;
  }
}
