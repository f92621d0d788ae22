export { useCartCount } from './hooks/useCart';
export { CartSync } from './parts/CartSync';
