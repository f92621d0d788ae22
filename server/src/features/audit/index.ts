import { sql } from 'drizzle-orm';

import type { Db } from '../../platform/db';
import { type Difference, differencesIn } from './check';
import { ledgerChecks } from './ledger-checks';
import { orderChecks, refundChecks, stockChecks, testPaymentChecks } from './order-checks';

export { describeDifference } from './check';

const CHECKS = [stockChecks, orderChecks, refundChecks, testPaymentChecks, ledgerChecks].flat();

/**
 * Recomputes the books from their base rows. It is one statement, and so reads one snapshot and
 * takes no row lock: it is right on a shop that is trading.
 */
export async function runAudit(db: Db): Promise<Difference[]> {
  const everyCheck = sql.join(CHECKS.map(differencesIn), sql` union all `);
  const { rows } = await db.execute<Difference & Record<string, unknown>>(
    sql`${everyCheck} order by "check", id`,
  );
  return rows;
}
