import { act } from '@testing-library/react-native';
import * as React from 'react';

const { __CLIENT_INTERNALS_DO_NOT_USE_OR_WARN_USERS_THEY_CANNOT_UPGRADE: react } =
  React as unknown as Record<string, { actQueue: unknown }>;

/** Joins an `act` that is still settling, since a second one would end it early. */
export function inAct(update: () => unknown) {
  if (react?.actQueue) update();
  else act(() => void update());
}

/** Navigators, lists and countdowns update on timers of their own, which no test can foresee. */
export function runTimersInAct() {
  for (const name of ['setTimeout', 'setInterval'] as const) {
    const schedule: (callback: () => void, delay?: number) => unknown = globalThis[name];
    const wrapped = (callback: (...args: unknown[]) => void, delay?: number, ...args: unknown[]) =>
      schedule(() => inAct(() => callback(...args)), delay);
    Object.assign(globalThis, { [name]: wrapped });
  }
}
