import { api, type Video } from '@bogosa/contract';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column, PagedList, Screen, SectionTitle } from '@/components';
import { space } from '@/constants';
import { useMessages } from '@/context';
import type { ScreenProps } from '@/navigation';
import { useApiList } from '@/services/api';
import { useMe } from '@/services/session';
import { useDrafts } from '../drafts/store';
import { messages } from '../messages';
import { LocalDraftRow, OwnVideoRow } from '../parts/DraftRows';
import { OwnVideoSheet } from '../parts/OwnVideoSheet';

export function DraftsScreen({ navigation }: ScreenProps<'Drafts'>): ReactElement {
  const text = useMessages(messages);
  const videos = useApiList(api.listMemberVideos, { params: { id: useMe().id } });
  const [editing, setEditing] = useState<Video>();
  // A video that is in both places is listed where it can be acted on: a failed one can be cut
  // anew only from the device, and one that is processing can be edited only on the server.
  const drafts = useDrafts().filter(
    ({ stage, videoId }) =>
      stage !== 'processing' || !videos.data?.some(({ id }) => id === videoId),
  );
  const isListedAsDraft = ({ id, status }: Video): boolean =>
    status !== 'published' && drafts.some(({ videoId }) => videoId === id);

  return (
    <Screen title={text.draftsAndVideos} scroll={false}>
      <PagedList
        query={videos}
        omit={isListedAsDraft}
        header={
          <Column style={styles.header}>
            {drafts.length > 0 && (
              <SectionTitle icon="phone-portrait-outline" title={text.onThisDevice} />
            )}
            {drafts.map((draft) => (
              <LocalDraftRow key={draft.id} draft={draft} />
            ))}
            <SectionTitle icon="cloud-done-outline" title={text.uploaded} />
          </Column>
        }
        renderItem={(video) => <OwnVideoRow video={video} onEdit={() => setEditing(video)} />}
        empty={{
          icon: 'videocam-outline',
          title: text.nothingUploaded,
          action: { label: text.newVideo, onPress: () => navigation.push('Editor') },
        }}
      />
      {editing && <OwnVideoSheet video={editing} onClose={() => setEditing(undefined)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { padding: space.lg, paddingBottom: 0 } });
