import { api } from '@bogosa/contract';
import { expect, it, onTestFinished } from 'vitest';

import { buy, listProduct, openShop } from '../../../testing';
import { createWorld } from '../../../testing/world';
import { freePort } from '../../../testing/ports';

const FAILING_REFUNDS = new URL('../../../testing/in-server/failing-refunds.js', import.meta.url);

it('gives latency, refusals, queues and stuck refunds, on a port of its own', async () => {
  const METRICS_PORT = String(await freePort());
  const shop = await openShop({ env: { METRICS_PORT, RENDER_WORKERS: '0', LOG_LEVEL: 'error' } });
  onTestFinished(() => shop.close());
  const scrape = async () => (await fetch(`http://127.0.0.1:${METRICS_PORT}/metrics`)).text();
  const buyer = await shop.shopper();
  const order = await buy(buyer, await listProduct(await shop.seller()));
  await (await createWorld(shop, undefined)).processingVideo();
  await shop.restart(async () => void (shop.env.PAYMENT_PROVIDER = FAILING_REFUNDS.pathname));
  await buyer.call(api.cancelOrder, { params: { id: order.id } });
  await shop.nobody.refusal(api.getOrder, { params: { id: order.id } });
  await buyer.connect();
  await shop.sweep();

  const text = await scrape();
  expect(text.split('\n')).toEqual(
    expect.arrayContaining([
      'bogosa_request_seconds_count{method="POST",route="/orders/:id/cancel"} 1',
      'bogosa_refusals_total{method="GET",route="/orders/:id",status="401",code="not_signed_in"} 1',
      'bogosa_requests_waiting{worth="payment"} 0',
      'bogosa_renders_waiting 1',
      'bogosa_refunds_stuck 1',
      'bogosa_sockets 1',
    ]),
  );
  expect(text).not.toContain(order.id);
  expect((await fetch(`${shop.url}/metrics`)).status).toBe(404);
});
