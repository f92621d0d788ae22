import type { Order } from '@bogosa/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Column, Divider, Icon, Row, Text, Touchable } from '@/components';
import { space } from '@/constants';
import { useFormats } from '@/context';
import { useAppNavigation } from '@/navigation';
import { proceedsOf } from '../progress';
import { Proceeds } from './Amounts';
import { LineSummary } from './LineSummary';
import { StatusTag } from './StatusTag';

interface OrderCardProps {
  order: Order;
  /** A sale names its recipient and shows the proceeds. */
  kind: 'purchase' | 'sale';
}

export function OrderCard({ order, kind }: OrderCardProps): ReactElement {
  const formats = useFormats();
  const navigation = useAppNavigation();
  const [firstLine, ...otherLines] = order.items;
  const party = kind === 'sale' ? order.address?.recipient : order.shopName;
  const proceeds = kind === 'sale' && proceedsOf(order);
  return (
    <Card>
      <Touchable onPress={() => navigation.push('Order', { id: order.id })} style={styles.summary}>
        <Row>
          <StatusTag status={order.status} />
          <Column grow>
            <Text variant="caption" tone="muted" align="right" numberOfLines={1}>
              {[formats.day(order.createdAt), party].filter(Boolean).join(' · ')}
            </Text>
          </Column>
          <Icon name="chevron-forward" size={16} tone="muted" />
        </Row>
        {firstLine && (
          <LineSummary
            line={firstLine}
            whole={{ otherLines: otherLines.length, totalKrw: order.totalKrw }}
          />
        )}
        {proceeds && (
          <>
            <Divider />
            <Proceeds proceeds={proceeds} />
          </>
        )}
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({ summary: { gap: space.md } });
