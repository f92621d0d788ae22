import type { ReactElement } from 'react';
import { QueryPlaceholder, Screen } from '@/components';
import { useMessages } from '@/context';
import type { ScreenProps } from '@/navigation';
import { useOutcome } from '../hooks/useOutcome';
import { messages } from '../messages';
import { OutcomeView } from '../parts/OutcomeView';

export function OrderResultScreen({ route }: ScreenProps<'OrderResult'>): ReactElement {
  const text = useMessages(messages);
  const { checkoutId, confirming } = route.params;
  const { query, outcome } = useOutcome(checkoutId, confirming !== undefined);
  if (query.data && outcome) return <OutcomeView checkout={query.data} outcome={outcome} />;
  return (
    <Screen title={text.result} scroll={false}>
      <QueryPlaceholder query={query} />
    </Screen>
  );
}
