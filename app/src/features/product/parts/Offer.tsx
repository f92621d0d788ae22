import type { Product } from '@bogosa/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Row, Tag, Text } from '@/components';
import { commonMessages, useFormats, useMessages } from '@/context';
import { SaveButton } from '@/features/library';
import type { Purchase } from '../hooks/usePurchase';
import { messages } from '../messages';

const LOW_STOCK = 5;

interface OfferProps {
  product: Product;
  purchase: Purchase;
}

/** Of the chosen option, or of the whole product until one is chosen. */
export function StockTag({ product, purchase }: OfferProps): ReactElement {
  const text = useMessages(messages);
  const common = useMessages(commonMessages);
  const formats = useFormats();
  const { stock } = purchase.offer ?? product;
  if (product.status === 'hidden')
    return <Tag label={text.withdrawn} tone="danger" icon="close-circle" />;
  if (stock === 0) return <Tag label={common.soldOut} tone="danger" icon="close-circle" />;
  if (stock <= LOW_STOCK)
    return <Tag label={text.onlyLeft(stock)} tone="warning" icon="alert-circle" />;
  return <Tag label={text.inStock(formats.number(stock))} tone="primary" icon="checkmark-circle" />;
}

export function Price({
  product,
  purchase: { offer, isAvailable },
  large,
}: OfferProps & { large?: boolean }): ReactElement {
  const formats = useFormats();
  return (
    <Text variant={large ? 'figure' : 'body'} weight="800" tone={isAvailable ? 'price' : 'muted'}>
      {formats.price(offer ? { ...offer, hasPriceRange: false } : product)}
    </Text>
  );
}

export function Offer({ product, purchase }: OfferProps): ReactElement {
  const text = useMessages(messages);
  const formats = useFormats();
  return (
    <Column gap="sm">
      <Row wrap justify="space-between" align="baseline">
        <Price large product={product} purchase={purchase} />
        {product.soldCount > 0 && (
          <Text variant="secondary" tone="muted">
            {text.sold(formats.number(product.soldCount))}
          </Text>
        )}
      </Row>
      <Row gap="none" align="flex-start">
        <Column grow>
          <Text role="heading" variant="section">
            {product.title}
          </Text>
        </Column>
        <View style={styles.save}>
          <SaveButton productId={product.id} />
        </View>
      </Row>
      <Row wrap gap="xs">
        <StockTag product={product} purchase={purchase} />
        {purchase.isAvailable && <Tag label={text.freeShipping} />}
        {purchase.isAvailable && <Tag label={text.freeCancellation} />}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ save: { margin: -10, marginLeft: 0 } });
