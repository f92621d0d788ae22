import { BOTH, MEMBERS, NOT_ONESELF, OWNER, withVisitors } from '../outcomes';
import { at, type Rows } from './rows';

export const communityRows = {
  listComments: [
    withVisitors(BOTH, 404),
    async (w) => ({ query: { videoId: (await w.video()).id } }),
  ],
  listReplies: [withVisitors(BOTH, 404), (w) => at(w.comment())],
  postComment: [
    BOTH,
    async (w) => {
      const { id, videoId } = await w.comment();
      return { body: { videoId, parentId: id, text: '댓글' } };
    },
  ],
  deleteComment: [OWNER, (w) => at(w.comment())],
  startConversation: [NOT_ONESELF, (w) => ({ body: { userId: w.owner.id } })],
  listConversations: [MEMBERS],
  getConversation: [BOTH, (w) => at(w.conversation())],
  listMessages: [BOTH, (w) => at(w.conversation())],
  markRead: [BOTH, (w) => at(w.conversation(), { body: { seq: 1 } })],
  countUnread: [MEMBERS],
  startPremiere: [OWNER, (w) => at(w.video())],
  endPremiere: [OWNER, (w) => at(w.video())],
} satisfies Rows;
