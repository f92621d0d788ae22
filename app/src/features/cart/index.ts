export { useAddToCart } from './hooks/useAddToCart';
export { useCart, useCartCount, type Basket } from './hooks/useCart';
export { checkLines, maxQtyOf, toWantedLine } from './lines';
export { BasketFooter } from './parts/BasketFooter';
export { BasketLines } from './parts/BasketLines';
export { EmptyCart } from './parts/EmptyCart';
export { CartScreen } from './screens/CartScreen';
