import {
  type Balance,
  type EarningChange,
  type EarningTotals,
  EMPTY_BALANCE,
} from '@bogosa/contract';
import { sql } from 'drizzle-orm';

import type { Context } from '../../platform/context';
import { jsonOfRows, preparedSql, type Tx } from '../../platform/db';
import { newId } from '../../platform/ids';
import { memberRoom } from '../../platform/realtime';
import { addUp, type Entry } from './entries';

type Account = Pick<Entry, 'memberId' | 'role' | 'orderId'>;
type BalanceChange = Balance & Pick<Entry, 'memberId' | 'role'> & { stripe: number; version: 1 };
export type PostedBalance = EarningTotals & Pick<Entry, 'memberId' | 'role'>;

const PAYOUT_STRIPE = 16;

/** An order's stripe is the last hex digit of its id. Payouts have their own, and so hold up no sale. */
function stripeOf({ role, orderId }: Account): number {
  if (role === 'creator') return 0;
  return orderId ? parseInt(orderId.slice(-1), 16) : PAYOUT_STRIPE;
}

function changesToBalances(entries: (Account & Balance)[]): BalanceChange[] {
  const changes = new Map<string, BalanceChange>();
  for (const entry of entries) {
    const { memberId, role } = entry;
    const stripe = stripeOf(entry);
    const key = `${memberId} ${role} ${stripe}`;
    const sum = addUp(changes.get(key) ?? EMPTY_BALANCE, entry);
    changes.set(key, { memberId, role, stripe, version: 1, ...sum });
  }
  return [...changes.values()];
}

const append = preparedSql<{ entries: string; changes: string }, PostedBalance>(
  ({ entries, changes }) => sql`
    with appended as (
      insert into ledger_entries
      select * from json_populate_recordset(null::ledger_entries, ${entries})
    )
    insert into balances
    select * from json_populate_recordset(null::balances, ${changes}) order by member_id, role, stripe
    on conflict (member_id, role, stripe) do update set
      pending_krw = balances.pending_krw + excluded.pending_krw,
      settled_krw = balances.settled_krw + excluded.settled_krw,
      payable_krw = balances.payable_krw + excluded.payable_krw,
      set_aside_krw = balances.set_aside_krw + excluded.set_aside_krw,
      paid_out_krw = balances.paid_out_krw + excluded.paid_out_krw,
      version = balances.version + 1
    returning member_id as "memberId", role, pending_krw as "pendingKrw",
      settled_krw as "settledKrw", payable_krw as "payableKrw", set_aside_krw as "setAsideKrw",
      paid_out_krw as "paidOutKrw", version`,
);

/**
 * The only way into the ledger, which keeps the balances in step with it. The versions of
 * `creatorIds` rise even without an entry, since their statements have changed.
 */
export function post(
  tx: Tx,
  entries: Entry[],
  at: Date,
  creatorIds: string[] = [],
): Promise<PostedBalance[]> {
  const touched = creatorIds.map(
    (memberId) => ({ memberId, role: 'creator', ...EMPTY_BALANCE }) as const,
  );
  return append(tx, {
    entries: jsonOfRows(entries.map((entry) => ({ id: newId(), at, ...entry }))),
    changes: jsonOfRows(changesToBalances([...entries, ...touched])),
  });
}

/** Tells each member of their own balance, and nobody else, once the transaction has committed. */
export function announce(
  { realtime }: Context,
  tx: Tx,
  posted: PostedBalance[],
  changesOf: (creatorId: string) => EarningChange[] = () => [],
): void {
  tx.afterCommit(() => {
    const sellerIds = new Set<string>();
    for (const { memberId, role, ...totals } of posted) {
      if (role === 'seller') sellerIds.add(memberId);
      else {
        const update = { changes: changesOf(memberId), ...totals };
        realtime.emit(memberRoom(memberId), 'earning:update', update);
      }
    }
    for (const sellerId of sellerIds) realtime.emit(memberRoom(sellerId), 'balance:update');
  });
}
