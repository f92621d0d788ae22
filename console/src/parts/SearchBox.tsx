import { limits, type Localized } from '@bogosa/contract';
import { type ReactNode, useId } from 'react';

import { useTranslator } from '../text/language';

interface SearchBoxProps {
  label: Localized;
  value: string;
  onChange(value: string): void;
}

export function SearchBox({ label, value, onChange }: SearchBoxProps): ReactNode {
  const { t } = useTranslator();
  const id = useId();
  return (
    <div className="field">
      <label htmlFor={id}>{t(label)}</label>
      <input
        id={id}
        type="search"
        maxLength={limits.search.query}
        value={value}
        onChange={(event) => onChange(event.target.value)}
      />
    </div>
  );
}
