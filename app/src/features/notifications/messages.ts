import type { OrderStatus, OrderUpdate } from '@bogosa/contract';
import { defineMessages } from '@/context';

interface Messages {
  /** A status without a line is the member's own doing, and no news to them. */
  orders: Record<OrderUpdate['role'], Partial<Record<OrderStatus, string>>>;
  viewOrder: string;
}

export const messages = defineMessages<Messages>({
  en: {
    orders: {
      buyer: { shipped: 'Your order is on its way', refunded: 'Your refund is complete' },
      seller: {
        paid: 'You have a new order',
        cancelled: 'A buyer cancelled an order',
        delivered: 'An order was delivered',
      },
    },
    viewOrder: 'Tap to see the order',
  },
  ko: {
    orders: {
      buyer: { shipped: '주문한 상품이 발송됐어요', refunded: '환불이 완료됐어요' },
      seller: {
        paid: '새 주문이 들어왔어요',
        cancelled: '구매자가 주문을 취소했어요',
        delivered: '배송이 완료됐어요',
      },
    },
    viewOrder: '눌러서 주문을 확인해 보세요',
  },
});
