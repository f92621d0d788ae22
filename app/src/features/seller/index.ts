import type { Feature } from '@/navigation';
import { ProductFormScreen } from './screens/ProductFormScreen';
import { SellerHubScreen } from './screens/SellerHubScreen';
import { SellerSetupScreen } from './screens/SellerSetupScreen';
import { ShipBySheetScreen } from './shipping/ShipBySheetScreen';

export const sellerFeature: Feature = {
  screens: {
    SellerSetup: SellerSetupScreen,
    SellerHub: SellerHubScreen,
    ShipBySheet: ShipBySheetScreen,
    ProductForm: ProductFormScreen,
  },
};
