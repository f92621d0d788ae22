import type { ReactElement } from 'react';
import { EmptyState, QueryPlaceholder, Screen } from '@/components';
import { useMessages } from '@/context';
import { askToSignIn, type ScreenProps, type StackRoutes } from '@/navigation';
import { useMyId } from '@/services/session';
import { useOutcome } from '../hooks/useOutcome';
import { messages } from '../messages';
import { OutcomeView } from '../parts/OutcomeView';

export function OrderResultScreen({ route }: ScreenProps<'OrderResult'>): ReactElement {
  return useMyId() ? <Result {...route.params} /> : <ResultElsewhere />;
}

/** The bank's app may return to a browser in which the buyer is not signed in. */
function ResultElsewhere(): ReactElement {
  const text = useMessages(messages);
  return (
    <Screen title={text.result} scroll={false}>
      <EmptyState
        icon="receipt-outline"
        title={text.elsewhere}
        message={text.elsewhereHint}
        action={{ label: text.signIn, onPress: () => askToSignIn() }}
      />
    </Screen>
  );
}

function Result({ checkoutId, confirming }: StackRoutes['OrderResult']): ReactElement {
  const text = useMessages(messages);
  const { query, outcome } = useOutcome(checkoutId, confirming !== undefined);
  if (query.data && outcome) return <OutcomeView checkout={query.data} outcome={outcome} />;
  return (
    <Screen title={text.result} scroll={false}>
      <QueryPlaceholder query={query} />
    </Screen>
  );
}
