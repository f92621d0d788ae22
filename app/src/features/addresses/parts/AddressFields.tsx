import { limits, type Address } from '@bogosa/contract';
import type { ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { Chip, ChipRow, Column } from '@/components';
import { FormField } from '@/components/FormField';
import { useMessages } from '@/context';
import { messages } from '../messages';

/** The courier reads these, so they are Korean whatever the app's language. */
const USUAL_NOTES = [
  ['door', '문 앞에 놓아 주세요'],
  ['guard', '경비실에 맡겨 주세요'],
  ['call', '배송 전에 연락해 주세요'],
] as const;

export function AddressFields({ form }: { form: UseFormReturn<Address> }): ReactElement {
  const text = useMessages(messages);
  const { control, setFocus, setValue } = form;
  const typedNote = useWatch({ control, name: 'note' });
  const field = (name: keyof Address, next?: keyof Address) =>
    ({
      control,
      name,
      label: text[name],
      ...(next &&
        ({
          returnKeyType: 'next',
          submitBehavior: 'submit',
          onSubmitEditing: () => setFocus(next),
        } as const)),
    }) as const;

  return (
    <>
      <FormField {...field('recipient', 'phone')} autoComplete="name" />
      <FormField {...field('phone', 'postcode')} inputMode="tel" autoComplete="tel" />
      <FormField
        {...field('postcode', 'line1')}
        placeholder={text.examples.postcode}
        inputMode="numeric"
        autoComplete="postal-code"
      />
      <FormField
        {...field('line1', 'line2')}
        placeholder={text.examples.line1}
        autoComplete="address-line1"
      />
      <FormField {...field('line2', 'note')} autoComplete="address-line2" />
      <Column gap="xs">
        <FormField {...field('note')} limit={limits.address.note} autoComplete="off" />
        <ChipRow>
          {USUAL_NOTES.map(([name, note]) => (
            <Chip
              key={name}
              label={text.usualNotes[name]}
              selected={typedNote === note}
              onPress={() =>
                setValue('note', typedNote === note ? '' : note, { shouldDirty: true })
              }
            />
          ))}
        </ChipRow>
      </Column>
    </>
  );
}
