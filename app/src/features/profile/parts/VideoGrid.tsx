import { api, type Video } from '@bogosa/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PagedList, SectionTitle, VideoTile, type EmptyStateProps } from '@/components';
import { space } from '@/constants';
import { useMessages } from '@/context';
import { useAppNavigation } from '@/navigation';
import { invalidate, useApiList } from '@/services/api';
import { messages } from '../messages';

interface VideoGridProps {
  memberId: string;
  empty?: Pick<EmptyStateProps, 'message' | 'action'>;
  /** Scrolls above the grid. */
  header: ReactElement;
}

export function VideoGrid({ memberId, empty, header }: VideoGridProps): ReactElement {
  const text = useMessages(messages);
  const navigation = useAppNavigation();
  const videos = useApiList(api.listMemberVideos, { params: { id: memberId } });
  // Only its owner sees a video that cannot play yet, and Drafts is where they deal with it.
  const open = ({ id, status }: Video): void =>
    status === 'published' ? navigation.push('Video', { id }) : navigation.navigate('Drafts');
  return (
    <PagedList
      query={videos}
      columns={3}
      gap={6}
      onRefresh={() => invalidate(api.getProfile)}
      header={header}
      renderItem={(video) => <VideoTile video={video} onPress={() => open(video)} />}
      empty={{ icon: 'videocam-outline', title: text.noVideos, ...empty }}
    />
  );
}

export function VideosTitle(): ReactElement {
  return (
    <View style={styles.title}>
      <SectionTitle icon="grid" title={useMessages(messages).videos} />
    </View>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: space.lg, paddingTop: space.xl, marginBottom: -space.xs },
});
