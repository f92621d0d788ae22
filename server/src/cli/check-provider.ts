import { randomUUID } from 'node:crypto';

import { api, pathOf } from '@bogosa/contract';
import express from 'express';

import {
  BrokenContract,
  checkProvider,
  loadOwnersProvider,
  readAsSent,
  readReturn,
} from '../features/payments';
import { createHttpServer, listen } from '../platform/http/listen';
import { LOCAL, readSettings } from '../platform/settings';
import { StartupError } from '../platform/startup-error';

/** Stands in for the server while the owner pays: at PUBLIC_URL if there is one, or on any port. */
export async function runProviderCheck(named?: string): Promise<void> {
  const settings = readSettings(process.env);
  const file = named ?? settings.paymentProvider ?? LOCAL;
  if (file === LOCAL) throw new StartupError('Name your payment module, or set PAYMENT_PROVIDER.');
  const provider = await loadOwnersProvider(file);

  const app = express();
  const returnPath = pathOf(api.returnFromPayment, { id: randomUUID() });
  const cameBack = new Promise<Record<string, string>>((resolve) =>
    app.all(returnPath, async (request, response) => {
      const params = await readReturn(request, response);
      response.type('text').end('The check goes on in your terminal.', () => resolve(params));
    }),
  );
  app.post(api.receivePaymentCallback.path, async (request, response) => {
    const subject = await provider.readCallback(await readAsSent(request, response)).catch(String);
    console.log(`A callback came, and readCallback gave: ${JSON.stringify(subject)}`);
    // It may be about a real checkout, so the provider should send it again later.
    response.sendStatus(503);
  });
  const { publicUrl, port } = settings;
  const url = await listen(createHttpServer(app), { ...settings, port: publicUrl ? port : 0 });

  const returnUrl = (publicUrl ?? url) + returnPath;
  try {
    await checkProvider(provider, { tell: console.log, returnUrl, cameBack });
  } catch (error) {
    if (!(error instanceof BrokenContract)) throw error;
    throw new StartupError(
      `BROKEN  ${error.message}\nRefund anything that is left of the payment in the provider's own console.`,
    );
  }
  console.log('The module keeps the contract.');
  // The module may still hold a socket or a timer.
  process.exit(0);
}
