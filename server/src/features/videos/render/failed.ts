import type { FailedRender, Page } from '@bogosa/contract';
import { and, desc, eq } from 'drizzle-orm';

import { type Db, olderThan, PAGE_LIMIT, pageOf } from '../../../platform/db';
import { users } from '../../accounts';
import { videos } from '../tables';

export async function listFailedRenders(db: Db, cursor?: string): Promise<Page<FailedRender>> {
  const { id, caption, failure, createdAt } = videos;
  const rows = await db
    .select({ id, caption, failure, createdAt, creatorHandle: users.handle })
    .from(videos)
    .innerJoin(users, eq(users.id, videos.creatorId))
    .where(and(eq(videos.status, 'failed'), olderThan(id, cursor)))
    .orderBy(desc(id))
    .limit(PAGE_LIMIT);
  return pageOf(rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() })));
}
