// Follows Toss Payments: an order number is used once, the browser brings back a key and an amount
// for the merchant to confirm within ten minutes, and webhooks are unsigned.
import path from 'node:path';

import { MINUTE_MS } from '@bogosa/contract';

import type { Clock } from '../../src/platform/clock';
import {
  type Answer,
  balanceOf,
  seoulTime,
  type StandIn,
  startStandIn,
  type Trade,
} from './stand-in';

const APPROVAL_MS = 10 * MINUTE_MS;
const STATUSES = {
  open: 'READY',
  authenticated: 'IN_PROGRESS',
  closed: 'READY',
  declined: 'ABORTED',
  taken: 'DONE',
};

const refusal = (code: string, status = 400): Answer => [status, { code }];

function describe(trade: Trade): object {
  const refunded = balanceOf(trade) > 0 ? 'PARTIAL_CANCELED' : 'CANCELED';
  return {
    paymentKey: trade.id,
    orderId: trade.orderId,
    status: trade.refunds.length > 0 ? refunded : STATUSES[trade.state],
    totalAmount: trade.amountKrw,
    balanceAmount: balanceOf(trade),
    [trade.state === 'taken' ? 'approvedAt' : 'requestedAt']: `${seoulTime(trade.at)}+09:00`,
  };
}

export function webhookOf(trade: Trade): object {
  return { eventType: 'PAYMENT_STATUS_CHANGED', data: describe(trade) };
}

export function startGateway(clock: Clock): Promise<StandIn> {
  const byOrderId = new Map<string, Trade>();
  return startStandIn(clock, {
    env: (origin) => ({
      PAYMENT_PROVIDER: path.join(import.meta.dirname, 'gateway-module.js'),
      GATEWAY_URL: origin,
    }),
    returnParams: ({ id, orderId, amountKrw, state }): Record<string, string> =>
      state === 'closed'
        ? { code: 'PAY_PROCESS_CANCELED' }
        : { paymentKey: id, orderId, amount: String(amountKrw) },
    mount({ app, standIn, call, open, take }) {
      // The real one tries again a minute later at the soonest, so nothing may depend on that.
      const sendWebhook = async (trade: Trade): Promise<void> => {
        if (!standIn.webhookUrl) return;
        const body = JSON.stringify(webhookOf(trade));
        const reply = await fetch(standIn.webhookUrl(), { method: 'POST', body });
        await reply.arrayBuffer();
      };

      app.post(
        '/v1/payments',
        call('begin', ({ body: { orderId, orderName, amount, successUrl } }) => {
          if (!/^[\w-]{6,64}$/.test(orderId) || orderName.length > 100)
            return refusal('INVALID_REQUEST');
          if (byOrderId.has(orderId)) return refusal('DUPLICATED_ORDER_ID');
          const [trade, url] = open({
            orderId,
            title: orderName,
            amountKrw: amount,
            returnUrl: successUrl,
          });
          byOrderId.set(orderId, trade);
          return [200, { ...describe(trade), checkout: { url } }];
        }),
      );
      app.post(
        '/v1/payments/confirm',
        call('approve', ({ body: { paymentKey, orderId, amount } }) => {
          const trade = standIn.trades.get(paymentKey);
          if (!trade || trade.orderId !== orderId || trade.amountKrw !== amount)
            return refusal('INVALID_REQUEST');
          if (trade.state !== 'authenticated') return refusal('ALREADY_PROCESSED_PAYMENT');
          if (clock.now().getTime() - trade.at.getTime() > APPROVAL_MS) {
            return refusal('NOT_FOUND_PAYMENT_SESSION', 404);
          }
          take(trade);
          sendWebhook(trade).catch(() => {});
          return balanceOf(trade) > 0
            ? [200, describe(trade)]
            : refusal('REJECT_CARD_PAYMENT', 403);
        }),
      );
      app.get(
        '/v1/payments/orders/:orderId',
        call('lookUp', ({ params }) => {
          const trade = byOrderId.get(String(params.orderId));
          const isKnown = trade && trade.state !== 'open' && trade.state !== 'closed';
          return isKnown ? [200, describe(trade)] : refusal('NOT_FOUND_PAYMENT', 404);
        }),
      );
      app.post(
        '/v1/payments/:paymentKey/cancel',
        call('refund', (request) => {
          const trade = standIn.trades.get(String(request.params.paymentKey));
          if (!trade) return refusal('NOT_FOUND_PAYMENT', 404);
          const refund = {
            key: String(request.get('Idempotency-Key')),
            amountKrw: request.body.cancelAmount,
          };
          if (!trade.refunds.some(({ key }) => key === refund.key)) {
            if (refund.amountKrw > balanceOf(trade)) return refusal('NOT_CANCELABLE_AMOUNT', 403);
            trade.refunds.push(refund);
          }
          return [200, describe(trade)];
        }),
      );
    },
  });
}
