import { api } from '@bogosa/contract';
import { keepPreviousData } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { IconButton, QueryView, SectionTitle } from '@/components';
import { useMessages } from '@/context';
import type { ScreenProps } from '@/navigation';
import { useApiQuery } from '@/services/api';
import { usePolling } from '../hooks/useFreshness';
import { usePeriod } from '../hooks/useStudio';
import { messages } from '../messages';
import { ByProduct } from '../parts/ByProduct';
import { FunnelCard } from '../parts/FunnelCard';
import { PeriodPicker } from '../parts/PeriodPicker';
import { PeriodView } from '../parts/PeriodView';
import { StudioFrame } from '../parts/StudioFrame';
import { TagEditor } from '../parts/TagEditor';
import { VideoIdentity } from '../parts/VideoIdentity';
import { VideoTimeline } from '../timeline/VideoTimeline';

export function StudioVideoScreen({ route, navigation }: ScreenProps<'StudioVideo'>): ReactElement {
  const text = useMessages(messages);
  const { id, replace } = route.params;
  const [days, setDays] = usePeriod();
  const [editing, setEditing] = useState<{ replacedId?: string } | undefined>(
    replace ? { replacedId: replace } : undefined,
  );
  const query = useApiQuery(
    api.getFunnel,
    { params: { id }, query: { days } },
    { ...usePolling(), placeholderData: keepPreviousData },
  );

  if (editing && query.data) {
    const finish = (): void => {
      setEditing(undefined);
      navigation.setParams({ replace: undefined });
    };
    return <TagEditor video={query.data} {...editing} onDone={finish} />;
  }

  const watch = (
    <IconButton
      filled
      icon="play"
      size={20}
      tone="primary"
      label={text.watch}
      onPress={() => navigation.push('Video', { id })}
    />
  );

  return (
    <StudioFrame title={text.videoFigures}>
      {query.data && <VideoIdentity video={query.data} trailing={!query.data.isRemoved && watch} />}
      {query.data && <VideoTimeline id={id} isRemoved={query.data.isRemoved} />}
      <SectionTitle icon="funnel" tone="info" title={text.funnel} />
      <PeriodPicker value={days} onChange={setDays} />
      <QueryView query={query}>
        {(funnel) => (
          <PeriodView query={query}>
            <FunnelCard funnel={funnel} />
            <ByProduct funnel={funnel} onEdit={(replacedId) => setEditing({ replacedId })} />
          </PeriodView>
        )}
      </QueryView>
    </StudioFrame>
  );
}
