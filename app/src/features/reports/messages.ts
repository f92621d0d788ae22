import { defineMessages } from '@/context';

export const messages = defineMessages({
  en: {
    titles: {
      video: 'Report video',
      comment: 'Report comment',
      message: 'Report message',
      user: 'Report member',
    },
    question: "What's wrong?",
    reasons: {
      spam: 'Spam',
      scam: 'Scam or fake goods',
      abuse: 'Harassment or hate',
      adult: 'Sexual or violent',
      rights: 'Stolen content',
      other: 'Something else',
    },
    details: 'Details (optional)',
    promise: "You won't see it again, and they won't be told who reported it.",
    memberPromise:
      "You won't see their posts until you undo this in Settings. You can still message each other while an order is under way. They won't be told who reported them.",
    submit: 'Send report',
    sent: 'Thanks. We got your report',
  },
  ko: {
    titles: { video: '영상 신고', comment: '댓글 신고', message: '메시지 신고', user: '회원 신고' },
    question: '어떤 문제가 있나요?',
    reasons: {
      spam: '스팸·광고',
      scam: '사기·가품',
      abuse: '괴롭힘·혐오',
      adult: '선정성·폭력',
      rights: '무단 도용',
      other: '기타',
    },
    details: '자세한 내용 (선택)',
    promise: '신고하면 더 이상 보이지 않고, 누가 신고했는지는 상대에게 알리지 않아요.',
    memberPromise:
      '설정에서 해제할 때까지 이 회원의 글과 영상이 보이지 않아요. 진행 중인 주문이 있으면 메시지는 계속 주고받을 수 있어요. 누가 신고했는지는 알리지 않아요.',
    submit: '신고하기',
    sent: '신고가 접수됐어요',
  },
});
