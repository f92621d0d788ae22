import type { Feature } from '../../platform/feature';
import { catalogRoutes } from './routes';

export { listProducts } from './finding';
export { loadProducts, productNotFound, readProduct } from './reading';
export { eraseProductsOf, hideProductAsOperator, isProductPhoto } from './selling';
export {
  ProductChanged,
  releaseStock,
  type Reservation,
  reserveStock,
  restockUnits,
  sellHeldStock,
  writeOffUnits,
} from './stock';
export {
  isOnSale,
  offeringColumns,
  presentOffering,
  productSummaryColumns,
  productSummaryJson,
  type ProductSummaryRow,
  type Sku,
  skuFor,
  summarizeProduct,
} from './summaries';
export { products, skus, stockMoves } from './tables';

export const catalog: Feature = (ctx) => ({ routes: catalogRoutes(ctx) });
