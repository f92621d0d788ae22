import type { Order } from '@bogosa/contract';
import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import {
  Card,
  Column,
  Divider,
  IconButton,
  IconDisc,
  Row,
  SectionTitle,
  Text,
  toast,
  Touchable,
} from '@/components';
import { useFormats, useMessages } from '@/context';
import { useAppNavigation } from '@/navigation';
import { messages } from '../messages';
import { proceedsOf } from '../progress';
import { Proceeds, Totals } from './Amounts';
import { LineSummary } from './LineSummary';
import { STATUS_LOOKS, StatusTag } from './StatusTag';
import { Timeline } from './Timeline';

export function CopyButton({ label, value }: { label: string; value: string }): ReactElement {
  const text = useMessages(messages);
  const copy = async (): Promise<void> => {
    if (await setStringAsync(value)) toast.success(text.copied);
    else toast.error(text.copyFailed);
  };
  return <IconButton icon="copy-outline" size={20} tone="info" label={label} onPress={copy} />;
}

export function OrderHeading({ order }: { order: Order }): ReactElement {
  const text = useMessages(messages);
  const formats = useFormats();
  return (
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
  );
}

export function ProgressSection({ order }: { order: Order }): ReactElement {
  const text = useMessages(messages);
  return (
    <Card>
      <Timeline order={order} />
      {order.trackingNo ? (
        <>
          <Divider />
          <Row>
            <Column grow gap="none">
              <Text variant="secondary" tone="muted">
                {order.carrier}
              </Text>
              <Text selectable variant="strong">
                {order.trackingNo}
              </Text>
            </Column>
            <CopyButton label={text.copyTrackingNo} value={order.trackingNo} />
          </Row>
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
      {proceeds ? <Proceeds proceeds={proceeds} /> : <Totals totalKrw={order.totalKrw} />}
    </Card>
  );
}
