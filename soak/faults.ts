import { setTimeout as pause } from 'node:timers/promises';

import { limits, MINUTE_MS, SECOND_MS } from '@bogosa/contract';

import type { PostgresCluster } from '../server/testing/postgres';
import type { Dice } from './dice';
import type { Fleet } from './fleet';
import { publish } from './trading';
import type { World } from './world';

export const PAST_EXPIRY_MS = limits.checkout.paymentMs + MINUTE_MS;
const USUAL_FAILURE_SHARE = 0.02;

/** How much of each thing a run has. */
export interface Plan {
  purchases: number;
  kills: number;
  /** Kills that follow a publish, so that they meet a render. They count among `kills`. */
  videos: number;
  databaseRestarts: number;
  providerOutages: number;
  /** One is of a week, past which parcels count as delivered and claims go to the operator. */
  clockJumps: number;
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
  { fleet, cluster }: { fleet: Fleet; cluster?: PostgresCluster },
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
  const counts: [number, () => unknown][] = [
    [plan.kills - plan.videos, kill],
    [plan.videos, publishThenKill],
    [plan.databaseRestarts, () => cluster?.restart()],
    [plan.providerOutages, providerOutage],
    [1, () => clock.jump(limits.claim.answerMs)],
    [plan.clockJumps - 1, () => clock.jump(PAST_EXPIRY_MS)],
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
  }
  await until(() => acknowledged.purchases >= plan.purchases, 10);
  provider.failureShare = 0;
}
