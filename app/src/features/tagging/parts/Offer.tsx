import type { Product, ProductSummary } from '@bogosa/contract';
import type { ReactElement, ReactNode } from 'react';
import { ProductLine, Row, Text } from '@/components';
import { useFormats, useMessages } from '@/context';
import { useEarningText } from '../hooks/useEarningText';
import { messages } from '../messages';
import { Availability } from './Availability';

interface OfferProps {
  /** A search gives the whole product, and a draft only its summary. */
  product: ProductSummary | Product;
  trailing: ReactNode;
}

/** A product as a creator weighs it: its price, and what one sale earns. */
export function Offer({ product, trailing }: OfferProps): ReactElement {
  const text = useMessages(messages);
  const formats = useFormats();
  const earning = useEarningText(product);
  return (
    <ProductLine product={product} size={56} trailing={trailing}>
      <Row wrap>
        <Text variant="secondary" tone="muted">
          {formats.price(product)}
        </Text>
        <Availability status={product.status} />
      </Row>
      {'seller' in product && (
        <Text variant="caption" tone="muted">
          {[
            product.seller.shopName,
            text.sold(formats.number(product.soldCount)),
            text.inStock(formats.number(product.stock)),
          ].join(' · ')}
        </Text>
      )}
      {product.status === 'active' && (
        <Text variant="caption" tone="gold" weight="600">
          {earning}
        </Text>
      )}
    </ProductLine>
  );
}
