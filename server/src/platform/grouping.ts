// One more statement costs far more than one more row. So requests that want the same thing done at
// the same moment go to the database as one group. On a quiet server each is a group of one.
import { setImmediate as nextTurn, setTimeout as pause } from 'node:timers/promises';

import { sql } from 'drizzle-orm';
import pLimit from 'p-limit';

import type { Context } from './context';
import { preparedSql, together, type Tx } from './db';
import { isDatabaseAway } from './db/errors';
import { describeError, type Log } from './log';
import { refusalOf } from './refusal';

const LARGEST_GROUP = 32;
/** The next group gathers while the last one runs, but does not wait out a slow one. */
const GATHERING_MS = 20;
/** A group that waits longer than this for a lock splits, to free the jobs that do not need it. */
const LOCK_WAIT = '250ms';
/** Admission let a group in as one connection, so its jobs must not then take one each. */
const RETRIES_AT_ONCE = 4;

/** One for each job, in order. An error fails its own job and no other. */
type Outcomes<Result> = Promise<(Result | Error)[]>;

interface Waiter<Job, Result> {
  key: string;
  job: Job;
  resolve(result: Result): void;
  reject(error: unknown): void;
}

class Queue<Job, Result> {
  private waiting: Waiter<Job, Result>[] = [];
  private isDraining = false;
  private readonly inTurn = pLimit(RETRIES_AT_ONCE);

  constructor(
    private readonly run: (jobs: Job[]) => Outcomes<Result>,
    private readonly log: Log,
  ) {}

  add(key: string, job: Job): Promise<Result> {
    return new Promise((resolve, reject) => {
      this.waiting.push({ key, job, resolve, reject });
      if (!this.isDraining) void this.drain();
    });
  }

  private async drain(): Promise<void> {
    this.isDraining = true;
    while (this.waiting.length > 0) {
      await nextTurn();
      const group = this.takeGroup();
      const served = this.serve(group);
      if (group.length < LARGEST_GROUP) await Promise.race([served, pause(GATHERING_MS)]);
    }
    this.isDraining = false;
  }

  private takeGroup(): Waiter<Job, Result>[] {
    const byKey = new Map<string, Waiter<Job, Result>>();
    this.waiting = this.waiting.filter((waiter) => {
      const staysBehind = byKey.size === LARGEST_GROUP || byKey.has(waiter.key);
      if (!staysBehind) byKey.set(waiter.key, waiter);
      return staysBehind;
    });
    return [...byKey.values()];
  }

  private async serve(group: Waiter<Job, Result>[]): Promise<void> {
    try {
      const outcomes = await this.run(group.map(({ job }) => job));
      group.forEach(({ resolve, reject }, place) => {
        const outcome = outcomes[place] as Result | Error;
        if (outcome instanceof Error) reject(outcome);
        else resolve(outcome);
      });
    } catch (error) {
      if (group.length === 1 || isDatabaseAway(error)) {
        for (const { reject } of group) reject(error);
        return;
      }
      if (!refusalOf(error)) this.log.warn('Group split', { error: describeError(error) });
      await Promise.all(group.map((waiter) => this.inTurn(() => this.serve([waiter]))));
    }
  }
}

/**
 * Turns work on many jobs into a call for one. A group's jobs have different keys, but the key is no
 * lock, since groups can overlap. If a group fails, each job runs again alone, so it must be safe to
 * repeat. Called inside a transaction, it would hang the embedded database.
 */
export function grouped<Job, Result>(
  keyOf: (job: Job) => string,
  work: (ctx: Context, jobs: Job[]) => Outcomes<Result>,
): (ctx: Context, job: Job) => Promise<Result> {
  const queues = new WeakMap<Context, Queue<Job, Result>>();
  return (ctx, job) => {
    const queue = queues.get(ctx) ?? new Queue((jobs: Job[]) => work(ctx, jobs), ctx.log);
    queues.set(ctx, queue);
    return queue.add(keyOf(job), job);
  };
}

const limitLockWaits = preparedSql<object>(() =>
  sql.raw(`set local lock_timeout = '${LOCK_WAIT}'`),
);

/** The same, with one transaction for each group. */
export function groupedTransaction<Job, Result>(
  keyOf: (job: Job) => string,
  work: (ctx: Context, tx: Tx, jobs: Job[]) => Outcomes<Result>,
): (ctx: Context, job: Job) => Promise<Result> {
  return grouped(keyOf, (ctx, jobs) =>
    ctx.transaction(async (tx) => {
      const limit = jobs.length > 1 && limitLockWaits(tx, {});
      return (await together(limit, work(ctx, tx, jobs)))[1];
    }),
  );
}
