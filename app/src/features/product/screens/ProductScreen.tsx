import { api } from '@bogosa/contract';
import type { ReactElement } from 'react';
import { Bone, QueryPlaceholder, Screen, Skeleton } from '@/components';
import { space } from '@/constants';
import { useMessages } from '@/context';
import { useAddresses } from '@/features/addresses';
import { useOwnHolds } from '@/features/orders';
import type { ScreenProps } from '@/navigation';
import { isNotFound, useApiQuery } from '@/services/api';
import { messages } from '../messages';
import { ProductView } from '../parts/ProductView';

const skeleton = (
  <Skeleton>
    <Bone aspectRatio={1} margin={-space.lg} marginBottom={space.xs} borderRadius={0} />
    <Bone width="40%" height={28} />
    <Bone width="80%" height={20} />
  </Skeleton>
);

export function ProductScreen({ route }: ScreenProps<'Product'>): ReactElement {
  const text = useMessages(messages);
  const query = useApiQuery(api.getProduct, { params: { id: route.params.id } });
  const withOwnHolds = useOwnHolds();
  // Read ahead, so that Buy now opens Checkout with nothing to wait for.
  useAddresses();
  // A cached copy must not go on selling what has since been withdrawn.
  if (query.data && !isNotFound(query.error)) {
    return (
      <ProductView
        key={query.data.id}
        product={withOwnHolds(query.data)}
        onRefresh={query.refetch}
      />
    );
  }
  return (
    <Screen title={text.product} scroll={false}>
      <QueryPlaceholder query={query} skeleton={skeleton} />
    </Screen>
  );
}
