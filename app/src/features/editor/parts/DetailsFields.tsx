import { limits, VISIBILITIES } from '@bogosa/contract';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Card, Column, Segmented, Text } from '@/components';
import { FormField } from '@/components/FormField';
import { useMessages } from '@/context';
import { TagPicker } from '@/features/tagging';
import { messages } from '../messages';
import { MomentsField, type MomentsFieldProps } from './MomentsField';

export function DetailsFields({ control, ...footage }: MomentsFieldProps): ReactElement {
  const text = useMessages(messages);
  const { field: products } = useController({ control, name: 'products' });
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
      <MomentsField control={control} {...footage} />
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
