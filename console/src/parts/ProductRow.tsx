import { api, formatWon, type ProductSummary } from '@bogosa/contract';
import type { ReactNode } from 'react';

import { call } from '../services/api';
import { FinalAction } from './Action';
import { Summary } from './Summary';
import { Tag } from './Tag';

interface ProductRowProps {
  product: ProductSummary;
  shopName?: string;
}

export function ProductRow({ product, shopName }: ProductRowProps): ReactNode {
  const { id, title, priceKrw, status, imageUrl } = product;
  return (
    <div className="media">
      {imageUrl && <img src={imageUrl} alt="" loading="lazy" />}
      <Summary title={title} detail={[formatWon(priceKrw), shopName].filter(Boolean).join(' · ')}>
        {status === 'hidden' ? (
          <Tag label={{ en: 'Hidden', ko: '숨김' }} tone="bad" />
        ) : (
          <FinalAction
            label={{ en: 'Hide product', ko: '상품 숨기기' }}
            warning={{
              en: `“${title}” goes off sale for good. Orders already placed carry on.`,
              ko: `‘${title}’ 판매가 중단되고 되돌릴 수 없어요. 이미 들어온 주문은 그대로 진행돼요.`,
            }}
            run={() => call(api.takeDownProduct, { params: { id } })}
          />
        )}
      </Summary>
    </div>
  );
}
