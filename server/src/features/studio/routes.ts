import { api, type StudioPeriod } from '@bogosa/contract';

import type { Context } from '../../platform/context';
import { PAGE_LIMIT, pageOf } from '../../platform/db';
import { languageOf } from '../../platform/http/failures';
import { route, type Route } from '../../platform/http/route';
import { listDeadTags } from './dead-tags';
import { readFunnel } from './funnel';
import { readStudio } from './overview';
import { type Period, periodUpTo } from './period';
import { readStatement } from './statement';
import { sendStatementCsv } from './statement-csv';
import { readTimeline } from './timeline';
import { listStudioVideos } from './video-list';

export function studioRoutes(ctx: Context): Route[] {
  const periodOf = ({ days }: { days?: StudioPeriod }): Period => periodUpTo(ctx.clock.now(), days);
  return [
    route(api.getStudio, ({ memberId, query }) => readStudio(ctx, memberId, periodOf(query))),
    route(api.listStudioVideos, ({ memberId, query }) =>
      listStudioVideos(ctx, memberId, periodOf(query), query),
    ),
    route(api.listDeadTags, ({ memberId, query }) =>
      listDeadTags(ctx, memberId, periodOf({}), query.cursor),
    ),
    route(api.getFunnel, ({ memberId, params, query }) =>
      readFunnel(ctx, memberId, params.id, periodOf(query)),
    ),
    route(api.getTimeline, ({ memberId, params }) => readTimeline(ctx.db, memberId, params.id)),
    route(api.listEarnings, async ({ memberId, query }) =>
      pageOf(await readStatement(ctx.db, memberId, query, PAGE_LIMIT)),
    ),
    route(api.exportEarnings, ({ memberId, query, request, response }) => {
      const wanted = { creatorId: memberId, status: query.status, language: languageOf(request) };
      return sendStatementCsv(ctx, wanted, response);
    }),
  ];
}
