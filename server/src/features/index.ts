import type { Feature } from '../platform/feature';
import { accounts } from './accounts';
import { catalog } from './catalog';
import { creatorEarnings } from './earnings';
import { operators } from './operators';

/** In the order in which they may depend on one another. */
export const features: Feature[] = [accounts, operators, catalog, creatorEarnings];
