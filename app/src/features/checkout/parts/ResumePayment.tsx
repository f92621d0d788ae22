import { api, type Checkout } from '@bogosa/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, confirm, Row, useIsArmed } from '@/components';
import { useMessages } from '@/context';
import { HoldClock, refreshOrders, useCountdown } from '@/features/orders';
import { useApiMutation } from '@/services/api';
import { useOnline } from '@/services/online';
import { messages } from '../messages';
import { remember, resumePayment, usePaymentPhase } from '../paying';

/** The only way to pay for an open checkout, so it belongs under a view of all of that checkout. */
export function ResumePayment({ checkout }: { checkout: Checkout }): ReactElement {
  const text = useMessages(messages);
  const { checkoutId: id, expiresAt } = checkout;
  const leftMs = useCountdown(expiresAt);
  const isPaying = usePaymentPhase(id) === 'paying';
  const givingUp = useApiMutation(api.abandonCheckout, {
    onSuccess: ({ orders }) => remember({ ...checkout, orders }),
    onSettled: () => void refreshOrders(),
  });
  const isOnline = useOnline();
  const isReady = useIsArmed() && isOnline && !isPaying && !givingUp.isPending;

  const giveUp = async (): Promise<void> => {
    const isSure = await confirm({
      title: text.giveUpTitle,
      message: text.giveUpMessage,
      confirmLabel: text.giveUp,
      cancelLabel: text.keepPaying,
      destructive: true,
    });
    if (isSure) givingUp.mutate({ params: { id } });
  };

  return (
    <>
      <HoldClock leftMs={leftMs} />
      <Row>
        <Button
          variant="outlined"
          tone="danger"
          label={text.giveUp}
          disabled={!isReady}
          loading={givingUp.isPending}
          onPress={giveUp}
          style={styles.giveUp}
        />
        <Button
          grow
          label={text.resumePayment}
          disabled={!isReady || leftMs === 0}
          loading={isPaying}
          onPress={() => resumePayment(id)}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ giveUp: { maxWidth: '45%' } });
