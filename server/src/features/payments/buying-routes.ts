import { promisify } from 'node:util';

import { api, limits, MINUTE_MS } from '@bogosa/contract';
import type { Request, Response } from 'express';
import { rateLimit } from 'express-rate-limit';

import { languageOf } from '../../platform/http/failures';
import { publicUrlOf } from '../../platform/http/public-url';
import { rawBodyReader } from '../../platform/http/raw-body';
import { type Call, route, type Route } from '../../platform/http/route';
import { tooFast } from '../../platform/refusal';
import { LOCAL } from '../../platform/settings';
import { receiveCallback } from './callbacks';
import type { PaymentContext } from './context';
import { abandonCheckout, checkOut } from './giving-up';
import { beginPayment, receiveReturn } from './hand-off';
import type { Callback } from './provider';

type Return = typeof api.returnFromPayment | typeof api.returnFromPaymentByForm;

const readRawBody = rawBodyReader(limits.request.bodyBytes);

export async function readAsSent(request: Request, response: Response): Promise<Callback> {
  return { body: await readRawBody(request, response), headers: request.headers };
}

/** The query and the form of a browser that is back from the provider. */
export async function readReturn(
  request: Request,
  response: Response,
): Promise<Record<string, string>> {
  const { body } = await readAsSent(request, response);
  const query = new URL(request.originalUrl, 'http://shop').searchParams;
  return Object.fromEntries([...query, ...new URLSearchParams(body.toString())]);
}

export function buyingRoutes(ctx: PaymentContext): Route[] {
  const { settings, provider } = ctx;
  const isLocal = (settings.paymentProvider ?? LOCAL) === LOCAL;

  const limitRefusedCallbacks = promisify(
    rateLimit({
      windowMs: MINUTE_MS,
      limit: limits.payment.refusedCallbacksPerMinute,
      // The provider's own are accepted, or fail because it is down.
      skipSuccessfulRequests: true,
      requestWasSuccessful: (_request, { statusCode }) => statusCode === 200 || statusCode >= 500,
      handler: (_request, _response, next) => next(tooFast(MINUTE_MS)),
      legacyHeaders: false,
      validate: false,
    }),
  );

  const comeBack = async ({ params, request, response }: Call<Return>): Promise<void> => {
    const address = await receiveReturn(ctx, params.id, await readReturn(request, response));
    response.set('Cache-Control', 'no-store').redirect(303, address);
  };

  return [
    route(api.placeOrder, ({ memberId, idempotencyKey, body }) =>
      checkOut(ctx, { buyerId: memberId, idempotencyKey, ...body }),
    ),
    route(api.getPaymentMethod, async () => {
      if (isLocal) return { method: 'test' as const };
      return { method: provider.begin ? ('page' as const) : ('own_screen' as const) };
    }),
    route(api.beginPayment, async ({ memberId, params: { id }, body: { appScheme }, request }) => {
      const publicUrl = publicUrlOf(settings, request);
      const webOrigin = settings.corsOrigins.find((origin) => origin === request.get('Origin'));
      const app = appScheme ? `${appScheme}://` : `${webOrigin ?? publicUrl}/app/`;
      const browser = request.get('User-Agent')?.includes('Mobi') ? 'mobile' : 'desktop';
      const url = await beginPayment(ctx, {
        buyerId: memberId,
        checkoutId: id,
        device: appScheme ? 'app' : browser,
        language: languageOf(request),
        publicUrl,
        resultUrl: `${app}checkouts/${id}`,
      });
      return { url };
    }),
    route<Return>(api.returnFromPayment, comeBack),
    route<Return>(api.returnFromPaymentByForm, comeBack),
    route(api.abandonCheckout, async ({ memberId, params }) => ({
      orders: await abandonCheckout(ctx, memberId, params.id),
    })),
    route(api.receivePaymentCallback, async ({ request, response }) => {
      await limitRefusedCallbacks(request, response);
      await receiveCallback(ctx, await readAsSent(request, response));
      return {};
    }),
  ];
}
