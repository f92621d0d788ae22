import { api, EARNING_STATUSES, ORDER_STATUSES } from '@bogosa/contract';
import { expect, it } from 'vitest';

import { createClient } from '../../../testing';
import { ACCOUNT } from '../../../testing/world';
import { runAudit } from '../../features/audit';
import { callerOf, digestAt } from './caller';
import { OPERATOR } from './release';
import type { Upgraded } from './stored';

/** The release went on showing a cancelled order's seller the proceeds that they had lost. */
function netOfRefunds(answer) {
  const proceeds = { grossKrw: 0, commissionKrw: 0, netKrw: 0 };
  const isLost = (item) => item.proceeds && ['cancelled', 'refunded'].includes(item.status);
  const items = answer.items?.map((item) => (isLost(item) ? { ...item, proceeds } : item));
  return items ? { ...answer, items } : answer;
}

export default function (upgraded: Upgraded) {
  it('holds every kind of order and earning, payouts, messages and files', () => {
    const { answers, digests, conversation } = upgraded;
    const statuses = ({ items }) => new Set(items.map(({ status }) => status));
    expect(statuses(answers.buyer['/orders'])).toEqual(new Set(ORDER_STATUSES));
    expect(statuses(answers.creator['/studio/earnings'])).toEqual(new Set(EARNING_STATUSES));
    expect(answers.buyer['/orders'].nextCursor).toBeNull();
    expect(answers.creator['/studio/payouts'].items).toHaveLength(2);
    expect(answers.buyer[`/conversations/${conversation.id}/messages`].items).toHaveLength(2);
    expect(Object.keys(digests).length).toBeGreaterThanOrEqual(8);
  });

  it('answers all that the release answered, to the tokens that it gave', async () => {
    const { shop, answers, sessions } = upgraded;
    for (const name of Object.keys(answers)) {
      const call = callerOf(
        () => shop.url,
        () => sessions[name].token,
      );
      for (const [path, answer] of Object.entries(answers[name])) {
        expect
          .soft(await call(`GET ${path}`), `${name}: ${path}`)
          .toMatchObject(netOfRefunds(answer));
      }
    }
  });

  it('serves the same bytes at every address that the release gave out', async () => {
    for (const [address, digest] of Object.entries(upgraded.digests)) {
      expect(await digestAt(upgraded.shop.url, address), address).toBe(digest);
    }
  });

  it('keeps members and operators signed in, and can read bank accounts', async () => {
    const { shop, sessions } = upgraded;
    const { refreshToken } = sessions.buyer;
    await shop.nobody.call(api.refreshTokens, { body: { refreshToken } });
    const { token } = await shop.nobody.call(api.signInOperator, { body: OPERATOR });
    const operator = createClient(
      () => shop.url,
      () => token,
    );
    const params = { id: sessions.creator.id };
    expect(await operator.call(api.revealPayoutAccount, { params })).toMatchObject({
      accountNumber: ACCOUNT.accountNumber.replaceAll('-', ''),
      verified: true,
    });
  });

  it('audits clean', async () => {
    expect(await runAudit(upgraded.shop.context.db)).toEqual([]);
  });
}
