// More work can arrive than there is time for. It waits here, where waiting costs nothing and has
// an order, rather than in the event loop and the database's pool, where it slows everything alike.
import { SECOND_MS } from '@bogosa/contract';

import { Refusal } from './refusal';

interface Rule {
  /** It starts freely while less than this share of the database's connections is in use. */
  poolShare: number;
  /** While several kinds wait, each is due one start this often. */
  turnEveryMs: number;
  /** Newcomers are refused once the first in line has waited this long. */
  patienceMs: number;
}

const RULES = {
  payment: { poolShare: 0.7, turnEveryMs: 0, patienceMs: Infinity },
  ordering: { poolShare: 0.6, turnEveryMs: 5, patienceMs: 5 * SECOND_MS },
  ordinary: { poolShare: 0.5, turnEveryMs: 10, patienceMs: 2 * SECOND_MS },
  browsing: { poolShare: 0.35, turnEveryMs: 50, patienceMs: SECOND_MS },
} satisfies Record<string, Rule>;

export type Worth = keyof typeof RULES;

/** A burst is worth sitting out, but once it proves to last, a short line serves as many, sooner. */
const SHEDDING = { forMs: SECOND_MS, shareOfPatience: 0.1 };
/** The app gives up after 15 s, and should hear from us first. */
const LONGEST_WAIT_MS = 10 * SECOND_MS;
const LONGEST_LINE = 5000;
/** So that no kind is starved, this many of each may run whatever the others hold. */
const ASSURED = 2;
/** What has run for this long is waiting on something outside, such as an upload or a provider. */
const ASSURED_FOR_MS = 250;
/** What one turn of the event loop may start, before it reads the network again. */
const TURN = { starts: 8, ms: 2 };
/** Node.js accepts one connection a turn, so while they keep coming, this many turns start nothing. */
const TURNS_FOR_ACCEPTING = 32;

interface Waiter {
  since: number;
  isGone(): boolean;
  start(done: () => void): void;
  refuse(refusal: Refusal): void;
}

/** Nothing of the request has been done, so it is always safe to send again. */
const OVERLOADED = new Refusal(
  503,
  'overloaded',
  {
    en: 'Lots of people are here right now. Try again in a moment',
    ko: '지금 이용자가 많아요. 잠시 후 다시 시도해 주세요',
  },
  { retryAfterMs: SECOND_MS },
);

class Line {
  readonly waiting: Waiter[] = [];
  private readonly running = new Set<{ since: number }>();
  private startedAt = 0;
  private refusedAt = -Infinity;

  constructor(private readonly rule: Rule) {}

  get dueAt(): number {
    return this.startedAt + this.rule.turnEveryMs;
  }

  join(waiter: Waiter): void {
    const now = waiter.since;
    const isShedding = now - this.refusedAt < SHEDDING.forMs;
    const patienceMs = this.rule.patienceMs * (isShedding ? SHEDDING.shareOfPatience : 1);
    const waitedMs = now - (this.waiting[0]?.since ?? now);
    if (waitedMs <= patienceMs && this.waiting.length < LONGEST_LINE) {
      this.waiting.push(waiter);
    } else {
      this.refusedAt = now;
      waiter.refuse(OVERLOADED);
    }
  }

  /** Clears the head of the line of those whom it is no use to serve. */
  dropStale(now: number): void {
    for (let first = this.waiting[0]; first; first = this.waiting[0]) {
      if (!first.isGone() && now - first.since < LONGEST_WAIT_MS) return;
      this.waiting.shift();
      first.refuse(OVERLOADED);
    }
  }

  canStart(now: number, poolUse: number): boolean {
    if (this.waiting.length === 0) return false;
    if (poolUse < this.rule.poolShare) return true;
    return [...this.running].filter(({ since }) => now - since < ASSURED_FOR_MS).length < ASSURED;
  }

  startNext(now: number): void {
    const work = { since: (this.startedAt = now) };
    this.running.add(work);
    this.waiting.shift()?.start(() => this.running.delete(work));
  }
}

export interface Admission {
  /** Resolves when it is this work's turn, with the function to call at its end, or refuses with 503. */
  enter(worth: Worth, isGone: () => boolean): Promise<() => void>;
  noteConnection(): void;
  /** How many are waiting, by worth. */
  depths(): [worth: string, depth: number][];
}

/** `poolUse` gives the share of the database's connections that are in use or asked for. */
export function createAdmission(poolUse: () => number): Admission {
  const entries = Object.entries(RULES).map(([worth, rule]) => [worth, new Line(rule)] as const);
  const lineOf = Object.fromEntries(entries) as Record<Worth, Line>;
  const lines = Object.values(lineOf);
  const countWaiting = (): number => lines.reduce((sum, line) => sum + line.waiting.length, 0);
  let isTurnComing = false;
  let hasNewConnection = false;
  let turnsSkipped = 0;

  function startOne(): boolean {
    const now = performance.now();
    const use = poolUse();
    for (const line of lines) line.dropStale(now);
    const [next] = lines
      .filter((line) => line.canStart(now, use))
      .sort((a, b) => a.dueAt - b.dueAt);
    next?.startNext(now);
    return next !== undefined;
  }

  function timeForThisTurn(): number {
    turnsSkipped = hasNewConnection && turnsSkipped < TURNS_FOR_ACCEPTING ? turnsSkipped + 1 : 0;
    hasNewConnection = false;
    return turnsSkipped > 0 ? 0 : TURN.ms;
  }

  // Each start has a callback to itself, so that the next one sees what it took of time and pool.
  function planTurn(): void {
    const count = Math.min(countWaiting(), TURN.starts);
    isTurnComing = count > 0;
    let endsAt: number | undefined;
    let isBlocked = false;
    for (let left = count - 1; left >= 0; left--) {
      setImmediate(() => {
        const now = performance.now();
        endsAt ??= now + timeForThisTurn();
        if (now < endsAt && !isBlocked) isBlocked = !startOne();
        if (left > 0) return;
        if (isBlocked && countWaiting() > 0) setTimeout(planTurn, 1);
        else planTurn();
      });
    }
  }

  return {
    enter: (worth, isGone) =>
      new Promise((start, refuse) => {
        lineOf[worth].join({ since: performance.now(), isGone, start, refuse });
        if (!isTurnComing) planTurn();
      }),
    noteConnection: () => void (hasNewConnection = true),
    depths: () => entries.map(([worth, line]) => [worth, line.waiting.length]),
  };
}
