import * as yup from 'yup';

import { suspensionSchema, userSummarySchema } from './accounts';
import { endpoint, page, pageQuery } from './endpoint';
import { choice, shown, text } from './fields';
import { limits } from './limits';
import { searchPageOf } from './readings';

const standingSchema = yup.object({
  suspension: suspensionSchema.nullable(),
  /** Videos that an operator removed, until the creator dismisses each. */
  removals: shown.list(
    yup.object({ videoId: shown.id, caption: shown.text, reason: shown.text.nullable() }),
  ),
  /** The version of the terms that the member has yet to agree to. No call waits for it. */
  versionToAccept: shown.integer.nullable(),
});
export type Standing = yup.InferType<typeof standingSchema>;

export const MEMBER_FILTERS = ['all', 'suspended'] as const;
export type MemberFilter = (typeof MEMBER_FILTERS)[number];

const reviewedMemberSchema = userSummarySchema.shape({
  shopName: shown.text.nullable(),
  createdAt: shown.time,
  suspension: suspensionSchema.nullable(),
  /** On them, and on what they posted. */
  reportCount: shown.integer,
  commentCount: shown.integer,
});
export type ReviewedMember = yup.InferType<typeof reviewedMemberSchema>;

/** What an operator tells the member. */
export const reasonSchema = yup.object({ reason: text(limits.report.reason).required() });

export const wordInputSchema = yup.object({ word: text(limits.operator.word).required() });
const wordSchema = yup.object({ id: shown.id, word: shown.text });
export type RefusedWord = yup.InferType<typeof wordSchema>;

export const standingCalls = {
  getStanding: endpoint({
    summary: 'Read what operators have told you, and whether there are terms to agree to',
    method: 'get',
    path: '/me/standing',
    access: 'member',
    response: standingSchema,
  }),
  dismissRemoval: endpoint({
    summary: 'Dismiss the notice that your video was removed',
    method: 'delete',
    path: '/me/removals/:id',
    access: 'member',
  }),
  reviewMembers: endpoint({
    summary: 'List members, newest first, by handle, name or shop',
    method: 'get',
    path: '/admin/api/members',
    access: 'operator',
    query: pageQuery.shape({ q: text(limits.search.query), filter: choice(MEMBER_FILTERS) }),
    response: searchPageOf(reviewedMemberSchema),
  }),
  suspendMember: endpoint({
    summary: 'Suspend a member, or change the reason',
    method: 'put',
    path: '/admin/api/members/:id/suspension',
    access: 'operator',
    body: reasonSchema,
  }),
  liftSuspension: endpoint({
    summary: "Lift a member's suspension",
    method: 'delete',
    path: '/admin/api/members/:id/suspension',
    access: 'operator',
  }),
  takeDownCommentsOf: endpoint({
    summary: "Remove all of a member's comments for good, and resolve their reports",
    method: 'delete',
    path: '/admin/api/members/:id/comments',
    access: 'operator',
  }),
  listRefusedWords: endpoint({
    summary: 'List the words that captions, comments, profiles and live chat refuse',
    method: 'get',
    path: '/admin/api/words',
    access: 'operator',
    query: pageQuery,
    response: page(wordSchema),
  }),
  addRefusedWord: endpoint({
    summary: 'Refuse a word from now on. One that is listed already is listed once',
    method: 'post',
    path: '/admin/api/words',
    access: 'operator',
    body: wordInputSchema,
    response: wordSchema,
    status: 201,
  }),
  removeRefusedWord: endpoint({
    summary: 'Allow a word again',
    method: 'delete',
    path: '/admin/api/words/:id',
    access: 'operator',
  }),
};
