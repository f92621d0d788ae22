import { api, commissionKrw, formatWon, type OrderLine } from '@bogosa/contract';
import type { ReactElement } from 'react';
import { Avatar, ListRow, RowGroup } from '@/components';
import { useMessages } from '@/context';
import { useAppNavigation } from '@/navigation';
import { useApiQuery } from '@/services/api';
import { useMe } from '@/services/session';
import { messages } from '../messages';

/** Names the creator of each video that these lines were bought from. */
export function CreatorCredits({ lines }: { lines: OrderLine[] }): ReactElement {
  const videoIds = new Set(lines.flatMap(({ attributedVideoId }) => attributedVideoId ?? []));
  return (
    <>
      {[...videoIds].map((id) => (
        <Credit
          key={id}
          videoId={id}
          lines={lines.filter(({ attributedVideoId }) => attributedVideoId === id)}
        />
      ))}
    </>
  );
}

function Credit({ videoId, lines }: { videoId: string; lines: OrderLine[] }): ReactElement | null {
  const text = useMessages(messages);
  const navigation = useAppNavigation();
  const me = useMe();
  const creator = useApiQuery(api.getVideo, { params: { id: videoId } }).data?.creator;
  const earnedKrw = lines.reduce((sum, line) => sum + commissionKrw(line), 0);
  if (!creator || creator.id === me.id || earnedKrw === 0) return null;
  return (
    <RowGroup>
      <ListRow
        leading={<Avatar user={creator} />}
        title={text.creatorEarns(creator.handle, formatWon(earnedKrw))}
        subtitle={text.paidBySeller}
        onPress={() => navigation.push('Member', { id: creator.id })}
      />
    </RowGroup>
  );
}
