import {
  bigint,
  customType,
  index,
  jsonb,
  pgTable,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';

import { moment } from './db';

export const allowances = pgTable(
  'allowances',
  {
    key: text().primaryKey(),
    /** When it was used within its window, in epoch milliseconds, oldest first. */
    usedAt: bigint({ mode: 'number' }).array().notNull(),
    expiresAt: moment().notNull(),
  },
  (table) => [index().on(table.expiresAt)],
);

/** What each recent Idempotency-Key made. */
export const requestKeys = pgTable(
  'request_keys',
  { digest: text().primaryKey(), createdId: uuid().notNull(), expiresAt: moment().notNull() },
  (table) => [index().on(table.expiresAt)],
);

/** Changes to rows that were busy, for a moment, until `hotRows` adds them. */
export const waitingChanges = pgTable(
  'waiting_changes',
  { kind: text().notNull(), targetId: uuid().notNull(), change: jsonb().notNull() },
  (table) => [index().on(table.kind, table.targetId)],
);

/** Where the Socket.IO adapter puts a message that is too large for NOTIFY. */
export const socketAttachments = pgTable('socket_io_attachments', {
  id: bigint({ mode: 'number' }).primaryKey().generatedByDefaultAsIdentity(),
  createdAt: timestamp({ withTimezone: true }).defaultNow(),
  payload: customType<{ data: Buffer }>({ dataType: () => 'bytea' })(),
});

/** Facts about the installation itself, such as that it holds the demo shop. */
export const installation = pgTable('installation', {
  key: text().primaryKey(),
  value: text().notNull(),
});
