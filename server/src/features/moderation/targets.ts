import { limits, type ReportedContent, type ReportTarget } from '@bogosa/contract';
import { and, desc, eq, inArray, isNull, type SQL } from 'drizzle-orm';

import type { Context } from '../../platform/context';
import type { Db, Tx } from '../../platform/db';
import { requireMember, users, userSummaryColumns } from '../accounts';
import { products, productSummaryColumns, summarizeProduct } from '../catalog';
import { messages, requireVisibleMessage } from '../chat';
import { comments, requireVisibleComment } from '../comments';
import { operatorVideoUrls, productTags, requireVisibleVideo, videos } from '../videos';

/** One kind of thing that can be reported. */
interface Target {
  /** Who made it. Refuses with 404 unless the viewer can see it. */
  authorSeenBy(ctx: Context, tx: Tx, viewerId: string, id: string): Promise<string | null>;
  /** As it is now: a report keeps no copy, so what its author erases is gone. */
  content(ctx: Context, id: string): Promise<ReportedContent | undefined>;
}

const TEXT_ONLY = { isRemoved: false, video: null, products: [] };

async function productsWhere(db: Db, condition: SQL): Promise<ReportedContent['products']> {
  const rows = await db
    .select(productSummaryColumns)
    .from(products)
    .where(condition)
    .orderBy(desc(products.id))
    .limit(limits.video.tags);
  return rows.map(summarizeProduct);
}

const video: Target = {
  authorSeenBy: async (_ctx, tx, viewerId, id) =>
    (await requireVisibleVideo(tx, viewerId, id)).creatorId,
  async content(ctx, id) {
    const [row] = await ctx.db
      .select({ author: userSummaryColumns, text: videos.caption, status: videos.status })
      .from(videos)
      .innerJoin(users, eq(users.id, videos.creatorId))
      .where(eq(videos.id, id));
    const tagged = ctx.db
      .select({ id: productTags.productId })
      .from(productTags)
      .where(eq(productTags.videoId, id));
    return (
      row && {
        author: row.author,
        text: row.text,
        isRemoved: row.status === 'removed',
        video: row.status === 'published' ? operatorVideoUrls(ctx, id) : null,
        products: await productsWhere(ctx.db, inArray(products.id, tagged)),
      }
    );
  },
};

const comment: Target = {
  authorSeenBy: async (_ctx, tx, viewerId, id) =>
    (await requireVisibleComment(tx, viewerId, id)).authorId,
  async content({ db }, id) {
    const [row] = await db
      .select({ author: userSummaryColumns, text: comments.text })
      .from(comments)
      .innerJoin(users, eq(users.id, comments.authorId))
      .where(eq(comments.id, id));
    return row && { ...TEXT_ONLY, ...row };
  },
};

const message: Target = {
  authorSeenBy: async (ctx, tx, viewerId, id) =>
    (await requireVisibleMessage(ctx, viewerId, id, tx)).senderId,
  async content({ db }, id) {
    const [row] = await db
      .select({ author: userSummaryColumns, text: messages.text })
      .from(messages)
      .innerJoin(users, eq(users.id, messages.senderId))
      .where(eq(messages.id, id));
    return row && { ...TEXT_ONLY, ...row };
  },
};

const user: Target = {
  authorSeenBy: async (_ctx, tx, _viewerId, id) => (await requireMember(tx, id)).id,
  async content({ db }, id) {
    const [row] = await db
      .select({ author: userSummaryColumns, text: users.bio })
      .from(users)
      .where(and(eq(users.id, id), isNull(users.deletedAt)));
    return (
      row && { ...TEXT_ONLY, ...row, products: await productsWhere(db, eq(products.sellerId, id)) }
    );
  },
};

export const TARGETS: Record<ReportTarget, Target> = { video, comment, message, user };
