// What `bogosa check-provider` tries. It needs no database, and goes through the server's own checks.
import { setTimeout as pause } from 'node:timers/promises';

import { formatWon, limits, MINUTE_MS, SECOND_MS } from '@bogosa/contract';

import { newId } from '../../platform/ids';
import type { OpenedAttempt, Payment, PaymentProvider } from './provider';

/** The owner, who plays the buyer. */
export interface Tester {
  tell(line: string): void;
  returnUrl: string;
  /** What their browser brings back to `returnUrl`. */
  cameBack: Promise<Record<string, string>>;
}

export class BrokenContract extends Error {}

const AMOUNT_KRW = 1000;
const PART_KRW = 300;
const CLOCK_SLACK_MS = 5 * MINUTE_MS;

function must(holds: unknown, otherwise: string): asserts holds {
  if (!holds) throw new BrokenContract(otherwise);
}

async function succeeding<T>(call: Promise<T>, otherwise: string): Promise<T> {
  try {
    return await call;
  } catch (error) {
    throw new BrokenContract(
      `${otherwise}\nIt said: ${error instanceof Error ? error.message : error}`,
    );
  }
}

class Trial {
  readonly checkoutId = newId();
  readonly attempts: OpenedAttempt[] = [];

  constructor(
    private readonly provider: PaymentProvider,
    private readonly tester: Tester,
  ) {}

  async taken(when: string): Promise<Payment[]> {
    const payments = await succeeding(
      this.provider.lookUp(this.checkoutId, this.attempts),
      `lookUp failed ${when}. It must give a list, which is empty if the provider knows of no payment.`,
    );
    return payments.filter(({ status }) => status === 'success');
  }

  async requireNothingTaken(when: string, harm: string): Promise<void> {
    must((await this.taken(when)).length === 0, `lookUp shows a success ${when}. ${harm}`);
    this.tester.tell(`ok  lookUp shows no money ${when}`);
  }

  async payOnOwnScreen(): Promise<void> {
    this.tester.tell(
      `Pay ${formatWon(AMOUNT_KRW)} on the provider's own screen, with this order number:\n  ${this.checkoutId}`,
    );
    for (let waitedMs = 0; waitedMs < limits.checkout.paymentMs; waitedMs += SECOND_MS) {
      if ((await this.taken('while waiting for the payment')).length > 0) return;
      await pause(SECOND_MS);
    }
  }

  async pay(): Promise<void> {
    const { provider, tester, checkoutId } = this;
    if (!provider.begin) return this.payOnOwnScreen();
    const opening = { checkoutId, attemptId: newId(), amountKrw: AMOUNT_KRW };
    const { url, memo } = await succeeding(
      provider.begin({
        ...opening,
        buyerId: newId(),
        title: '결제 연동 확인',
        returnUrl: tester.returnUrl,
        device: 'desktop',
      }),
      'begin failed. It must open a payment and give { url, memo }.',
    );
    // The server keeps a memo as JSON.
    const [attempt] = JSON.parse(JSON.stringify([{ attemptId: opening.attemptId, memo }])) as [
      OpenedAttempt,
    ];
    this.attempts.push(attempt);
    await this.requireNothingTaken('before the buyer has paid', 'Goods would ship unpaid.');

    tester.tell(`Open this page, and pay ${formatWon(AMOUNT_KRW)}:\n  ${url}`);
    const params = await tester.cameBack;
    if (!provider.approve) return;
    await this.requireNothingTaken(
      'before the approval',
      'If the provider takes the money by itself, leave approve out.',
    );
    await succeeding(
      provider.approve({ ...opening, ...attempt, params }),
      `approve failed. The browser brought back: ${Object.keys(params).join(', ') || 'nothing'}.`,
    );
  }

  async requirePayment(): Promise<Payment> {
    const [payment, ...others] = await this.taken('after the payment');
    must(
      payment,
      'lookUp shows no success after the payment. If you did pay, a buyer would be charged and get no order.',
    );
    must(
      others.length === 0,
      'lookUp shows one payment more than once. The server would refund the others as double charges.',
    );
    must(
      payment.amountKrw === AMOUNT_KRW,
      `lookUp gives amountKrw ${payment.amountKrw} for a payment of ${AMOUNT_KRW}. It must be the total, in whole won.`,
    );
    must(
      Math.abs(payment.at.getTime() - Date.now()) < CLOCK_SLACK_MS,
      `lookUp dates the payment ${payment.at.toISOString()}, which is not now. Add +09:00 to a Korean time that names no zone.`,
    );
    this.tester.tell(`ok  lookUp shows ${formatWon(AMOUNT_KRW)} taken, as ${payment.paymentRef}`);
    return payment;
  }

  async requireUnchanged({ paymentRef }: Payment, when: string): Promise<void> {
    const [payment, ...others] = await this.taken(when);
    must(
      payment?.paymentRef === paymentRef && payment.amountKrw === AMOUNT_KRW && others.length === 0,
      `lookUp changed ${when}. A payment must stay a success, with its paymentRef and its first amount.`,
    );
  }

  /** The provider's own refusal to give back more than it holds shows what each call really did. */
  async refundInParts(payment: Payment): Promise<void> {
    const { provider, tester, checkoutId } = this;
    const refund = (amountKrw: number, idempotencyKey = newId()): Promise<void> =>
      provider.refund({ checkoutId, paymentRef: payment.paymentRef, amountKrw, idempotencyKey });
    const [part, rest] = [formatWon(PART_KRW), formatWon(AMOUNT_KRW - PART_KRW)];
    const [partKey, restKey] = [newId(), newId()];

    await succeeding(
      refund(PART_KRW, partKey),
      `refund failed to give back ${part}. It must be able to refund part of a payment.`,
    );
    await this.requireUnchanged(payment, 'after a partial refund');
    tester.tell(`ok  refund gives back ${part} of it`);

    const repeated =
      'refund failed when it was repeated with the same idempotencyKey. It must resolve, and give nothing more.';
    await succeeding(refund(PART_KRW, partKey), repeated);
    await succeeding(
      refund(AMOUNT_KRW - PART_KRW, restKey),
      `refund failed to give back the other ${rest}. Either the repeated refund was made twice, or the first gave back more than ${part}.`,
    );
    await succeeding(refund(AMOUNT_KRW - PART_KRW, restKey), repeated);
    await this.requireUnchanged(payment, 'after the whole was refunded');
    tester.tell(`ok  a repeated refund gives nothing more, and the other ${rest} goes back`);

    must(
      await refund(PART_KRW).then(
        () => false,
        () => true,
      ),
      'refund resolved with nothing left to give back. It must reject whenever the money did not go back, or a buyer is told of a refund that never comes.',
    );
    tester.tell('ok  refund rejects when the provider refuses');
  }
}

/** Takes one small payment and gives it all back. Throws `BrokenContract` at the first fault. */
export async function checkProvider(provider: PaymentProvider, tester: Tester): Promise<void> {
  const trial = new Trial(provider, tester);
  await trial.requireNothingTaken(
    'for a new checkout',
    "It must give that checkout's payments alone.",
  );
  await trial.pay();
  await trial.refundInParts(await trial.requirePayment());
}
