import { api } from '@bogosa/contract';
import type { ReactElement } from 'react';
import {
  Button,
  confirm,
  PagedList,
  ProductTile,
  Screen,
  UnderlineTabs,
  VideoTile,
  type EmptyStateProps,
} from '@/components';
import { useMessages } from '@/context';
import { openTab, useAppNavigation, type ScreenProps } from '@/navigation';
import { useApiList, useApiMutation } from '@/services/api';
import { messages } from '../messages';

const SHELVES = ['liked', 'saved', 'viewed'] as const;
const ICONS = {
  liked: 'heart-outline',
  saved: 'bookmark-outline',
  viewed: 'time-outline',
} as const;
const PRODUCT_LISTS = { saved: api.listSavedProducts, viewed: api.listViewedProducts };

export function LibraryScreen({ route, navigation }: ScreenProps<'Library'>): ReactElement {
  const text = useMessages(messages);
  const shelf = SHELVES.find((name) => name === route.params?.shelf) ?? 'liked';
  const empty = {
    icon: ICONS[shelf],
    ...text.empty[shelf],
    action: { label: text.watchVideos, onPress: () => openTab('Feed') },
  };
  return (
    <Screen title={text.title} scroll={false} actions={shelf === 'viewed' && <ClearViewed />}>
      <UnderlineTabs
        label={text.title}
        options={SHELVES.map((value) => ({ value, label: text.shelves[value] }))}
        value={shelf}
        onChange={(chosen) => navigation.setParams({ shelf: chosen })}
      />
      {shelf === 'liked' ? (
        <LikedVideos empty={empty} />
      ) : (
        <Products key={shelf} shelf={shelf} empty={empty} />
      )}
    </Screen>
  );
}

function LikedVideos({ empty }: { empty: EmptyStateProps }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <PagedList
      query={useApiList(api.listLikedVideos, {}, { staleTime: 0 })}
      columns={3}
      gap={6}
      renderItem={(video) => (
        <VideoTile video={video} onPress={() => navigation.push('Video', { id: video.id })} />
      )}
      empty={empty}
    />
  );
}

function Products({
  shelf,
  empty,
}: {
  shelf: keyof typeof PRODUCT_LISTS;
  empty: EmptyStateProps;
}): ReactElement {
  const navigation = useAppNavigation();
  return (
    <PagedList
      query={useApiList(PRODUCT_LISTS[shelf])}
      columns={2}
      renderItem={(product) => (
        <ProductTile
          product={product}
          onPress={() => navigation.push('Product', { id: product.id })}
        />
      )}
      empty={empty}
    />
  );
}

function ClearViewed(): ReactElement | null {
  const text = useMessages(messages);
  const viewed = useApiList(api.listViewedProducts);
  const clearing = useApiMutation(api.clearViewedProducts, {
    invalidates: [api.listViewedProducts],
  });
  const ask = async (): Promise<void> => {
    if (await confirm({ title: text.clearTitle, confirmLabel: text.clearAll, destructive: true }))
      clearing.mutate({});
  };
  if (!viewed.data?.length) return null;
  return (
    <Button
      compact
      variant="plain"
      tone="danger"
      label={text.clear}
      loading={clearing.isPending}
      onPress={ask}
    />
  );
}
