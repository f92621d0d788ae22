import { SECOND_MS, type Video } from '@bogosa/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Column, Picture, Row, Text } from '@/components';
import { radius, space, tint } from '@/constants';
import { makeStyles, useMessages } from '@/context';
import { messages } from './messages';

interface MomentLaneProps {
  video: Video;
  /** The width of one second. */
  band: number;
  second: number;
}

const HEIGHT = 24;

/** Each moment where it falls, and the names of the products that the chosen second shows. */
export function MomentLane({ video, band, second }: MomentLaneProps): ReactElement | null {
  const styles = useStyles();
  const text = useMessages(messages);
  const { moments, products } = video;
  if (moments.length === 0) return null;
  const at = (ms: number): number => (ms / SECOND_MS) * band;
  const present = moments.filter(
    ({ startMs, endMs }) => startMs < (second + 1) * SECOND_MS && second * SECOND_MS < endMs,
  );
  const shown = products.filter(({ id }) => present.some(({ productId }) => productId === id));

  return (
    <Column gap="xs">
      <Row gap="lg">
        <Text variant="caption" weight="600" tone="muted">
          {text.onScreen}
        </Text>
        <Text variant="caption" align="right" numberOfLines={1} style={styles.names}>
          {shown.map(({ title }) => title).join(' · ')}
        </Text>
      </Row>
      <View style={styles.lane}>
        {moments.map(({ productId, startMs, endMs }, index) => (
          <View
            key={index}
            style={[styles.moment, { left: at(startMs), width: at(endMs - startMs) - 2 }]}
          >
            <Picture
              uri={products.find(({ id }) => id === productId)?.imageUrl}
              style={styles.picture}
            />
          </View>
        ))}
      </View>
    </Column>
  );
}

const useStyles = makeStyles((colors) => ({
  names: { flex: 1 },
  lane: { height: HEIGHT },
  moment: {
    position: 'absolute',
    minWidth: space.xs,
    overflow: 'hidden',
    borderRadius: radius.tag,
    backgroundColor: tint(colors.muted, 0.25),
  },
  picture: { width: HEIGHT, height: HEIGHT },
}));
