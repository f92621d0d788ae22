import type { Product } from '@bogosa/contract';
import type { ReactElement } from 'react';
import { ListRow, RowGroup } from '@/components';
import { useMessages } from '@/context';
import { useEarningText } from '@/features/tagging';
import { useAppNavigation } from '@/navigation';
import { messages } from '../messages';

/** For creators: opens the editor with the product tagged already. */
export function MakeVideo({ product }: { product: Product }): ReactElement {
  const text = useMessages(messages);
  const navigation = useAppNavigation();
  return (
    <RowGroup>
      <ListRow
        icon="videocam"
        tone="gold"
        title={text.makeVideo}
        subtitle={useEarningText(product)}
        onPress={() => navigation.push('Editor', { productId: product.id })}
      />
    </RowGroup>
  );
}
