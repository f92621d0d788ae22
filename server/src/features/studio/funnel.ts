import type { Funnel, FunnelProduct } from '@bogosa/contract';
import { sql } from 'drizzle-orm';

import type { Context } from '../../platform/context';
import { preparedSql } from '../../platform/db';
import { chipDays } from '../activity';
import { products, productSummaryJson, type ProductSummaryRow, summarizeProduct } from '../catalog';
import { videoSaleDays } from '../ledger';
import { productTags, videoNotFound } from '../videos';
import { countPeople } from './people';
import { type Period, salesSums, total, within } from './period';
import { loadStudioVideos } from './video-figures';

type ProductRow = Omit<FunnelProduct, 'product'> & { product: ProductSummaryRow };

const findProducts = preparedSql<Period & { videoId: string }, ProductRow>(
  (given) => sql`
    with parts (product_id, position, product_clicks, orders, sales_krw, earned_krw) as (
      select product_id, position, 0, 0, 0::bigint, 0::bigint
      from ${productTags} where video_id = ${given.videoId}
      union all
      select product_id, null, product_clicks, 0, 0, 0
      from ${chipDays} where video_id = ${given.videoId} and ${within(given)}
      union all
      select product_id, null, 0, orders, sales_krw, earned_krw
      from ${videoSaleDays} where video_id = ${given.videoId} and ${within(given)}
    )
    select ${productSummaryJson} as product, min(position) is not null as "isTagged",
      ${total('product_clicks')} as "productClicks", ${salesSums}
    from parts join ${products} on ${products.id} = product_id
    group by ${products.id} order by min(position), ${products.id}`,
);

export async function readFunnel(
  ctx: Context,
  creatorId: string,
  videoId: string,
  period: Period,
): Promise<Funnel> {
  const [video] = await loadStudioVideos(ctx, creatorId, period, [videoId]);
  if (!video) throw videoNotFound();
  const rows = await findProducts(ctx.db, { videoId, ...period });
  return {
    ...video,
    people: await countPeople(ctx.db, creatorId, videoId, period),
    byProduct: rows.map((row) => ({ ...row, product: summarizeProduct(row.product) })),
  };
}
