import { api } from '@bogosa/contract';
import type { ReactElement } from 'react';
import { Button, Chip, ChipRow, Column, SectionTitle } from '@/components';
import { useMessages } from '@/context';
import { setCached, useApiMutation, useApiQuery } from '@/services/api';
import { messages } from '../messages';

export function History({ onPick }: { onPick: (query: string) => void }): ReactElement | null {
  const text = useMessages(messages);
  const history = useApiQuery(api.listSearchHistory, {}, { persist: true });
  const clear = useApiMutation(api.clearSearchHistory, {
    onSuccess: () => setCached(api.listSearchHistory, {}, { items: [], nextCursor: null }),
  });
  if (!history.data?.items.length) return null;

  const clearButton = (
    <Button
      compact
      variant="plain"
      tone="danger"
      label={text.clear}
      loading={clear.isPending}
      onPress={() => clear.mutate({})}
    />
  );
  return (
    <Column gap="none">
      <SectionTitle icon="time-outline" tone="muted" title={text.recent} action={clearButton} />
      <ChipRow>
        {history.data.items.map((entry) => (
          <Chip key={entry.text} label={entry.text} onPress={() => onPick(entry.text)} />
        ))}
      </ChipRow>
    </Column>
  );
}
