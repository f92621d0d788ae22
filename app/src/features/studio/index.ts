import { navigationRef, type Feature } from '@/navigation';
import { EarningsListener } from './parts/EarningsListener';
import { PayoutsScreen } from './screens/PayoutsScreen';
import { SellerBalanceScreen } from './screens/SellerBalanceScreen';
import { StatementScreen } from './screens/StatementScreen';
import { StudioScreen } from './screens/StudioScreen';
import { StudioVideoScreen } from './screens/StudioVideoScreen';
import { StudioVideosScreen } from './screens/StudioVideosScreen';

export { describeUpdate } from './describeUpdate';
export { AccountFields } from './payouts/AccountFields';

export const studioFeature: Feature = {
  screens: {
    Studio: StudioScreen,
    StudioVideos: StudioVideosScreen,
    StudioVideo: StudioVideoScreen,
    Statement: StatementScreen,
    Payouts: PayoutsScreen,
    SellerBalance: SellerBalanceScreen,
  },
  Background: EarningsListener,
};

/** The studio's screens announce earnings themselves. */
export function isStudioOpen(): boolean {
  return (navigationRef.getCurrentRoute()?.name ?? '') in studioFeature.screens;
}
