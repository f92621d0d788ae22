import type { Feature } from '../../platform/feature';
import { operatorRoutes } from './routes';

export { addOperator, listOperatorNames, removeOperator, resetPassword } from './accounts';
export { asOperator } from './action-log';
export { randomPassword } from './passwords';
export { operatorOfSession } from './sessions';

export const operators: Feature = (ctx) => ({ routes: operatorRoutes(ctx) });
