import { api, MINUTE_MS } from '@bogosa/contract';
import { expect, test } from 'vitest';

import { comeBack, startWallet } from '../../../../testing/providers';
import { cancel } from '../../orders/__tests__/helpers';
import { DOUBT_MS } from '../approving';
import { openProviderShop } from './provider-shop';

const { shop, setUp, hold } = await openProviderShop(startWallet);

// One test, so that the server's real time limit is waited out once.
test('every step may hang past the time limit', async () => {
  const [opening, looking, refunding, slow, tooSlow] = await Promise.all(
    Array.from({ length: 5 }, setUp),
  );
  await comeBack(await refunding.reachReturn());
  await looking.reachReturn();
  const returns = [await slow.reachReturn(), await tooSlow.reachReturn()];

  const hang = async (step, act) => {
    const { arrived, release } = hold(step, 'before');
    const answer = act();
    await arrived();
    return { answer, release };
  };
  const begin = await hang('begin', () => opening.buyer.refusal(api.beginPayment, opening));
  const refund = await hang('refund', () => cancel(refunding.buyer, refunding.checkout.orders[0]));
  const lookUp = await hang('lookUp', () => looking.buyer.refusal(api.abandonCheckout, looking));
  const slowApproval = await hang('approve', () => comeBack(returns[0]));
  const lateApproval = await hang('approve', () => comeBack(returns[1]));
  const impatient = [api.abandonCheckout, api.beginPayment].map((call) =>
    slow.buyer.refusal(call, slow),
  );

  expect([(await begin.answer).status, (await lookUp.answer).status]).toEqual([503, 503]);
  expect(await looking.status()).toBe('pending_payment');
  expect(await slowApproval.answer).toBe(`${slow.result}?confirming=true`);
  await lateApproval.answer;
  expect(await Promise.all(impatient)).toMatchObject(Array(2).fill({ code: 'still_confirming' }));

  for (const { release } of [begin, refund, lookUp, slowApproval]) release();
  await expect.poll(slow.keptKrw).toBe(10_000);
  await shop.pass(DOUBT_MS.unanswered);
  expect(await slow.status()).toBe('paid');
  expect([await refunding.status(), refunding.trades()[0].refunds.length]).toEqual(['refunded', 1]);

  // This provider sends no webhook, so only the follow-up finds what it took after the end.
  expect((await tooSlow.giveUp()).status).toBe('cancelled');
  lateApproval.release();
  await expect.poll(tooSlow.keptKrw).toBe(10_000);
  await shop.pass(MINUTE_MS);
  await shop.sweep();
  expect([await tooSlow.status(), tooSlow.keptKrw()]).toEqual(['refunded', 0]);
});
