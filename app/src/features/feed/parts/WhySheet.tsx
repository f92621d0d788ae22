import { api, HOUR_MS, RANKING, type RankingTerms, type Video } from '@bogosa/contract';
import type { ReactElement } from 'react';
import {
  Column,
  Divider,
  IconDisc,
  Notice,
  ProgressBar,
  QueryView,
  Row,
  Sheet,
  Text,
  type IconName,
} from '@/components';
import type { Tone } from '@/constants';
import { useFormats, useLocalize, useMessages } from '@/context';
import { useApiQuery } from '@/services/api';
import { messages } from '../messages';

const points = (value: number): string => value.toFixed(2);

export function WhySheet({ video, onClose }: { video: Video; onClose: () => void }): ReactElement {
  const text = useMessages(messages);
  const query = useApiQuery(api.explainVideo, { params: { id: video.id } });
  return (
    <Sheet visible title={text.why} onClose={onClose}>
      <QueryView query={query}>
        {(terms) => (
          <Terms terms={terms} readAt={query.dataUpdatedAt} handle={video.creator.handle} />
        )}
      </QueryView>
    </Sheet>
  );
}

interface TermsProps {
  terms: RankingTerms;
  readAt: number;
  handle: string;
}

function Terms({ terms, readAt, handle }: TermsProps): ReactElement {
  const text = useMessages(messages);
  const { ago, number } = useFormats();
  const matches = useItemNames(terms.matchingItemIds);
  const weighted = (weight: number, share: number): Pick<TermProps, 'figure' | 'share'> => ({
    figure: `+${points(weight * share)}`,
    share,
  });

  return (
    <>
      <Term
        icon="heart"
        tone="primary"
        title={text.match}
        detail={terms.matchingItemIds.length > 0 ? matches.join(' · ') : text.noMatch}
        {...weighted(RANKING.match, terms.cosine)}
      />
      <Term
        icon="time"
        tone="info"
        title={text.freshness}
        detail={text.published(ago(readAt - terms.ageHours * HOUR_MS))}
        {...weighted(RANKING.recency, terms.recency)}
      />
      <Term
        icon="flame"
        tone="price"
        title={text.engagement}
        detail={text.reactions(number(terms.reactions), number(terms.views))}
        {...weighted(RANKING.engagement, terms.engagement)}
      />
      <Term
        icon="people"
        tone={terms.isFollowed ? 'gold' : 'muted'}
        title={text.following}
        detail={(terms.isFollowed ? text.followed : text.notFollowed)(handle)}
        figure={`×${terms.isFollowed ? RANKING.followed : 1}`}
      />
      <Divider />
      <Row gap="lg">
        <Column grow gap="none">
          <Text variant="strong">{text.score}</Text>
          <Text variant="secondary" tone="muted">
            {text.scoreHint}
          </Text>
        </Column>
        <Text variant="figure">{points(terms.score)}</Text>
      </Row>
      {terms.isSeen && <Notice tone="info" message={text.seen} />}
    </>
  );
}

function useItemNames(itemIds: number[]): string[] {
  const localize = useLocalize();
  const items = useApiQuery(api.listPreferenceItems).data?.items ?? [];
  return itemIds
    .flatMap((id) => items.filter((item) => item.id === id))
    .map(({ label, labelKo }) => localize({ en: label, ko: labelKo }));
}

interface TermProps {
  icon: IconName;
  tone: Tone;
  title: string;
  detail: string;
  figure: string;
  /** How much of its full weight the term earned. */
  share?: number;
}

function Term({ icon, tone, title, detail, figure, share }: TermProps): ReactElement {
  return (
    <Row gap="md" align="flex-start">
      <IconDisc name={icon} tone={tone} />
      <Column grow gap="xs">
        <Row justify="space-between">
          <Text variant="strong">{title}</Text>
          <Text weight="800" tone={tone}>
            {figure}
          </Text>
        </Row>
        {share !== undefined && <ProgressBar label={title} value={share} tone={tone} />}
        <Text variant="secondary" tone="muted">
          {detail}
        </Text>
      </Column>
    </Row>
  );
}
