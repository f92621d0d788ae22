// Everything here is one script. Metro would load at startup whatever two deferred scripts share.
export { CartScreen } from '@/features/cart';
export { CheckoutScreen, OrderResultScreen } from '@/features/checkout';
export { DraftsScreen, EditorScreen, OwnVideoSheet, PublishScreen } from '@/features/editor';
export { FollowsScreen, LibraryScreen } from '@/features/library';
export { CodeScreen, PreferencesScreen, SignInScreen } from '@/features/onboarding';
export { ClaimScreen, OrderScreen, OrdersScreen } from '@/features/orders';
export { ProductScreen } from '@/features/product';
export {
  BlockedMembersScreen,
  EditProfileScreen,
  MemberScreen,
  ProfileScreen,
  ReportedMembersScreen,
  SettingsScreen,
} from '@/features/profile';
export { ReportSheet } from '@/features/reports';
export { SearchScreen } from '@/features/search';
export {
  ProductFormScreen,
  SellerHubScreen,
  SellerSetupScreen,
  ShipBySheetScreen,
} from '@/features/seller';
export {
  PayoutsScreen,
  SellerBalanceScreen,
  StatementScreen,
  StudioScreen,
  StudioVideoScreen,
  StudioVideosScreen,
} from '@/features/studio';
