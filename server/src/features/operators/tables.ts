import type { OperatorAction } from '@bogosa/contract';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { moment } from '../../platform/db';

export const operators = pgTable('operators', {
  id: uuid().primaryKey(),
  name: text().notNull().unique(),
  /** Null once the operator is removed. The row stays, for the action log. */
  passwordHash: text(),
  createdAt: moment().notNull(),
});

export const operatorSessions = pgTable(
  'operator_sessions',
  {
    id: uuid().primaryKey(),
    operatorId: uuid()
      .notNull()
      .references(() => operators.id),
    expiresAt: moment().notNull(),
  },
  (table) => [index().on(table.operatorId)],
);

export const operatorActions = pgTable('operator_actions', {
  id: uuid().primaryKey(),
  operatorId: uuid()
    .notNull()
    .references(() => operators.id),
  action: text().$type<OperatorAction>().notNull(),
  targetId: text(),
  /** The author of a comment or message that was removed, since nothing else is left of it. */
  authorId: uuid(),
  at: moment().notNull(),
});
