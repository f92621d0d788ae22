import type { Context } from './context';
import type { Route } from './http/route';
import type { Reading } from './metrics';
import type { MemberSocket } from './realtime';
import type { Sweep } from './sweeps';

export interface RunningFeature {
  routes: Route[];
  sweeps?: Sweep[];
  readings?: Reading[];
  /** Called for each signed-in socket. */
  onSocket?(socket: MemberSocket): void;
  stop?(): Promise<void>;
}

/** Called once per server, before it listens: the place for seeding and for per-process state. */
export type Feature = (ctx: Context) => RunningFeature | Promise<RunningFeature>;
