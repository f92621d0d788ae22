import type { PreferenceItem } from '@bogosa/contract';
import type { ReactElement } from 'react';
import { useLocalize } from '@/context';
import { Chip, ChipRow } from './Chip';
import { Column } from './Stack';
import { Text } from './Text';

interface PreferenceChipsProps {
  /** From `api.listPreferenceItems`. Retired items are left out. */
  items: PreferenceItem[];
  value: number[];
  onChange: (itemIds: number[]) => void;
}

export function PreferenceChips({ items, value, onChange }: PreferenceChipsProps): ReactElement {
  const localize = useLocalize();
  const active = items.filter((item) => item.active);
  const categories = new Map(active.map((item) => [item.category, item.categoryKo]));
  const toggle = (id: number): void =>
    onChange(value.includes(id) ? value.filter((other) => other !== id) : [...value, id]);

  return (
    <Column gap="lg">
      {[...categories].map(([en, ko]) => (
        <Column key={en} gap="xs">
          <Text role="heading" variant="label" tone="muted">
            {localize({ en, ko })}
          </Text>
          <ChipRow>
            {active
              .filter((item) => item.category === en)
              .map(({ id, emoji, label, labelKo }) => (
                <Chip
                  key={id}
                  emoji={emoji}
                  label={localize({ en: label, ko: labelKo })}
                  selected={value.includes(id)}
                  onPress={() => toggle(id)}
                />
              ))}
          </ChipRow>
        </Column>
      ))}
    </Column>
  );
}
