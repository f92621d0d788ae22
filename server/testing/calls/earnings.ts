import { randomUUID } from 'node:crypto';

import { MEMBERS, OPERATORS, OWNER } from '../outcomes';
import { ACCOUNT, type World } from '../world';
import { at, type Rows, withBody, withQuery } from './rows';

const MONTH = { role: 'creator', month: '2027-01' };
const TRANSFER = { reference: 'KB-1' };
const openPayout = async (w: World): Promise<{ id: string } | undefined> =>
  (await w.payoutRun()).payouts[0];

export const earningRows = {
  getStudio: [MEMBERS, withQuery({ days: 7 })],
  listStudioVideos: [MEMBERS],
  listDeadTags: [MEMBERS],
  getFunnel: [OWNER, (w) => at(w.video())],
  getTimeline: [OWNER, (w) => at(w.video())],
  listEarnings: [MEMBERS],
  exportEarnings: [MEMBERS],
  getPayoutAccount: [MEMBERS],
  savePayoutAccount: [MEMBERS, withBody(ACCOUNT)],
  listPayouts: [MEMBERS],
  getSellerBalance: [MEMBERS],
  getOutlook: [MEMBERS, withQuery({ role: 'seller' })],
  getMonth: [MEMBERS, withQuery(MONTH)],
  listMonthLines: [MEMBERS, withQuery(MONTH)],
  exportMonth: [MEMBERS, withQuery(MONTH)],
  getTakings: [OPERATORS, withQuery({ day: '2027-01-10' })],
  getPayday: [OPERATORS],
  setPayday: [OPERATORS, withBody({ firstDay: '2027-01-15', every: 'week' })],
  listPayees: [OPERATORS, withQuery({ filter: 'owed' })],
  revealPayoutAccount: [OPERATORS, (w) => w.payoutAccount().then(() => at(w.owner))],
  verifyPayoutAccount: [
    OPERATORS,
    async (w) => at(w.owner, { body: { revision: (await w.payoutAccount()).revision } }),
  ],
  openPayoutRun: [OPERATORS, (w) => w.moneyOwed().then(() => undefined)],
  listPayoutRuns: [OPERATORS],
  downloadBankFile: [OPERATORS, (w) => at(w.payoutRun())],
  markRunPaid: [OPERATORS, (w) => at(w.payoutRun(), { body: { ...TRANSFER, openCount: 1 } })],
  findPayouts: [OPERATORS, withQuery({ q: TRANSFER.reference })],
  markPayoutPaid: [OPERATORS, (w) => at(openPayout(w), { body: TRANSFER })],
  markPayoutFailed: [OPERATORS, (w) => at(openPayout(w), { body: { note: 'Account closed' } })],
  recordOutsidePayout: [
    OPERATORS,
    (w) => {
      const body = { reference: randomUUID(), amountKrw: 1 };
      return w.order().then(() => at(w.party, { body, idempotencyKey: randomUUID() }));
    },
  ],
} satisfies Rows;
