import { limits, type Moment, type ProductSummary } from '@bogosa/contract';
import { useState, type ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { Chip, ChipRow, Column, Picture, RowGroup, Text } from '@/components';
import { useMessages } from '@/context';
import type { DraftDetails } from '../drafts/draft';
import { inOrder } from '../drafts/following';
import { newSpanAt } from '../drafts/timeline';
import { messages } from '../messages';
import { MomentSheet, type Footage } from './MomentSheet';
import { SpanRow } from './SpanRow';

export interface MomentsFieldProps extends Footage {
  control: Control<DraftDetails>;
}

interface Marked {
  product: ProductSummary;
  moment: Moment;
  /** Its place in the list, unless it is new. */
  index?: number;
}

/** When each tagged product is on screen. */
export function MomentsField({ control, ...footage }: MomentsFieldProps): ReactElement | null {
  const products = useWatch({ control, name: 'products' });
  const { value, onChange } = useController({ control, name: 'moments' }).field;
  const text = useMessages(messages);
  const [editing, setEditing] = useState<Marked>();
  if (products.length === 0) return null;

  const marked = value.flatMap((moment) => {
    const product = products.find(({ id }) => id === moment.productId);
    return product ? { product, moment } : [];
  });
  const without = (index?: number): Moment[] =>
    marked.filter((_, other) => other !== index).map(({ moment }) => moment);

  const add = (product: ProductSummary): void => {
    const span = newSpanAt(0, without(), footage.lengthMs);
    setEditing({ product, moment: { productId: product.id, ...span } });
  };
  const save = (moment: Moment): void => {
    onChange(inOrder([...without(editing?.index), moment]));
    setEditing(undefined);
  };

  return (
    <Column gap="xs">
      <Text variant="label">{text.moments}</Text>
      <Text variant="secondary" tone="muted">
        {text.momentsHint}
      </Text>
      <ChipRow role="group" aria-label={text.addMoment}>
        {products.map((product) => (
          <Chip
            key={product.id}
            icon="add"
            label={product.title}
            disabled={marked.length >= limits.video.moments}
            onPress={() => add(product)}
          />
        ))}
      </ChipRow>
      {marked.length > 0 && (
        <RowGroup>
          {marked.map(({ product, moment }, index) => (
            <SpanRow
              key={index}
              title={product.title}
              leading={<Picture uri={product.imageUrl} size={36} />}
              span={moment}
              lengthMs={footage.lengthMs}
              removeLabel={text.removeMoment(index + 1)}
              onEdit={() => setEditing({ product, moment, index })}
              onRemove={() => onChange(without(index))}
            />
          ))}
        </RowGroup>
      )}
      {editing && (
        <MomentSheet
          product={editing.product}
          moment={editing.moment}
          {...footage}
          onSave={save}
          onClose={() => setEditing(undefined)}
        />
      )}
    </Column>
  );
}
