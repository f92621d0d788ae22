import type { Stage } from '../stage';
import { claimViews } from './claims';
import { consoleViews } from './console';
import { creatorViews } from './creator';
import { findingViews } from './finding';
import { memberViews } from './member';
import { sellerViews } from './seller';
import { shopperViews } from './shopper';
import type { View } from './view';

export function listViews(stage: Stage): View[] {
  return [
    shopperViews,
    creatorViews,
    claimViews,
    sellerViews,
    memberViews,
    findingViews,
    consoleViews,
  ].flatMap((of) => of(stage));
}
