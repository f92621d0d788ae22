import { api, limits } from '@bogosa/contract';
import type { ReactElement } from 'react';
import { useController, useFieldArray } from 'react-hook-form';
import {
  Button,
  Card,
  FormField,
  IconButton,
  PreferenceChips,
  QueryView,
  SectionTitle,
  Text,
} from '@/components';
import { useMessages } from '@/context';
import { useApiQuery } from '@/services/api';
import type { ProductControl } from '../hooks/useProductForm';
import { messages } from '../messages';

interface FieldsProps {
  control: ProductControl;
}

export function DetailFields({ control }: FieldsProps): ReactElement {
  const text = useMessages(messages);
  return (
    <Card>
      <SectionTitle icon="pricetag-outline" title={text.details} />
      <FormField control={control} name="title" label={text.title} limit={limits.product.title} />
      <FormField
        control={control}
        name="priceKrw"
        label={text.price}
        hint={text.priceHint}
        prefix="₩"
        inputMode="numeric"
      />
      <FormField control={control} name="stock" label={text.stock} inputMode="numeric" />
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

export function OptionFields({ control }: FieldsProps): ReactElement {
  const text = useMessages(messages);
  const { fields, append, remove } = useFieldArray({ control, name: 'options' });
  return (
    <Card>
      <SectionTitle icon="options-outline" title={text.options} />
      <Text variant="secondary" tone="muted">
        {text.optionsHint}
      </Text>
      {fields.map(({ id }, index) => (
        <FormField
          key={id}
          control={control}
          name={`options.${index}.name`}
          hideLabel
          label={text.option(index + 1)}
          placeholder={text.option(index + 1)}
          trailing={
            <IconButton
              icon="close"
              size={20}
              tone="muted"
              label={text.removeOption(index + 1)}
              onPress={() => remove(index)}
            />
          }
        />
      ))}
      {fields.length < limits.product.options && (
        <Button
          compact
          variant="outlined"
          icon="add"
          label={text.addOption}
          onPress={() => append({ name: '' })}
        />
      )}
    </Card>
  );
}

export function AudienceFields({ control }: FieldsProps): ReactElement {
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
