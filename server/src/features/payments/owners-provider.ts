import { choice, id, limits, PAYMENT_OUTCOMES } from '@bogosa/contract';
import * as yup from 'yup';

import { loadPlugin } from '../../platform/plugins';
import { StartupError } from '../../platform/startup-error';
import { inTime } from '../../platform/time-limit';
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
const subjectSchema = yup
  .object({
    attemptId: id(),
    checkoutId: id().when('attemptId', ([attemptId], field) =>
      attemptId ? field : field.required(),
    ),
    paymentRef: yup.string(),
  })
  .nullable()
  .defined();
const pageSchema = yup
  .object({
    url: yup
      .string()
      .required()
      .matches(/^https?:\/\//i),
    memo: yup.mixed().nullable(),
  })
  .required();

/** Fails as a `fetch` does whose own time is up. */
function timely<T>(call: Promise<T>): Promise<T> {
  const { providerMs } = limits.checkout;
  return inTime(
    call,
    providerMs,
    () => new DOMException(`No answer within ${providerMs} ms`, 'TimeoutError'),
  );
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
  const begin = plugin.begin?.bind(plugin);
  const approve = plugin.approve?.bind(plugin);
  if (approve && !begin) {
    throw new StartupError(`PAYMENT_PROVIDER: ${file} has approve, so it needs begin too.`);
  }
  return {
    begin: begin && (async (request) => checked('begin', pageSchema, await timely(begin(request)))),
    approve: approve && (async (request) => timely(approve(request))),
    lookUp: async (checkoutId, attempts) =>
      checked('lookUp', paymentsSchema, await timely(plugin.lookUp(checkoutId, attempts))),
    refund: async (request) => timely(plugin.refund(request)),
    readCallback: async (callback) =>
      checked('readCallback', subjectSchema, await timely(plugin.readCallback(callback))),
  };
}
