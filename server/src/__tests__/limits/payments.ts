import { api, MINUTE_MS, SECOND_MS } from '@bogosa/contract';
import { expect, onTestFinished } from 'vitest';

import { createClient, listProduct, placeOrder } from '../../../testing';
import { openPage, startGateway, webhookOf } from '../../../testing/providers';
import { tryRate } from './rates';
import { nobody, pass, shop, startCappedServer, tally } from './rig';

/** An unpaid checkout at a server of its own, since the test provider opens no attempts. */
async function checkOutAtGateway() {
  const gateway = await startGateway(shop.clock);
  const server = await startCappedServer({ ...gateway.env, RENDER_WORKERS: '0' });
  onTestFinished(async () => {
    await server.stop();
    gateway.close();
  });
  const buyer = (await shop.shopper()).at(server.url);
  const checkout = await placeOrder(buyer, await listProduct(await shop.seller()));
  return { gateway, buyer, checkout, provider: createClient(() => server.url) };
}

export const PAYMENT_TRIALS = {
  async 'Attempts to pay one checkout'(most) {
    const { buyer, checkout } = await checkOutAtGateway();
    const begin = () => buyer.send(api.beginPayment, { params: { id: checkout.checkoutId } });
    expect(await tally(most + 1, begin)).toEqual({ 201: most, 409: 1 });
  },

  async 'Callbacks about one checkout'(limit, seconds) {
    const { gateway, buyer, checkout, provider } = await checkOutAtGateway();
    const body = webhookOf(gateway.tradeAt(await openPage(buyer, checkout)));
    await tryRate({ limit, windowMs: seconds * SECOND_MS, status: 200 }, () =>
      provider.send(api.receivePaymentCallback, { body }),
    );
  },

  async 'Refused callbacks from one network address'(limit) {
    pass(MINUTE_MS);
    await tryRate({ limit, windowMs: MINUTE_MS, status: 400 }, () =>
      nobody.send(api.receivePaymentCallback, { body: {} }),
    );
  },
};
