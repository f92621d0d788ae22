import { api } from '@bogosa/contract';

import type { Context } from '../../../platform/context';
import { route, type Route } from '../../../platform/http/route';
import { hideProductAsOperator, listProducts } from '../../catalog';
import { removeMessage } from '../../chat';
import { removeComment } from '../../comments';
import { asOperator } from '../../operators';
import { listActions } from '../action-log';
import { fileReport, listReports, resolveReport, resolveReportsOn } from '../reports';
import { takeDownVideo } from '../standing';

const TAKE_DOWNS = [
  { endpoint: api.takeDownMessage, action: 'remove_message', remove: removeMessage },
  { endpoint: api.takeDownProduct, action: 'hide_product', remove: hideProductAsOperator },
] as const;

export function reportRoutes(ctx: Context): Route[] {
  return [
    route(api.report, ({ memberId, body }) => fileReport(ctx, memberId, body)),
    route(api.listReports, ({ query }) => listReports(ctx, query)),
    route(api.resolveReport, ({ operatorId, params: { id } }) =>
      asOperator(ctx, { operatorId, action: 'resolve_report', target: id }, (tx) =>
        resolveReport(tx, id),
      ),
    ),
    route(api.reviewProducts, ({ operatorId, query }) => listProducts(ctx.db, operatorId, query)),
    route(api.takeDownVideo, ({ operatorId, params: { id }, body }) =>
      asOperator(ctx, { operatorId, action: 'remove_video', target: id }, async (tx) => {
        await takeDownVideo(ctx, tx, id, body.reason);
        await resolveReportsOn(tx, [id]);
      }),
    ),
    route(api.takeDownComment, async ({ operatorId, params: { id } }) => {
      const deed = { operatorId, action: 'remove_comment', target: id } as const;
      await asOperator<string | undefined>(
        ctx,
        { ...deed, author: (authorId) => authorId },
        async (tx) => {
          await resolveReportsOn(tx, [id]);
          return removeComment(tx, id);
        },
      );
    }),
    route(api.listOperatorActions, ({ query }) => listActions(ctx.db, query.cursor)),
    ...TAKE_DOWNS.map(({ endpoint, action, remove }) =>
      route(endpoint, ({ operatorId, params: { id } }) =>
        asOperator(ctx, { operatorId, action, target: id }, async (tx) => {
          await remove(tx, id, ctx);
          await resolveReportsOn(tx, [id]);
        }),
      ),
    ),
  ];
}
