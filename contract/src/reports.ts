import * as yup from 'yup';

import { userSummarySchema } from './accounts';
import { endpoint, page, pageQuery } from './endpoint';
import { choice, id, shown, text } from './fields';
import { limits } from './limits';

export const REPORT_TARGETS = ['video', 'comment', 'message', 'user'] as const;
export type ReportTarget = (typeof REPORT_TARGETS)[number];

export const reportSchema = yup.object({
  id: shown.id,
  reporterId: shown.id,
  targetType: choice(REPORT_TARGETS).required(),
  targetId: shown.id,
  reason: shown.text,
  status: choice(['open', 'resolved']).required(),
});
export type Report = yup.InferType<typeof reportSchema>;

export const reportCalls = {
  report: endpoint({
    summary: 'Report a video, comment, message or member, which hides it from you',
    method: 'post',
    path: '/reports',
    access: 'member',
    body: yup.object({
      targetType: choice(REPORT_TARGETS).required(),
      targetId: id().required(),
      reason: text(limits.report.reason).required(),
    }),
    response: reportSchema,
    status: 201,
  }),
  listReported: endpoint({
    summary: 'List the members who are hidden from you because you reported them',
    method: 'get',
    path: '/me/reported',
    access: 'member',
    query: pageQuery,
    response: page(userSummarySchema),
  }),
  undoReport: endpoint({
    summary: 'See a member whom you reported again',
    method: 'delete',
    path: '/users/:id/report',
    access: 'member',
  }),
};
