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
        refund_part: 'Your refund is complete',
        late: "Your order hasn't shipped yet",
        seller_cancel: 'The seller cancelled your order',
        operator_cancel: 'The operator cancelled your order',
        correct_shipment: "Your order's tracking details changed",
        approve: 'The seller approved your refund',
        decline: 'The seller declined your request, so the operator will decide',
        escalate: 'The operator will decide your refund request',
        reject: 'The operator rejected your refund request',
        operator_refund: 'The operator granted you a refund',
      },
      seller: {
        pay: 'You have a new order',
        change_address: 'A buyer changed their delivery address',
        cancel: 'A buyer cancelled an order',
        late: 'An order should have shipped by now',
        operator_cancel: 'The operator cancelled an order',
        claim: 'A buyer asked for a refund',
        withdraw: 'A buyer withdrew their refund request',
        escalate: 'An unanswered refund request went to the operator',
        reject: 'The operator rejected a refund request',
        operator_refund: 'The operator refunded a buyer',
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
        refund_part: '환불이 완료됐어요',
        late: '주문한 상품의 발송이 늦어지고 있어요',
        seller_cancel: '판매자가 주문을 취소했어요',
        operator_cancel: '운영자가 주문을 취소했어요',
        correct_shipment: '운송장 정보가 바뀌었어요',
        approve: '판매자가 환불을 승인했어요',
        decline: '판매자가 환불을 거절해 운영자가 결정해요',
        escalate: '환불 요청을 운영자가 결정해요',
        reject: '운영자가 환불 요청을 기각했어요',
        operator_refund: '운영자가 환불을 결정했어요',
      },
      seller: {
        pay: '새 주문이 들어왔어요',
        change_address: '구매자가 배송지를 바꿨어요',
        cancel: '구매자가 주문을 취소했어요',
        late: '발송이 늦어진 주문이 있어요',
        operator_cancel: '운영자가 주문을 취소했어요',
        claim: '환불 요청이 들어왔어요',
        withdraw: '구매자가 환불 요청을 철회했어요',
        escalate: '답변하지 않은 환불 요청이 운영자에게 넘어갔어요',
        reject: '운영자가 환불 요청을 기각했어요',
        operator_refund: '운영자가 구매자에게 환불했어요',
        receive: '배송이 완료됐어요',
        auto_deliver: '배송이 완료됐어요',
      },
    },
    viewOrder: '눌러서 주문을 확인해 보세요',
  },
});
