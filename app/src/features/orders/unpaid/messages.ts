import { defineMessages } from '@/context';

export const messages = defineMessages({
  en: {
    heldFor: (clock: string) => `Reserved for you · ${clock} left to pay`,
    timeIsUp: 'The time to pay has run out',
    review: 'Review and pay',
  },
  ko: {
    heldFor: (clock) => `상품 확보 중 · 결제까지 ${clock} 남음`,
    timeIsUp: '결제할 수 있는 시간이 지났어요',
    review: '확인하고 결제하기',
  },
});
