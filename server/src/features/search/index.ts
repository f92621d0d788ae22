import type { Feature } from '../../platform/feature';
import { searchRoutes } from './routes';

export { eraseSearchesOf } from './history';

export const search: Feature = (ctx) => ({ routes: searchRoutes(ctx) });
