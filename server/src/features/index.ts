import type { Feature } from '../platform/feature';
import { accounts } from './accounts';
import { activity } from './activity';
import { addresses } from './addresses';
import { carts } from './carts';
import { catalog } from './catalog';
import { chat } from './chat';
import { claims } from './claims';
import { commenting } from './comments';
import { erasure } from './erasure';
import { feed } from './feed';
import { ledger } from './ledger';
import { links } from './links';
import { library } from './library';
import { media } from './media';
import { moderation } from './moderation';
import { operators } from './operators';
import { ordering } from './orders';
import { payments } from './payments';
import { payingOut } from './payouts';
import { policies } from './policies';
import { search } from './search';
import { shipping } from './shipping';
import { statements } from './statements';
import { studio } from './studio';
import { publishing } from './videos';

/** In the order in which they may depend on one another. */
export const features: Feature[] = [
  policies,
  accounts,
  operators,
  media,
  catalog,
  publishing,
  activity,
  commenting,
  ledger,
  payingOut,
  carts,
  addresses,
  ordering,
  payments,
  claims,
  chat,
  shipping,
  feed,
  links,
  search,
  library,
  studio,
  statements,
  moderation,
  erasure,
];
