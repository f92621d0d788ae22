import * as yup from 'yup';

import { userSummarySchema } from './accounts';
import { endpoint, page, pageQuery } from './endpoint';
import { choice, integer, shown, text } from './fields';
import { limits } from './limits';
import { payoutAccountSchema, payoutSchema } from './payouts';

/** `owed`: settled earnings wait for a payout. `unverified`: the account waits for a check. */
export const PAYEE_FILTERS = ['owed', 'unverified', 'all'] as const;
export type PayeeFilter = (typeof PAYEE_FILTERS)[number];

const payeeSchema = userSummarySchema.shape({
  owedKrw: shown.integer,
  paidOutKrw: shown.integer,
  account: payoutAccountSchema.nullable(),
});
export type Payee = yup.InferType<typeof payeeSchema>;

const fullAccountSchema = payoutAccountSchema.shape({
  accountNumber: shown.text,
  revision: shown.integer,
});
export type FullAccount = yup.InferType<typeof fullAccountSchema>;

export const newPayoutSchema = yup.object({
  /** What the operator saw owed, and transferred. */
  amountKrw: integer(1, Number.MAX_SAFE_INTEGER).required(),
  reference: text(limits.operator.transferReference).required(),
});

export const payeeCalls = {
  listPayees: endpoint({
    summary: 'List creators with what each is owed',
    method: 'get',
    path: '/admin/api/creators',
    access: 'operator',
    query: pageQuery.shape({ filter: choice(PAYEE_FILTERS).required() }),
    response: page(payeeSchema),
  }),
  revealPayoutAccount: endpoint({
    summary: "Read a creator's full account number, which is logged",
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
  recordPayout: endpoint({
    summary:
      'Record the transfer of all that a creator is owed. 409 `account_not_verified`, `nothing_owed` or `amount_changed`',
    method: 'post',
    path: '/admin/api/creators/:id/payouts',
    access: 'operator',
    body: newPayoutSchema,
    response: payoutSchema,
    status: 201,
  }),
};
