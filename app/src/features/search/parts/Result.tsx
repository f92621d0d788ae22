import type { SearchResult } from '@bogosa/contract';
import type { ReactElement } from 'react';
import { Avatar, ListRow, ProductTile, RowGroup, VideoTile } from '@/components';
import { useAppNavigation } from '@/navigation';

export function Result({ result }: { result: SearchResult }): ReactElement {
  const navigation = useAppNavigation();
  const open = (route: 'Video' | 'Product' | 'Member'): void => {
    navigation.navigate(route, { id: result.id });
  };

  if ('caption' in result)
    return <VideoTile captioned video={result} onPress={() => open('Video')} />;
  if ('priceKrw' in result) return <ProductTile product={result} onPress={() => open('Product')} />;
  return (
    <RowGroup>
      <ListRow
        leading={<Avatar user={result} size={48} />}
        title={result.displayName}
        subtitle={`@${result.handle}`}
        onPress={() => open('Member')}
      />
    </RowGroup>
  );
}
