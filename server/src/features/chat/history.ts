import type { Message, Page } from '@bogosa/contract';
import { and, desc, eq, isNull, lt, not, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import type { Context } from '../../platform/context';
import {
  type Db,
  fixedLimit,
  PAGE_LIMIT,
  pageOf,
  prepared,
  type Placeholders,
} from '../../platform/db';
import { notFound, Refusal } from '../../platform/refusal';
import { isHiddenFrom, isShownTo, users, userSummaryColumns } from '../accounts';
import { isOnSale, products, productSummaryColumns, summarizeProduct } from '../catalog';
import { requireConversation } from './conversations';
import { conversations, messages } from './tables';

const PAST_EVERY_SEQ = 2 ** 31 - 1;

/** Neither removed by an operator nor reported by this member. */
export function isReadableBy(viewerId: string | SQLWrapper): SQL | undefined {
  return and(isNull(messages.removedAt), not(isHiddenFrom(viewerId, messages.id)));
}

/** A DM with a reported member is shown or hidden whole; a live chat leaves their messages out. */
function isShownInConversation(viewerId: string | SQLWrapper): SQL | undefined {
  return and(
    isNull(messages.removedAt),
    isShownTo(
      viewerId,
      messages.id,
      sql`case when ${conversations.kind} = 'live' then ${messages.senderId} end`,
    ),
  );
}

const selectMessages = (db: Db) =>
  db
    .select({
      id: messages.id,
      conversationId: messages.conversationId,
      kind: conversations.kind,
      seq: messages.seq,
      clientId: messages.clientId,
      senderId: messages.senderId,
      sender: userSummaryColumns,
      text: messages.text,
      product: productSummaryColumns,
      createdAt: messages.createdAt,
      removedAt: messages.removedAt,
    })
    .from(messages)
    .innerJoin(conversations, eq(conversations.id, messages.conversationId))
    .innerJoin(users, eq(users.id, messages.senderId))
    .leftJoin(products, and(eq(products.id, messages.productId), isOnSale));

type MessageRow = Awaited<ReturnType<typeof selectMessages>>[number];

function present({ removedAt: _removedAt, ...row }: MessageRow): Message {
  const product = row.product && summarizeProduct(row.product);
  return { ...row, product, createdAt: row.createdAt.toISOString() };
}

const findByIds = prepared((db, { ids }: Placeholders<{ ids: string[] }>) =>
  selectMessages(db).where(sql`${messages.id} = any(${ids}::uuid[])`),
);

export async function loadMessages(db: Db, ids: string[]): Promise<Message[]> {
  return (await findByIds(db, { ids })).map(present);
}

type Sent = Pick<Message, 'conversationId' | 'senderId' | 'clientId'>;

const findSent = prepared((db, { conversationId, senderId, clientId }: Placeholders<Sent>) =>
  selectMessages(db).where(
    and(
      eq(messages.senderId, senderId),
      eq(messages.clientId, clientId),
      eq(messages.conversationId, conversationId),
    ),
  ),
);

/** The message stored under this `clientId`, if any. Refuses if it has since been removed. */
export async function loadSent(db: Db, sent: Sent): Promise<Message[]> {
  const rows = await findSent(db, sent);
  if (!rows[0]?.removedAt) return rows.map(present);
  throw new Refusal(409, 'removed', { en: 'This message was removed', ko: '삭제된 메시지예요' });
}

const findBefore = prepared(
  (db, { viewerId, id, before }: Placeholders<{ viewerId: string; id: string; before: number }>) =>
    selectMessages(db)
      .where(
        and(
          eq(messages.conversationId, id),
          lt(messages.seq, before),
          isShownInConversation(viewerId),
        ),
      )
      .orderBy(desc(messages.seq))
      .limit(fixedLimit(PAGE_LIMIT)),
);

export async function listMessages(
  ctx: Context,
  viewerId: string,
  id: string,
  { after, cursor }: { after?: string; cursor?: string },
): Promise<Page<Message>> {
  await requireConversation(ctx, viewerId, id);
  const rows = await findBefore(ctx.db, { viewerId, id, before: Number(cursor ?? PAST_EVERY_SEQ) });
  // Cut here: with both bounds in the query, PostgreSQL expects few rows and sorts them all.
  const { items, nextCursor } = pageOf(
    rows.filter(({ seq }) => seq > Number(after ?? 0)).map(present),
  );
  return { items, nextCursor: nextCursor && String(items.at(-1)?.seq) };
}

export async function requireVisibleMessage(
  ctx: Context,
  viewerId: string,
  id: string,
  db: Db = ctx.db,
): Promise<Message> {
  const [row] = await selectMessages(db).where(
    and(eq(messages.id, id), isShownInConversation(viewerId)),
  );
  if (!row) throw notFound();
  await requireConversation(ctx, viewerId, row.conversationId, db);
  return present(row);
}
