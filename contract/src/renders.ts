import * as yup from 'yup';

import { endpoint, page, pageQuery } from './endpoint';
import { shown } from './fields';

const failedRenderSchema = yup.object({
  id: shown.id,
  creatorHandle: shown.text,
  caption: shown.text,
  failure: shown.localized.nullable(),
  createdAt: shown.time,
});
export type FailedRender = yup.InferType<typeof failedRenderSchema>;

export const renderCalls = {
  listFailedRenders: endpoint({
    summary: 'List the videos whose render failed, newest first',
    method: 'get',
    path: '/admin/api/renders',
    access: 'operator',
    query: pageQuery,
    response: page(failedRenderSchema),
  }),
  retryRender: endpoint({
    summary: 'Render a failed video again',
    method: 'post',
    path: '/admin/api/renders/:id/retry',
    access: 'operator',
  }),
};
