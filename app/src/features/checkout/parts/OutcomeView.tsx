import { isSameAddress, type Checkout } from '@bogosa/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Card, Column, Divider, IconDisc, Screen, Text, type IconName } from '@/components';
import { space, type Tone } from '@/constants';
import { useMessages } from '@/context';
import { AddressText, ShipToCard } from '@/features/addresses';
import { LineSummary, Totals } from '@/features/orders';
import { useResultExits } from '../hooks/useResultExits';
import { messages } from '../messages';
import type { Outcome } from '../outcome';
import { awaitsPayment } from '../paying';
import { CreatorCredits } from './CreatorCredits';
import { ResumePayment } from './ResumePayment';

const LOOKS: Record<Outcome, { name: IconName; tone: Tone }> = {
  paying: { name: 'card-outline', tone: 'info' },
  unpaid: { name: 'time-outline', tone: 'warning' },
  confirming: { name: 'hourglass-outline', tone: 'warning' },
  paid: { name: 'checkmark', tone: 'primary' },
  failed: { name: 'close', tone: 'danger' },
  givenUp: { name: 'close', tone: 'muted' },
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
      {(outcome === 'paid' || awaitsPayment(checkout)) && <Destinations checkout={checkout} />}
    </Screen>
  );
}

/** One address, unless the buyer has since sent some of the orders elsewhere. */
function Destinations({ checkout }: { checkout: Checkout }): ReactElement {
  const parcels = checkout.orders.flatMap(({ id, shopName, address }) =>
    address ? { id, shopName, address } : [],
  );
  const isOnePlace = parcels.every((one) =>
    parcels.every((other) => isSameAddress(one.address, other.address)),
  );
  return (
    <ShipToCard>
      {parcels.slice(0, isOnePlace ? 1 : undefined).map(({ id, shopName, address }) => (
        <Column key={id} gap="xs">
          {!isOnePlace && <Text variant="strong">{shopName}</Text>}
          <AddressText address={address} />
        </Column>
      ))}
    </ShipToCard>
  );
}

function Exits({ checkout, outcome }: OutcomeViewProps): ReactElement {
  const text = useMessages(messages);
  const { keepWatching, viewOrder, tryAgain } = useResultExits(checkout);
  const leave = <Button compact variant="plain" label={text.keepWatching} onPress={keepWatching} />;
  if (awaitsPayment(checkout)) {
    return (
      <>
        <ResumePayment checkout={checkout} />
        {leave}
      </>
    );
  }
  if (outcome === 'failed' || outcome === 'givenUp' || outcome === 'expired') {
    return (
      <>
        <Button label={text.tryAgain} onPress={tryAgain} />
        {leave}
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
