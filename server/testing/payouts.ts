import { api, type Business, limits, type ResponseOf } from '@bogosa/contract';

import type { TestMember } from './members';
import type { TestOperator } from './operator';

export const CLAIM_WINDOW_MS = limits.claim.windowMs;

export const ACCOUNT = {
  bankName: '국민은행',
  accountNumber: '110-123-456789',
  holderName: '보고사',
};

export const BUSINESS: Business = {
  name: '보고 상회',
  representative: '김보고',
  registrationNo: '123-45-67891',
  mailOrderNo: '2026-서울마포-0123',
  address: '서울 마포구 양화로 45',
  phone: '+82212345678',
};

export type OpenedRun = ResponseOf<typeof api.openPayoutRun>;

export async function verifyAccount(operator: TestOperator, { id }: { id: string }): Promise<void> {
  const { revision } = await operator.call(api.revealPayoutAccount, { params: { id } });
  await operator.call(api.verifyPayoutAccount, { params: { id }, body: { revision } });
}

/** Gives the member all that a payout needs: a verified account, and a seller their business details. */
export async function makePayee(
  operator: TestOperator,
  member: TestMember,
  account = ACCOUNT,
): Promise<void> {
  const { shopName } = await member.call(api.getMe);
  if (shopName) await member.call(api.setUpSeller, { body: { shopName, business: BUSINESS } });
  await member.call(api.savePayoutAccount, { body: account });
  await verifyAccount(operator, member);
}

/** Opens a run and marks all of it paid. */
export async function payEveryone(operator: TestOperator, reference = 'KB-1'): Promise<OpenedRun> {
  const run = await operator.call(api.openPayoutRun);
  const body = { reference, openCount: run.payouts.length };
  await operator.call(api.markRunPaid, { params: { id: run.id }, body });
  return run;
}
