import * as yup from 'yup';

import { userSummarySchema } from './accounts';
import { endpoint, page, pageQuery } from './endpoint';
import { choice, integer, shown } from './fields';
import { balanceSchema } from './ledger';
import { PAYOUT_OBSTACLES, payoutAccountSchema } from './payouts';

/** `owed`: settled money waits for a payout, or is owed back. `unverified`: the account waits for a check. */
export const PAYEE_FILTERS = ['owed', 'unverified', 'all'] as const;
export type PayeeFilter = (typeof PAYEE_FILTERS)[number];

const payeeSchema = userSummarySchema.shape({
  /** Settled and not paid out, in both roles. */
  owedKrw: shown.integer,
  paidOutKrw: shown.integer,
  creator: balanceSchema,
  seller: balanceSchema,
  obstacle: choice(PAYOUT_OBSTACLES).nullable().defined(),
  account: payoutAccountSchema.nullable(),
});
export type Payee = yup.InferType<typeof payeeSchema>;

const fullAccountSchema = payoutAccountSchema.shape({
  accountNumber: shown.text,
  revision: shown.integer,
});
export type FullAccount = yup.InferType<typeof fullAccountSchema>;

export const payeeCalls = {
  listPayees: endpoint({
    summary: 'List creators and sellers with what each is owed',
    method: 'get',
    path: '/admin/api/creators',
    access: 'operator',
    query: pageQuery.shape({ filter: choice(PAYEE_FILTERS).required() }),
    response: page(payeeSchema),
  }),
  revealPayoutAccount: endpoint({
    summary: "Read a member's full account number, which is logged",
    method: 'get',
    path: '/admin/api/creators/:id/payout-account',
    access: 'operator',
    response: fullAccountSchema,
  }),
  verifyPayoutAccount: endpoint({
    summary: 'Verify the revision of an account that you read. 409 `account_changed` after an edit',
    method: 'post',
    path: '/admin/api/creators/:id/payout-account/verify',
    access: 'operator',
    body: yup.object({ revision: integer(1, 2 ** 31 - 1).required() }),
    response: payoutAccountSchema,
  }),
};
