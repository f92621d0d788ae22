import { type SQL, sql } from 'drizzle-orm';
import { bigint, customType, timestamp } from 'drizzle-orm/pg-core';

export const moment = () => timestamp({ withTimezone: true, precision: 3 });

/** Whole won, in 64 bits. */
export const won = () => bigint({ mode: 'number' });

/** Rises with each row, so that a list can run from the latest back. */
export const entryNumber = () => bigint({ mode: 'number' }).generatedByDefaultAsIdentity();

export const THIS_TRANSACTION: SQL = sql`pg_current_xact_id()`;

/**
 * The transaction that last changed a row. Unlike a time or a sequence it tells a reader exactly
 * which changes its last look missed, whatever order they committed in.
 */
export const changeMark = () =>
  customType<{ data: string }>({ dataType: () => 'xid8' })()
    .notNull()
    .default(THIS_TRANSACTION);
