import type { Localized } from '@bogosa/contract';
import type { ReactNode } from 'react';

import { Button } from './Button';

interface ChipsProps<Value extends string> {
  labels: Record<Value, Localized>;
  chosen: Value;
  onChoose(value: NoInfer<Value>): void;
}

export function Chips<Value extends string>(props: ChipsProps<Value>): ReactNode {
  const { labels, chosen, onChoose } = props;
  return (
    <div className="row">
      {(Object.keys(labels) as Value[]).map((value) => (
        <Button
          key={value}
          label={labels[value]}
          look="chip"
          aria-pressed={value === chosen}
          onClick={() => onChoose(value)}
        />
      ))}
    </div>
  );
}
