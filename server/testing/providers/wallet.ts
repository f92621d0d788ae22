// Follows KakaoPay's single payment: the merchant opens a payment and keeps its `tid`, which is the
// only way to ask about it. There is no webhook, and a refund takes no idempotency key.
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

/** Our own guess: we found no figure for the real one. */
const APPROVAL_MS = 15 * MINUTE_MS;
const STATUSES = {
  open: 'OPEN_PAYMENT',
  authenticated: 'AUTH_PASSWORD',
  closed: 'QUIT_PAYMENT',
  declined: 'FAIL_PAYMENT',
  taken: 'SUCCESS_PAYMENT',
};

const tokenOf = ({ id }: Trade): string => `token-${id.slice(0, 8)}`;
const refusal = (error_message: string): Answer => [400, { error_message }];

function describe(trade: Trade): object {
  const refunded = balanceOf(trade) > 0 ? 'PART_CANCEL_PAYMENT' : 'CANCEL_PAYMENT';
  return {
    tid: trade.id,
    status: trade.refunds.length > 0 ? refunded : STATUSES[trade.state],
    amount: { total: trade.amountKrw },
    [trade.state === 'taken' ? 'approved_at' : 'created_at']: seoulTime(trade.at),
    payment_action_details: trade.refunds.map(({ key, amountKrw }) => ({
      payment_action_type: 'CANCEL',
      amount: amountKrw,
      payload: key,
    })),
  };
}

export function startWallet(clock: Clock): Promise<StandIn> {
  const buyers = new Map<Trade, string>();
  return startStandIn(clock, {
    env: (origin) => ({
      PAYMENT_PROVIDER: path.join(import.meta.dirname, 'wallet-module.js'),
      WALLET_URL: origin,
    }),
    returnParams: (trade): Record<string, string> =>
      trade.state === 'closed' ? {} : { pg_token: tokenOf(trade) },
    mount({ app, standIn, call, open, take }) {
      const about = (
        step: 'approve' | 'lookUp' | 'refund',
        answer: (trade: Trade, body: Record<string, never>) => Answer,
      ) =>
        call(step, ({ body }) => {
          const trade = standIn.trades.get(body.tid);
          return trade ? answer(trade, body) : refusal('no such tid');
        });

      app.post(
        '/payment/ready',
        call('begin', ({ body }) => {
          if (body.item_name.length > 100 || body.approval_url.length > 255)
            return refusal('too long');
          const [trade, page] = open({
            orderId: body.partner_order_id,
            title: body.item_name,
            amountKrw: body.total_amount,
            returnUrl: body.approval_url,
          });
          buyers.set(trade, body.partner_user_id);
          const pages = ['app', 'mobile', 'pc'].map((kind) => [`next_redirect_${kind}_url`, page]);
          return [200, { tid: trade.id, ...Object.fromEntries(pages) }];
        }),
      );
      app.post(
        '/payment/approve',
        about('approve', (trade, body) => {
          const isAsOpened =
            body.partner_order_id === trade.orderId && body.partner_user_id === buyers.get(trade);
          if (!isAsOpened || body.pg_token !== tokenOf(trade)) return refusal('invalid request');
          if (trade.state !== 'authenticated') return refusal('not waiting for approval');
          if (clock.now().getTime() - trade.at.getTime() > APPROVAL_MS) return refusal('expired');
          take(trade);
          return balanceOf(trade) > 0 ? [200, describe(trade)] : refusal('approval failure');
        }),
      );
      app.post(
        '/payment/order',
        about('lookUp', (trade) => [200, describe(trade)]),
      );
      app.post(
        '/payment/cancel',
        about('refund', (trade, body) => {
          const amountKrw = Number(body.cancel_amount);
          if (amountKrw > balanceOf(trade)) return refusal('more than can be cancelled');
          trade.refunds.push({ key: String(body.payload), amountKrw });
          return [200, describe(trade)];
        }),
      );
    },
  });
}
