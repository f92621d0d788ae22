import type { Order } from '@bogosa/contract';
import type { ReactElement } from 'react';
import {
  Card,
  Column,
  Divider,
  IconDisc,
  Notice,
  Row,
  SectionTitle,
  Text,
  Touchable,
} from '@/components';
import { useFormats, useMessages } from '@/context';
import { useAppNavigation } from '@/navigation';
import { useMe } from '@/services/session';
import { messages } from '../messages';
import { proceedsOf } from '../progress';
import { Proceeds, Totals } from './Amounts';
import { LineSummary } from './LineSummary';
import { STATUS_LOOKS, StatusTag } from './StatusTag';
import { Timeline } from './Timeline';
import { Tracking } from './Tracking';

export function OrderHeading({ order }: { order: Order }): ReactElement {
  const text = useMessages(messages);
  const formats = useFormats();
  const lateness = useMe().id === order.sellerId ? text.lateForSeller : text.lateForBuyer;
  return (
    <>
      <Row gap="lg">
        <IconDisc name="receipt-outline" size={60} tone={STATUS_LOOKS[order.status].tone} />
        <Column grow gap="xs">
          <Text selectable variant="section">
            {text.orderNumber(order.number)}
          </Text>
          <Row wrap>
            <StatusTag status={order.status} />
            <Text variant="secondary" tone="muted">
              {formats.date(order.createdAt)}
            </Text>
          </Row>
        </Column>
      </Row>
      <Notice tone="warning" message={order.isLate ? lateness : undefined} />
    </>
  );
}

export function ProgressSection({ order }: { order: Order }): ReactElement {
  return (
    <Card>
      <Timeline order={order} />
      {order.trackingNo ? (
        <>
          <Divider />
          <Tracking order={order} trackingNo={order.trackingNo} />
        </>
      ) : null}
    </Card>
  );
}

export function ItemsSection({ order }: { order: Order }): ReactElement {
  const text = useMessages(messages);
  const navigation = useAppNavigation();
  const proceeds = proceedsOf(order);
  return (
    <Card>
      <SectionTitle icon="storefront-outline" title={order.shopName || text.shopErased} />
      {order.items.map((line, index) => (
        <Touchable key={index} onPress={() => navigation.push('Product', { id: line.productId })}>
          <LineSummary line={line} />
        </Touchable>
      ))}
      <Divider />
      {proceeds ? (
        <Proceeds proceeds={proceeds} refundedKrw={order.refundedKrw} />
      ) : (
        <Totals {...order} />
      )}
    </Card>
  );
}
