import type { OrderUpdate } from '@bogosa/contract';
import { defineMessages } from '@/context';

interface Messages {
  /** A move without a line is the member's own doing, and no news to them. */
  orders: Record<OrderUpdate['role'], Partial<Record<OrderUpdate['move'], string>>>;
  viewOrder: string;
}

export const messages = defineMessages<Messages>({
  en: {
    orders: {
      buyer: {
        expire: 'Your unpaid order was cancelled',
        ship: 'Your order is on its way',
        auto_deliver: 'Your order was marked as delivered',
        refund: 'Your refund is complete',
      },
      seller: {
        pay: 'You have a new order',
        change_address: 'A buyer changed their delivery address',
        cancel: 'A buyer cancelled an order',
        receive: 'An order was delivered',
        auto_deliver: 'An order was delivered',
      },
    },
    viewOrder: 'Tap to see the order',
  },
  ko: {
    orders: {
      buyer: {
        expire: '결제 시간이 지나 주문이 취소됐어요',
        ship: '주문한 상품이 발송됐어요',
        auto_deliver: '주문이 자동으로 배송 완료 처리됐어요',
        refund: '환불이 완료됐어요',
      },
      seller: {
        pay: '새 주문이 들어왔어요',
        change_address: '구매자가 배송지를 바꿨어요',
        cancel: '구매자가 주문을 취소했어요',
        receive: '배송이 완료됐어요',
        auto_deliver: '배송이 완료됐어요',
      },
    },
    viewOrder: '눌러서 주문을 확인해 보세요',
  },
});
