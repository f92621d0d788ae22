import { setTimeout as pause } from 'node:timers/promises';

import { api, type MemberPayout, SECOND_MS } from '@bogosa/contract';

import { unlessRefused } from './caller';
import type { Dice } from './dice';
import type { World } from './world';

const BOUNCE_SHARE = 0.2;

/** The bank's own books: what it sent for each payout, or null where the transfer bounced. */
export type Bank = Map<string, MemberPayout | null>;

/**
 * Opens a run and works off every open payout. After a lost reply that is how an operator finds
 * the run too. Two operators share one bank, which takes each payout's transfer once.
 */
async function payOut(world: World, bank: Bank, bounces: () => boolean): Promise<void> {
  const call = world.operator;
  await unlessRefused(['nothing_payable'], call(api.openPayoutRun));
  const { items: runs } = await call(api.listPayoutRuns);
  for (const { id: runId } of runs.filter(({ open }) => open.count > 0)) {
    const { items } = await call(api.findPayouts, { query: { runId } });
    for (const payout of items.filter(({ status }) => status === 'open')) {
      if (!bank.has(payout.id)) bank.set(payout.id, bounces() ? null : payout);
      const params = { id: payout.id };
      await (bank.get(payout.id)
        ? call(api.markPayoutPaid, { params, body: { reference: payout.id } })
        : call(api.markPayoutFailed, { params, body: { note: 'Bounced' } }));
    }
  }
}

export async function payOutUntil(
  world: World,
  bank: Bank,
  dice: Dice,
  isOver: () => boolean,
): Promise<void> {
  while (!isOver()) {
    await payOut(world, bank, () => dice.chance(BOUNCE_SHARE));
    await pause(dice.below(SECOND_MS));
  }
}

/** Pays what is left, and holds each trader's balances against what the bank sent them. */
export async function findPayoutProblems(world: World, bank: Bank): Promise<string[]> {
  await payOut(world, bank, () => false);
  const problems: string[] = [];
  for (const { id } of world.town.traders) {
    const call = world.as(id);
    const balances = [await call(api.getStudio), await call(api.getSellerBalance)];
    const sumOf = (figure: (balance: (typeof balances)[number]) => number): number =>
      balances.reduce((sum, balance) => sum + figure(balance), 0);
    const sentKrw = [...bank.values()].reduce(
      (sum, payout) => sum + (payout?.memberId === id ? payout.amountKrw : 0),
      0,
    );
    const paidOutKrw = sumOf((balance) => balance.paidOutKrw);
    if (paidOutKrw !== sentKrw) problems.push(`Paid to ${id}: ${paidOutKrw}, sent ${sentKrw}`);
    const leftKrw = sumOf((balance) => balance.payableKrw + balance.setAsideKrw);
    if (leftKrw > 0) problems.push(`Left for ${id} after the last run: ${leftKrw}`);
  }
  return problems;
}
