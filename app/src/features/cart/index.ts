import type { Feature } from '@/navigation';
import { CartSync } from './parts/CartSync';
import { CartScreen } from './screens/CartScreen';

export { useAddToCart } from './hooks/useAddToCart';
export { useCart, useCartCount, type Basket } from './hooks/useCart';
export { checkLines, maxQtyOf, toWantedLine } from './lines';
export { BasketFooter } from './parts/BasketFooter';
export { BasketLines } from './parts/BasketLines';
export { EmptyCart } from './parts/EmptyCart';

export const cartFeature: Feature = { screens: { Cart: CartScreen }, Background: CartSync };
