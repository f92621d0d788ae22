import type { Feature } from '../../platform/feature';
import { commentRoutes } from './routes';

export { postComment } from './posting';
export { requireVisibleComment } from './reading';
export { eraseCommentsOf, removeComment } from './removal';
export { comments } from './tables';

export const commenting: Feature = (ctx) => ({ routes: commentRoutes(ctx) });
