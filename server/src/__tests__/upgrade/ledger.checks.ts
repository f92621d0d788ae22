import { api, EMPTY_BALANCE } from '@bogosa/contract';
import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';

import { CLAIM_WINDOW_MS, createOperator, makePayee, payEveryone } from '../../../testing';
import { runAudit } from '../../features/audit';
import { readBalance } from '../../features/ledger';
import type { Upgraded } from './stored';

export default function (upgraded: Upgraded) {
  const balanceOf = (name: string, role: 'creator' | 'seller') =>
    readBalance(upgraded.shop.context.db, upgraded.members[name].id, role);
  // Cream at ₩19,990 earns ₩999, ₩1,999 and ₩2,998 for 1, 2 and 3. The cup was not tapped.
  const longAgoKrw = 59_970 - 2998 + 9000 + 18_991;
  const todayKrw = 39_980 - 1999 + 18_991;

  it('owes creators what the release owed, and takes nothing back of what it paid early', async () => {
    expect(await balanceOf('creator', 'creator')).toMatchObject({
      pendingKrw: 999,
      settledKrw: 2998 + 999 + 1999 + 999,
      paidOutKrw: 2998 + 999 + 1999,
      payableKrw: 0,
    });
    expect(await balanceOf('otherCreator', 'creator')).toMatchObject({
      settledKrw: 1550,
      payableKrw: 1550,
    });
  });

  it('owes sellers their delivered sales, payable once the claim window has closed', async () => {
    expect(await balanceOf('seller', 'seller')).toMatchObject({
      ...EMPTY_BALANCE,
      pendingKrw: 18_991,
      settledKrw: longAgoKrw + todayKrw,
      payableKrw: longAgoKrw,
    });
  });

  it('pays only the rest to a seller who was paid outside', async () => {
    const { shop, members } = upgraded;
    await shop.pass(CLAIM_WINDOW_MS);
    const operator = await createOperator(shop);
    await operator.call(api.recordOutsidePayout, {
      params: { id: members.seller.id },
      body: { amountKrw: longAgoKrw, reference: 'By hand' },
      idempotencyKey: randomUUID(),
    });
    await makePayee(operator, members.seller);

    const { payouts } = await payEveryone(operator);
    expect(Object.fromEntries(payouts.map((each) => [each.memberId, each.amountKrw]))).toEqual({
      [members.seller.id]: todayKrw,
      [members.creator.id]: 999,
    });
    expect(await runAudit(shop.context.db)).toEqual([]);
  });
}
