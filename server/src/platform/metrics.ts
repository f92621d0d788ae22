import { createServer } from 'node:http';

import type { RequestHandler } from 'express';
import { collectDefaultMetrics, Counter, Gauge, Histogram, Registry } from 'prom-client';

import type { Context } from './context';
import { listen } from './http/listen';
import { waitingChanges } from './tables';
import { inTime } from './time-limit';

/** A figure that is read whenever Prometheus asks. */
export interface Reading {
  name: string;
  help: string;
  read(): number | Promise<number>;
}

export interface Metrics {
  /** Times every request, and counts those that are refused. */
  measure: RequestHandler;
  close(): void;
}

const READING_MS = 2000;
const BUCKETS_S = [0.005, 0.02, 0.1, 0.5, 2, 10];

function platformReadings({ database, db, realtime }: Context): Reading[] {
  return [
    {
      name: 'database_pool_use',
      help: 'Share of connections in use or asked for',
      read: database.poolUse,
    },
    { name: 'sockets', help: 'Members connected', read: () => realtime.io.of('/').sockets.size },
    {
      name: 'changes_waiting',
      help: "Changes to busy videos' figures",
      read: () => db.$count(waitingChanges),
    },
  ];
}

/** Serves /metrics on a port of its own, which the public never reaches. */
export async function serveMetrics(
  ctx: Context,
  readings: Reading[],
): Promise<Metrics | undefined> {
  const { metricsAddress } = ctx.settings;
  if (!metricsAddress) return undefined;
  const registry = new Registry();
  const named = (name: string, help: string) => ({
    name: `bogosa_${name}`,
    help,
    registers: [registry],
  });
  collectDefaultMetrics({ register: registry });

  const latency = new Histogram({
    ...named('request_seconds', 'Time to answer a request that was not refused'),
    labelNames: ['method', 'route'],
    buckets: BUCKETS_S,
  });
  const refusals = new Counter({
    ...named('refusals_total', 'Requests that were refused, or failed'),
    labelNames: ['method', 'route', 'status', 'code'],
  });
  new Gauge({
    ...named('requests_waiting', 'Requests that wait for their turn'),
    labelNames: ['worth'],
    collect() {
      for (const [worth, depth] of ctx.admission.depths()) this.set({ worth }, depth);
    },
  });
  for (const { name, help, read } of [...platformReadings(ctx), ...readings]) {
    new Gauge({
      ...named(name, help),
      // The other figures matter most while the database is away.
      async collect() {
        const reading = inTime(Promise.resolve(read()), READING_MS, Error);
        this.set(await reading.catch(() => NaN));
      },
    });
  }

  const server = createServer((request, response) => {
    if (request.url !== '/metrics') return void response.writeHead(404).end();
    registry.metrics().then(
      (text) => response.writeHead(200, { 'Content-Type': registry.contentType }).end(text),
      () => response.writeHead(500).end(),
    );
  });
  await listen(server, metricsAddress, 'METRICS_');
  return {
    measure(request, response, next) {
      const startedAt = performance.now();
      response.once('close', () => {
        // The route's pattern, since addresses are without number and may be private.
        const labels = { method: request.method, route: request.route?.path ?? 'other' };
        const { statusCode: status, locals } = response;
        if (status >= 400) refusals.inc({ ...labels, status, code: locals.refusalCode ?? '' });
        else latency.observe(labels, (performance.now() - startedAt) / 1000);
      });
      next();
    },
    close: () => server.close().closeAllConnections(),
  };
}
