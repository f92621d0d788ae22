import { setTimeout as pause } from 'node:timers/promises';

import type { Clock } from '../server/src/platform/clock';
import { balanceOf, type Fault, type StandIn, startGateway } from '../server/testing/providers';
import type { Dice } from './dice';

const SLOW_CALL_MS = 500;

/** An approving provider outside the servers, whose books outlive them and judge them at the end. */
export interface OutsideProvider {
  standIn: StandIn;
  /** The share of calls that are refused, lose their reply or are slow. */
  failureShare: number;
  failedCalls: number;
  notePage(checkoutId: string, pageUrl: string): void;
  timesCharged(checkoutId: string): number;
  /** What it has taken for the checkout and not given back. */
  keptKrw(checkoutId: string): number;
}

export async function startProvider(clock: Clock, dice: Dice): Promise<OutsideProvider> {
  const standIn = await startGateway(clock);
  const pages = new Map<string, string[]>();
  const tradesOf = (checkoutId: string) => (pages.get(checkoutId) ?? []).map(standIn.tradeAt);

  const provider: OutsideProvider = {
    standIn,
    failureShare: 0,
    failedCalls: 0,
    notePage: (checkoutId, page) => pages.set(checkoutId, [...(pages.get(checkoutId) ?? []), page]),
    timesCharged: (checkoutId) =>
      tradesOf(checkoutId).filter(({ state }) => state === 'taken').length,
    keptKrw: (checkoutId) => tradesOf(checkoutId).reduce((sum, trade) => sum + balanceOf(trade), 0),
  };
  standIn.faultOf = (): Fault | undefined => {
    if (!dice.chance(provider.failureShare)) return undefined;
    provider.failedCalls += 1;
    const fault = dice.pick(['refuses', 'loses_reply', 'before', 'after'] as const);
    return fault === 'before' || fault === 'after'
      ? { holds: fault, until: pause(SLOW_CALL_MS) }
      : fault;
  };
  return provider;
}
