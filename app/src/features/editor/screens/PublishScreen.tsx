import type { Video } from '@bogosa/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Button,
  Column,
  EmptyState,
  LoadingState,
  Picture,
  Screen,
  Text,
  useIsArmed,
} from '@/components';
import { radius } from '@/constants';
import { commonMessages, useMessages } from '@/context';
import { openTab, useAppNavigation, type ScreenProps } from '@/navigation';
import { isUnderway, type Draft } from '../drafts/draft';
import { usePublished } from '../drafts/publishing';
import { useDraft, useDraftStore } from '../drafts/store';
import { cancelUpload, useUploadProgress } from '../drafts/uploading';
import { messages } from '../messages';
import { DraftCover } from '../parts/DraftCover';
import { PublishForm } from '../parts/PublishForm';
import { UploadProgress } from '../parts/UploadProgress';

const COVER_HEIGHT = 280;
const toProfile = (): void => openTab('Profile');

export function PublishScreen({ route, navigation }: ScreenProps<'Publish'>): ReactElement {
  const text = useMessages(messages);
  const { draftId } = route.params;
  const isLoaded = useDraftStore((store) => store.isLoaded);
  const draft = useDraft(draftId);
  const video = usePublished((published) => published[draftId]);

  if (video) return <Published video={video} />;
  if (draft && isUnderway(draft)) return <Underway draft={draft} />;
  // The form starts anew when details that were edited on the server reach the draft.
  if (draft) return <PublishForm key={JSON.stringify(draft.synced)} draft={draft} />;
  const action = { label: text.draftsAndVideos, onPress: () => navigation.replace('Drafts') };
  return (
    <Screen title={text.publish}>
      {isLoaded ? (
        <EmptyState
          icon="film-outline"
          title={text.draftGone}
          message={text.draftGoneHint}
          action={action}
        />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}

function Underway({ draft }: { draft: Draft }): ReactElement {
  const text = useMessages(messages);
  const common = useMessages(commonMessages);
  const isArmed = useIsArmed();
  const isUploading = draft.stage === 'uploading';
  // With the clips up, the request that publishes is on its way, and nothing can call that back.
  const canCancel = useUploadProgress(draft.id) < 1 && isUploading;
  return (
    <Screen
      title={text.publish}
      back={toProfile}
      contentStyle={styles.centred}
      footer={
        canCancel && (
          <Button
            variant="outlined"
            tone="muted"
            label={common.cancel}
            disabled={!isArmed}
            onPress={() => cancelUpload(draft.id)}
          />
        )
      }
    >
      <Column align="center">
        <DraftCover draft={draft} height={COVER_HEIGHT} />
      </Column>
      <Column>
        {isUploading ? (
          <UploadProgress draftId={draft.id} afterwards={text.stages.processing} />
        ) : (
          <LoadingState caption={text.stages.processing} />
        )}
      </Column>
      <Text variant="secondary" tone="muted" align="center">
        {isUploading ? text.keepAppOpen : text.freeToLeave}
      </Text>
    </Screen>
  );
}

function Published({ video }: { video: Video }): ReactElement {
  const text = useMessages(messages);
  const navigation = useAppNavigation();
  const { done, hint } = text.visibility[video.visibility];
  const watch = (): void => {
    toProfile();
    navigation.navigate('Video', { id: video.id });
  };
  return (
    <Screen
      title={text.publish}
      back={toProfile}
      contentStyle={styles.centred}
      footer={
        <>
          <Button icon="play" label={text.watch} onPress={watch} />
          <Button variant="outlined" label={text.toProfile} onPress={toProfile} />
        </>
      }
    >
      <Picture uri={video.coverUrl} style={styles.cover} />
      <Column role="status" gap="xs">
        <Text variant="title" align="center">
          {done}
        </Text>
        <Text variant="secondary" tone="muted" align="center">
          {hint}
        </Text>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  centred: { justifyContent: 'center' },
  cover: {
    alignSelf: 'center',
    height: COVER_HEIGHT,
    aspectRatio: 9 / 16,
    borderRadius: radius.thumb,
  },
});
