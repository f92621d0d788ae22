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

export function paymentPageUnavailable(): Refusal {
  return new Refusal(503, 'provider_unavailable', {
    en: "The payment page couldn't be opened. You weren't charged, so try again in a moment",
    ko: '결제창을 열지 못했어요. 결제되지 않았으니 잠시 후 다시 시도해 주세요',
  });
}

export function noPaymentPage(): Refusal {
  return notFound({
    en: "This shop's payment provider has no page to open",
    ko: '이 서버에는 열 수 있는 결제창이 없어요',
  });
}

export function checkoutEnded(): Refusal {
  return new Refusal(409, 'checkout_ended', {
    en: 'This checkout is no longer waiting for payment',
    ko: '이미 끝난 결제예요',
  });
}

export function stillConfirming(checkoutId: string): Refusal {
  const text = {
    en: "We're still confirming your earlier payment. Try again in a moment",
    ko: '앞서 진행한 결제를 확인하고 있어요. 잠시 후 다시 시도해 주세요',
  };
  return new Refusal(409, 'still_confirming', text, { checkoutId });
}

export function alreadyPaid(checkoutId: string): Refusal {
  const text = {
    en: 'Your earlier payment for this went through, so nothing new was ordered',
    ko: '앞서 진행한 결제가 완료되어 새로 주문하지 않았어요',
  };
  return new Refusal(409, 'already_paid', text, { checkoutId });
}

export function tooManyAttempts(): Refusal {
  return new Refusal(409, 'too_many_attempts', {
    en: 'This payment was opened too many times. Give it up, and order again',
    ko: '결제창을 너무 여러 번 열었어요. 결제를 그만두고 다시 주문해 주세요',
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
