import type { ReactElement, ReactNode } from 'react';
import { Picture } from './Picture';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface ProductLineProps {
  product: { title: string; imageUrl: string | null };
  /** Of the picture. */
  size?: number;
  trailing?: ReactNode;
  /** Under the title. */
  children: ReactNode;
}

export function ProductLine({
  product,
  size = 64,
  trailing,
  children,
}: ProductLineProps): ReactElement {
  return (
    <Row gap="md">
      <Picture uri={product.imageUrl} size={size} />
      <Column grow gap="none">
        <Text variant="label" numberOfLines={2}>
          {product.title}
        </Text>
        {children}
      </Column>
      {trailing}
    </Row>
  );
}
