import { eq, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import { suspensions } from './tables';

export function isSuspended(memberId: string | SQLWrapper): SQL<boolean> {
  return sql`exists (${sql`select from ${suspensions} where ${eq(suspensions.memberId, memberId)}`})`;
}
