import { cartFeature } from '@/features/cart';
import { chatFeature } from '@/features/chat';
import { checkoutFeature } from '@/features/checkout';
import { editorFeature } from '@/features/editor';
import { feedFeature } from '@/features/feed';
import { libraryFeature } from '@/features/library';
import { notificationsFeature } from '@/features/notifications';
import { onboardingFeature } from '@/features/onboarding';
import { ordersFeature } from '@/features/orders';
import { policiesFeature } from '@/features/policies';
import { productFeature } from '@/features/product';
import { profileFeature } from '@/features/profile';
import { searchFeature } from '@/features/search';
import { sellerFeature } from '@/features/seller';
import { studioFeature } from '@/features/studio';
import type { Feature, Screens } from './routes';

export const features: Feature[] = [
  onboardingFeature,
  feedFeature,
  searchFeature,
  productFeature,
  cartFeature,
  checkoutFeature,
  ordersFeature,
  sellerFeature,
  studioFeature,
  editorFeature,
  profileFeature,
  libraryFeature,
  chatFeature,
  notificationsFeature,
  policiesFeature,
];

export const screens: Screens = Object.assign({}, ...features.map((feature) => feature.screens));
