import type { Feature } from '../../platform/feature';
import { commentRoutes } from './routes';

export { postComment } from './posting';
export { requireVisibleComment } from './reading';
export { eraseCommentsOf, removeComment, removeCommentsOf, setCommentsHidden } from './removal';
export { comments } from './tables';

export const commenting: Feature = (ctx) => ({ routes: commentRoutes(ctx) });
