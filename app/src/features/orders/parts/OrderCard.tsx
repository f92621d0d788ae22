import { isUndecided, type Order } from '@bogosa/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Column, Divider, Icon, Row, Tag, Text, Touchable } from '@/components';
import { space } from '@/constants';
import { useFormats, useMessages } from '@/context';
import { useAppNavigation } from '@/navigation';
import { ClaimTag } from '../claims/ClaimCard';
import { messages } from '../messages';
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
  const text = useMessages(messages);
  const claim = order.claims.find(isUndecided);
  const formats = useFormats();
  const navigation = useAppNavigation();
  const [firstLine, ...otherLines] = order.items;
  const party = kind === 'sale' ? order.address?.recipient : order.shopName;
  const proceeds = kind === 'sale' && proceedsOf(order);
  return (
    <Card>
      <Touchable onPress={() => navigation.push('Order', { id: order.id })} style={styles.summary}>
        <Column gap="xs">
          <Row>
            <Row grow wrap gap="xs">
              <StatusTag status={order.status} />
              {order.isLate && <Tag label={text.late} tone="danger" icon="alarm" />}
              {claim && <ClaimTag claim={claim} />}
            </Row>
            <Icon name="chevron-forward" size={16} tone="muted" />
          </Row>
          <Text variant="caption" tone="muted" numberOfLines={1}>
            {[order.number, formats.day(order.createdAt), party].filter(Boolean).join(' · ')}
          </Text>
        </Column>
        {firstLine && (
          <LineSummary
            line={firstLine}
            whole={{ otherLines: otherLines.length, totalKrw: order.totalKrw }}
          />
        )}
        {proceeds && (
          <>
            <Divider />
            <Proceeds proceeds={proceeds} refundedKrw={order.refundedKrw} />
          </>
        )}
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({ summary: { gap: space.md } });
