import { limits, VISIBILITIES } from '@bogosa/contract';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { Card, Column, FormField, Segmented, Text } from '@/components';
import { useMessages } from '@/context';
import { TagPicker } from '@/features/tagging';
import type { DraftDetails } from '../drafts/draft';
import { messages } from '../messages';
import { Moments } from './Moments';
import type { Footage } from './MomentSheet';

interface DetailsFieldsProps extends Footage {
  control: Control<DraftDetails>;
}

export function DetailsFields({ control, ...footage }: DetailsFieldsProps): ReactElement {
  const text = useMessages(messages);
  const { field: products } = useController({ control, name: 'products' });
  const { field: moments } = useController({ control, name: 'moments' });
  const { field: visibility } = useController({ control, name: 'visibility' });
  return (
    <>
      <FormField
        control={control}
        name="caption"
        label={text.caption}
        placeholder={text.captionExample}
        limit={limits.video.caption}
        multiline
      />
      <Card>
        <TagPicker value={products.value} onChange={products.onChange} />
      </Card>
      {products.value.length > 0 && (
        <Moments
          products={products.value}
          value={moments.value}
          onChange={moments.onChange}
          {...footage}
        />
      )}
      <Column gap="xs">
        <Text variant="label">{text.audience}</Text>
        <Segmented
          label={text.audience}
          options={VISIBILITIES.map((value) => ({ value, label: text.visibility[value].name }))}
          value={visibility.value}
          onChange={visibility.onChange}
        />
        <Text variant="secondary" tone="muted">
          {text.visibility[visibility.value].hint}
        </Text>
      </Column>
    </>
  );
}
