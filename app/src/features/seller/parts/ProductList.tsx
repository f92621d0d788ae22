import { api } from '@bogosa/contract';
import type { ReactElement } from 'react';
import { PagedList } from '@/components';
import { useMessages } from '@/context';
import { useApiList } from '@/services/api';
import { useMe } from '@/services/session';
import { messages } from '../messages';
import { ProductRow } from './ProductRow';

export function ProductList(): ReactElement {
  const text = useMessages(messages);
  const products = useApiList(api.listProducts, { query: { sellerId: useMe().id } });
  return (
    <PagedList
      query={products}
      renderItem={(product) => <ProductRow product={product} />}
      empty={{ icon: 'pricetags-outline', title: text.noProducts, message: text.noProductsHint }}
    />
  );
}
