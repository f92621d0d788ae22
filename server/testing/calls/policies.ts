import { api } from '@bogosa/contract';

import { ANYONE, MEMBERS, OPERATORS } from '../outcomes';
import { at, type Rows, withBody } from './rows';

const POLICIES = { terms: '서로 존중해요', privacy: '필요한 만큼만 보관해요' };
const WORD = { word: '금칙어' };

export const policyRows = {
  getMarketplace: [ANYONE],
  getPolicies: [ANYONE],
  acceptPolicies: [
    MEMBERS,
    async (w) => ({ body: await w.operator.call(api.publishPolicies, { body: POLICIES }) }),
  ],
  publishPolicies: [OPERATORS, withBody(POLICIES)],
  editMarketplace: [OPERATORS, withBody({ supportContact: 'help@example.test' })],
  checkLaunch: [OPERATORS],
  listRefusedWords: [OPERATORS],
  addRefusedWord: [OPERATORS, withBody(WORD)],
  removeRefusedWord: [OPERATORS, (w) => at(w.operator.call(api.addRefusedWord, { body: WORD }))],
  getStanding: [MEMBERS],
  dismissRemoval: [MEMBERS, (w) => at(w.video())],
  reviewMembers: [OPERATORS],
  suspendMember: [OPERATORS, (w) => at(w.owner, { body: { reason: 'Spam' } })],
  liftSuspension: [OPERATORS, (w) => at(w.owner)],
  takeDownCommentsOf: [OPERATORS, (w) => at(w.owner)],
} satisfies Rows;
