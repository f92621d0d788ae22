import { MINUTE_MS } from '@bogosa/contract';

import { forgetSpentAllowances } from './allowance';
import type { Context } from './context';
import { vacuumWhereNeeded } from './db/vacuum';
import { forgetRequestKeys } from './request-keys';
import type { Sweep } from './sweeps';

export function housekeeping({ database, db, clock }: Context): Sweep[] {
  return [
    { name: 'allowances', run: () => forgetSpentAllowances(db, clock.now()) },
    { name: 'request keys', run: () => forgetRequestKeys(db, clock.now()) },
    ...(database.pool ? [] : [{ name: 'vacuum', run: () => vacuumWhereNeeded(db) }]),
  ].map((sweep) => ({ ...sweep, everyMs: MINUTE_MS }));
}
