import { useState, type ReactElement } from 'react';
import { Column, Text, TextField } from '@/components';
import { useMessages } from '@/context';
import { formatSeconds, parseSeconds } from '../drafts/timeline';
import { messages } from '../messages';

interface SecondsFieldProps {
  label: string;
  ms: number;
  /** Gets NaN while the text is not a time. */
  onChange: (ms: number) => void;
  error?: string;
}

export function SecondsField({ label, ms, onChange, error }: SecondsFieldProps): ReactElement {
  const text = useMessages(messages);
  const [typed, setTyped] = useState<string>();
  const isUnreadable = Number.isNaN(typed ? parseSeconds(typed) : ms);
  const type = (next: string): void => {
    setTyped(next);
    onChange(parseSeconds(next));
  };
  return (
    <Column grow>
      <TextField
        label={label}
        inputMode="decimal"
        selectTextOnFocus
        value={typed ?? formatSeconds(ms)}
        onChangeText={type}
        onBlur={() => Number.isNaN(ms) || setTyped(undefined)}
        error={isUnreadable ? text.notSeconds : error}
        trailing={<Text tone="muted">{text.secondsUnit}</Text>}
      />
    </Column>
  );
}
