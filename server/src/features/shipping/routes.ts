import { api, limits } from '@bogosa/contract';

import { seoulDay } from '../../platform/clock';
import type { Context } from '../../platform/context';
import { languageOf } from '../../platform/http/failures';
import { rawBodyReader } from '../../platform/http/raw-body';
import { route, type Route } from '../../platform/http/route';
import { sendSpreadsheet } from '../../platform/spreadsheet';
import { sheetToShip } from './exporting';
import { previewShipping, shipParcels } from './importing';
import { readShippingRows } from './sheet-rows';
import { readWorkload } from './workload';

const readFile = rawBodyReader(limits.shippingSheet.fileBytes);

export function shippingRoutes(ctx: Context): Route[] {
  return [
    route(api.getWorkload, ({ memberId }) => readWorkload(ctx.db, memberId)),
    route(api.exportToShip, async ({ memberId, request, response }) =>
      sendSpreadsheet(response, {
        fileName: `to-ship-${seoulDay(ctx.clock.now())}.xlsx`,
        ...(await sheetToShip(ctx.db, memberId, languageOf(request))),
      }),
    ),
    route(api.previewShipping, async ({ memberId, query, request, response }) => {
      const rows = await readShippingRows(await readFile(request, response), query.carrier);
      return previewShipping(ctx.db, memberId, rows, languageOf(request));
    }),
    route(api.shipOrders, async ({ memberId, body, request }) => ({
      refused: await shipParcels(ctx, memberId, body.parcels, languageOf(request)),
    })),
  ];
}
