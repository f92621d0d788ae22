import { api } from '@bogosa/contract';

import { seoulDay } from '../../server/src/platform/clock';
import { makePayee, payEveryone, type TestOperator } from '../../server/testing';
import { type Cast, first } from './cast';

/** The creator has a failed payout and a paid one, and the seller one that is still open. */
export async function stagePayouts(operator: TestOperator, cast: Cast): Promise<void> {
  await makePayee(operator, cast.creator);
  const { id } = first({ items: (await operator.call(api.openPayoutRun)).payouts });
  const body = { note: "The bank could not match the holder's name" };
  await operator.call(api.markPayoutFailed, { params: { id }, body });
  await payEveryone(operator, 'KB-0001');
  await makePayee(operator, cast.seller);
  await operator.call(api.openPayoutRun);
  await operator.call(api.setPayday, { body: { firstDay: seoulDay(new Date()), every: 'week' } });
}
