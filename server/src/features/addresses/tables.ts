import type { Address } from '@bogosa/contract';
import { sql } from 'drizzle-orm';
import { boolean, index, jsonb, pgTable, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { member } from '../accounts/tables';

/** An order keeps a copy of its own, which nothing here changes. */
export const savedAddresses = pgTable(
  'saved_addresses',
  {
    id: uuid().primaryKey(),
    memberId: member(),
    address: jsonb().$type<Address>().notNull(),
    /** The member made it their default. While none is, the oldest is the default. */
    isChosen: boolean().notNull().default(false),
  },
  (table) => [
    index().on(table.memberId),
    uniqueIndex('one_chosen_address')
      .on(table.memberId)
      .where(sql`is_chosen`),
  ],
);
