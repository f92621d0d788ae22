import type { SearchResult } from '@bogosa/contract';
import type { ReactElement } from 'react';
import { Avatar, ListRow, ProductTile, RowGroup, VideoTile } from '@/components';
import { useAppNavigation } from '@/navigation';

export function Result({
  result,
  onOpen,
}: {
  result: SearchResult;
  onOpen?: () => void;
}): ReactElement {
  const navigation = useAppNavigation();
  const open = (route: 'Video' | 'Product' | 'Member'): void => {
    onOpen?.();
    navigation.navigate(route, { id: result.id });
  };

  if ('caption' in result)
    return <VideoTile captioned video={result} onPress={() => open('Video')} />;
  if ('priceKrw' in result) return <ProductTile product={result} onPress={() => open('Product')} />;
  const name = result.displayName || (result.shopName ?? '');
  const shop = result.shopName !== name && result.shopName;
  return (
    <RowGroup>
      <ListRow
        leading={<Avatar user={{ ...result, displayName: name }} size={48} />}
        title={name}
        subtitle={[`@${result.handle}`, shop].filter(Boolean).join(' · ')}
        onPress={() => open('Member')}
      />
    </RowGroup>
  );
}
