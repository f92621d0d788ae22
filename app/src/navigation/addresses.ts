import type { LinkingOptions } from '@react-navigation/native';
import { basePath } from './basePath';
import type { StackRoutes } from './routes';

/** Each stage of a visit has its own screens, and no others can be reached from it. */
export type Stage = 'visitor' | 'newcomer' | 'member';

type Addresses = NonNullable<LinkingOptions<StackRoutes>['config']>;

/** The screens that a link opens for anyone. */
const SHARED = {
  Video: { path: 'videos/:id', parse: { startMs: Number } },
  Product: 'products/:id',
  Member: 'members/:id',
  OrderResult: 'checkouts/:checkoutId',
};

export const addresses = {
  visitor: {
    path: basePath,
    initialRouteName: 'Welcome',
    screens: {
      Welcome: 'welcome',
      SignIn: 'sign-in',
      Code: 'sign-in/code',
      Tabs: { screens: { Feed: 'look-around' } },
      ...SHARED,
    },
  },
  newcomer: {
    path: basePath,
    initialRouteName: 'Preferences',
    screens: { Preferences: 'welcome/preferences' },
  },
  member: {
    path: basePath,
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Feed: 'feed', Search: 'search', Cart: 'cart', Profile: 'profile' } },
      Preferences: 'preferences',
      ...SHARED,
      Checkout: { path: 'checkout', parse: { qty: Number } },
      Orders: 'orders',
      Order: 'orders/:id',
      Claim: 'orders/:orderId/problem',
      SellerSetup: 'seller/setup',
      SellerHub: 'seller',
      SellerBalance: 'seller/balance',
      ShipBySheet: 'seller/spreadsheet',
      ProductForm: 'seller/product/:id?',
      Studio: { path: 'studio', parse: { days: Number } },
      StudioVideos: { path: 'studio/videos', parse: { days: Number } },
      StudioVideo: { path: 'studio/videos/:id', parse: { days: Number } },
      Statement: 'studio/statement',
      Payouts: 'studio/payouts',
      Editor: 'editor/:draftId?',
      Publish: 'publish/:draftId',
      Drafts: 'drafts',
      EditProfile: 'profile/edit',
      Library: 'library',
      Follows: 'members/:id/follows',
      Settings: 'settings',
      BlockedMembers: 'settings/blocked',
      ReportedMembers: 'settings/reported',
      Inbox: 'inbox',
      Conversation: 'conversations/:id',
      LiveChat: 'live/:id',
    },
  },
} satisfies Record<Stage, Addresses>;
