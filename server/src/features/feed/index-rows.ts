import { type SQL, sql } from 'drizzle-orm';

import { type Db, onlyRow, preparedSql, unforeseen } from '../../platform/db';
import { audience } from '../videos';
import type { IndexRow } from './video-index';

/** What the database looked like at one moment. */
export interface Bookmark {
  snapshot: string;
  /** Snapshots can be compared only within one run of the database. */
  run: string;
}

export type Changes = Bookmark & { ordinals: number[] };

const BOOKMARK = sql`pg_current_snapshot()::text as snapshot, pg_postmaster_start_time()::text as run`;

const selectAll = preparedSql<object, Changes>(
  () =>
    sql`select ${BOOKMARK}, to_json(array(select slot from video_stats order by slot)) as ordinals`,
);

const selectChanged = preparedSql<{ snapshot: string }, Changes>(({ snapshot }) => {
  const last = unforeseen(sql`${snapshot}::text::pg_snapshot`);
  const isUnseen = (mark: SQL): SQL => sql`
    ${mark} >= pg_snapshot_xmin(${last}) and ${mark} < pg_snapshot_xmax(pg_current_snapshot())
    and not pg_visible_in_snapshot(${mark}, ${last})`;
  return sql`
    select ${BOOKMARK}, to_json(array(
      select slot from video_stats where ${isUnseen(sql`changed_in`)}
      union all
      select unnest(array(
        select slot from product_tags join video_stats using (video_id) where product_id = products.id))
      from products where ${isUnseen(sql`products.changed_in`)}
    )) as ordinals`;
});

/** The ordinals whose rank may have changed since the bookmark; with no usable one, all of them. */
export async function readChanges(db: Db, since: Bookmark | undefined): Promise<Changes> {
  const changes = since && onlyRow(await selectChanged(db, since));
  return changes && changes.run === since.run ? changes : onlyRow(await selectAll(db, {}));
}

export const readIndexRows = preparedSql<{ ordinals: number[] }, IndexRow>(
  ({ ordinals }) => sql`
    select slot as ordinal, videos.id, creator_id as "creatorId", views, reactions,
      ${audience} as audience,
      (extract(epoch from coalesce(published_at, videos.created_at)) * 1000)::bigint as "publishedAtMs",
      (
        select coalesce(bit_or(1::bigint << (item_id - 1)), 0)
        from product_tags
        join products on products.id = product_id and hidden_by is null
        cross join unnest(preference_item_ids) item_id
        where product_tags.video_id = videos.id
      ) as "itemMask"
    from video_stats join videos on videos.id = video_id
    where slot = any(${unforeseen(sql`${ordinals}::int[]`)}::int[])`,
);

export const readOrdinal = preparedSql<{ videoId: string }, { ordinal: number }>(
  ({ videoId }) => sql`select slot as ordinal from video_stats where video_id = ${videoId}`,
);
