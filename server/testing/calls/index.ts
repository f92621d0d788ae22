import { accountRows } from './accounts';
import { catalogRows } from './catalog';
import { claimRows } from './claims';
import { communityRows } from './community';
import { earningRows } from './earnings';
import { feedRows } from './feed';
import { libraryRows } from './library';
import { mediaRows } from './media';
import { moderationRows } from './moderation';
import { orderRows } from './orders';
import { paymentRows } from './payments';
import { policyRows } from './policies';
import type { CallName, Row } from './rows';
import { searchRows } from './search';
import { videoRows } from './videos';

export type { CallName } from './rows';

/** Every call of the API: who may make it, and a valid input in a fresh world. */
export const CALLS: Record<CallName, Row> = {
  ...accountRows,
  ...mediaRows,
  ...catalogRows,
  ...videoRows,
  ...feedRows,
  ...paymentRows,
  ...orderRows,
  ...claimRows,
  ...earningRows,
  ...communityRows,
  ...searchRows,
  ...libraryRows,
  ...moderationRows,
  ...policyRows,
};
