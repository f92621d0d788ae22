import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Card, Column, Notice, Row, SectionTitle, Text, TextField } from '@/components';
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
    <Column gap="xs">
      <Text variant="label">{label}</Text>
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
    </Column>
  );
}

export function OptionFields({ form: { control } }: { form: ProductForm }): ReactElement {
  const text = useMessages(messages);
  const localize = useLocalize();
  const {
    field: {
      value: [colours, sizes],
      onChange,
    },
    fieldState: { error },
  } = useController({ control, name: 'lists' });
  return (
    <Card>
      <SectionTitle icon="options-outline" title={text.options} />
      <Text variant="secondary" tone="muted">
        {text.optionsHint}
      </Text>
      <NameList
        label={text.colour}
        example={text.colourExample}
        names={colours}
        onChange={(names) => onChange([names, sizes])}
      />
      <NameList
        label={text.size}
        example={text.sizeExample}
        names={sizes}
        onChange={(names) => onChange([colours, names])}
      />
      <Notice tone="danger" message={error?.message && localize(error.message)} />
    </Card>
  );
}

const styles = StyleSheet.create({ name: { width: '48%' } });
