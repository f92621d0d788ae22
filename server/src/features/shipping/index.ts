import type { Feature } from '../../platform/feature';
import { shippingRoutes } from './routes';

export const shipping: Feature = (ctx) => ({ routes: shippingRoutes(ctx) });
