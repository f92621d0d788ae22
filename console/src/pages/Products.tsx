import { api, limits } from '@bogosa/contract';
import { type ReactNode, useId, useState } from 'react';

import { PagedList } from '../parts/PagedList';
import { ProductRow } from '../parts/ProductRow';
import { call } from '../services/api';
import { useTranslator } from '../text/language';

export function Products(): ReactNode {
  const { t } = useTranslator();
  const [q, setQ] = useState('');
  const fieldId = useId();
  return (
    <>
      <div className="field">
        <label htmlFor={fieldId}>{t({ en: 'Search by title', ko: '상품명으로 검색' })}</label>
        <input
          id={fieldId}
          type="search"
          maxLength={limits.search.query}
          value={q}
          onChange={(event) => setQ(event.target.value)}
        />
      </div>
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
