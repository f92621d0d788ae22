import { SECOND_MS, type Video } from '@bogosa/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Column, Picture, Text } from '@/components';
import { radius, space, tint } from '@/constants';
import { makeStyles, useMessages } from '@/context';
import { messages } from './messages';

const LANE_HEIGHT = 20;

/** A lane for each product that has moments, since two may be on screen at once. `band` is a second's width. */
export function MomentLanes({ video, band }: { video: Video; band: number }): ReactElement | null {
  const styles = useStyles();
  const text = useMessages(messages);
  const lanes = video.products
    .map((product) => ({
      product,
      moments: video.moments.filter(({ productId }) => productId === product.id),
    }))
    .filter(({ moments }) => moments.length > 0);
  if (lanes.length === 0) return null;
  const at = (ms: number): number => (ms / SECOND_MS) * band;

  return (
    <Column gap="xs">
      <Text variant="caption" weight="600" tone="muted">
        {text.onScreen}
      </Text>
      {lanes.map(({ product, moments }) => (
        <View key={product.id} style={styles.lane}>
          {moments.map(({ startMs, endMs }, index) => (
            <View
              key={index}
              style={[styles.moment, { left: at(startMs), width: at(endMs - startMs) }]}
            >
              <Picture uri={product.imageUrl} style={styles.picture} />
              <Text
                variant="caption"
                numberOfLines={1}
                allowFontScaling={false}
                style={styles.title}
              >
                {product.title}
              </Text>
            </View>
          ))}
        </View>
      ))}
    </Column>
  );
}

const useStyles = makeStyles((colors) => ({
  lane: { height: LANE_HEIGHT },
  moment: {
    position: 'absolute',
    minWidth: space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    overflow: 'hidden',
    borderRadius: radius.tag,
    backgroundColor: tint(colors.muted, 0.25),
  },
  picture: { width: LANE_HEIGHT, height: LANE_HEIGHT, flexShrink: 0 },
  title: { flex: 1 },
}));
