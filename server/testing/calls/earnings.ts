import { randomUUID } from 'node:crypto';

import { MEMBERS, OPERATORS, OWNER } from '../outcomes';
import { ACCOUNT } from '../world';
import { at, type Rows, withBody, withQuery } from './rows';

export const earningRows = {
  getStudio: [MEMBERS, withQuery({ days: 7 })],
  listStudioVideos: [MEMBERS],
  getFunnel: [OWNER, (w) => at(w.video())],
  getTimeline: [OWNER, (w) => at(w.video())],
  listEarnings: [MEMBERS],
  exportEarnings: [MEMBERS],
  getPayoutAccount: [MEMBERS],
  savePayoutAccount: [MEMBERS, withBody(ACCOUNT)],
  listPayouts: [MEMBERS],
  listPayees: [OPERATORS, withQuery({ filter: 'owed' })],
  revealPayoutAccount: [OPERATORS, (w) => w.payoutAccount().then(() => at(w.owner))],
  verifyPayoutAccount: [
    OPERATORS,
    async (w) => at(w.owner, { body: { revision: (await w.payoutAccount()).revision } }),
  ],
  recordPayout: [
    OPERATORS,
    async (w) => at(w.owner, { body: { amountKrw: await w.moneyOwed(), reference: randomUUID() } }),
  ],
} satisfies Rows;
