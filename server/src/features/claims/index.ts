import type { Feature } from '../../platform/feature';
import { claimRoutes } from './routes';

export const claims: Feature = (ctx) => ({ routes: claimRoutes(ctx) });
