import type { Metrics } from '@bogosa/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card, Column, Divider, IconDisc, Row, Text } from '@/components';
import { radius, space } from '@/constants';
import { makeStyles, useMessages, useTheme } from '@/context';
import { useMetricText } from '../hooks/useMetricText';
import { METRIC_LOOKS, type MetricName } from '../looks';
import { messages } from '../messages';
import { Stats } from './Stats';

const percent = (part: number, whole: number): string =>
  `${Math.round((part / whole) * 1000) / 10}%`;

export function FunnelCard({ metrics }: { metrics: Metrics }): ReactElement {
  const { rateOf } = useMessages(messages);
  const { views, productClicks, orders } = metrics;
  // One viewer may tap several chips, so a later stage can be the widest.
  const widest = Math.max(1, views, productClicks, orders);
  return (
    <Card style={{ gap: space.lg }}>
      <Stage metric="views" value={views} widest={widest} />
      <Stage
        metric="productClicks"
        value={productClicks}
        widest={widest}
        rate={views > 0 && rateOf.productClicks(percent(productClicks, views))}
      />
      <Stage
        metric="orders"
        value={orders}
        widest={widest}
        rate={productClicks > 0 && rateOf.orders(percent(orders, productClicks))}
      />
      <Divider />
      <Stats names={['avgWatchMs', 'salesKrw', 'earnedKrw']} of={metrics} />
    </Card>
  );
}

interface StageProps {
  metric: MetricName;
  value: number;
  widest: number;
  rate?: string | false;
}

function Stage({ metric, value, widest, rate }: StageProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { name, exact } = useMetricText()(metric);
  const { icon, tone } = METRIC_LOOKS[metric];
  const width = `${(value / widest) * 100}%` as const;
  return (
    <Row accessible gap="md">
      <IconDisc name={icon} size={36} tone={tone} />
      <Column grow gap="xs">
        <Row align="baseline">
          <Row grow wrap align="baseline">
            <Text variant="label">{name}</Text>
            <Text variant="caption" tone="muted">
              {rate}
            </Text>
          </Row>
          <Text variant="section" weight="800">
            {exact(value)}
          </Text>
        </Row>
        <View style={styles.track}>
          {value > 0 && <View style={[styles.bar, { width, backgroundColor: colors[tone] }]} />}
        </View>
      </Column>
    </Row>
  );
}

const useStyles = makeStyles((colors) => ({
  track: { height: space.sm, borderRadius: radius.round, backgroundColor: colors.field },
  bar: { flex: 1, minWidth: space.sm, borderRadius: radius.round },
}));
