import { deferred } from '@/components/deferred';
import type { Feature } from '@/navigation';
import { ShipBySheetScreen } from './shipping/ShipBySheetScreen';

const later = deferred('seller', () => import('./sellerScreens'));

export const sellerFeature: Feature = {
  screens: {
    SellerSetup: later('SellerSetupScreen'),
    SellerHub: later('SellerHubScreen'),
    ShipBySheet: ShipBySheetScreen,
    ProductForm: later('ProductFormScreen'),
  },
};
