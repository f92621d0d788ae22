import type { Order } from '@bogosa/contract';
import type { ReactElement } from 'react';
import { Button, Card, SectionTitle, Text } from '@/components';
import { useFormats, useMessages } from '@/context';
import { useAppNavigation } from '@/navigation';
import { useMe } from '@/services/session';
import { claimMessages } from './messages';
import { canClaim, hasLeftTheSeller, hasWindowClosed, WINDOW_DAYS } from './window';

function ReturnsCard({
  words,
  children,
}: {
  words: string;
  children?: ReactElement | false;
}): ReactElement {
  return (
    <Card>
      <SectionTitle icon="arrow-undo-outline" title={useMessages(claimMessages).returns} />
      <Text variant="secondary" tone="muted">
        {words}
      </Text>
      {children}
    </Card>
  );
}

/** What a buyer is told before paying. */
export function ReturnTerms(): ReactElement {
  return <ReturnsCard words={useMessages(claimMessages).terms(WINDOW_DAYS)} />;
}

/** How long a shipped order can be claimed on, with the buyer's way to do it. */
export function ReturnWindow({ order }: { order: Order }): ReactElement | null {
  const text = useMessages(claimMessages);
  const formats = useFormats();
  const navigation = useAppNavigation();
  const isBuyer = useMe().id === order.buyerId;
  if (!hasLeftTheSeller(order) || order.refundedKrw === order.totalKrw) return null;

  const describe = (until: string): string =>
    hasWindowClosed(order)
      ? text.closedOn(formats.date(until))
      : text.openUntil(formats.dateTime(until));
  const { claimableUntil } = order;
  return (
    <ReturnsCard
      words={claimableUntil ? describe(claimableUntil) : text.openAfterDelivery(WINDOW_DAYS)}
    >
      {isBuyer && canClaim(order) && (
        <Button
          variant="outlined"
          label={text.problem}
          onPress={() => navigation.navigate('Claim', { orderId: order.id })}
        />
      )}
    </ReturnsCard>
  );
}
