import * as yup from 'yup';

import { CLAIM_REASONS, claimSchema, noteField, wantedUnitsField } from './claims';
import { endpoint } from './endpoint';
import { choice, flag, id, list, shown, withoutRepeats } from './fields';
import { limits } from './limits';

export const newClaimSchema = yup.object({
  reason: choice(CLAIM_REASONS).required(),
  items: wantedUnitsField,
  note: noteField,
  /** Uploads that nothing else shows. From then on only the parties and operators see them. */
  photoIds: list(id().required(), limits.claim.photos).transform(withoutRepeats),
});

export const claimDetailsSchema = claimSchema.shape({ photoUrls: shown.list(shown.text) });
export type ClaimDetails = yup.InferType<typeof claimDetailsSchema>;

export const explanationSchema = yup.object({ note: noteField.required() });

export const claimCalls = {
  openClaim: endpoint({
    summary:
      'Ask for the money of some units of a shipped order. 409 `window_closed` or `no_units_left`',
    method: 'post',
    path: '/orders/:id/claims',
    access: 'member',
    idempotencyKey: 'required',
    body: newClaimSchema,
    response: claimSchema,
    status: 201,
  }),
  getClaim: endpoint({
    summary: 'Read a claim with its photos, as its buyer or its seller',
    method: 'get',
    path: '/claims/:id',
    access: 'member',
    response: claimDetailsSchema,
  }),
  getReturnAddress: endpoint({
    summary:
      "Read where an order's goods are sent back to: its seller's business, if they gave one",
    method: 'get',
    path: '/orders/:id/return-address',
    access: 'member',
    response: yup.object({
      returnTo: yup.object({ name: shown.text, address: shown.text, phone: shown.text }).nullable(),
    }),
  }),
  approveClaim: endpoint({
    summary: 'Refund a claim on your sale. With `restock`, its units go back on sale',
    method: 'post',
    path: '/claims/:id/approve',
    access: 'member',
    body: yup.object({ restock: flag() }),
    response: claimSchema,
  }),
  declineClaim: endpoint({
    summary: 'Decline a claim on your sale, which sends it to the operator',
    method: 'post',
    path: '/claims/:id/decline',
    access: 'member',
    body: explanationSchema,
    response: claimSchema,
  }),
  withdrawClaim: endpoint({
    summary: 'Withdraw your undecided claim',
    method: 'post',
    path: '/claims/:id/withdraw',
    access: 'member',
    response: claimSchema,
  }),
};
