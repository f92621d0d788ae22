import { api } from '@bogosa/contract';

import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { deleteAccount } from './delete-account';

export const erasure: Feature = (ctx) => ({
  routes: [
    route(api.deleteAccount, ({ memberId, query }) =>
      deleteAccount(ctx, memberId, query.forfeitEarnings ?? false),
    ),
  ],
});
