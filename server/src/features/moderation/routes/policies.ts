import { api } from '@bogosa/contract';

import type { Context } from '../../../platform/context';
import { route, type Route } from '../../../platform/http/route';
import { asOperator } from '../../operators';
import {
  addRefusedWord,
  editMarketplace,
  listRefusedWords,
  publishPolicies,
  removeRefusedWord,
} from '../../policies';
import { missingForLaunch } from '../launch';

export function policyRoutes(ctx: Context): Route[] {
  return [
    route(api.checkLaunch, async () => ({ missing: await missingForLaunch(ctx) })),
    route(api.publishPolicies, ({ operatorId, body }) =>
      asOperator(ctx, { operatorId, action: 'publish_policies' }, (tx) =>
        publishPolicies(tx, body, ctx.clock.now()),
      ),
    ),
    route(api.editMarketplace, ({ operatorId, body }) =>
      asOperator(ctx, { operatorId, action: 'edit_marketplace' }, (tx) =>
        editMarketplace(tx, body),
      ),
    ),

    route(api.listRefusedWords, ({ query }) => listRefusedWords(ctx.db, query.cursor)),
    route(api.addRefusedWord, ({ operatorId, body: { word } }) =>
      asOperator(ctx, { operatorId, action: 'refuse_word', target: word }, (tx) =>
        addRefusedWord(tx, word),
      ),
    ),
    route(api.removeRefusedWord, async ({ operatorId, params }) => {
      await asOperator<string | undefined>(
        ctx,
        { operatorId, action: 'allow_word', target: (word) => word },
        (tx) => removeRefusedWord(tx, params.id),
      );
    }),
  ];
}
