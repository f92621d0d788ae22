import { api, factsOf, INTERMEDIARY_NOTICE, type Product } from '@bogosa/contract';
import type { ReactElement, ReactNode } from 'react';
import { Card, Column, Divider, QueryView, SectionTitle, Text } from '@/components';
import { useLocalize, useMessages } from '@/context';
import { useApiQuery } from '@/services/api';
import { useMarketplace } from '../hooks/useMarketplace';
import { messages } from '../messages';
import { Facts } from './Facts';

/** Who sells, given as its children, and who only runs the marketplace. */
export function SaleDisclosure({ children }: { children: ReactNode }): ReactElement {
  const text = useMessages(messages);
  const localize = useLocalize();
  const marketplace = useMarketplace();
  return (
    <Card>
      <SectionTitle icon="storefront-outline" title={text.whoSells} />
      {children}
      <Divider />
      <Text variant="caption">{localize(INTERMEDIARY_NOTICE)}</Text>
      <Facts
        title={text.marketplace}
        facts={factsOf(marketplace?.business ?? null, marketplace?.supportContact)}
      />
    </Card>
  );
}

export function SellerFacts({ seller }: Pick<Product, 'seller'>): ReactElement {
  const text = useMessages(messages);
  return (
    <Column gap="xs">
      <Text variant="label">{text.seller(seller.shopName)}</Text>
      {seller.business ? (
        <Facts facts={factsOf(seller.business)} />
      ) : (
        <Text variant="caption" tone="muted">
          {text.noDetails}
        </Text>
      )}
    </Column>
  );
}

export function SellerOfProduct({ id }: { id: string }): ReactElement {
  return (
    <QueryView query={useApiQuery(api.getProduct, { params: { id } })}>
      {({ seller }) => <SellerFacts seller={seller} />}
    </QueryView>
  );
}
