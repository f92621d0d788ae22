import type { Feature } from '../../platform/feature';
import { curationRoutes } from './routes/curation';
import { memberRoutes } from './routes/members';
import { policyRoutes } from './routes/policies';
import { reportRoutes } from './routes/reports';

export { eraseReportsOf } from './reports';

export const moderation: Feature = (ctx) => ({
  routes: [
    ...reportRoutes(ctx),
    ...memberRoutes(ctx),
    ...policyRoutes(ctx),
    ...curationRoutes(ctx),
  ],
});
