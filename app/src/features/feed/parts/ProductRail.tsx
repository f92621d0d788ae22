import { SECOND_MS, type Video } from '@bogosa/contract';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Icon, Row, Text } from '@/components';
import { useReducedMotion } from '@/components/motion';
import { space } from '@/constants';
import { useMessages } from '@/context';
import { SIDEWAYS_ONLY } from '../device/viewProps';
import { useIsLeftAlone } from '../hooks/useIsLeftAlone';
import { useOpenProduct } from '../hooks/useOpenProduct';
import type { Playhead } from '../hooks/usePlayback';
import { productOnScreen } from '../logic/moments';
import { messages } from '../messages';
import { ProductChip } from './ProductChip';

/** Narrow enough that the next chip peeks in on a small phone. */
const CHIP_WIDTH = 272;
const CHIP_STEP = CHIP_WIDTH + space.sm;

/** The chips keep their order. The rail scrolls to the one whose product the video is showing. */
export function ProductRail({
  video,
  playhead,
}: {
  video: Video;
  playhead: Playhead;
}): ReactElement {
  const { id, products, moments } = video;
  const openProduct = useOpenProduct(id, playhead);
  const onScreenId = useStore(playhead, ({ seconds }) =>
    productOnScreen(moments, seconds * SECOND_MS),
  );
  const leading = products.findIndex((product) => product.id === onScreenId);

  const rail = useRef<ScrollView>(null);
  const [isLeftAlone, contactProps] = useIsLeftAlone();
  const reducesMotion = useReducedMotion();
  const bringForward = useCallback(
    (animated: boolean) => {
      if (isLeftAlone && leading >= 0) rail.current?.scrollTo({ x: leading * CHIP_STEP, animated });
    },
    [isLeftAlone, leading],
  );
  useEffect(() => bringForward(!reducesMotion), [bringForward, reducesMotion]);

  const chips = products.map((product) => (
    <ProductChip
      key={product.id}
      product={product}
      isOnScreen={product.id === onScreenId}
      onPress={() => openProduct(product.id)}
      style={products.length > 1 ? styles.oneOfMany : styles.only}
    />
  ));
  if (chips.length === 1) return <>{chips}</>;
  return (
    <ScrollView
      ref={rail}
      testID="chips"
      {...contactProps}
      onContentSizeChange={() => bringForward(false)}
      horizontal
      showsHorizontalScrollIndicator={false}
      snapToInterval={CHIP_STEP}
      decelerationRate="fast"
      style={[styles.rail, SIDEWAYS_ONLY]}
      contentContainerStyle={styles.chips}
    >
      {chips}
    </ScrollView>
  );
}

export function CommissionLabel(): ReactElement {
  const text = useMessages(messages);
  return (
    <Row gap="xs" style={styles.commission}>
      <Icon name="pricetag" size={12} tone="gold" />
      <Text variant="caption" weight="500" tone="onMedia" style={styles.label}>
        {text.commission}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  rail: { flexGrow: 0 },
  chips: { gap: space.sm, paddingHorizontal: space.lg },
  only: { marginHorizontal: space.lg },
  oneOfMany: { width: CHIP_WIDTH },
  commission: { pointerEvents: 'none' },
  label: { flexShrink: 1 },
});
