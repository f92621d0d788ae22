import type { Step } from './paging';

const STEP_PIXELS = 40;
const QUIET_MS = 160;
const REPEAT_MS = 450;

/** Turns a wheel's stream into steps: one for each push, and none for a trackpad's coasting. */
export class WheelStepper {
  private travel = 0;
  private last = { at: -Infinity, pixels: 0 };
  private steppedAt: number | null = null;

  turn(pixels: number, at: number): Step {
    const isNewPush = at - this.last.at > QUIET_MS;
    const isStillPushing =
      this.steppedAt !== null &&
      at - this.steppedAt > REPEAT_MS &&
      Math.abs(pixels) >= Math.max(Math.abs(this.last.pixels), STEP_PIXELS);
    this.last = { at, pixels };
    if (isNewPush || isStillPushing) {
      this.travel = 0;
      this.steppedAt = null;
    }

    this.travel += pixels;
    if (this.steppedAt !== null || Math.abs(this.travel) < STEP_PIXELS) return 0;
    this.steppedAt = at;
    return this.travel > 0 ? 1 : -1;
  }
}
