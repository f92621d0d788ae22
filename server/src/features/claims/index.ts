import type { Feature } from '../../platform/feature';
import { escalateUnansweredClaims } from './deciding';
import { consoleRoutes, memberRoutes } from './routes';

export const claims: Feature = (ctx) => ({
  routes: [...memberRoutes(ctx), ...consoleRoutes(ctx)],
  sweeps: [{ name: 'unanswered claims', run: () => escalateUnansweredClaims(ctx) }],
});
