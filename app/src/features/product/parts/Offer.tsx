import { formatWon, type Product } from '@bogosa/contract';
import type { ComponentProps, ReactElement } from 'react';
import { Column, Row, Tag, Text } from '@/components';
import { commonMessages, useFormats, useMessages } from '@/context';
import { messages } from '../messages';

const LOW_STOCK = 5;

function useStockTag({ status, stock }: Product, isHeld: boolean): ComponentProps<typeof Tag> {
  const text = useMessages(messages);
  const common = useMessages(commonMessages);
  const formats = useFormats();
  if (isHeld) return { label: text.heldForYou, tone: 'warning', icon: 'time' };
  if (status === 'hidden') return { label: text.withdrawn, tone: 'danger', icon: 'close-circle' };
  if (stock === 0) return { label: common.soldOut, tone: 'danger', icon: 'close-circle' };
  if (stock <= LOW_STOCK)
    return { label: text.onlyLeft(stock), tone: 'warning', icon: 'alert-circle' };
  return { label: text.inStock(formats.number(stock)), tone: 'primary', icon: 'checkmark-circle' };
}

export function Offer({ product, isHeld }: { product: Product; isHeld: boolean }): ReactElement {
  const text = useMessages(messages);
  const isOnSale = product.status === 'active';
  return (
    <Column gap="sm">
      <Text variant="figure" tone={isOnSale ? 'price' : 'muted'}>
        {formatWon(product.priceKrw)}
      </Text>
      <Text role="heading" variant="section">
        {product.title}
      </Text>
      <Row wrap gap="xs">
        <Tag {...useStockTag(product, isHeld)} />
        {isOnSale && <Tag label={text.freeShipping} />}
        {isOnSale && <Tag label={text.freeCancellation} />}
      </Row>
    </Column>
  );
}
