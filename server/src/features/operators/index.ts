import type { Feature } from '../../platform/feature';
import { operatorRoutes } from './routes';

export { addOperator, listOperatorNames, removeOperator, resetPassword } from './accounts';
export { asOperator, logAction } from './action-log';
export { randomPassword } from './passwords';
export { createSessionCheck } from './sessions';
export { operatorActions, operators as operatorAccounts } from './tables';

export const operators: Feature = (ctx) => ({ routes: operatorRoutes(ctx) });
