import { api } from '@bogosa/contract';

import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { publicPages } from './pages';
import { readMarketplace, readPolicies } from './texts';

export { currentPolicyVersion, editMarketplace, publishPolicies, readMarketplace } from './texts';
export { addRefusedWord, listRefusedWords, refuseListedWords, removeRefusedWord } from './words';

export const policies: Feature = ({ db }) => ({
  routes: [
    route(api.getMarketplace, () => readMarketplace(db)),
    route(api.getPolicies, () => readPolicies(db)),
    ...publicPages(db),
  ],
});
