import type { Feature } from '../../platform/feature';
import { catalogRoutes } from './routes';

export {
  listProducts,
  productNotFound,
  productSummaryColumns,
  type ProductSummaryRow,
  readProduct,
  summarizeProduct,
} from './reading';
export { eraseProductsOf, hideProductAsOperator } from './selling';
export { products, stockMoves } from './tables';

export const catalog: Feature = (ctx) => ({ routes: catalogRoutes(ctx) });
