import { api } from '@bogosa/contract';
import { type ReactNode, useState } from 'react';

import { PagedList } from '../parts/PagedList';
import { ProductRow } from '../parts/ProductRow';
import { SearchBox } from '../parts/SearchBox';
import { call } from '../services/api';

export function Products(): ReactNode {
  const [q, setQ] = useState('');
  return (
    <>
      <SearchBox
        label={{ en: 'Search by title or shop', ko: '상품명이나 상점 이름으로 검색' }}
        value={q}
        onChange={setQ}
      />
      <PagedList
        queryKey={['products', q]}
        load={(cursor) => call(api.reviewProducts, { query: { q, cursor } })}
        empty={{ en: 'No product on sale matches.', ko: '판매 중인 상품 중에 찾는 상품이 없어요.' }}
      >
        {(product) => <ProductRow product={product} shopName={product.seller.shopName} />}
      </PagedList>
    </>
  );
}
