import { createHmac, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { json } from 'node:stream/consumers';

import type { Checkout, PaymentOutcome } from '@bogosa/contract';

import type { Payment, PaymentNotice, RefundRequest } from '../server/src/features/payments';
import type { Clock } from '../server/src/platform/clock';
import type { RawInput } from '../server/testing';
import type { Environment } from '../server/testing/process';
import type { Dice } from './dice';

/** A payment provider outside the servers, whose books outlive them and judge them at the end. */
export interface OutsideProvider {
  env: Environment;
  /** The share of calls that fail, half of them after their work is done. */
  failureShare: number;
  failedCalls: number;
  pay(checkout: Checkout, status: PaymentOutcome): PaymentNotice;
  callbackFor(notice: PaymentNotice): RawInput;
  /** What it has taken for the checkout and not given back. */
  keptKrw(checkoutId: string): number;
  close(): void;
}

export async function startProvider(clock: Clock, dice: Dice): Promise<OutsideProvider> {
  const secret = randomUUID();
  const accounts = new Map<string, { payments: Payment[]; refunds: Map<string, number> }>();
  const accountOf = (checkoutId: string) => {
    const account = accounts.get(checkoutId) ?? {
      payments: [],
      refunds: new Map<string, number>(),
    };
    accounts.set(checkoutId, account);
    return account;
  };

  const server = createServer(async (request, response) => {
    // A server that is killed in the middle of a call leaves half a request.
    const question = (await json(request).catch(() => null)) as RefundRequest | null;
    if (!question) return;
    const fails = dice.chance(provider.failureShare);
    const { payments, refunds } = accountOf(question.checkoutId);
    if (request.url === '/refund' && (!fails || dice.chance(0.5))) {
      refunds.set(question.idempotencyKey, question.amountKrw);
    }
    if (fails) provider.failedCalls += 1;
    response.writeHead(fails ? 500 : 200).end(JSON.stringify(payments));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const provider: OutsideProvider = {
    env: {
      PAYMENT_PROVIDER: path.join(import.meta.dirname, 'in-server', 'payment-provider.js'),
      SOAK_PROVIDER_URL: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
      SOAK_PROVIDER_SECRET: secret,
    },
    failureShare: 0,
    failedCalls: 0,
    pay({ checkoutId, totalKrw }, status) {
      const paymentRef = randomUUID();
      accountOf(checkoutId).payments.push({
        paymentRef,
        status,
        amountKrw: totalKrw,
        at: clock.now(),
      });
      return { checkoutId, paymentRef };
    },
    callbackFor(body) {
      const signature = createHmac('sha256', secret).update(JSON.stringify(body)).digest('hex');
      return { body, headers: { 'x-signature': signature } };
    },
    keptKrw(checkoutId) {
      const { payments, refunds } = accountOf(checkoutId);
      const taken = payments
        .filter(({ status }) => status === 'success')
        .map(({ amountKrw }) => amountKrw);
      return [...taken, ...[...refunds.values()].map((amountKrw) => -amountKrw)].reduce(
        (sum, krw) => sum + krw,
        0,
      );
    },
    close: () => void server.close().closeAllConnections(),
  };
  return provider;
}
