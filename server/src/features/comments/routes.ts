import { api } from '@bogosa/contract';

import type { Context } from '../../platform/context';
import { type Route, route } from '../../platform/http/route';
import { postComment } from './posting';
import { listComments, listReplies } from './reading';
import { deleteComment } from './removal';

export function commentRoutes(ctx: Context): Route[] {
  return [
    route(api.listComments, ({ memberId, query }) => listComments(ctx.db, memberId, query)),
    route(api.listReplies, ({ memberId, params, query }) =>
      listReplies(ctx.db, memberId, params.id, query.cursor),
    ),
    route(api.postComment, ({ memberId, body, idempotencyKey }) =>
      postComment(ctx, memberId, body, idempotencyKey),
    ),
    route(api.deleteComment, ({ memberId, params }) =>
      ctx.transaction((tx) => deleteComment(tx, memberId, params.id)),
    ),
  ];
}
