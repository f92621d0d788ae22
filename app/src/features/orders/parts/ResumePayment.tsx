import type { Checkout } from '@bogosa/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Column, Icon, Row, Text } from '@/components';
import { useFormats, useMessages } from '@/context';
import { useAppNavigation } from '@/navigation';
import { useOnline } from '@/services/online';
import { useCountdown } from '../hooks/useCountdown';
import { messages } from '../messages';
import { resumePayment, usePaymentPhase } from '../paying';

interface ResumePaymentProps {
  checkout: Pick<Checkout, 'checkoutId' | 'expiresAt'>;
  compact?: boolean;
}

export function ResumePayment({
  checkout: { checkoutId, expiresAt },
  compact,
}: ResumePaymentProps): ReactElement {
  const text = useMessages(messages);
  const formats = useFormats();
  const navigation = useAppNavigation();
  const isOnline = useOnline();
  const leftMs = useCountdown(expiresAt);
  const phase = usePaymentPhase(checkoutId);

  const resume = (): void => {
    void resumePayment(checkoutId);
    // A Checkout screen left underneath would offer to buy the same things again.
    const isOnCheckout = navigation.getState().routes.at(-1)?.name === 'Checkout';
    if (isOnCheckout) navigation.replace('OrderResult', { checkoutId });
    else navigation.navigate('OrderResult', { checkoutId });
  };

  return (
    <Column gap="sm">
      <Row role="timer" gap="xs" justify="center">
        <Icon name="time-outline" size={16} tone="warning" />
        <Text variant="label" tone="warning" style={styles.clock}>
          {leftMs > 0 ? text.heldFor(formats.clock(leftMs)) : text.timeIsUp}
        </Text>
      </Row>
      <Button
        compact={compact}
        label={text.resumePayment}
        disabled={!isOnline || leftMs === 0}
        loading={phase === 'paying'}
        onPress={resume}
      />
    </Column>
  );
}

const styles = StyleSheet.create({ clock: { flexShrink: 1, fontVariant: ['tabular-nums'] } });
