import { api } from '@bogosa/contract';
import type { ReactElement } from 'react';
import { PagedList, ProductTile } from '@/components';
import { useMessages } from '@/context';
import { useAppNavigation } from '@/navigation';
import { invalidate, useApiList } from '@/services/api';
import { messages } from '../messages';

interface ProductGridProps {
  sellerId: string;
  /** Scrolls above the grid. */
  header: ReactElement;
}

export function ProductGrid({ sellerId, header }: ProductGridProps): ReactElement {
  const text = useMessages(messages);
  const navigation = useAppNavigation();
  const products = useApiList(api.listProducts, { query: { sellerId } });
  return (
    <PagedList
      query={products}
      columns={2}
      onRefresh={() => invalidate(api.getProfile)}
      header={header}
      renderItem={(product) => (
        <ProductTile
          product={product}
          onPress={() => navigation.push('Product', { id: product.id })}
        />
      )}
      empty={{ icon: 'storefront-outline', title: text.noProducts }}
    />
  );
}
