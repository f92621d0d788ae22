import {
  api,
  formatWon,
  type Checkout,
  type PaymentOutcome,
  type PaymentResult,
} from '@bogosa/contract';
import type { ReactElement } from 'react';
import { Button, Column, Notice, Row, Sheet, Text, type ButtonProps } from '@/components';
import { defineMessages, useMessages } from '@/context';
import { useApiMutation } from '@/services/api';

const messages = defineMessages({
  en: {
    title: 'Test payment',
    amount: 'Amount',
    explanation: 'No real money moves. Choose how this payment ends.',
    success: 'Approve payment',
    failure: 'Decline',
    timeout: 'Time out',
  },
  ko: {
    title: '테스트 결제',
    amount: '결제 금액',
    explanation: '실제로 돈이 나가지 않아요. 결제 결과를 골라 주세요.',
    success: '결제 승인',
    failure: '결제 거절',
    timeout: '시간 초과',
  },
});

interface TestPaymentSheetProps {
  order: Checkout;
  onResult: (result: PaymentResult) => void;
  onDismiss: () => void;
}

export function TestPaymentSheet({
  order,
  onResult,
  onDismiss,
}: TestPaymentSheetProps): ReactElement {
  const text = useMessages(messages);
  const paying = useApiMutation(api.payLocally, { inlineError: true });

  const ending = (outcome: PaymentOutcome): ButtonProps => ({
    label: text[outcome],
    disabled: paying.isPending,
    loading: paying.isPending && paying.variables.body.outcome === outcome,
    onPress: () =>
      paying.mutate({ body: { checkoutId: order.checkoutId, outcome } }, { onSuccess: onResult }),
  });

  return (
    <Sheet visible title={text.title} onClose={onDismiss}>
      <Column align="center" gap="none">
        <Text variant="secondary" tone="muted">
          {text.amount}
        </Text>
        <Text variant="figure">{formatWon(order.totalKrw)}</Text>
      </Column>
      <Notice icon="flask-outline" message={text.explanation} />
      <Notice tone="danger" message={paying.error?.message} />
      <Column gap="sm">
        <Button {...ending('success')} />
        <Row>
          <Button grow compact variant="outlined" tone="danger" {...ending('failure')} />
          <Button grow compact variant="outlined" tone="warning" {...ending('timeout')} />
        </Row>
      </Column>
    </Sheet>
  );
}
