import { setTimeout as pause } from 'node:timers/promises';

import { DAY_MS, SECOND_MS } from '@bogosa/contract';

import type { Link } from '../server/testing/link';
import type { PostgresCluster } from '../server/testing/postgres';
import type { Dice } from './dice';
import type { Fleet } from './fleet';
import { publish } from './media';
import type { Progress } from './progress';
import type { World } from './world';

const USUAL_FAILURE_SHARE = 0.02;

/** How much of each thing a run has. */
export interface Plan {
  purchases: number;
  kills: number;
  /** Kills that follow a publish, so that they meet a render. They count among `kills`. */
  videos: number;
  databaseRestarts: number;
  providerOutages: number;
  storeOutages: number;
  /** How far the clock moves in all. After 7, money is payable; after 22, the studio forgets taps. */
  days: number;
  clockJumps: number;
}

interface Targets {
  fleet: Fleet;
  cluster?: PostgresCluster;
  storeLink?: Link;
}

export async function until(
  isDone: () => boolean | Promise<boolean>,
  everyMs: number,
): Promise<void> {
  while (!(await isDone())) await pause(everyMs);
}

/** Strikes in a seeded order, spread evenly over the purchases, and ends with the last of those. */
export async function injectFaults(
  world: World,
  plan: Plan,
  dice: Dice,
  { fleet, cluster, storeLink }: Targets,
  progress: Progress,
): Promise<void> {
  const { provider, acknowledged, town, clock } = world;
  const kill = (): Promise<void> => fleet.crash(dice.below(fleet.urls.length));
  const publishThenKill = async (): Promise<void> => {
    await publish(world, dice.pick(town.traders).id);
    await pause(dice.below(2 * SECOND_MS));
    await kill();
  };
  const providerOutage = async (): Promise<void> => {
    provider.failureShare = 1;
    await pause(SECOND_MS);
    provider.failureShare = USUAL_FAILURE_SHARE;
  };
  const storeOutage = async (): Promise<void> => {
    storeLink?.cut();
    await pause(SECOND_MS);
    storeLink?.mend();
  };
  const counts: [number, () => unknown][] = [
    [plan.kills - plan.videos, kill],
    [plan.videos, publishThenKill],
    [plan.databaseRestarts, () => cluster?.restart()],
    [plan.providerOutages, providerOutage],
    [plan.storeOutages, storeOutage],
    [plan.clockJumps, () => clock.jump((plan.days * DAY_MS) / plan.clockJumps)],
  ];
  const faults = counts.flatMap(([count, fault]) => Array.from({ length: count }, () => fault));
  const gap = plan.purchases / (faults.length + 1);

  provider.failureShare = USUAL_FAILURE_SHARE;
  for (let turn = 1; faults.length > 0; turn++) {
    // Trade must have resumed, or the fault would strike an idle shop.
    const due = Math.max(turn * gap, acknowledged.purchases + gap / 4);
    await until(() => acknowledged.purchases >= due, 10);
    const [strike] = faults.splice(dice.below(faults.length), 1);
    await strike?.();
    progress.reach(`${acknowledged.purchases} purchases made, ${faults.length} faults to go`);
  }
  await until(() => acknowledged.purchases >= plan.purchases, 10);
  provider.failureShare = 0;
}
