import { api, formatWon, type Timeline, type Video } from '@bogosa/contract';
import { useState, type ReactElement } from 'react';
import { Button, Card, QueryView, SectionTitle, Text } from '@/components';
import { useMessages } from '@/context';
import { OwnVideoSheet } from '@/features/editor';
import { useApiQuery } from '@/services/api';
import { usePolling } from '../hooks/useFreshness';
import { audienceOf } from './highlights';
import { LinkShare } from './LinkShare';
import { messages } from './messages';
import { TimelineCard } from './TimelineCard';

/** A video's figures over its own seconds. */
export function VideoTimeline({ id, isRemoved }: { id: string; isRemoved: boolean }): ReactElement {
  const text = useMessages(messages);
  const query = useApiQuery(api.getTimeline, { params: { id } }, usePolling());
  const { data: video } = useApiQuery(api.getVideo, { params: { id } }, { enabled: !isRemoved });
  const allTime = (
    <Text variant="caption" tone="muted">
      {text.allTime}
    </Text>
  );
  return (
    <>
      <SectionTitle icon="pulse" tone="info" title={text.title} action={allTime} />
      <QueryView query={query}>
        {(timeline) => <Figures timeline={timeline} video={isRemoved ? undefined : video} />}
      </QueryView>
    </>
  );
}

function Figures({ timeline, video }: { timeline: Timeline; video?: Video }): ReactElement {
  const text = useMessages(messages);
  const { seconds, total } = timeline;
  const unplacedKrw = seconds.reduce((rest, { salesKrw }) => rest - salesKrw, total.salesKrw);
  const hasCurve = audienceOf(seconds) > 0 || seconds.some(({ taps }) => taps > 0);
  return (
    <>
      {hasCurve ? (
        <TimelineCard seconds={seconds} video={video} />
      ) : (
        <Card>
          <Text variant="strong">{text.empty}</Text>
          <Text variant="secondary" tone="muted">
            {text.emptyHint}
          </Text>
        </Card>
      )}
      {total.taps > 0 && <LinkShare {...timeline} />}
      {hasCurve && (
        <Text variant="caption" tone="muted">
          {text.howCounted} {unplacedKrw > 0 && text.unplaced(formatWon(unplacedKrw))}
        </Text>
      )}
      {video && video.products.length > 0 && <EditMoments video={video} />}
    </>
  );
}

function EditMoments({ video }: { video: Video }): ReactElement {
  const text = useMessages(messages);
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button
        compact
        variant="outlined"
        icon="time-outline"
        label={video.moments.length > 0 ? text.editMoments : text.markMoments}
        onPress={() => setOpen(true)}
      />
      {isOpen && <OwnVideoSheet isMomentsOnly video={video} onClose={() => setOpen(false)} />}
    </>
  );
}
