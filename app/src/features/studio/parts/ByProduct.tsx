import type { Funnel } from '@bogosa/contract';
import type { ReactElement } from 'react';
import { Button, Column, Notice, SectionTitle } from '@/components';
import { useMessages } from '@/context';
import { messages } from '../messages';
import { ProductFigures } from './ProductFigures';

interface ByProductProps {
  funnel: Funnel;
  onEdit: (replacedId?: string) => void;
}

export function ByProduct({ funnel, onEdit }: ByProductProps): ReactElement {
  const text = useMessages(messages);
  const canEdit = !funnel.isRemoved;

  return (
    <Column>
      <SectionTitle
        icon="pricetags"
        tone="info"
        title={text.byProduct}
        action={
          canEdit && (
            <Button compact variant="plain" label={text.editTags} onPress={() => onEdit()} />
          )
        }
      />
      {funnel.byProduct.map((figures) => (
        <ProductFigures
          key={figures.product.id}
          figures={figures}
          onReplace={canEdit ? () => onEdit(figures.product.id) : undefined}
        />
      ))}
      {canEdit && funnel.products.length === 0 && <Notice message={text.untaggedHint} />}
    </Column>
  );
}
