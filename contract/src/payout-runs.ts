import * as yup from 'yup';

import { endpoint, page, pageQuery, XLSX } from './endpoint';
import { id, integer, shown, text } from './fields';
import { limits } from './limits';
import { payoutSchema } from './payouts';

const tallySchema = yup.object({ count: shown.integer, amountKrw: shown.integer });
export type Tally = yup.InferType<typeof tallySchema>;

const payoutRunSchema = yup.object({
  id: shown.id,
  openedBy: shown.text,
  createdAt: shown.time,
  /** The latest download of its bank file, so that two operators do not both transfer it. */
  downloadedBy: shown.text.nullable(),
  downloadedAt: shown.time.nullable(),
  open: tallySchema,
  /** How many of the open payouts are for members who have since been suspended. */
  suspendedCount: shown.integer,
  paid: tallySchema,
  failed: tallySchema,
});
export type PayoutRun = yup.InferType<typeof payoutRunSchema>;

const memberPayoutSchema = payoutSchema.shape({
  runId: shown.id.nullable(),
  handle: shown.text,
  holderName: shown.text,
  isSuspended: shown.flag,
});
export type MemberPayout = yup.InferType<typeof memberPayoutSchema>;

export const transferSchema = yup.object({
  reference: text(limits.operator.transferReference).required(),
});
export const runTransferSchema = transferSchema.shape({
  /** How many open payouts the operator saw. */
  openCount: integer(1, Number.MAX_SAFE_INTEGER).required(),
});
export const failedTransferSchema = yup.object({ note: text(limits.payout.note).required() });
export const outsidePayoutSchema = transferSchema.shape({
  amountKrw: integer(1, Number.MAX_SAFE_INTEGER).required(),
});

export const payoutRunCalls = {
  openPayoutRun: endpoint({
    summary: 'Set aside what each verified member can be paid. 409 `nothing_payable`',
    method: 'post',
    path: '/admin/api/payout-runs',
    access: 'operator',
    response: yup.object({
      id: shown.id,
      payouts: shown.list(
        yup.object({ id: shown.id, memberId: shown.id, amountKrw: shown.integer }),
      ),
    }),
    status: 201,
  }),
  listPayoutRuns: endpoint({
    summary: 'List the payout runs, newest first',
    method: 'get',
    path: '/admin/api/payout-runs',
    access: 'operator',
    query: pageQuery,
    response: page(payoutRunSchema),
  }),
  downloadBankFile: endpoint({
    summary:
      "Download a run's open payouts with their full account numbers, which is logged. With the `downloadedAt` that you saw, 409 `already_downloaded` if it has moved",
    method: 'post',
    path: '/admin/api/payout-runs/:id/bank-file',
    access: 'operator',
    body: yup.object({ downloadedAt: text(40).nullable() }),
    produces: XLSX,
  }),
  markRunPaid: endpoint({
    summary: "Mark a run's open payouts paid. 409 `run_changed` if they are not those that you saw",
    method: 'post',
    path: '/admin/api/payout-runs/:id/paid',
    access: 'operator',
    body: runTransferSchema,
    response: payoutRunSchema,
  }),
  findPayouts: endpoint({
    summary: "List a run's payouts, or those with a reference or for a handle, newest first",
    method: 'get',
    path: '/admin/api/payouts',
    access: 'operator',
    query: pageQuery.shape({ runId: id(), q: text(limits.search.query) }),
    response: page(memberPayoutSchema),
  }),
  markPayoutPaid: endpoint({
    summary: 'Record that a payout was transferred. 409 `payout_ended` if it ended otherwise',
    method: 'post',
    path: '/admin/api/payouts/:id/paid',
    access: 'operator',
    body: transferSchema,
    response: payoutSchema,
  }),
  markPayoutFailed: endpoint({
    summary: 'Record that a transfer failed, which makes its money payable again',
    method: 'post',
    path: '/admin/api/payouts/:id/failed',
    access: 'operator',
    body: failedTransferSchema,
    response: payoutSchema,
  }),
  recordOutsidePayout: endpoint({
    summary:
      'Record money for sales that a seller was paid without a run. 409 `more_than_owed` or `already_recorded`',
    method: 'post',
    path: '/admin/api/members/:id/outside-payouts',
    access: 'operator',
    idempotencyKey: 'required',
    body: outsidePayoutSchema,
    response: payoutSchema,
    status: 201,
  }),
};
