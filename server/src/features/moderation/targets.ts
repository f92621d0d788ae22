import { limits, type ReportedContent, type ReportTarget } from '@bogosa/contract';
import { and, eq, inArray, isNull, type SQL, sql } from 'drizzle-orm';

import type { Context } from '../../platform/context';
import type { Tx } from '../../platform/db';
import { isSuspended, requireMember, users, userSummaryColumns } from '../accounts';
import { products, productSummaryJson, type ProductSummaryRow, summarizeProduct } from '../catalog';
import { messages, requireVisibleMessage } from '../chat';
import { comments, requireVisibleComment } from '../comments';
import { operatorVideoUrls, productTags, requireVisibleVideo, videos } from '../videos';

type Content = ReportedContent & { id: string };

/** One kind of thing that can be reported. */
interface Target {
  /** Who made it. Refuses with 404 unless the viewer can see it. */
  authorSeenBy(ctx: Context, tx: Tx, viewerId: string, id: string): Promise<string | null>;
  /** As they are now: a report keeps no copy, so what its author erases is gone. */
  contents(ctx: Context, ids: string[]): Promise<Content[]>;
}

const authorColumns = { author: userSummaryColumns, isAuthorSuspended: isSuspended(users.id) };

const TEXT_ONLY = { isRemoved: false, video: null, products: [] };

function productsWhere(condition: SQL): SQL<ProductSummaryRow[]> {
  return sql`to_json(array(select ${productSummaryJson} from ${products} where ${condition}
    order by ${products.id} desc limit ${limits.video.tags}))`;
}

const video: Target = {
  authorSeenBy: async (_ctx, tx, viewerId, id) =>
    (await requireVisibleVideo(tx, viewerId, id)).creatorId,
  async contents(ctx, ids) {
    const tagged = productsWhere(
      sql`${products.id} in (select product_id from ${productTags} where video_id = ${videos.id})`,
    );
    const rows = await ctx.db
      .select({
        id: videos.id,
        ...authorColumns,
        text: videos.caption,
        status: videos.status,
        tagged,
      })
      .from(videos)
      .innerJoin(users, eq(users.id, videos.creatorId))
      .where(inArray(videos.id, ids));
    return rows.map(({ status, tagged, ...row }) => ({
      ...row,
      isRemoved: status === 'removed',
      video: status === 'published' ? operatorVideoUrls(ctx, row.id) : null,
      products: tagged.map(summarizeProduct),
    }));
  },
};

const comment: Target = {
  authorSeenBy: async (_ctx, tx, viewerId, id) =>
    (await requireVisibleComment(tx, viewerId, id)).authorId,
  async contents({ db }, ids) {
    const rows = await db
      .select({ id: comments.id, ...authorColumns, text: comments.text })
      .from(comments)
      .innerJoin(users, eq(users.id, comments.authorId))
      .where(inArray(comments.id, ids));
    return rows.map((row) => ({ ...TEXT_ONLY, ...row }));
  },
};

const message: Target = {
  authorSeenBy: async (ctx, tx, viewerId, id) =>
    (await requireVisibleMessage(ctx, viewerId, id, tx)).senderId,
  async contents({ db }, ids) {
    const rows = await db
      .select({ id: messages.id, ...authorColumns, text: messages.text })
      .from(messages)
      .innerJoin(users, eq(users.id, messages.senderId))
      .where(and(inArray(messages.id, ids), isNull(messages.removedAt)));
    return rows.map((row) => ({ ...TEXT_ONLY, ...row }));
  },
};

const user: Target = {
  authorSeenBy: async (_ctx, tx, _viewerId, id) => (await requireMember(tx, id)).id,
  async contents({ db }, ids) {
    // Nested, because Drizzle drops the table names from the outermost columns of a one-table select.
    const sold = sql<ProductSummaryRow[]>`${productsWhere(eq(products.sellerId, users.id))}`;
    const rows = await db
      .select({ id: users.id, ...authorColumns, text: users.bio, sold })
      .from(users)
      .where(and(inArray(users.id, ids), isNull(users.deletedAt)));
    return rows.map(({ sold, ...row }) => ({
      ...TEXT_ONLY,
      ...row,
      products: sold.map(summarizeProduct),
    }));
  },
};

export const TARGETS: Record<ReportTarget, Target> = { video, comment, message, user };

/** What each target says now, by its id, in one query for each kind. */
export async function loadContents(
  ctx: Context,
  targets: { targetType: ReportTarget; targetId: string }[],
): Promise<Map<string, ReportedContent>> {
  const found = await Promise.all(
    Object.entries(TARGETS).map(([type, target]) => {
      const ids = targets.filter((each) => each.targetType === type).map((each) => each.targetId);
      return ids.length > 0 ? target.contents(ctx, ids) : [];
    }),
  );
  return new Map(found.flat().map(({ id, ...content }) => [id, content]));
}
