import { limits } from '@bogosa/contract';
import { Fragment, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Card, Divider, Notice, Row, SectionTitle, Text, TextField } from '@/components';
import { FormField } from '@/components/FormField';
import { useLocalize, useMessages } from '@/context';
import type { ProductForm } from '../hooks/useProductForm';
import { messages } from '../messages';

interface NameListProps {
  label: string;
  example: string;
  names: string[];
  onChange: (names: string[]) => void;
}

/** There is always a blank field at the end to type the next name in. */
function NameList({ label, example, names, onChange }: NameListProps): ReactElement {
  const text = useMessages(messages);
  const shown = names.at(-1) === '' ? names : [...names, ''];
  return (
    <Row wrap>
      {shown.map((name, place) => (
        <View key={place} style={styles.name}>
          <TextField
            hideLabel
            label={`${label} ${place + 1}`}
            placeholder={place === 0 ? example : text.addName}
            autoCorrect={false}
            value={name}
            onChangeText={(typed) =>
              onChange(shown.map((other, at) => (at === place ? typed : other)))
            }
          />
        </View>
      ))}
    </Row>
  );
}

export function OptionFields({ form: { control } }: { form: ProductForm }): ReactElement {
  const text = useMessages(messages);
  const localize = useLocalize();
  const labels = useWatch({ control, name: 'labels' });
  const {
    field: { value: lists, onChange },
    fieldState: { error },
  } = useController({ control, name: 'lists' });
  return (
    <Card>
      <SectionTitle icon="options-outline" title={text.options} />
      <Text variant="secondary" tone="muted">
        {text.optionsHint}
      </Text>
      {text.lists.map(({ label, example }, place) => (
        <Fragment key={place}>
          <Divider />
          <FormField
            control={control}
            name={`labels.${place}`}
            label={text.listLabel(place + 1)}
            limit={limits.product.optionLabel}
            placeholder={label}
          />
          <NameList
            label={labels[place] || label}
            example={example}
            names={lists[place] ?? []}
            onChange={(names) => onChange(lists.map((other, at) => (at === place ? names : other)))}
          />
        </Fragment>
      ))}
      <Notice tone="danger" message={error?.message && localize(error.message)} />
    </Card>
  );
}

const styles = StyleSheet.create({ name: { width: '48%' } });
