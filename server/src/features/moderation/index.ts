import type { Feature } from '../../platform/feature';
import { curationRoutes } from './routes/curation';
import { reportRoutes } from './routes/reports';

export { eraseReportsOf } from './reports';

export const moderation: Feature = (ctx) => ({
  routes: [...reportRoutes(ctx), ...curationRoutes(ctx)],
});
