import { type Balance, type Studio, type StudioPeriod, unpaidKrw } from '@bogosa/contract';
import type { ReactElement } from 'react';
import { Bone, Button, Column, QueryView, Row, SectionTitle, Skeleton, Text } from '@/components';
import { space } from '@/constants';
import { useMessages } from '@/context';
import { useAppNavigation } from '@/navigation';
import { useMe } from '@/services/session';
import { usePeriod, useStudio } from '../hooks/useStudio';
import { messages } from '../messages';
import { DeadTags } from '../parts/DeadTags';
import { EarningsCard } from '../parts/EarningsCard';
import { FirstSteps } from '../parts/FirstSteps';
import { Invitation } from '../parts/Invitation';
import { Performance } from '../parts/Performance';
import { PeriodPicker } from '../parts/PeriodPicker';
import { PeriodView } from '../parts/PeriodView';
import { StudioFrame } from '../parts/StudioFrame';
import { VideoCard } from '../parts/VideoCard';
import { payoutMessages } from '../payouts/messages';
import { OutlookCard } from '../payouts/OutlookCard';

const LATEST_VIDEOS = 5;

export function StudioScreen(): ReactElement {
  return useMe().isCreator ? <Dashboard /> : <Invitation />;
}

/** Figures that version 0.1 saved on the device do not say what is payable. */
function hasOutlook(totals: Balance): boolean {
  return 'payableKrw' in totals && (unpaidKrw(totals) !== 0 || totals.payableKrw !== 0);
}

function Dashboard(): ReactElement {
  const text = useMessages(messages);
  const { when } = useMessages(payoutMessages);
  const { handle } = useMe();
  const [days, setDays] = usePeriod();
  const { query, totals } = useStudio(days);

  return (
    <StudioFrame title={text.studio} subtitle={`@${handle}`}>
      {totals && (
        <>
          <EarningsCard totals={totals} todayKrw={query.data?.daily.at(-1)?.earnedKrw}>
            <MoneyLinks />
          </EarningsCard>
          <DeadTags />
          {hasOutlook(totals) && (
            <>
              <SectionTitle icon="calendar" tone="gold" title={when} />
              <OutlookCard role="creator" balance={totals} />
            </>
          )}
          {query.data && totals.pendingKrw + totals.settledKrw === 0 && (
            <FirstSteps studio={query.data} />
          )}
          <SectionTitle
            icon="stats-chart"
            tone="info"
            title={text.performance}
            action={
              <Text variant="caption" tone="muted">
                {text.seoulDays}
              </Text>
            }
          />
          <PeriodPicker value={days} onChange={setDays} />
        </>
      )}
      <QueryView query={query} skeleton={<StudioSkeleton />}>
        {(studio) => (
          <PeriodView query={query}>
            <Performance studio={studio} />
            <LatestVideos videos={studio.videos} days={days} />
          </PeriodView>
        )}
      </QueryView>
    </StudioFrame>
  );
}

function MoneyLinks(): ReactElement {
  const text = useMessages(messages);
  const navigation = useAppNavigation();
  return (
    <Row>
      <Button
        grow
        compact
        icon="receipt-outline"
        label={text.statement}
        onPress={() => navigation.navigate('Statement')}
      />
      <Button
        grow
        compact
        variant="outlined"
        icon="wallet-outline"
        label={text.payouts}
        onPress={() => navigation.navigate('Payouts')}
      />
    </Row>
  );
}

interface LatestVideosProps {
  videos: Studio['videos'];
  days: StudioPeriod;
}

function LatestVideos({ videos, days }: LatestVideosProps): ReactElement | null {
  const text = useMessages(messages);
  const navigation = useAppNavigation();
  if (videos.length === 0) return null;
  const seeAll = (): void => navigation.navigate('StudioVideos', { days });
  return (
    <Column gap="sm">
      <SectionTitle
        icon="film"
        tone="info"
        title={text.latestVideos}
        action={<Button compact variant="plain" label={text.seeAll} onPress={seeAll} />}
      />
      {videos.slice(0, LATEST_VIDEOS).map((video) => (
        <VideoCard key={video.id} video={video} days={days} />
      ))}
    </Column>
  );
}

function StudioSkeleton(): ReactElement {
  return (
    <Column style={{ margin: -space.lg }}>
      <Skeleton>
        <Bone height={220} />
        <Row>
          <Bone flex={1} height={104} />
          <Bone flex={1} height={104} />
        </Row>
        <Bone height={220} />
      </Skeleton>
    </Column>
  );
}
