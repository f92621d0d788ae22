import type { Feature } from '../../platform/feature';
import { statementRoutes } from './routes';

export const statements: Feature = (ctx) => ({ routes: statementRoutes(ctx) });
