import type { ReactElement } from 'react';
import { Chip, ChipRow } from '@/components';

interface OneOfProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: { value: Value; label: string }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function OneOf<Value>({ label, options, value, onChange }: OneOfProps<Value>): ReactElement {
  return (
    <ChipRow role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={option.label}
          role="radio"
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipRow>
  );
}
