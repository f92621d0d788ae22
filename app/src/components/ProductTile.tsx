import type { Product, ProductSummary } from '@bogosa/contract';
import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { space } from '@/constants';
import { commonMessages, useFormats, useMessages } from '@/context';
import { Avatar } from './Avatar';
import { Card } from './Card';
import { Picture } from './Picture';
import { Column, Row } from './Stack';
import { MediaTag } from './Tag';
import { Text } from './Text';

interface ProductTileProps {
  product: ProductSummary & Partial<Pick<Product, 'seller'>>;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function ProductTile({ product, onPress, style }: ProductTileProps): ReactElement {
  const text = useMessages(commonMessages);
  const formats = useFormats();
  const soldOut = product.stock === 0;
  return (
    <Card onPress={onPress} style={[styles.tile, style]}>
      <Picture uri={product.imageUrl} style={styles.picture}>
        {soldOut && <MediaTag label={text.soldOut} style={styles.corner} />}
      </Picture>
      <Column gap="xs" style={styles.details}>
        <Text variant="secondary" numberOfLines={2}>
          {product.title}
        </Text>
        <Text weight="800" tone={soldOut ? 'muted' : 'price'}>
          {formats.price(product)}
        </Text>
        {product.seller && (
          <Row gap="xs">
            <Avatar user={product.seller} size={16} />
            <Text variant="caption" tone="muted" numberOfLines={1} style={styles.shop}>
              {product.seller.shopName}
            </Text>
          </Row>
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, padding: 0, gap: 0, overflow: 'hidden' },
  picture: { aspectRatio: 1 },
  corner: { position: 'absolute', top: space.sm, left: space.sm },
  details: { padding: 10 },
  shop: { flex: 1 },
});
