import type { FunnelProduct } from '@bogosa/contract';
import type { ReactElement } from 'react';
import { Button, Card, Notice, ProductLine, Row, Tag, Text } from '@/components';
import { useFormats, useMessages } from '@/context';
import { Availability } from '@/features/tagging';
import { messages } from '../messages';
import { Stats } from './Stats';

interface ProductFiguresProps {
  figures: FunnelProduct;
  /** Absent once the video is removed. */
  onReplace?: () => void;
}

export function ProductFigures({ figures, onReplace }: ProductFiguresProps): ReactElement {
  const text = useMessages(messages);
  const formats = useFormats();
  const { product, isTagged } = figures;
  return (
    <Card>
      <ProductLine product={product} size={48}>
        <Row wrap>
          <Text variant="secondary" tone="muted">
            {formats.price(product)}
          </Text>
          {isTagged ? (
            <Availability status={product.status} />
          ) : (
            <Tag label={text.noLongerTagged} />
          )}
        </Row>
      </ProductLine>
      <Stats names={['productClicks', 'orders', 'earnedKrw']} of={figures} />
      {onReplace && isTagged && product.status !== 'active' && (
        <Notice
          tone="warning"
          message={text.cannotEarn}
          action={
            <Button
              compact
              label={text.replace}
              aria-label={text.replaceProduct(product.title)}
              onPress={onReplace}
            />
          }
        />
      )}
    </Card>
  );
}
