import { api, type StudioVideo } from '@bogosa/contract';
import { useState, type ReactElement } from 'react';
import { Button, Card, Notice, PagedList, ProductLine, Sheet } from '@/components';
import { defineMessages, useMessages } from '@/context';
import { Availability } from '@/features/tagging';
import { useAppNavigation } from '@/navigation';
import { useApiList, useApiQuery } from '@/services/api';
import { usePolling } from '../hooks/useFreshness';
import { messages } from '../messages';
import { VideoIdentity } from './VideoIdentity';

const ownMessages = defineMessages({
  en: {
    warning: (count: number) =>
      `${count} ${count === 1 ? 'tag' : 'tags'} on your videos can't sell`,
    review: 'Review',
    title: 'Tags to replace',
    none: 'Every tag can sell',
  },
  ko: {
    warning: (count) => `내 영상에 살 수 없는 태그가 ${count}개 있어요`,
    review: '확인',
    title: '교체할 태그',
    none: '모든 태그가 판매 중이에요',
  },
});

/** Counts the tags that cannot earn, on all of the creator's videos, and leads to replacing them. */
export function DeadTags(): ReactElement {
  const text = useMessages(ownMessages);
  const [isOpen, setOpen] = useState(false);
  const tagCount = useApiQuery(api.listDeadTags, {}, usePolling()).data?.tagCount;
  return (
    <>
      <Notice
        tone="warning"
        message={tagCount ? text.warning(tagCount) : undefined}
        action={
          <Button
            compact
            variant="plain"
            tone="warning"
            label={text.review}
            onPress={() => setOpen(true)}
          />
        }
      />
      <Sheet visible={isOpen} scroll={false} title={text.title} onClose={() => setOpen(false)}>
        <AffectedVideos />
      </Sheet>
    </>
  );
}

function AffectedVideos(): ReactElement {
  return (
    <PagedList
      query={useApiList(api.listDeadTags)}
      renderItem={(video) => <AffectedVideo video={video} />}
      empty={{ icon: 'checkmark-circle-outline', title: useMessages(ownMessages).none }}
    />
  );
}

function AffectedVideo({ video }: { video: StudioVideo }): ReactElement {
  const text = useMessages(messages);
  const navigation = useAppNavigation();
  return (
    <Card>
      <VideoIdentity video={video} />
      {video.products
        .filter(({ status }) => status !== 'active')
        .map((product) => (
          <ProductLine
            key={product.id}
            product={product}
            size={56}
            trailing={
              <Button
                compact
                label={text.replace}
                aria-label={text.replaceProduct(product.title)}
                onPress={() =>
                  navigation.navigate('StudioVideo', { id: video.id, replace: product.id })
                }
              />
            }
          >
            <Availability status={product.status} />
          </ProductLine>
        ))}
    </Card>
  );
}
