import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { createAdmission, type Worth } from '../admission';

beforeEach(() => void vi.useFakeTimers({ toFake: ['setImmediate', 'setTimeout', 'performance'] }));
afterEach(() => void vi.useRealTimers());

/** Work that never ends, and holds one of 20 connections once it has started. */
function openDoor(inUse = 0) {
  const door = { inUse, started: [] as string[], refused: [] as string[], enter };
  const admission = createAdmission(() => door.inUse / 20);
  function enter(worth: Worth, count = 1, isGone = false) {
    for (let n = 0; n < count; n++) {
      admission
        .enter(worth, () => isGone)
        .then(
          () => (door.started.push(worth), door.inUse++),
          () => door.refused.push(worth),
        );
    }
  }
  return door;
}
const pass = (ms: number) => vi.advanceTimersByTimeAsync(ms);
const count = (all: string[], worth: Worth) => all.filter((each) => each === worth).length;

it('starts payments first, then orders, then the rest, and first pages last', async () => {
  const door = openDoor();
  for (const worth of ['browsing', 'ordinary', 'ordering', 'payment'] as const) door.enter(worth);
  await pass(1);
  expect(door.started).toEqual(['payment', 'ordering', 'ordinary', 'browsing']);
});

it('keeps connections for purchases while browsing floods it', async () => {
  const door = openDoor();
  door.enter('browsing', 100);
  await pass(10);
  door.enter('ordering', 5);
  door.enter('payment', 2);
  await pass(10);
  expect(['browsing', 'ordering', 'payment'].map((w) => count(door.started, w))).toEqual([7, 3, 2]);
});

it('lets an ordinary read past a crowd of buyers', async () => {
  const door = openDoor();
  door.enter('payment', 1000);
  door.enter('ordering', 1000);
  await pass(10);
  door.enter('ordinary');
  await pass(2);
  expect(door.started.at(-1)).toBe('ordinary');
  expect(door.inUse).toBeLessThan(20);
});

it('sits out a burst, then refuses newcomers at once, but no payment', async () => {
  const door = openDoor(20);
  door.enter('browsing', 500);
  door.enter('payment', 500);
  await pass(1100);
  expect(door.refused).toEqual([]);
  door.enter('browsing');
  door.enter('payment');
  await pass(0);
  expect(door.refused).toEqual(['browsing']);
});

it('drops work whose caller has gone, and what has waited too long', async () => {
  const door = openDoor(20);
  door.enter('ordinary', 1, true);
  await pass(1);
  expect([door.started, door.refused]).toEqual([[], ['ordinary']]);

  door.enter('ordinary', 200);
  await pass(10_010);
  expect(door.started.length + door.refused.length).toBe(201);
});
