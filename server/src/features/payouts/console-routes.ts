import { api } from '@bogosa/contract';

import type { Context } from '../../platform/context';
import { languageOf } from '../../platform/http/failures';
import { route, type Route } from '../../platform/http/route';
import { asOperator } from '../operators';
import { sendBankFile } from './bank-file';
import { endPayout, markRunPaid } from './ending';
import { openPayoutRun } from './opening';
import { recordOutsidePayout } from './outside';
import { readPayday, savePayday } from './paydays';
import { listPayees } from './payees';
import { revealPayoutAccount, verifyPayoutAccount } from './payout-accounts';
import { findPayouts, listRuns } from './reading';

export function consoleRoutes(ctx: Context): Route[] {
  return [
    route(api.listPayees, ({ query }) => listPayees(ctx.db, query)),
    route(api.revealPayoutAccount, ({ operatorId, params: { id } }) =>
      asOperator(ctx, { operatorId, action: 'view_payout_account', target: id }, (tx) =>
        revealPayoutAccount(ctx, tx, id),
      ),
    ),
    route(api.verifyPayoutAccount, ({ operatorId, params: { id }, body }) =>
      asOperator(ctx, { operatorId, action: 'verify_payout_account', target: id }, (tx) =>
        verifyPayoutAccount(ctx, tx, id, body.revision),
      ),
    ),
    route(api.getPayday, () => readPayday(ctx)),
    route(api.setPayday, ({ operatorId, body }) =>
      asOperator(ctx, { operatorId, action: 'set_payday' }, (tx) => savePayday(tx, body)),
    ),
    route(api.openPayoutRun, ({ operatorId }) => openPayoutRun(ctx, operatorId)),
    route(api.listPayoutRuns, ({ query }) => listRuns(ctx.db, query.cursor)),
    route(api.downloadBankFile, ({ operatorId, params, body, request, response }) =>
      sendBankFile(
        ctx,
        { ...body, runId: params.id, operatorId, language: languageOf(request) },
        response,
      ),
    ),
    route(api.markRunPaid, ({ operatorId, params, body }) =>
      markRunPaid(ctx, operatorId, params.id, body),
    ),
    route(api.findPayouts, ({ query }) => findPayouts(ctx.db, query)),
    route(api.markPayoutPaid, ({ operatorId, params, body: { reference } }) =>
      endPayout(ctx, params.id, { operatorId, status: 'paid', reference }),
    ),
    route(api.markPayoutFailed, ({ operatorId, params, body: { note } }) =>
      endPayout(ctx, params.id, { operatorId, status: 'failed', note }),
    ),
    route(api.recordOutsidePayout, ({ operatorId, params, body, idempotencyKey }) =>
      recordOutsidePayout(ctx, { ...body, memberId: params.id, operatorId, idempotencyKey }),
    ),
  ];
}
