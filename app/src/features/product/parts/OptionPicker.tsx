import type { ReactElement } from 'react';
import { Chip, ChipRow, Column, Text } from '@/components';
import { commonMessages, useFormats, useMessages } from '@/context';
import type { Picker } from '../pickers';

interface OptionPickerProps {
  label: string;
  picker: Picker;
  onPick: (name: string) => void;
}

export function OptionPicker({ label, picker, onPick }: OptionPickerProps): ReactElement {
  const { soldOut } = useMessages(commonMessages);
  const formats = useFormats();
  return (
    <Column gap="none">
      <Text variant="label">{label}</Text>
      <ChipRow role="radiogroup" aria-label={label}>
        {picker.values.map(({ name, isSoldOut, price }) => (
          <Chip
            key={name}
            role="radio"
            label={name}
            detail={isSoldOut ? soldOut : price && formats.price(price)}
            selected={name === picker.chosen}
            disabled={isSoldOut}
            onPress={() => onPick(name)}
          />
        ))}
      </ChipRow>
    </Column>
  );
}
