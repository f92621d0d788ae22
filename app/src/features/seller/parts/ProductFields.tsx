import { api, limits } from '@bogosa/contract';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Card, PreferenceChips, QueryView, SectionTitle, Text } from '@/components';
import { FormField } from '@/components/FormField';
import { useMessages } from '@/context';
import { useApiQuery } from '@/services/api';
import type { ProductForm } from '../hooks/useProductForm';
import { messages } from '../messages';

interface FieldsProps {
  form: ProductForm;
}

export function DetailFields({ form: { control } }: FieldsProps): ReactElement {
  const text = useMessages(messages);
  return (
    <Card>
      <SectionTitle icon="pricetag-outline" title={text.details} />
      <FormField control={control} name="title" label={text.title} limit={limits.product.title} />
      <FormField
        control={control}
        name="description"
        label={text.description}
        limit={limits.product.description}
        multiline
      />
    </Card>
  );
}

export function AudienceFields({ form: { control } }: FieldsProps): ReactElement {
  const text = useMessages(messages);
  const preferenceItems = useApiQuery(api.listPreferenceItems);
  const { field } = useController({ control, name: 'preferenceItemIds' });
  return (
    <Card>
      <SectionTitle icon="heart-outline" title={text.audience} />
      <Text variant="secondary" tone="muted">
        {text.audienceHint}
      </Text>
      <QueryView query={preferenceItems}>
        {({ items }) => (
          <PreferenceChips items={items} value={field.value} onChange={field.onChange} />
        )}
      </QueryView>
    </Card>
  );
}
