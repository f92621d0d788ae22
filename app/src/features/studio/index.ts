export { AccountFields } from './payouts/AccountFields';
export { PayoutsScreen } from './screens/PayoutsScreen';
export { SellerBalanceScreen } from './screens/SellerBalanceScreen';
export { StatementScreen } from './screens/StatementScreen';
export { StudioScreen } from './screens/StudioScreen';
export { StudioVideoScreen } from './screens/StudioVideoScreen';
export { StudioVideosScreen } from './screens/StudioVideosScreen';
