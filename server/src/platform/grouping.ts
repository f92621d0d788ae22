// A statement costs nearly the same for one row as for thirty. So requests that want the same thing
// done at the same moment go to the database as one group. On a quiet server each is a group of one.
import { setImmediate as nextTurn, setTimeout as pause } from 'node:timers/promises';

import { sql } from 'drizzle-orm';

import type { Context } from './context';
import { preparedSql, together, type Tx } from './db';
import { isDatabaseAway } from './db/errors';

const LARGEST_GROUP = 32;
/** The next group gathers while the last one runs, but does not wait out a slow one. */
const GATHERING_MS = 20;
/** A group that waits longer than this for a lock breaks up, so that only one of it goes on waiting. */
const LOCK_WAIT = '250ms';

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

  constructor(private readonly run: (jobs: Job[]) => Outcomes<Result>) {}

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
    return [...byKey.values()].sort((one, other) => (one.key < other.key ? -1 : 1));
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
      if (group.length === 1 || isDatabaseAway(error)) group.forEach(({ reject }) => reject(error));
      else await Promise.all(group.map((waiter) => this.serve([waiter])));
    }
  }
}

/**
 * Turns work on many jobs into a call for one. The jobs of a group have different keys and come in
 * their order, which is the order to lock rows in. If a group fails, each job is tried again alone.
 */
export function grouped<Job, Result>(
  keyOf: (job: Job) => string,
  work: (ctx: Context, jobs: Job[]) => Outcomes<Result>,
): (ctx: Context, job: Job) => Promise<Result> {
  const queues = new WeakMap<Context, Queue<Job, Result>>();
  return (ctx, job) => {
    const queue = queues.get(ctx) ?? new Queue((jobs: Job[]) => work(ctx, jobs));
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
