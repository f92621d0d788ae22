import { api } from '@bogosa/contract';

import type { Context } from '../../platform/context';
import { route, type Route } from '../../platform/http/route';
import { setAvatar } from './avatars';
import { multipartReceiver } from './transfer';
import { acceptUpload, findUpload } from './uploads';

export function mediaRoutes(ctx: Context): Route[] {
  return [
    route(api.uploadMedia, ({ memberId, request, response }) =>
      acceptUpload(ctx, memberId, multipartReceiver(request, response)),
    ),
    route(api.getMedia, async ({ params, query, response }) =>
      ctx.store.send(response, await findUpload(ctx, params.id, query.signature)),
    ),
    route(api.setAvatar, ({ memberId, body }) => setAvatar(ctx, memberId, body.imageId)),
  ];
}
