import { formatWon, type StudioPeriod, type StudioVideo } from '@bogosa/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Column, Divider, Icon, Row, Text } from '@/components';
import { space } from '@/constants';
import { useMessages } from '@/context';
import { useAppNavigation } from '@/navigation';
import { useMetricText } from '../hooks/useMetricText';
import { METRIC_LOOKS, type MetricName } from '../looks';
import { messages } from '../messages';
import { VideoIdentity } from './VideoIdentity';

const SHOWN: MetricName[] = ['views', 'avgWatchMs', 'productClicks', 'salesKrw'];

interface VideoCardProps {
  video: StudioVideo;
  days: StudioPeriod;
}

export function VideoCard({ video, days }: VideoCardProps): ReactElement {
  const text = useMessages(messages);
  const metricText = useMetricText();
  const navigation = useAppNavigation();
  const earned = (
    <Column gap="none" align="flex-end">
      <Text variant="strong" weight="800" tone={video.earnedKrw > 0 ? 'gold' : 'muted'}>
        {formatWon(video.earnedKrw)}
      </Text>
      <Text variant="caption" tone="muted">
        {text.earnedOver(days)}
      </Text>
    </Column>
  );

  return (
    <Card
      style={styles.card}
      onPress={() => navigation.navigate('StudioVideo', { id: video.id, days })}
    >
      <VideoIdentity video={video} trailing={earned} />
      <Divider />
      <Row wrap gap="xs">
        {SHOWN.map((metric) => {
          const { name, exact, short } = metricText(metric);
          return (
            <Row
              key={metric}
              gap="xs"
              role="img"
              style={styles.metric}
              aria-label={`${name} ${exact(video[metric])}`}
            >
              <Icon name={METRIC_LOOKS[metric].icon} size={14} tone={METRIC_LOOKS[metric].tone} />
              <Text variant="label">{short(video[metric])}</Text>
            </Row>
          );
        })}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md },
  // Equal shares line the figures up from card to card.
  metric: { minWidth: '22%' },
});
