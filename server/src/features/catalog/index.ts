import type { Feature } from '../../platform/feature';
import { catalogRoutes } from './routes';

export {
  listProducts,
  productNotFound,
  productSummaryColumns,
  productSummaryJson,
  type ProductSummaryRow,
  summarizeProduct,
} from './reading';
export { eraseProductsOf, hideProductAsOperator, isProductPhoto } from './selling';
export { ProductChanged, releaseStock, reserveStock } from './stock';
export { products, stockMoves } from './tables';

export const catalog: Feature = (ctx) => ({ routes: catalogRoutes(ctx) });
