import { limits, type Product } from '@bogosa/contract';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import {
  Button,
  Card,
  Column,
  Divider,
  Notice,
  Row,
  SectionTitle,
  Segmented,
  Text,
  TextField,
} from '@/components';
import { FormField } from '@/components/FormField';
import { useMessages } from '@/context';
import type { ProductForm } from '../hooks/useProductForm';
import { messages } from '../messages';
import { gridOf } from '../optionGrid';
import { rowsOf, type Figure, type FiguresRow } from '../productForm';

const FIGURES = ['priceKrw', 'stock'] as const;
const INPUTS = {
  priceKrw: { inputMode: 'numeric', prefix: '₩' },
  stock: { inputMode: 'numeric' },
} as const;

type Hold = NonNullable<Product['held']>[number];

function HoldNotice({
  form,
  row,
  hold,
}: {
  form: ProductForm;
  row: FiguresRow;
  hold: Hold;
}): ReactElement {
  const text = useMessages(messages);
  const name = `figures.${row.key}` as const;
  const figures = useWatch({ control: form.control, name });
  const staysOff = figures?.stock === '0' && (figures.isMarkedSoldOut || hold.isMarkedSoldOut);
  const mark = (): void =>
    form.setValue(name, { ...figures, stock: '0', isMarkedSoldOut: true }, { shouldDirty: true });
  return (
    <Notice
      icon="time"
      message={staysOff ? text.heldOffSale(hold.units) : text.held(hold.units)}
      action={
        !staysOff && (
          <Button compact variant="plain" tone="info" label={text.markSoldOut} onPress={mark} />
        )
      }
    />
  );
}

/** Price and stock: once for the product, or a grid with a row for each option. */
export function FigureFields({
  form,
  held = [],
}: {
  form: ProductForm;
  held?: Hold[];
}): ReactElement {
  const text = useMessages(messages);
  const { control, setValue, formState } = form;
  const [lists, isShared] = useWatch({ control, name: ['lists', 'isShared'] });
  const [forAll, setForAll] = useState({ priceKrw: '', stock: '' });
  const rows = rowsOf({ lists, isShared }).slice(0, limits.product.options);
  const isGrid = rows[0]?.option !== null;

  const fill = (figure: Figure, typed: string): void => {
    setForAll({ ...forAll, [figure]: typed });
    for (const { key } of rows) setValue(`figures.${key}.${figure}`, typed, { shouldDirty: true });
    if (formState.isSubmitted) void form.trigger('figures');
  };

  return (
    <Card>
      <SectionTitle icon="cube-outline" title={text.priceAndStock} />
      <Text variant="secondary" tone="muted">
        {text.priceHint}
      </Text>
      {gridOf(lists).length > 0 && (
        <Segmented
          label={text.priceAndStock}
          options={[
            { value: 'own', label: text.byOption },
            { value: 'shared', label: text.shared },
          ]}
          value={isShared ? 'shared' : 'own'}
          onChange={(way) => setValue('isShared', way === 'shared', { shouldDirty: true })}
        />
      )}
      {isGrid && (
        <>
          <Row>
            {FIGURES.map((figure) => (
              <Column key={figure} grow>
                <TextField
                  {...INPUTS[figure]}
                  label={text.fillAll[figure]}
                  value={forAll[figure]}
                  onChangeText={(typed) => fill(figure, typed)}
                />
              </Column>
            ))}
          </Row>
          <Divider />
        </>
      )}
      {rows.map((row) => {
        const hold = held.find(({ option }) => option === row.option);
        return (
          <Column key={row.key} gap="xs">
            {isGrid && <Text variant="label">{row.option}</Text>}
            <Row align="flex-start">
              {FIGURES.map((figure) => (
                <Column key={figure} grow>
                  <FormField
                    {...INPUTS[figure]}
                    control={control}
                    name={`figures.${row.key}.${figure}`}
                    defaultValue={isGrid ? forAll[figure] : ''}
                    hideLabel={isGrid}
                    label={isGrid ? `${row.option} ${text.figures[figure]}` : text.figures[figure]}
                    placeholder={isGrid ? text.figures[figure] : undefined}
                    trailing={figure === 'stock' && <Text tone="muted">{text.units}</Text>}
                  />
                </Column>
              ))}
            </Row>
            {hold && <HoldNotice form={form} row={row} hold={hold} />}
          </Column>
        );
      })}
    </Card>
  );
}
