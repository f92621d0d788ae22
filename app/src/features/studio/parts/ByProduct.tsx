import type { Funnel } from '@bogosa/contract';
import { useState, type ReactElement } from 'react';
import { Button, Column, Notice, SectionTitle } from '@/components';
import { useMessages } from '@/context';
import { messages } from '../messages';
import { ProductFigures } from './ProductFigures';
import { TagEditor } from './TagEditor';

export function ByProduct({ funnel }: { funnel: Funnel }): ReactElement {
  const text = useMessages(messages);
  const [editing, setEditing] = useState<{ replacedId?: string } | null>(null);
  const canEdit = !funnel.isRemoved && !editing;

  return (
    <Column>
      <SectionTitle
        icon="pricetags"
        tone="info"
        title={text.byProduct}
        action={
          canEdit && (
            <Button compact variant="plain" label={text.editTags} onPress={() => setEditing({})} />
          )
        }
      />
      {editing ? (
        <TagEditor video={funnel} {...editing} onDone={() => setEditing(null)} />
      ) : (
        funnel.byProduct.map((figures) => (
          <ProductFigures
            key={figures.product.id}
            figures={figures}
            onReplace={canEdit ? () => setEditing({ replacedId: figures.product.id }) : undefined}
          />
        ))
      )}
      {canEdit && funnel.products.length === 0 && <Notice message={text.untaggedHint} />}
    </Column>
  );
}
