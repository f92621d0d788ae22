import { commissionKrw, formatWon, type ProductSummary } from '@bogosa/contract';
import type { ReactElement, ReactNode } from 'react';
import { ProductLine, Row, Text } from '@/components';
import { useFormats, useMessages } from '@/context';
import { messages } from '../messages';
import { Availability } from './Availability';

interface OfferProps {
  product: ProductSummary;
  trailing: ReactNode;
}

/** A product as a creator weighs it: its price, and what one sale earns. */
export function Offer({ product, trailing }: OfferProps): ReactElement {
  const text = useMessages(messages);
  const formats = useFormats();
  const earnedKrw = commissionKrw({ unitPriceKrw: product.priceKrw, qty: 1 });
  return (
    <ProductLine product={product} size={56} trailing={trailing}>
      <Row wrap>
        <Text variant="secondary" tone="muted">
          {formats.price(product)}
        </Text>
        <Availability status={product.status} />
      </Row>
      {product.status === 'active' && (
        <Text variant="caption" tone="gold" weight="600">
          {text.earns(formatWon(earnedKrw))}
        </Text>
      )}
    </ProductLine>
  );
}
