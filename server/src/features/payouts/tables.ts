import type { PaydayInterval, PayoutStatus } from '@bogosa/contract';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  index,
  integer,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { moment, won } from '../../platform/db';
import { member } from '../accounts/tables';

export const payoutAccounts = pgTable('payout_accounts', {
  /** The member, who may be a seller. The API's PayoutAccount names them so. */
  creatorId: member().primaryKey(),
  bankName: text().notNull(),
  holderName: text().notNull(),
  accountMasked: text().notNull(),
  /** The full number, encrypted. */
  accountSealed: text().notNull(),
  verified: boolean().notNull(),
  /** Rises with every edit, so that an operator verifies only what they looked at. */
  revision: integer().notNull().default(1),
  updatedAt: moment().notNull(),
});

export const payoutRuns = pgTable('payout_runs', {
  id: uuid().primaryKey(),
  operatorId: uuid().notNull(),
  createdAt: moment().notNull(),
  downloadedBy: uuid(),
  downloadedAt: moment(),
});

/** A trigger freezes the amounts, and lets each leave `open` only once. */
export const payouts = pgTable(
  'payouts',
  {
    id: uuid().primaryKey(),
    memberId: member(),
    /** Null for a transfer that was made without a run. */
    runId: uuid().references(() => payoutRuns.id),
    amountKrw: won().notNull(),
    creatorKrw: won().notNull(),
    sellerKrw: won().notNull(),
    earningCount: integer().notNull(),
    /** The account as it was verified. It is emptied when the member deletes theirs. */
    bankName: text().notNull(),
    holderName: text().notNull(),
    accountMasked: text().notNull(),
    /** Kept only while the payout is open. */
    accountSealed: text(),
    status: text().$type<PayoutStatus>().notNull(),
    reference: text(),
    note: text(),
    /** Who opened it, and then who ended it. */
    operatorId: uuid().notNull(),
    idempotencyKey: text(),
    createdAt: moment().notNull(),
    endedAt: moment(),
  },
  (table) => [
    index().on(table.memberId, table.id),
    index().on(table.runId, table.id),
    index().on(table.reference),
    uniqueIndex('payout_key')
      .on(table.memberId, table.idempotencyKey)
      .where(sql`idempotency_key is not null`),
    check('payout_is_positive', sql`${table.amountKrw} > 0`),
    check('payout_adds_up', sql`${table.amountKrw} = ${table.creatorKrw} + ${table.sellerKrw}`),
  ],
);

/** At most one row: when the operator means to pay. */
export const paydays = pgTable(
  'paydays',
  {
    id: boolean().primaryKey().default(true),
    firstDay: date().notNull(),
    every: text().$type<PaydayInterval>().notNull(),
  },
  (table) => [check('one_schedule', sql`${table.id}`)],
);
