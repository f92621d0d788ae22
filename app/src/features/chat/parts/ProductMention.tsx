import type { ProductSummary } from '@bogosa/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Picture, Text, Touchable } from '@/components';
import { space } from '@/constants';
import { useFormats } from '@/context';
import { useAppNavigation } from '@/navigation';

/** The product that a message asks about. It opens the product. */
export function ProductMention({
  product,
  caption,
}: {
  product: ProductSummary;
  caption?: string;
}): ReactElement {
  const navigation = useAppNavigation();
  const formats = useFormats();
  return (
    <Touchable onPress={() => navigation.push('Product', { id: product.id })} style={styles.row}>
      <Picture uri={product.imageUrl} size={48} />
      <Column gap="none" style={styles.words}>
        {caption ? (
          <Text variant="caption" tone="muted">
            {caption}
          </Text>
        ) : null}
        <Text variant="secondary" numberOfLines={caption ? 1 : 2}>
          {product.title}
        </Text>
        <Text variant="label" tone="price">
          {formats.price(product)}
        </Text>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flexShrink: 1 },
});
