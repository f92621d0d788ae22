import type { Feature } from '../../platform/feature';
import { addressRoutes } from './routes';

export { eraseAddressesOf, storeAddress } from './address-book';

export const addresses: Feature = (ctx) => ({ routes: addressRoutes(ctx) });
