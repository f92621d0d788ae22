import { limits } from '@bogosa/contract';
import { useState, type ReactElement } from 'react';
import { Button, Column, IconButton, Row, Text } from '@/components';
import { useMessages } from '@/context';
import { useTagging, type TagsProps } from '../hooks/useTagging';
import { messages } from '../messages';
import { Offer } from './Offer';
import { ProductSearchSheet } from './ProductSearchSheet';

interface TagPickerProps extends TagsProps {
  /** Opens with the search showing. */
  startsSearching?: boolean;
}

/** A video's product tags, with a search to add more. It has its own heading, and no padding. */
export function TagPicker({ startsSearching = false, ...tags }: TagPickerProps): ReactElement {
  const text = useMessages(messages);
  const { toggle } = useTagging(tags);
  const [isSearching, setSearching] = useState(startsSearching);

  return (
    <Column>
      <Column gap="xs">
        <Row justify="space-between">
          <Text variant="label">{text.title}</Text>
          <Text variant="caption" tone="muted">
            {tags.value.length}/{limits.video.tags}
          </Text>
        </Row>
        <Text variant="secondary" tone="muted">
          {text.hint}
        </Text>
      </Column>
      {tags.value.map((product) => (
        <Offer
          key={product.id}
          product={product}
          trailing={
            <IconButton
              icon="close"
              size={20}
              tone="muted"
              label={text.remove(product.title)}
              onPress={() => toggle(product)}
            />
          }
        />
      ))}
      <Button
        compact
        variant="outlined"
        icon="pricetag-outline"
        label={text.add}
        onPress={() => setSearching(true)}
      />
      {isSearching && <ProductSearchSheet {...tags} onClose={() => setSearching(false)} />}
    </Column>
  );
}
