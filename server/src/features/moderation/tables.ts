import type { ReportStatus, ReportTarget } from '@bogosa/contract';
import { index, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';

import { moment } from '../../platform/db';
import { member } from '../accounts/tables';
import { videos } from '../videos/tables';

export const reports = pgTable(
  'reports',
  {
    id: uuid().primaryKey(),
    reporterId: member(),
    targetType: text().$type<ReportTarget>().notNull(),
    targetId: uuid().notNull(),
    /** The member who was reported, or whose video, comment or message was. */
    authorId: uuid(),
    reason: text().notNull(),
    status: text().$type<ReportStatus>().notNull().default('open'),
    createdAt: moment().notNull(),
  },
  (table) => [
    unique().on(table.reporterId, table.targetId),
    index().on(table.status, table.id),
    index().on(table.targetId),
    index().on(table.authorId, table.id),
  ],
);

/** Tells a creator that an operator removed their video, until they dismiss it. */
export const removalNotices = pgTable(
  'removal_notices',
  {
    videoId: uuid()
      .primaryKey()
      .references(() => videos.id),
    creatorId: member(),
    reason: text(),
  },
  (table) => [index().on(table.creatorId)],
);
