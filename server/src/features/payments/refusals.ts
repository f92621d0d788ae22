import { notFound, Refusal } from '../../platform/refusal';

export function unknownPayment(): Refusal {
  return new Refusal(400, 'unknown_payment', {
    en: "That payment doesn't belong to this checkout",
    ko: '이 주문의 결제가 아니에요',
  });
}

export function providerUnavailable(): Refusal {
  return new Refusal(503, 'provider_unavailable', {
    en: "We couldn't check your payment yet. Your order is kept, so try again in a moment",
    ko: '아직 결제를 확인하지 못했어요. 주문은 그대로 있으니 잠시 후 다시 시도해 주세요',
  });
}

export function badSignature(): Refusal {
  return new Refusal(400, 'bad_signature', {
    en: "The callback's signature is not valid",
    ko: '콜백 서명이 올바르지 않아요',
  });
}

export function testPaymentsOff(): Refusal {
  return notFound({
    en: "This shop doesn't take test payments",
    ko: '이 서버에서는 테스트 결제를 쓸 수 없어요',
  });
}

export function refundNotOwed(): Refusal {
  return notFound({ en: 'That refund is no longer owed', ko: '이미 처리된 환불이에요' });
}
