import type { Feature } from '../../platform/feature';
import { libraryRoutes } from './routes';

export { eraseLibraryOf } from './marks';

export const library: Feature = (ctx) => ({ routes: libraryRoutes(ctx) });
