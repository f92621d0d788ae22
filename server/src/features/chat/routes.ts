import { api } from '@bogosa/contract';

import type { Context } from '../../platform/context';
import { type Route, route } from '../../platform/http/route';
import { requireConversation, startConversation } from './conversations';
import { listMessages } from './history';
import { countUnread, listInbox, markRead } from './inbox';
import { endPremiere, startPremiere } from './premieres';

export function chatRoutes(ctx: Context): Route[] {
  return [
    route(api.startConversation, ({ memberId, body }) =>
      startConversation(ctx, memberId, body.userId),
    ),
    route(api.listConversations, ({ memberId, query }) => listInbox(ctx, memberId, query.cursor)),
    route(api.getConversation, ({ memberId, params }) =>
      requireConversation(ctx, memberId, params.id),
    ),
    route(api.listMessages, ({ memberId, params, query }) =>
      listMessages(ctx, memberId, params.id, query),
    ),
    route(api.markRead, ({ memberId, params, body }) =>
      markRead(ctx, memberId, params.id, body.seq),
    ),
    route(api.countUnread, ({ memberId }) => countUnread(ctx, memberId)),
    route(api.startPremiere, ({ memberId, params }) => startPremiere(ctx, memberId, params.id)),
    route(api.endPremiere, ({ memberId, params }) => endPremiere(ctx, memberId, params.id)),
  ];
}
