export { ProductFormScreen } from './screens/ProductFormScreen';
export { SellerHubScreen } from './screens/SellerHubScreen';
export { SellerSetupScreen } from './screens/SellerSetupScreen';
export { ShipBySheetScreen } from './shipping/ShipBySheetScreen';
