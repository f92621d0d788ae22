import { api, limits, MINUTE_MS, SECOND_MS } from '@bogosa/contract';
import { describe, expect, test } from 'vitest';

import { lineOf, listProduct, orderInput, placeOrder, stockOf } from '../../../../testing';
import { comeBack, openPage, startGateway, startWallet } from '../../../../testing/providers';
import { cancel, movesOf, PAST_EXPIRY_MS } from '../../orders/__tests__/helpers';
import { DOUBT_MS } from '../approving';
import { openProviderShop } from './provider-shop';

describe.each([
  ['a wallet', startWallet],
  ['a card gateway', startGateway],
])('through %s', async (_name, start) => {
  const { shop, provider, seller, setUp, fail, hold } = await openProviderShop(start);

  test('the money is taken once the browser is back, and goes back on a cancel', async () => {
    const { buyer, checkout, reachReturn, result, status, keptKrw, trades } = await setUp();
    expect(await buyer.call(api.getPaymentMethod)).toEqual({ method: 'page' });
    const returnUrl = await reachReturn();
    expect(returnUrl.split('?')[0]).not.toContain(checkout.checkoutId);
    expect([await status(), keptKrw()]).toEqual(['pending_payment', 0]);

    expect(await comeBack(returnUrl)).toBe(result);
    expect([await status(), keptKrw()]).toEqual(['paid', 10_000]);
    expect(trades()).toMatchObject([{ title: '보리차' }]);

    const calls = { ...provider.calls };
    await shop.pass(MINUTE_MS);
    expect(provider.calls).toEqual(calls);
    expect(await comeBack(returnUrl)).toBe(result);
    expect(provider.calls.approve).toBe(calls.approve);

    await cancel(buyer, checkout.orders[0]);
    await shop.sweep();
    expect([await status(), keptKrw()]).toEqual(['refunded', 0]);
  });

  test('a form may bring the browser back, and a phone is sent on to its app', async () => {
    const { buyer, checkout, status } = await setUp();
    const page = await openPage(buyer, checkout, { appScheme: 'bogosa' });
    const [address, query] = provider.act(page, 'pay').split('?');
    const form = { method: 'POST', body: new URLSearchParams(query) };
    expect(await comeBack(address, form)).toBe(`bogosa://checkouts/${checkout.checkoutId}`);
    expect(await status()).toBe('paid');
  });

  test("two sellers' orders are one payment, of which each is refunded by itself", async () => {
    const buyer = await shop.shopper();
    const tea = await listProduct(seller, { title: '보리차', priceKrw: 9000 });
    const tent = await listProduct(await shop.seller(), { priceKrw: 159_000 });
    const checkout = await placeOrder(buyer, [lineOf(tea), lineOf(tent)]);
    const page = await openPage(buyer, checkout);
    await comeBack(provider.act(page, 'pay'));
    await cancel(buyer, checkout.orders[0]);
    await shop.sweep();
    expect(provider.tradeAt(page)).toMatchObject({
      title: '보리차 and 1 more',
      amountKrw: 168_000,
      refunds: [{ amountKrw: 9000 }],
    });
  });

  test('closing the page leaves it pending, and it can be resumed', async () => {
    const { reachReturn, result, status, keptKrw } = await setUp();
    expect(await comeBack(await reachReturn('close'))).toBe(result);
    expect(await status()).toBe('pending_payment');
    await comeBack(await reachReturn());
    expect([await status(), keptKrw()]).toEqual(['paid', 10_000]);
  });

  test('a declined payment cancels at once', async () => {
    const { buyer, product, checkout, reachReturn, result } = await setUp();
    expect(await comeBack(await reachReturn('broke'))).toBe(result);
    expect(await movesOf(buyer, checkout.orders[0])).toEqual(['place', 'fail_payment']);
    expect(await stockOf(buyer, product)).toBe(1);
  });

  test('a decline ends it after a closed page too, but not while a newer page is open', async () => {
    const resumed = await setUp();
    await resumed.reachReturn('close');
    await comeBack(await resumed.reachReturn('broke'));
    const twoTabs = await setUp();
    const [older, newer] = [await twoTabs.reachReturn('broke'), await twoTabs.reachReturn()];
    await comeBack(older);

    await shop.pass(DOUBT_MS.failed);
    expect([await resumed.status(), await twoTabs.status()]).toEqual([
      'cancelled',
      'pending_payment',
    ]);
    await comeBack(newer);
    expect(await twoTabs.status()).toBe('paid');
  });

  test('what the browser brings back decides nothing', async () => {
    const { reachReturn, status, keptKrw } = await setUp();
    const returnUrl = await reachReturn();
    await comeBack(`${returnUrl.split('?')[0]}?pg_token=x&paymentKey=x&amount=1&status=success`);
    expect([await status(), keptKrw()]).toEqual(['pending_payment', 0]);
    await shop.pass(DOUBT_MS.failed);
    await comeBack(returnUrl.replace('amount=10000', 'amount=1'));
    expect([await status(), keptKrw()]).toEqual(['paid', 10_000]);
  });

  test.each(['expired', 'past its time', 'given up', 'replaced'])(
    'a checkout that is %s is never approved',
    async (ending) => {
      const { buyer, product, params, reachReturn, result, status, giveUp } = await setUp();
      shop.clock.advance(limits.checkout.paymentMs - MINUTE_MS);
      const returnUrl = await reachReturn();
      const { idempotencyKey, body } = orderInput([lineOf(product)]);
      await {
        expired: () => shop.pass(2 * MINUTE_MS),
        'past its time': () => shop.clock.advance(MINUTE_MS),
        'given up': giveUp,
        replaced: () =>
          buyer.call(api.placeOrder, { idempotencyKey, body: { ...body, replacesPending: true } }),
      }[ending]();

      const approvals = provider.calls.approve;
      expect(await comeBack(returnUrl)).toBe(result);
      expect([await status(), provider.calls.approve]).toEqual(['cancelled', approvals]);
      expect(await buyer.refusal(api.beginPayment, { params })).toMatchObject({ status: 409 });
    },
  );

  test('of two tabs, each coming back twice at once, one is approved', async () => {
    const { reachReturn, result, status, trades } = await setUp();
    const tabs = [await reachReturn(), await reachReturn()];
    const approvals = provider.calls.approve;
    expect(await Promise.all([...tabs, ...tabs].map((tab) => comeBack(tab)))).toEqual(
      Array(4).fill(result),
    );
    expect([await status(), provider.calls.approve - approvals]).toEqual(['paid', 1]);
    expect(trades().filter(({ state }) => state === 'taken')).toHaveLength(1);
  });

  test('Give up and expiry wait for an approval in flight, which pays though it ends late', async () => {
    const { reachReturn, status, giveUp, keptKrw } = await setUp();
    shop.clock.advance(limits.checkout.paymentMs - 5 * SECOND_MS);
    const approval = hold('approve', 'before');
    const returning = comeBack(await reachReturn());
    await approval.arrived();
    const givingUp = giveUp();
    await shop.pass(MINUTE_MS);
    expect(await status()).toBe('pending_payment');

    approval.release();
    await returning;
    expect([(await givingUp).status, keptKrw()]).toEqual(['paid', 10_000]);
  });

  test("an approval that begins during Give up's look-up is not cancelled under it", async () => {
    const { reachReturn, giveUp, keptKrw } = await setUp();
    const returnUrl = await reachReturn();
    const lookUp = hold('lookUp', 'after');
    const givingUp = giveUp();
    await lookUp.arrived();
    const approval = hold('approve', 'before');
    const returning = comeBack(returnUrl);
    await approval.arrived();

    const lookUps = provider.calls.lookUp;
    lookUp.release();
    // The follow-up's own look-up, by when Give up has had its stale answer.
    await expect.poll(() => provider.calls.lookUp, { timeout: 10_000 }).toBeGreaterThan(lookUps);
    approval.release();
    await returning;
    expect([(await givingUp).status, keptKrw()]).toEqual(['paid', 10_000]);
  });

  test.each(['refuses', 'loses_reply'])(
    'a page that does not open (%s) can be asked for again',
    async (fault) => {
      const { buyer, params, reachReturn, status } = await setUp();
      fail('begin', fault);
      expect(await buyer.refusal(api.beginPayment, { params })).toMatchObject({ status: 503 });
      fail();
      await comeBack(await reachReturn());
      expect(await status()).toBe('paid');
    },
  );

  test('an approval whose reply is lost is looked up at once', async () => {
    const { reachReturn, status } = await setUp();
    fail('approve', 'loses_reply');
    await comeBack(await reachReturn());
    expect(await status()).toBe('paid');
  });

  test('an approval that is refused takes nothing, and the buyer can pay again', async () => {
    const { reachReturn, result, status, keptKrw } = await setUp();
    fail('approve', 'refuses');
    expect(await comeBack(await reachReturn())).toBe(`${result}?confirming=true`);
    fail();
    await shop.pass(DOUBT_MS.failed);
    await comeBack(await reachReturn());
    expect([await status(), keptKrw()]).toEqual(['paid', 10_000]);
  });

  test.each(['refuses', 'loses_reply'])(
    'while the look-up fails (%s) nothing is guessed, and it is settled seconds after',
    async (fault) => {
      const { buyer, params, reachReturn, result, status, keptKrw } = await setUp();
      const tabs = [await reachReturn(), await reachReturn()];
      fail('lookUp', fault);
      for (const tab of tabs) expect(await comeBack(tab)).toBe(`${result}?confirming=true`);
      expect(await buyer.refusal(api.abandonCheckout, { params })).toMatchObject({ status: 503 });
      await shop.pass(PAST_EXPIRY_MS);
      expect([await status(), keptKrw()]).toEqual(['pending_payment', 10_000]);

      fail();
      await shop.pass(2 * SECOND_MS);
      expect([await status(), keptKrw()]).toEqual(['paid', 10_000]);
    },
  );

  test.each(['refuses', 'loses_reply'])('a refund that fails (%s) is made once', async (fault) => {
    const { buyer, checkout, reachReturn, status, trades } = await setUp();
    await comeBack(await reachReturn());
    fail('refund', fault);
    await cancel(buyer, checkout.orders[0]);
    await shop.sweep();
    fail();
    await shop.pass(MINUTE_MS);
    expect([await status(), trades()[0].refunds.length]).toEqual(['refunded', 1]);
  });
});
