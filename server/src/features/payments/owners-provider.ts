import { choice, id, limits, PAYMENT_OUTCOMES } from '@bogosa/contract';
import * as yup from 'yup';

import { loadPlugin } from '../../platform/plugins';
import type { PaymentProvider } from './provider';

const paymentRef = yup.string().required();
const paymentsSchema = yup
  .array(
    yup.object({
      paymentRef,
      status: choice(PAYMENT_OUTCOMES).required(),
      amountKrw: yup.number().integer().required(),
      at: yup.date().required(),
    }),
  )
  .required();
const noticeSchema = yup.object({ checkoutId: id().required(), paymentRef }).nullable().defined();

function inTime<T>(call: Promise<T>): Promise<T> {
  const { providerMs } = limits.checkout;
  let timer: NodeJS.Timeout;
  const timeUp = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => reject(new Error(`No answer within ${providerMs} ms`)), providerMs);
  });
  return Promise.race([call, timeUp]).finally(() => clearTimeout(timer));
}

/** An answer of the wrong shape counts as no answer, so that it can never move money. */
function checked<T>(method: string, schema: yup.Schema<T>, answer: unknown): T {
  try {
    return schema.validateSync(answer) as T;
  } catch (error) {
    const field = (error as yup.ValidationError).path || 'its answer';
    throw new Error(`PAYMENT_PROVIDER's ${method} gave a bad value for ${field}`);
  }
}

/** The module that PAYMENT_PROVIDER names, held to a time limit and to the interface. */
export async function loadOwnersProvider(file: string): Promise<PaymentProvider> {
  const methods = ['lookUp', 'refund', 'readCallback'] as const;
  const plugin = await loadPlugin<PaymentProvider>('PAYMENT_PROVIDER', file, methods);
  return {
    lookUp: async (checkoutId) =>
      checked('lookUp', paymentsSchema, await inTime(plugin.lookUp(checkoutId))),
    refund: async (request) => inTime(plugin.refund(request)),
    readCallback: async (callback) =>
      checked('readCallback', noticeSchema, await inTime(plugin.readCallback(callback))),
  };
}
