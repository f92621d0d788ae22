import type { ReactElement } from 'react';
import { EmptyState, LoadingState, Screen } from '@/components';
import { useMessages } from '@/context';
import { useOpenAsCreator } from '@/features/profile';
import type { ScreenProps } from '@/navigation';
import { useMe } from '@/services/session';
import { isUnderway } from '../drafts/draft';
import { useOpenDraft } from '../hooks/useOpenDraft';
import { messages } from '../messages';
import { Workbench } from '../parts/Workbench';

export function EditorScreen(props: ScreenProps<'Editor'>): ReactElement {
  const text = useMessages(messages);
  const { isCreator } = useMe();
  const openAsCreator = useOpenAsCreator();
  const draft = useOpenDraft(props);

  if (isCreator && draft && !isUnderway(draft)) return <Workbench key={draft.id} draft={draft} />;

  const body = (): ReactElement => {
    if (!isCreator) {
      const action = { label: text.becomeCreator, onPress: () => openAsCreator('Editor') };
      return (
        <EmptyState
          icon="videocam"
          title={text.creatorsOnly}
          message={text.creatorsOnlyHint}
          action={action}
        />
      );
    }
    if (!draft) return <LoadingState />;
    const onPress = (): void => props.navigation.navigate('Publish', { draftId: draft.id });
    return (
      <EmptyState
        icon="cloud-upload"
        title={text.onItsWay}
        action={{ label: text.showProgress, onPress }}
      />
    );
  };
  return <Screen title={text.newVideo}>{body()}</Screen>;
}
