import { api } from '@bogosa/contract';

import type { Context } from '../../platform/context';
import { languageOf } from '../../platform/http/failures';
import { route, type Route } from '../../platform/http/route';
import { requireMayPost } from '../accounts';
import { asOperator } from '../operators';
import { listMemberVideos, listProductVideos, readVideo } from './cards';
import { findVideoPart } from './files';
import { removeOwnVideo, updateVideo } from './lifecycle';
import { createVideo, findEarlierTry, retryOwnRender, retryRender } from './publishing';
import { listFailedRenders } from './render/failed';
import { recordShare } from './sharing';
import { listPresets, listRecipes } from './templates';
import { draftSubtitles } from './transcribers/drafting';
import type { Transcriber } from './transcribers/transcriber';
import { videoNotFound } from './visibility';

export function videoRoutes(ctx: Context, transcriber: Transcriber): Route[] {
  return [
    route(api.createVideo, async ({ memberId, body, idempotencyKey }) => {
      await requireMayPost(ctx.db, memberId, { caption: body.caption });
      return readVideo(ctx, memberId, await createVideo(ctx, memberId, body, idempotencyKey));
    }),
    route(api.getSentVideo, async ({ memberId, query }) => {
      const render = await ctx.transaction((tx) => findEarlierTry(tx, memberId, query.key));
      if (!render) throw videoNotFound();
      const { videoId, edit, coverMs } = render;
      return { video: await readVideo(ctx, memberId, videoId), edit, coverMs };
    }),
    route(api.getVideo, ({ memberId, params }) => readVideo(ctx, memberId, params.id)),
    route(api.updateVideo, async ({ memberId, params, body }) => {
      await requireMayPost(ctx.db, memberId, { caption: body.caption });
      await updateVideo(ctx, memberId, params.id, body);
      return readVideo(ctx, memberId, params.id);
    }),
    route(api.retryVideo, async ({ memberId, params, body }) => {
      await requireMayPost(ctx.db, memberId);
      await retryOwnRender(ctx, memberId, params.id, body);
      return readVideo(ctx, memberId, params.id);
    }),
    route(api.removeVideo, ({ memberId, params }) => removeOwnVideo(ctx, memberId, params.id)),
    route(api.shareVideo, ({ memberId, params }) => recordShare(ctx, memberId, params.id)),
    route(api.getVideoFile, async ({ params, query, response }) =>
      ctx.store.send(response, await findVideoPart(ctx, params.id, 'video', query.signature)),
    ),
    route(api.getSmallVideoFile, async ({ params, query, response }) =>
      ctx.store.send(response, await findVideoPart(ctx, params.id, 'small', query.signature)),
    ),
    route(api.getVideoCover, async ({ params, query, response }) =>
      ctx.store.send(response, await findVideoPart(ctx, params.id, 'cover', query.signature)),
    ),
    route(api.listMemberVideos, ({ memberId, params, query }) =>
      listMemberVideos(ctx, memberId, params.id, query.cursor),
    ),
    route(api.listProductVideos, ({ memberId, params, query }) =>
      listProductVideos(ctx, memberId, params.id, query.cursor),
    ),
    route(api.listPresets, () => listPresets(ctx.db)),
    route(api.listRecipes, () => listRecipes(ctx.db)),
    route(api.draftSubtitles, async ({ memberId, body, request, response }) => {
      const abandoned = new AbortController();
      response.once('close', () => abandoned.abort());
      const subtitles = await draftSubtitles(ctx, transcriber, {
        creatorId: memberId,
        edit: body.edit,
        language: body.language ?? languageOf(request),
        signal: abandoned.signal,
      });
      return { subtitles };
    }),

    route(api.listFailedRenders, ({ query }) => listFailedRenders(ctx.db, query.cursor)),
    route(api.retryRender, ({ operatorId, params: { id } }) =>
      asOperator(ctx, { operatorId, action: 'retry_render', target: id }, (tx) =>
        retryRender(ctx, tx, id),
      ),
    ),
  ];
}
