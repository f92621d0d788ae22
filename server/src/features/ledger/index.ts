import type { Feature } from '../../platform/feature';
import { releaseDueSales } from './follow-orders';

export type { PayoutParts } from './entries';
export {
  recordDelivery,
  recordHold,
  recordRefund,
  recordSales,
  recordShipment,
  releaseDueSales,
} from './follow-orders';
export { coverEarnings, lockEarnings, recordPayouts, takeTurnWithPayouts } from './follow-payouts';
export { balanceOf, proceedsOfOrder, readBalance, readWaiting, unpaidKrwOf } from './reading';
export { type Sale, sharesOf } from './sale';
export {
  balances,
  CHANGES_WHAT_IS_OWED,
  creatorSaleDays,
  ledgerEntries,
  OWED_KRW,
  sales,
  videoSaleDays,
  videoSaleSeconds,
} from './tables';

export const ledger: Feature = (ctx) => ({
  routes: [],
  sweeps: [{ name: 'claim windows', run: () => releaseDueSales(ctx) }],
});
