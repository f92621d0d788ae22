import type { Feature } from '../../platform/feature';
import { studioRoutes } from './routes';

export const studio: Feature = (ctx) => ({ routes: studioRoutes(ctx) });
