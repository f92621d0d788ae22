import { api, VIDEO_SORTS, type VideoSort } from '@bogosa/contract';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip, PagedList } from '@/components';
import { space } from '@/constants';
import { useMessages } from '@/context';
import type { ScreenProps } from '@/navigation';
import { useApiList } from '@/services/api';
import { usePolling } from '../hooks/useFreshness';
import { usePeriod } from '../hooks/useStudio';
import { METRIC_LOOKS } from '../looks';
import { messages } from '../messages';
import { ListHeader } from '../parts/ListHeader';
import { PeriodPicker } from '../parts/PeriodPicker';
import { StudioFrame } from '../parts/StudioFrame';
import { VideoCard } from '../parts/VideoCard';

export function StudioVideosScreen({ navigation }: ScreenProps<'StudioVideos'>): ReactElement {
  const text = useMessages(messages);
  const [days, setDays] = usePeriod();
  const [sort, setSort] = useState<VideoSort>('earnedKrw');
  const videos = useApiList(api.listStudioVideos, { query: { days, sort } }, usePolling());

  const header = (
    <ListHeader>
      <PeriodPicker value={days} onChange={setDays} />
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label={text.sortBy}
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.sorts}
      >
        {VIDEO_SORTS.map((option) => (
          <Chip
            key={option}
            role="radio"
            icon={option === 'newest' ? 'calendar' : METRIC_LOOKS[option].icon}
            label={option === 'newest' ? text.newest : text.metrics[option]}
            selected={option === sort}
            onPress={() => setSort(option)}
          />
        ))}
      </ScrollView>
    </ListHeader>
  );

  return (
    <StudioFrame title={text.videos} scroll={false}>
      <PagedList
        query={videos}
        header={header}
        renderItem={(video) => <VideoCard video={video} days={days} />}
        empty={{
          icon: 'film-outline',
          title: text.noVideos,
          message: text.noVideosHint,
          action: { label: text.create, onPress: () => navigation.navigate('Editor') },
        }}
      />
    </StudioFrame>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -space.lg, marginVertical: -space.xs },
  sorts: { gap: space.sm, paddingHorizontal: space.lg },
});
