import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { StackNavigationProp, StackScreenProps } from '@react-navigation/stack';
import type { ComponentType } from 'react';

export type TabRoutes = {
  Feed: undefined;
  Search: undefined;
  Cart: undefined;
  Profile: undefined;
};

export type StackRoutes = {
  Welcome: undefined;
  SignIn: undefined;
  Code: undefined;
  Preferences: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;

  Video: { id: string; startMs?: number };
  Product: { id: string };
  /** Without a product it checks out the cart. `again` names a failed checkout, for its address and price. */
  Checkout:
    | { productId?: string; option?: string; qty?: number; again?: string; addressId?: string }
    | undefined;
  /** The server sets `confirming` when it sends a buyer back before it knows how their payment ended. */
  OrderResult: { checkoutId: string; confirming?: string };
  Orders: undefined;
  Order: { id: string };
  Claim: { orderId: string };

  SellerSetup: undefined;
  SellerHub: undefined;
  SellerBalance: undefined;
  ShipBySheet: undefined;
  ProductForm: { id?: string } | undefined;

  Studio: { days?: number } | undefined;
  StudioVideos: { days?: number } | undefined;
  /** `replace` names a tagged product, whose successor is to be picked at once. */
  StudioVideo: { id: string; days?: number; replace?: string };
  Statement: undefined;
  Payouts: undefined;

  /** A new draft starts with the product tagged. */
  Editor: { draftId?: string; productId?: string } | undefined;
  Publish: { draftId: string };
  Drafts: undefined;

  Member: { id: string; shelf?: 'products' };
  /** `next` turns on creator mode once the profile is complete, and says where to go then. */
  EditProfile: { next?: 'Editor' | 'Studio' } | undefined;
  Library: { shelf?: 'liked' | 'saved' | 'viewed' } | undefined;
  Follows: { id: string; side?: 'followers' | 'following' };
  Settings: undefined;
  BlockedMembers: undefined;
  ReportedMembers: undefined;

  Inbox: undefined;
  Conversation: { id: string; productId?: string };
  LiveChat: { id: string };
};

export type RouteName = keyof StackRoutes | keyof TabRoutes;
export type AppNavigation = StackNavigationProp<StackRoutes>;
export type ScreenProps<Name extends keyof StackRoutes> = StackScreenProps<StackRoutes, Name>;

export type Screens = { [Name in keyof StackRoutes]: ComponentType<ScreenProps<Name>> } & Record<
  keyof TabRoutes,
  ComponentType
>;

export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}
