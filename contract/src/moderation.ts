import * as yup from 'yup';

import { userSummarySchema } from './accounts';
import { productSchema, productSummarySchema } from './catalog';
import { endpoint, page, pageQuery } from './endpoint';
import { choice, id, shown, text } from './fields';
import { limits } from './limits';
import { searchPageOf } from './readings';
import { reportSchema } from './reports';
import { reasonSchema } from './standing';

export const REPORT_STATUSES = ['open', 'resolved'] as const;
export type ReportStatus = (typeof REPORT_STATUSES)[number];

const reportedContentSchema = yup.object({
  author: userSummarySchema,
  isAuthorSuspended: shown.flag,
  /** A caption, a comment, a message or a bio. */
  text: shown.text,
  isRemoved: shown.flag,
  video: yup.object({ url: shown.text, coverUrl: shown.text }).nullable(),
  /** Those that a video tags, or the newest that a member sells. */
  products: shown.list(productSummarySchema),
});
export type ReportedContent = yup.InferType<typeof reportedContentSchema>;

const reviewedReportSchema = reportSchema.shape({
  reporterHandle: shown.text,
  createdAt: shown.time,
  /** Null once it has been erased. */
  content: reportedContentSchema.nullable(),
});
export type ReviewedReport = yup.InferType<typeof reviewedReportSchema>;

export const moderationCalls = {
  listReports: endpoint({
    summary:
      'List reports with what they are about, newest first; with `memberId`, those against that member',
    method: 'get',
    path: '/admin/api/reports',
    access: 'operator',
    query: pageQuery.shape({ status: choice(REPORT_STATUSES), memberId: id() }),
    response: page(reviewedReportSchema),
  }),
  resolveReport: endpoint({
    summary: 'Resolve a report and leave its content up',
    method: 'post',
    path: '/admin/api/reports/:id/resolve',
    access: 'operator',
  }),
  takeDownVideo: endpoint({
    summary: 'Remove a video for good, tell its creator why, and resolve its reports',
    method: 'delete',
    path: '/admin/api/videos/:id',
    access: 'operator',
    body: reasonSchema.partial(),
  }),
  takeDownComment: endpoint({
    summary: 'Remove a comment for good, and resolve its reports',
    method: 'delete',
    path: '/admin/api/comments/:id',
    access: 'operator',
  }),
  takeDownMessage: endpoint({
    summary: 'Remove a chat message for good, and resolve its reports',
    method: 'delete',
    path: '/admin/api/messages/:id',
    access: 'operator',
  }),
  reviewProducts: endpoint({
    summary: 'List the products on sale, newest first, by words of their title or shop name',
    method: 'get',
    path: '/admin/api/products',
    access: 'operator',
    query: pageQuery.shape({ q: text(limits.search.query) }),
    response: searchPageOf(productSchema),
  }),
  takeDownProduct: endpoint({
    summary: 'Hide a product for good',
    method: 'delete',
    path: '/admin/api/products/:id',
    access: 'operator',
  }),
};
