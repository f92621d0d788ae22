import type { Checkout } from '@bogosa/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Button,
  Card,
  Column,
  Divider,
  IconDisc,
  Screen,
  SectionTitle,
  Text,
  type IconName,
} from '@/components';
import { space, type Tone } from '@/constants';
import { useMessages } from '@/context';
import { AddressText, awaitsPayment, LineSummary, ResumePayment, Totals } from '@/features/orders';
import { useResultExits } from '../hooks/useResultExits';
import { messages } from '../messages';
import type { Outcome } from '../outcome';
import { CreatorCredits } from './CreatorCredits';

const LOOKS: Record<Outcome, { name: IconName; tone: Tone }> = {
  paying: { name: 'card-outline', tone: 'info' },
  unpaid: { name: 'time-outline', tone: 'warning' },
  unsettled: { name: 'hourglass-outline', tone: 'warning' },
  paid: { name: 'checkmark', tone: 'primary' },
  failed: { name: 'close', tone: 'danger' },
  expired: { name: 'time-outline', tone: 'danger' },
  refunding: { name: 'arrow-undo', tone: 'info' },
  refunded: { name: 'arrow-undo', tone: 'info' },
};

interface OutcomeViewProps {
  checkout: Checkout;
  outcome: Outcome;
}

export function OutcomeView({ checkout, outcome }: OutcomeViewProps): ReactElement {
  const text = useMessages(messages);
  const { title, detail } = text.outcome[outcome];
  const address = checkout.orders[0]?.address;
  const lines = checkout.orders.flatMap(({ items }) => items);
  return (
    <Screen title={text.result} footer={<Exits checkout={checkout} outcome={outcome} />}>
      <Column role="status" align="center" gap="sm" style={styles.hero}>
        <IconDisc size={80} {...LOOKS[outcome]} />
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Text variant="secondary" tone="muted" align="center">
          {detail}
        </Text>
      </Column>
      <Card>
        {lines.map((line, index) => (
          <LineSummary key={index} line={line} />
        ))}
        <Divider />
        <Totals totalKrw={checkout.totalKrw} />
      </Card>
      {outcome === 'paid' && <CreatorCredits lines={lines} />}
      {address && (outcome === 'paid' || awaitsPayment(checkout)) && (
        <Card>
          <SectionTitle icon="location-outline" title={text.shipTo} />
          <AddressText address={address} />
        </Card>
      )}
    </Screen>
  );
}

function Exits({ checkout, outcome }: OutcomeViewProps): ReactElement {
  const text = useMessages(messages);
  const { keepWatching, viewOrder, tryAgain } = useResultExits(checkout);
  const isWaiting = awaitsPayment(checkout);
  if (isWaiting || outcome === 'failed' || outcome === 'expired') {
    return (
      <>
        {isWaiting ? (
          <ResumePayment checkout={checkout} />
        ) : (
          <Button label={text.tryAgain} onPress={tryAgain} />
        )}
        <Button compact variant="plain" label={text.keepWatching} onPress={keepWatching} />
      </>
    );
  }
  return (
    <>
      <Button icon="play" label={text.keepWatching} onPress={keepWatching} />
      <Button compact variant="plain" label={text.viewOrder} onPress={viewOrder} />
    </>
  );
}

const styles = StyleSheet.create({ hero: { padding: space.lg } });
