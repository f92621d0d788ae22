import { defineMessages } from '@/context';

export const messages = defineMessages({
  en: {
    title: 'Comments',
    emptyTitle: 'No comments yet',
    emptyMessage: 'Ask about a product, or say what you think.',
    add: 'Add a comment',
    addReply: 'Add a reply',
    deleted: 'deleted',
    reply: 'Reply',
    report: 'Report',
    replyingTo: (name: string) => `Replying to ${name}`,
    cancelReply: 'Cancel reply',
    moreReplies: (count: number) => `View ${count} more ${count === 1 ? 'reply' : 'replies'}`,
    deleteTitle: 'Delete this comment?',
    deleteMessage: "This can't be undone.",
  },
  ko: {
    title: '댓글',
    emptyTitle: '아직 댓글이 없어요',
    emptyMessage: '궁금한 점이나 느낀 점을 남겨 보세요.',
    add: '댓글 남기기',
    addReply: '답글 남기기',
    deleted: '삭제된 댓글이에요',
    reply: '답글 달기',
    report: '신고',
    replyingTo: (name) => `${name}님에게 답글 남기는 중`,
    cancelReply: '답글 취소',
    moreReplies: (count) => `답글 ${count}개 더 보기`,
    deleteTitle: '댓글을 삭제할까요?',
    deleteMessage: '삭제하면 되돌릴 수 없어요.',
  },
});
