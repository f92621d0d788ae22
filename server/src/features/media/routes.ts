import { api } from '@bogosa/contract';

import type { Context } from '../../platform/context';
import { route, type Route } from '../../platform/http/route';
import { setAvatarUrl } from '../accounts';
import { claimAvatar, imageUrl } from './claim';
import { multipartReceiver, sendStored } from './transfer';
import { acceptUpload, findUpload } from './uploads';

export function mediaRoutes(ctx: Context): Route[] {
  return [
    route(api.uploadMedia, ({ memberId, request, response }) =>
      acceptUpload(ctx, memberId, multipartReceiver(request, response)),
    ),
    route(api.getMedia, async ({ params, query, response }) =>
      sendStored(response, await findUpload(ctx, params.id, query.signature)),
    ),
    route(api.setAvatar, ({ memberId, body: { imageId } }) =>
      ctx.transaction(async (tx) => {
        const ids = imageId ? [imageId] : [];
        // First, since the member's row makes two changes at once take turns.
        const user = await setAvatarUrl(tx, memberId, imageId && imageUrl(imageId));
        await claimAvatar(tx, { ownerId: memberId, ids, now: ctx.clock.now() });
        return user;
      }),
    ),
  ];
}
