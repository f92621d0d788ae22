import { navigationRef, type RouteName } from '@/navigation';
// Its sign-out erases exported files, so it is loaded even if the studio never opens.
import '@/services/files';

export { describeUpdate } from './describeUpdate';
export { EarningsListener } from './parts/EarningsListener';

const SCREENS: RouteName[] = [
  'Studio',
  'StudioVideos',
  'StudioVideo',
  'Statement',
  'Payouts',
  'SellerBalance',
];

/** The studio's screens announce earnings themselves. */
export function isStudioOpen(): boolean {
  return SCREENS.some((name) => name === navigationRef.getCurrentRoute()?.name);
}
