import { api, type Checkout, MINUTE_MS } from '@bogosa/contract';
import { afterAll, afterEach, expect } from 'vitest';

import { listProduct, openShop, placeOrder } from '../../../../testing';
import { balanceOf, type Fault, openPage, type Step } from '../../../../testing/providers';
import { runAudit } from '../../audit';
import { PAST_EXPIRY_MS, statusesOf } from '../../orders/__tests__/helpers';

/** A shop that takes money through a stand-in. After each test, both sides' books must agree. */
export async function openProviderShop(startProvider) {
  const provider = await startProvider({ now: () => shop.clock.now() });
  Object.assign(process.env, provider.env);
  const shop = await openShop({ env: { ...provider.env, LOG_LEVEL: 'error' } });
  const seller = await shop.seller();
  const fail = (step?: Step, fault?: Fault) => {
    provider.faultOf = (called) => (called === step ? fault : undefined);
  };

  afterEach(async () => {
    fail();
    await shop.pass(PAST_EXPIRY_MS);
    await shop.pass(MINUTE_MS);
    expect(await runAudit(shop.context.db)).toEqual([]);
  });
  afterAll(async () => {
    await shop.close();
    provider.close();
  });

  async function setUp() {
    const buyer = await shop.shopper();
    const product = await listProduct(seller, { title: '보리차', priceKrw: 10_000, stock: 1 });
    const checkout: Checkout = await placeOrder(buyer, product);
    const pages: string[] = [];
    const params = { id: checkout.checkoutId };
    return {
      buyer,
      product,
      checkout,
      params,
      result: `${shop.url}/app/checkouts/${checkout.checkoutId}`,
      /** Opens a payment, makes a choice on its page, and gives the return address. */
      async reachReturn(choice = 'pay') {
        pages.push(await openPage(buyer, checkout));
        return provider.act(pages.at(-1), choice);
      },
      status: async () => (await statusesOf(buyer, checkout))[0],
      giveUp: async () => (await buyer.call(api.abandonCheckout, { params })).orders[0],
      trades: () => pages.map((page) => provider.tradeAt(page)),
      keptKrw: () => pages.reduce((sum, page) => sum + balanceOf(provider.tradeAt(page)), 0),
    };
  }

  /** Keeps the next calls of a step waiting. `arrived` resolves once one is. */
  function hold(step: Step, holds: 'before' | 'after') {
    let release = () => {};
    const before = provider.calls[step];
    fail(step, { holds, until: new Promise<void>((resolve) => (release = resolve)) });
    const arrived = async () => {
      await expect.poll(() => provider.calls[step], { timeout: 10_000 }).toBeGreaterThan(before);
      fail();
    };
    return { arrived, release };
  }

  return { shop, provider, seller, setUp, fail, hold };
}
