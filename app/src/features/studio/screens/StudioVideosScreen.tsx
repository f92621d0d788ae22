import { api, VIDEO_SORTS, type VideoSort } from '@bogosa/contract';
import { useState, type ReactElement } from 'react';
import { Chip, ChipRow, PagedList } from '@/components';
import { useMessages } from '@/context';
import type { ScreenProps } from '@/navigation';
import { useApiList } from '@/services/api';
import { usePolling } from '../hooks/useFreshness';
import { usePeriod } from '../hooks/useStudio';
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
      <ChipRow role="radiogroup" aria-label={text.sortBy}>
        {VIDEO_SORTS.map((option) => (
          <Chip
            key={option}
            role="radio"
            label={option === 'newest' ? text.newest : text.metrics[option]}
            selected={option === sort}
            onPress={() => setSort(option)}
          />
        ))}
      </ChipRow>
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
