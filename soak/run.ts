// `npm run soak -- [--quick] [--seed N]` trades while servers, database, store and provider fail,
// and then checks that nothing acknowledged was lost and nothing was done twice. Loopback only.
import { program } from 'commander';

import { startObjectStore, USES_OBJECT_STORE } from '../server/testing/object-store';
import { startPostgres } from '../server/testing/postgres';
import type { Plan } from './faults';
import { type Findings, runRound } from './round';

type Plans = Record<'postgres' | 'embedded', Plan>;

const FULL: Plans = {
  postgres: {
    purchases: 4000,
    kills: 300,
    videos: 20,
    databaseRestarts: 10,
    providerOutages: 10,
    storeOutages: 10,
    days: 20,
    clockJumps: 40,
  },
  embedded: {
    purchases: 800,
    kills: 40,
    videos: 5,
    databaseRestarts: 0,
    providerOutages: 3,
    storeOutages: 0,
    days: 20,
    clockJumps: 20,
  },
};
const QUICK: Plans = {
  postgres: {
    purchases: 100,
    kills: 2,
    videos: 1,
    databaseRestarts: 1,
    providerOutages: 1,
    storeOutages: 1,
    days: 7,
    clockJumps: 1,
  },
  embedded: {
    purchases: 30,
    kills: 1,
    videos: 1,
    databaseRestarts: 0,
    providerOutages: 0,
    storeOutages: 0,
    days: 7,
    clockJumps: 1,
  },
};
const PROBLEMS_SHOWN = 20;

function report(title: string, { figures, problems }: Findings): void {
  const counts = Object.entries(figures).map(
    ([name, value]) => `${name} ${value.toLocaleString('en')}`,
  );
  console.log(`${title}\n  ${counts.join('; ')}`);
  for (const problem of problems.slice(0, PROBLEMS_SHOWN)) console.error(`  ${problem}`);
  console.log(
    problems.length === 0
      ? '  Nothing lost or doubled, and the audit is clean.'
      : `  ${problems.length} problems.`,
  );
  if (problems.length > 0) process.exitCode = 1;
}

async function runOnServices(plan: Plan, seed: string): Promise<void> {
  const [cluster, objectStore] = await Promise.all([
    startPostgres({ durable: true }),
    USES_OBJECT_STORE ? startObjectStore() : undefined,
  ]);
  const media = objectStore ? 'SeaweedFS' : 'one folder (SeaweedFS is not installed)';
  try {
    const storeOutages = objectStore ? plan.storeOutages : 0;
    const findings = await runRound('PostgreSQL', { ...plan, storeOutages }, seed, {
      cluster,
      objectStore,
    });
    report(`Two processes on PostgreSQL and ${media}, seed ${seed}`, findings);
  } finally {
    await Promise.all([cluster.stop(), objectStore?.stop()]);
  }
}

async function runEmbedded(plan: Plan, seed: string): Promise<void> {
  const findings = await runRound('Embedded', plan, seed, {});
  report(`One process on the embedded database, seed ${seed}`, findings);
}

await program
  .name('npm run soak --')
  .option('--quick', 'a few faults and about 150 purchases', false)
  .option('--seed <seed>', 'fixes the choices of buyers and the order of faults', '1')
  .action(async ({ quick, seed }: { quick: boolean; seed: string }) => {
    const plans = quick ? QUICK : FULL;
    // Side by side, since each spends much of its time waiting for a restart or a deadline.
    await Promise.all([runOnServices(plans.postgres, seed), runEmbedded(plans.embedded, seed)]);
  })
  .parseAsync();
process.exit();
