import { api, type QueryOf } from '@bogosa/contract';

import type { Context } from '../../platform/context';
import { PAGE_LIMIT, pageOf } from '../../platform/db';
import { languageOf } from '../../platform/http/failures';
import { route, type Route } from '../../platform/http/route';
import { readBalance } from '../ledger';
import { type MonthOf, readLines, readMonth, seoulMonth } from './month';
import { sendMonthCsv } from './month-csv';
import { readOutlook } from './outlook';
import { readTakings } from './takings';

export function statementRoutes(ctx: Context): Route[] {
  const { db, clock } = ctx;
  const monthOf = (memberId: string, { role, month }: QueryOf<typeof api.getMonth>): MonthOf => ({
    memberId,
    role,
    month: month ?? seoulMonth(clock.now()),
  });
  return [
    route(api.getSellerBalance, async ({ memberId }) => {
      const { version, ...balance } = await readBalance(db, memberId, 'seller');
      return balance;
    }),
    route(api.getOutlook, ({ memberId, query }) => readOutlook(ctx, memberId, query.role)),
    route(api.getMonth, ({ memberId, query }) =>
      readMonth(db, monthOf(memberId, query), clock.now()),
    ),
    route(api.listMonthLines, async ({ memberId, query }) => {
      const reading = { first: 'newest', cursor: query.cursor, limit: PAGE_LIMIT } as const;
      return pageOf(await readLines(db, monthOf(memberId, query), reading));
    }),
    route(api.exportMonth, ({ memberId, query, request, response }) =>
      sendMonthCsv(ctx, monthOf(memberId, query), languageOf(request), response),
    ),
    route(api.getTakings, ({ query }) => readTakings(ctx, query.day)),
  ];
}
