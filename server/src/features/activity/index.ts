import { MINUTE_MS } from '@bogosa/contract';

import type { Feature } from '../../platform/feature';
import { forgetOldEvents } from './forgetting';
import { videoTallies } from './roll-ups';
import { activityRoutes } from './routes';

export { recordEvents, recordImpliedView } from './events';
export { eraseActivityOf } from './forgetting';
export { rollUp } from './roll-ups';
export { chipDays, lastTaps, NO_SECOND, videoDays, videoSeconds, viewings } from './tables';

export const activity: Feature = (ctx) => ({
  routes: activityRoutes(ctx),
  sweeps: [
    videoTallies.sweep(ctx),
    { name: 'old events', everyMs: MINUTE_MS, run: () => forgetOldEvents(ctx) },
  ],
});
