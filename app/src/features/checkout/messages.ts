import { limits, MINUTE_MS } from '@bogosa/contract';
import { defineMessages } from '@/context';

const HOLD_MINUTES = limits.checkout.paymentMs / MINUTE_MS;

export const messages = defineMessages({
  en: {
    checkout: 'Checkout',
    remembered: "We'll remember this address for next time.",
    pay: (amount: string) => `Pay ${amount}`,
    safeToRetry: "You haven't been charged, and trying again won't order twice.",
    replaces: (title: string, otherLines: number) =>
      `This replaces your unfinished payment for ${title}${otherLines ? ` and ${otherLines} more` : ''}.`,
    resumePayment: 'Resume payment',
    giveUp: 'Give up',
    giveUpTitle: 'Give up this payment?',
    giveUpMessage: 'The order is cancelled, and its items are no longer held for you.',
    keepPaying: 'Keep it',
    unfinished: 'You have an unfinished payment',
    unfinishedHint: 'Your items are still held. Tap to finish.',
    result: 'Order result',
    elsewhere: 'Your result is where you ordered',
    elsewhereHint:
      "Go back to the app or browser in which you pressed Pay. You needn't pay again here.",
    signIn: 'Sign in to see it here',
    outcome: {
      paying: { title: 'Paying', detail: 'This takes a moment.' },
      unpaid: {
        title: 'Waiting for your payment',
        detail: "If you've already paid, this updates by itself. You won't be charged twice.",
      },
      confirming: {
        title: 'Still confirming your payment',
        detail:
          "This updates by itself once the payment provider answers. You won't be charged twice.",
      },
      paid: { title: 'Payment complete', detail: 'The seller has your order.' },
      failed: {
        title: 'Payment failed',
        detail: "You weren't charged, and the order is cancelled.",
      },
      givenUp: {
        title: 'Payment given up',
        detail: "You weren't charged, and the order is cancelled.",
      },
      expired: {
        title: 'The time to pay ran out',
        detail: `No payment came within ${HOLD_MINUTES} minutes, so the order is cancelled.`,
      },
      refunding: {
        title: 'Your refund is on its way',
        detail: 'The order is cancelled, so you get everything back.',
      },
      refunded: {
        title: 'Payment refunded',
        detail: 'The order was cancelled, and you got everything back.',
      },
    },
    creatorEarns: (handle: string, amount: string) => `@${handle} earns ${amount}`,
    paidBySeller: 'Paid by the seller, for the video.',
    keepWatching: 'Keep watching',
    viewOrder: 'View order',
    tryAgain: 'Try again',
  },
  ko: {
    checkout: '주문/결제',
    remembered: '다음 주문에도 이 배송지를 쓸게요.',
    pay: (amount) => `${amount} 결제하기`,
    safeToRetry: '아직 결제되지 않았고, 다시 눌러도 두 번 주문되지 않아요.',
    replaces: (title, otherLines) =>
      `결제하면 끝내지 않은 이전 주문(${title}${otherLines ? ` 외 ${otherLines}건` : ''})은 취소돼요.`,
    resumePayment: '이어서 결제하기',
    giveUp: '결제 그만두기',
    giveUpTitle: '결제를 그만둘까요?',
    giveUpMessage: '주문이 취소되고, 맡아 둔 상품은 다시 판매돼요.',
    keepPaying: '그대로 두기',
    unfinished: '끝나지 않은 결제가 있어요',
    unfinishedHint: '상품을 맡아 두고 있어요. 눌러서 마무리하세요.',
    result: '주문 결과',
    elsewhere: '주문한 곳에서 결과를 확인해 주세요',
    elsewhereHint:
      '결제하기를 누른 앱이나 브라우저로 돌아가면 돼요. 여기서 다시 결제하지 않아도 돼요.',
    signIn: '로그인하고 여기서 보기',
    outcome: {
      paying: { title: '결제하고 있어요', detail: '잠시만 기다려 주세요.' },
      unpaid: {
        title: '결제를 기다리고 있어요',
        detail: '이미 결제했다면 곧 자동으로 반영돼요. 두 번 결제되지 않아요.',
      },
      confirming: {
        title: '결제를 확인하고 있어요',
        detail: '결제사에서 답이 오면 자동으로 반영돼요. 두 번 결제되지 않아요.',
      },
      paid: { title: '결제가 완료됐어요', detail: '판매자에게 주문을 전달했어요.' },
      failed: { title: '결제에 실패했어요', detail: '돈은 나가지 않았고, 주문은 취소됐어요.' },
      givenUp: { title: '결제를 그만뒀어요', detail: '돈은 나가지 않았고, 주문은 취소됐어요.' },
      expired: {
        title: '결제 시간이 지났어요',
        detail: `${HOLD_MINUTES}분 안에 결제되지 않아 주문이 취소됐어요.`,
      },
      refunding: { title: '환불하고 있어요', detail: '주문이 취소되어 전액을 돌려드려요.' },
      refunded: { title: '환불이 완료됐어요', detail: '주문이 취소되어 전액을 돌려드렸어요.' },
    },
    creatorEarns: (handle, amount) => `@${handle} 님에게 ${amount}`,
    paidBySeller: '판매자가 영상 수수료로 지급해요.',
    keepWatching: '계속 보기',
    viewOrder: '주문 보기',
    tryAgain: '다시 주문하기',
  },
});
