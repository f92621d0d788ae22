import type { Video } from '@bogosa/contract';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Icon, Row, Text } from '@/components';
import { space } from '@/constants';
import { useMessages } from '@/context';
import { SIDEWAYS_ONLY } from '../device/viewProps';
import { useOpenProduct } from '../hooks/useOpenProduct';
import { messages } from '../messages';
import { ProductChip } from './ProductChip';

/** Narrow enough that the next chip peeks in on a small phone. */
const CHIP_WIDTH = 272;

export function ProductRail({ video: { id, products } }: { video: Video }): ReactElement {
  const openProduct = useOpenProduct(id);
  const chips = products.map((product) => (
    <ProductChip
      key={product.id}
      product={product}
      onPress={() => openProduct(product.id)}
      style={products.length > 1 ? styles.oneOfMany : styles.only}
    />
  ));
  if (chips.length === 1) return <>{chips}</>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      snapToInterval={CHIP_WIDTH + space.sm}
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
