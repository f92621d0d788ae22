import type { Feature } from '../../platform/feature';
import { consoleRoutes } from './console-routes';
import { payoutRoutes } from './routes';

export { eraseBankDetailsOf } from './erase';
export { payoutAccounts, payouts } from './tables';

export const payingOut: Feature = (ctx) => ({
  routes: [...payoutRoutes(ctx), ...consoleRoutes(ctx)],
});
