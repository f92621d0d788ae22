import type { ReportStatus, ReportTarget } from '@bogosa/contract';
import { index, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';

import { moment } from '../../platform/db';
import { member } from '../accounts/tables';

export const reports = pgTable(
  'reports',
  {
    id: uuid().primaryKey(),
    reporterId: member(),
    targetType: text().$type<ReportTarget>().notNull(),
    targetId: uuid().notNull(),
    reason: text().notNull(),
    status: text().$type<ReportStatus>().notNull().default('open'),
    createdAt: moment().notNull(),
  },
  (table) => [
    unique().on(table.reporterId, table.targetId),
    index().on(table.status, table.id),
    index().on(table.targetId),
  ],
);
