import { api } from '@bogosa/contract';
import type { ReactElement } from 'react';
import { PagedList } from '@/components';
import { useMessages } from '@/context';
import { OrderCard } from '@/features/orders';
import { useApiList } from '@/services/api';
import { useMe } from '@/services/session';
import { messages } from '../messages';
import { ProductRow } from './ProductRow';

export function SalesList({ status }: { status?: 'paid' }): ReactElement {
  const text = useMessages(messages);
  const sales = useApiList(api.listSales, { query: { status } }, { persist: true });
  return (
    <PagedList
      query={sales}
      renderItem={(order) => <OrderCard kind="sale" order={order} />}
      empty={{
        icon: 'cube-outline',
        title: status ? text.nothingToShip : text.noSales,
        message: text.salesHint,
      }}
    />
  );
}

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
