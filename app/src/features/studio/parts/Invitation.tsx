import type { ReactElement } from 'react';
import { EmptyState, Screen } from '@/components';
import { useMessages } from '@/context';
import { useOpenAsCreator } from '@/features/profile';
import { messages } from '../messages';

/** What a link to the studio shows a member who is not yet a creator. */
export function Invitation(): ReactElement {
  const text = useMessages(messages);
  const openAsCreator = useOpenAsCreator();
  return (
    <Screen title={text.studio}>
      <EmptyState
        icon="stats-chart"
        tone="gold"
        title={text.creatorsOnly}
        message={text.creatorsOnlyHint}
        action={{ label: text.becomeCreator, onPress: () => openAsCreator('Studio') }}
      />
    </Screen>
  );
}
