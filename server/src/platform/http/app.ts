import { randomUUID } from 'node:crypto';

import { api, SECOND_MS } from '@bogosa/contract';
import cors from 'cors';
import express, { type Express, type RequestHandler } from 'express';
import helmet from 'helmet';

import type { Context } from '../context';
import type { Gate } from '../gate';
import type { Log } from '../log';
import type { Metrics } from '../metrics';
import { paths } from '../paths';
import { busy, notFound } from '../refusal';
import { inTime } from '../time-limit';
import { answerFailures } from './failures';
import { mountRoutes } from './mount';
import { singlePageApp } from './pages';
import { route, type Route } from './route';

const HEALTH_MS = 3 * SECOND_MS;

/** Logs the route's pattern, not the address, which may hold a signature or a search. */
function traceRequests(log: Log): RequestHandler {
  const isLogged = log.isLevelEnabled('http');
  return (request, response, next) => {
    const requestId = randomUUID();
    response.setHeader('X-Request-Id', requestId);
    if (isLogged) {
      const startedAt = performance.now();
      response.once('close', () =>
        log.http('Request', {
          requestId,
          method: request.method,
          route: (request.route as { path: string } | undefined)?.path,
          status: response.statusCode,
          ms: Math.round(performance.now() - startedAt),
        }),
      );
    }
    next();
  };
}

const securityHeaders = (mediaOrigins: string[]): RequestHandler =>
  helmet({
    contentSecurityPolicy: {
      directives: {
        // The app shows picked and cached media from blobs, and a phone may reach it over plain HTTP.
        imgSrc: ["'self'", 'data:', 'blob:', ...mediaOrigins],
        mediaSrc: ["'self'", 'data:', 'blob:', ...mediaOrigins],
        connectSrc: ["'self'", 'data:', 'blob:', ...mediaOrigins],
        upgradeInsecureRequests: null,
      },
    },
    crossOriginResourcePolicy: { policy: 'same-site' },
  });

function healthRoute(ctx: Context): Route {
  return route(api.getHealth, async () => {
    await inTime(ctx.database.checkHealth(), HEALTH_MS, busy);
    return { status: 'ok' };
  });
}

export function createHttpApp(
  ctx: Context,
  routes: Route[],
  gate: Gate,
  metrics?: Metrics,
): Express {
  const { settings, log } = ctx;
  const app = express();
  app.set('trust proxy', settings.trustedProxies);
  app.set('etag', false);

  if (metrics) app.use(metrics.measure);
  const directStore = settings.bucket?.publicEndpoint;
  app.use(traceRequests(log), securityHeaders(directStore ? [directStore] : []));
  if (settings.corsOrigins.length > 0)
    app.use(cors({ origin: settings.corsOrigins, exposedHeaders: ['Date'] }));
  mountRoutes(app, [healthRoute(ctx), ...routes], gate, ctx);
  app.get('/', (_request, response) => response.redirect('/app/'));
  app.use('/app', singlePageApp(settings.webDir));
  app.use('/admin', singlePageApp(paths.console));
  app.use((_request, _response, next) => next(notFound()));
  app.use(answerFailures(log));
  return app;
}
