import type { Feature } from '../../platform/feature';
import { consoleRoutes } from './console-routes';
import { payoutRoutes } from './routes';

export { eraseBankDetailsOf } from './erase';
export { readPayday } from './paydays';
export { findObstacle } from './standing';
export { payoutRuns, payouts } from './tables';

export const payingOut: Feature = (ctx) => ({
  routes: [...payoutRoutes(ctx), ...consoleRoutes(ctx)],
});
