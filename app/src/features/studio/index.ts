import { deferred } from '@/components/deferred';
import { navigationRef, type Feature } from '@/navigation';
import { EarningsListener } from './parts/EarningsListener';

export { describeUpdate } from './describeUpdate';
export { AccountFields } from './payouts/AccountFields';

const later = deferred('studio', () => import('./studioScreens'));

export const studioFeature: Feature = {
  screens: {
    Studio: later('StudioScreen'),
    StudioVideos: later('StudioVideosScreen'),
    StudioVideo: later('StudioVideoScreen'),
    Statement: later('StatementScreen'),
    Payouts: later('PayoutsScreen'),
    SellerBalance: later('SellerBalanceScreen'),
  },
  Background: EarningsListener,
};

/** The studio's screens announce earnings themselves. */
export function isStudioOpen(): boolean {
  return (navigationRef.getCurrentRoute()?.name ?? '') in studioFeature.screens;
}
