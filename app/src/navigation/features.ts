import type { ComponentType } from 'react';
import { CartSync } from '@/features/cart/startup';
import { ChatSync, ConversationScreen, InboxScreen, LiveChatScreen } from '@/features/chat';
import { CheckoutBackground } from '@/features/checkout/startup';
import { RenderWatcher } from '@/features/editor/startup';
import { FeedScreen, FeedUpkeep, VideoScreen } from '@/features/feed';
import { NotificationBanners } from '@/features/notifications';
import { WelcomeScreen } from '@/features/onboarding/startup';
import { OrdersBackground } from '@/features/orders/startup';
import { AgreementSheet } from '@/features/policies/startup';
import { StandingListener } from '@/features/profile/startup';
import { EarningsListener } from '@/features/studio/startup';
import { later } from './later';
import type { Screens } from './routes';

export const screens: Omit<Screens, 'Tabs'> = {
  Welcome: WelcomeScreen,
  Feed: FeedScreen,
  Video: VideoScreen,
  Inbox: InboxScreen,
  Conversation: ConversationScreen,
  LiveChat: LiveChatScreen,
  SignIn: later.standIn('SignInScreen'),
  Code: later.standIn('CodeScreen'),
  Preferences: later.standIn('PreferencesScreen'),
  Search: later.standIn('SearchScreen'),
  Product: later.standIn('ProductScreen'),
  Cart: later.standIn('CartScreen'),
  Checkout: later.standIn('CheckoutScreen'),
  OrderResult: later.standIn('OrderResultScreen'),
  Orders: later.standIn('OrdersScreen'),
  Order: later.standIn('OrderScreen'),
  Claim: later.standIn('ClaimScreen'),
  Profile: later.standIn('ProfileScreen'),
  Member: later.standIn('MemberScreen'),
  EditProfile: later.standIn('EditProfileScreen'),
  Settings: later.standIn('SettingsScreen'),
  BlockedMembers: later.standIn('BlockedMembersScreen'),
  ReportedMembers: later.standIn('ReportedMembersScreen'),
  Library: later.standIn('LibraryScreen'),
  Follows: later.standIn('FollowsScreen'),
  Drafts: later.standIn('DraftsScreen'),
  Editor: later.standIn('EditorScreen'),
  Publish: later.standIn('PublishScreen'),
  ProductForm: later.standIn('ProductFormScreen'),
  SellerHub: later.standIn('SellerHubScreen'),
  SellerSetup: later.standIn('SellerSetupScreen'),
  ShipBySheet: later.standIn('ShipBySheetScreen'),
  Payouts: later.standIn('PayoutsScreen'),
  SellerBalance: later.standIn('SellerBalanceScreen'),
  Statement: later.standIn('StatementScreen'),
  Studio: later.standIn('StudioScreen'),
  StudioVideo: later.standIn('StudioVideoScreen'),
  StudioVideos: later.standIn('StudioVideosScreen'),
};

/** Mounted for as long as a member is signed in, outside any screen: the live listeners. */
export const backgrounds: ComponentType[] = [
  FeedUpkeep,
  CartSync,
  CheckoutBackground,
  OrdersBackground,
  EarningsListener,
  RenderWatcher,
  StandingListener,
  ChatSync,
  NotificationBanners,
  AgreementSheet,
];
