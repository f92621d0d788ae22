import { features } from './features';
import { createAccessCheck } from './features/accounts';
import { createSessionCheck } from './features/operators';
import type { Clock } from './platform/clock';
import { type Context, openContext } from './platform/context';
import { refuseDemoInProduction } from './platform/demo-mark';
import type { RunningFeature } from './platform/feature';
import { createGate } from './platform/gate';
import { housekeeping } from './platform/housekeeping';
import { createHttpApp } from './platform/http/app';
import { prepareDrain } from './platform/http/drain';
import { createHttpServer, listen } from './platform/http/listen';
import { type Metrics, serveMetrics } from './platform/metrics';
import { requireNamedPlugins } from './platform/plugins';
import type { Settings } from './platform/settings';
import { acceptSockets } from './platform/sockets';
import { requireMediaInPlace } from './platform/store/moving';
import { startSweeps } from './platform/sweeps';

export interface RunningServer {
  url: string;
  context: Context;
  /** Acts now on every deadline that has passed. */
  sweep(): Promise<void>;
  stop(): Promise<void>;
}

export async function startServer(
  settings: Settings,
  { clock }: { clock?: Clock } = {},
): Promise<RunningServer> {
  requireNamedPlugins(settings);
  const ctx = await openContext(settings, clock);
  const running: RunningFeature[] = [];
  let metrics: Metrics | undefined;
  const closeData = async (): Promise<void> => {
    metrics?.close();
    for (const feature of running.toReversed()) await feature.stop?.();
    await ctx.close();
  };

  try {
    await refuseDemoInProduction(ctx);
    await requireMediaInPlace(ctx.db, settings);
    for (const feature of features) running.push(await feature(ctx));
    const gate = createGate(ctx.tokens, createAccessCheck(ctx), createSessionCheck(ctx));
    const routes = running.flatMap((feature) => feature.routes);
    metrics = await serveMetrics(
      ctx,
      running.flatMap((feature) => feature.readings ?? []),
    );
    const http = createHttpServer(createHttpApp(ctx, routes, gate, metrics));
    http.on('connection', ctx.admission.noteConnection);
    const drain = prepareDrain(http);
    acceptSockets(ctx, gate, running);
    ctx.realtime.io.attach(http);
    ctx.database.startServing();
    const url = await listen(http, settings);
    const sweeps = [...running.flatMap((feature) => feature.sweeps ?? []), ...housekeeping(ctx)];
    const sweeper = startSweeps(sweeps, ctx);

    return {
      url,
      context: ctx,
      sweep: sweeper.runAll,
      async stop() {
        const drained = drain();
        ctx.realtime.io.engine.close();
        await Promise.all([drained, sweeper.stop()]);
        await closeData();
      },
    };
  } catch (error) {
    await closeData();
    throw error;
  }
}
