import { api } from '@bogosa/contract';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Column, SectionTitle, VideoTile } from '@/components';
import { space } from '@/constants';
import { useMessages } from '@/context';
import { useAppNavigation } from '@/navigation';
import { useApiList } from '@/services/api';
import { messages } from '../messages';

export function VideoRail({ productId }: { productId: string }): ReactElement | null {
  const text = useMessages(messages);
  const navigation = useAppNavigation();
  const videos = useApiList(api.listProductVideos, { params: { id: productId } });
  if (!videos.data?.length) return null;
  return (
    <Column>
      <SectionTitle title={text.seenIn} />
      <FlatList
        horizontal
        showsHorizontalScrollIndicator={false}
        data={videos.data}
        renderItem={({ item }) => (
          <VideoTile
            captioned
            video={item}
            onPress={() =>
              navigation.push('Video', {
                id: item.id,
                startMs: item.moments.find((moment) => moment.productId === productId)?.startMs,
              })
            }
            style={styles.tile}
          />
        )}
        onEndReached={() => videos.hasNextPage && videos.fetchNextPage({ cancelRefetch: false })}
        style={styles.rail}
        contentContainerStyle={styles.tiles}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  rail: { marginHorizontal: -space.lg },
  tiles: { paddingHorizontal: space.lg, gap: space.md },
  tile: { width: 128 },
});
