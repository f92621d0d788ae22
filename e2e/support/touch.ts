import { setTimeout as pause } from 'node:timers/promises';

import type { CDPSession, Page } from '@playwright/test';

interface Point {
  x: number;
  y: number;
}

export interface Finger {
  down(at: Point): Promise<void>;
  /** Moves in a straight line, a step a frame. */
  moveBy(by: Partial<Point>, steps?: number): Promise<void>;
  up(): Promise<void>;
  /** A quick upward swipe of a thumb: 240 px in eight frames. */
  flick(): Promise<void>;
}

const FRAME_MS = 16;

/** Touches that enter Chromium as a screen's would, and so pass through its own gesture handling. */
export async function fingerOn(page: Page): Promise<Finger> {
  const session: CDPSession = await page.context().newCDPSession(page);
  let at: Point = { x: 0, y: 0 };
  const send = async (type: 'touchStart' | 'touchMove' | 'touchEnd'): Promise<void> => {
    const touchPoints = type === 'touchEnd' ? [] : [at];
    await session.send('Input.dispatchTouchEvent', { type, touchPoints });
  };

  // A real finger does not wait for the page to answer.
  const moves: Promise<void>[] = [];

  const finger: Finger = {
    async down(point) {
      at = point;
      await send('touchStart');
    },
    async moveBy({ x = 0, y = 0 }, steps = 8) {
      for (let step = 0; step < steps; step += 1) {
        at = { x: at.x + x / steps, y: at.y + y / steps };
        moves.push(send('touchMove'));
        await pause(FRAME_MS);
      }
    },
    async up() {
      await Promise.all([...moves.splice(0), send('touchEnd')]);
    },
    async flick() {
      await finger.down({ x: 170, y: 460 });
      await finger.moveBy({ y: -240 });
      await finger.up();
    },
  };
  return finger;
}
