import type { Feature } from '@/navigation';
import { ProductFormScreen } from './screens/ProductFormScreen';
import { SellerHubScreen } from './screens/SellerHubScreen';
import { SellerSetupScreen } from './screens/SellerSetupScreen';

export const sellerFeature: Feature = {
  screens: {
    SellerSetup: SellerSetupScreen,
    SellerHub: SellerHubScreen,
    ProductForm: ProductFormScreen,
  },
};
