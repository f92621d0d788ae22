// `npm run soak -- [--quick] [--seed N]` trades while servers, database and provider fail, and
// then checks that nothing acknowledged was lost and nothing was done twice. Loopback only.
import { MINUTE_MS } from '@bogosa/contract';
import { program } from 'commander';

import { startPostgres } from '../server/testing/postgres';
import type { Plan } from './faults';
import { type Findings, runRound } from './round';

const FULL: Record<'postgres' | 'embedded', Plan> = {
  postgres: {
    purchases: 4500,
    kills: 42,
    videos: 10,
    databaseRestarts: 5,
    providerOutages: 6,
    clockJumps: 8,
  },
  embedded: {
    purchases: 600,
    kills: 10,
    videos: 3,
    databaseRestarts: 0,
    providerOutages: 2,
    clockJumps: 3,
  },
};
const QUICK: typeof FULL = {
  postgres: {
    purchases: 120,
    kills: 2,
    videos: 1,
    databaseRestarts: 1,
    providerOutages: 1,
    clockJumps: 1,
  },
  embedded: {
    purchases: 40,
    kills: 1,
    videos: 0,
    databaseRestarts: 0,
    providerOutages: 0,
    clockJumps: 1,
  },
};
const PROBLEMS_SHOWN = 20;

function report({ figures, problems }: Findings): void {
  for (const [name, value] of Object.entries(figures))
    console.log(`  ${name}: ${value.toLocaleString('en')}`);
  for (const problem of problems.slice(0, PROBLEMS_SHOWN)) console.error(`  ${problem}`);
  console.log(
    problems.length === 0
      ? '  Nothing lost or doubled, and the audit is clean.'
      : `  ${problems.length} problems.`,
  );
  if (problems.length > 0) process.exitCode = 1;
}

await program
  .name('npm run soak --')
  .option('--quick', 'a few faults and a few hundred purchases', false)
  .option('--seed <seed>', 'fixes the choices of buyers and the order of faults', '1')
  .action(async ({ quick, seed }: { quick: boolean; seed: string }) => {
    const [plans, limitMinutes] = quick ? [QUICK, 5] : [FULL, 20];
    setTimeout(() => {
      console.error(`The soak did not end in ${limitMinutes} minutes: something is stuck.`);
      process.exit(1);
    }, limitMinutes * MINUTE_MS);

    console.log(`Two processes on PostgreSQL, seed ${seed}`);
    const cluster = await startPostgres({ durable: true });
    report(await runRound(plans.postgres, seed, cluster).finally(() => cluster.stop()));
    console.log(`One process on the embedded database, seed ${seed}`);
    report(await runRound(plans.embedded, seed));
  })
  .parseAsync();
process.exit();
