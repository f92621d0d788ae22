import type { Feature } from '../../platform/feature';
import { consoleRoutes } from './console-routes';
import { payoutRoutes } from './routes';

export { eraseEarningsOf } from './erase';
export { expectSettlement, settleEarnings, voidEarnings } from './follow-order';
export { owedKrw, recordPayout } from './payouts';
export { recordEarnings } from './record';
export {
  attributedSales,
  creatorSaleDays,
  earningHistory,
  earnings,
  earningTotals,
  payoutAccounts,
  videoSaleDays,
  videoSaleSeconds,
} from './tables';
export { readTotals, unpaidKrwOf } from './totals';

export const creatorEarnings: Feature = (ctx) => ({
  routes: [...payoutRoutes(ctx), ...consoleRoutes(ctx)],
});
