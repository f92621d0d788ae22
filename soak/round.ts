import { api, SECOND_MS } from '@bogosa/contract';

import { runCommand } from '../server/testing/process';
import { createSharedClock } from '../server/testing/shared-clock';
import { type Caller, createCaller, createDownloader, type Hardships } from './caller';
import { createDice } from './dice';
import { injectFaults, type Plan } from './faults';
import { startFleet } from './fleet';
import { findMediaProblems, findStrayFiles } from './media';
import { type Bank, findPayoutProblems, payOutUntil } from './payouts';
import { openPremises, type Services } from './premises';
import { watchProgress } from './progress';
import { startProvider } from './provider';
import { comeToRest, type Ending, findProblems } from './reckoning';
import { foundTown } from './town';
import { shopUntil } from './trading';
import type { World } from './world';

const BUYERS = 16;

export interface Findings {
  figures: Record<string, number>;
  problems: string[];
}

function figuresOf(
  world: World,
  plan: Plan,
  hardships: Hardships,
  { orders, videos }: Ending,
): Findings['figures'] {
  const { purchases, claims } = world.acknowledged;
  const count = (move: string): number =>
    orders.filter(({ history }) => history.some((step) => step.move === move)).length;
  return {
    purchases,
    kills: plan.kills,
    'database restarts': plan.databaseRestarts,
    'store outages': plan.storeOutages,
    'dropped replies': hardships.droppedReplies,
    'retried requests': hardships.retries,
    'failed provider calls': world.provider.failedCalls,
    'orders shipped': count('ship'),
    'orders cancelled': count('cancel') + count('seller_cancel'),
    'orders given up': count('give_up'),
    'orders expired': count('expire'),
    'orders refunded': count('refund'),
    claims: claims.length,
    'claims with a photo': claims.filter(({ photoCount }) => photoCount > 0).length,
    'orders refunded in part': orders.filter(
      ({ refundedKrw, totalKrw }) => refundedKrw > 0 && refundedKrw < totalKrw,
    ).length,
    'videos published': videos.filter(({ status }) => status === 'published').length,
    'videos failed': videos.filter(({ status }) => status === 'failed').length,
  };
}

/** Trades under faults: two processes on the cluster, or with none, one on the embedded database. */
export async function runRound(
  name: string,
  plan: Plan,
  seed: string,
  services: Services,
): Promise<Findings> {
  const startedAt = performance.now();
  const diceOf = (actor: string) => createDice(`${seed} ${actor}`);
  const progress = watchProgress(name);
  const { cluster } = services;
  const { folder, storeLink, nextEnv, remove } = await openPremises(services);
  const town = await foundTown(nextEnv(), BUYERS);
  const clock = createSharedClock(folder);
  const provider = await startProvider(clock, diceOf('provider'));
  const serverEnv = () => ({
    ...nextEnv(),
    ...clock.env,
    ...provider.standIn.env,
    LOG_LEVEL: 'warn',
  });
  const fleet = await startFleet(cluster ? 2 : 1, serverEnv);
  const webhookDice = diceOf('webhooks');
  provider.standIn.webhookUrl = () =>
    webhookDice.pick(fleet.urls) + api.receivePaymentCallback.path;

  const hardships = { droppedReplies: 0, retries: 0 };
  const callers = new Map(
    [...town.buyers, ...town.traders].map(({ id, token }, place) => [
      id,
      createCaller(fleet.urls, token, diceOf(`line ${place}`), hardships),
    ]),
  );
  const world: World = {
    town,
    clock,
    provider,
    acknowledged: {
      taps: 0,
      checkouts: [],
      statuses: [],
      claims: [],
      refunds: [],
      videos: [],
      purchases: 0,
    },
    as: (memberId) => callers.get(memberId) as Caller,
    urls: fleet.urls,
    operator: createCaller(fleet.urls, town.operatorToken, diceOf('operator'), hardships),
    download: createDownloader(fleet.urls, diceOf('downloads'), hardships),
    openTabs: [],
  };

  const bank: Bank = new Map();
  let isOver = false;
  await Promise.all([
    injectFaults(world, plan, diceOf('faults'), { fleet, cluster, storeLink }, progress).then(
      () => (isOver = true),
    ),
    ...town.buyers.map(({ id }, place) =>
      shopUntil(world, id, diceOf(`buyer ${place}`), () => isOver),
    ),
    ...['one', 'other'].map((payer) =>
      payOutUntil(world, bank, diceOf(`${payer} payer`), () => isOver),
    ),
  ]);
  progress.reach('waiting for renders, expiries, deliveries and refunds');
  const ending = await comeToRest(world);
  progress.reach('checking');
  const problems = await findProblems(world, ending);
  problems.push(...(await findMediaProblems(world, ending.videos)));
  problems.push(...(await findPayoutProblems(world, bank)));

  const log = await fleet.stop();
  problems.push(...(await findStrayFiles(world, ending.videos, serverEnv())));
  provider.standIn.close();
  problems.push(...log.split('\n').filter((line) => line.includes('deadlock detected')));
  const audit = await runCommand(['audit'], nextEnv());
  if (audit.exitCode !== 0)
    problems.push(`The audit is not clean:\n${audit.stdout}${audit.stderr}`);
  await remove();
  progress.end();
  const seconds = Math.round((performance.now() - startedAt) / SECOND_MS);
  return {
    figures: {
      ...figuresOf(world, plan, hardships, ending),
      payouts: bank.size,
      'payouts bounced': [...bank.values()].filter((sent) => !sent).length,
      seconds,
    },
    problems,
  };
}
