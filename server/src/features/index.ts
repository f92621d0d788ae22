import type { Feature } from '../platform/feature';
import { accounts } from './accounts';
import { catalog } from './catalog';
import { creatorEarnings } from './earnings';
import { media } from './media';
import { operators } from './operators';
import { publishing } from './videos';

/** In the order in which they may depend on one another. */
export const features: Feature[] = [
  accounts,
  operators,
  media,
  catalog,
  publishing,
  creatorEarnings,
];
