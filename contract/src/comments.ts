import * as yup from 'yup';

import { userSummarySchema } from './accounts';
import { endpoint, page, pageQuery } from './endpoint';
import { id, shown, text } from './fields';
import { limits } from './limits';

const replySchema = yup.object({
  id: shown.id,
  videoId: shown.id,
  authorId: shown.id.nullable(),
  /** Null, with no text, in a deleted or hidden comment that is shown for its replies. */
  author: userSummarySchema.nullable(),
  parentId: shown.id.nullable(),
  text: shown.text,
  deleted: shown.flag,
  createdAt: shown.time,
});
export type Reply = yup.InferType<typeof replySchema>;

export const commentSchema = replySchema.shape({
  replyCount: shown.integer,
  replies: shown.list(replySchema),
});
export type Comment = yup.InferType<typeof commentSchema>;

export const commentCalls = {
  listComments: endpoint({
    summary: "List a video's top-level comments, each with its first replies",
    method: 'get',
    path: '/comments',
    access: 'visitor',
    query: pageQuery.shape({ videoId: id().required() }),
    response: page(commentSchema),
  }),
  listReplies: endpoint({
    summary: "List a comment's replies, oldest first",
    method: 'get',
    path: '/comments/:id/replies',
    access: 'visitor',
    query: pageQuery,
    response: page(replySchema),
  }),
  postComment: endpoint({
    summary: 'Comment on a video, or reply to a comment',
    method: 'post',
    path: '/comments',
    access: 'member',
    idempotencyKey: 'optional',
    body: yup.object({
      videoId: id().required(),
      text: text(limits.comment.text).required(),
      parentId: id().nullable(),
    }),
    response: commentSchema,
    status: 201,
  }),
  deleteComment: endpoint({
    summary: "Delete your comment, or anyone's on your video",
    method: 'delete',
    path: '/comments/:id',
    access: 'member',
  }),
};
