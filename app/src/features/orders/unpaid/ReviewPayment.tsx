import type { Checkout } from '@bogosa/contract';
import type { ReactElement } from 'react';
import { Button, Column } from '@/components';
import { useMessages } from '@/context';
import { useAppNavigation } from '@/navigation';
import { HoldClock } from './HoldClock';
import { messages } from './messages';
import { useCountdown } from './useCountdown';

interface ReviewPaymentProps {
  checkout: Pick<Checkout, 'checkoutId' | 'expiresAt'>;
  compact?: boolean;
}

/** Leads to the one screen that resumes a payment, which shows all that it is for. */
export function ReviewPayment({ checkout, compact }: ReviewPaymentProps): ReactElement {
  const text = useMessages(messages);
  const navigation = useAppNavigation();
  const { checkoutId, expiresAt } = checkout;
  return (
    <Column gap="sm">
      <HoldClock leftMs={useCountdown(expiresAt)} />
      <Button
        compact={compact}
        label={text.review}
        onPress={() => navigation.navigate('OrderResult', { checkoutId })}
      />
    </Column>
  );
}
