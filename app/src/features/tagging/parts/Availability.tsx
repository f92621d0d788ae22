import type { ProductStatus } from '@bogosa/contract';
import type { ReactElement } from 'react';
import { Tag } from '@/components';
import { commonMessages, useMessages } from '@/context';
import { messages } from '../messages';

/** Flags a product that cannot be bought, and so cannot earn. */
export function Availability({ status }: { status: ProductStatus }): ReactElement | null {
  const { soldOut } = useMessages(commonMessages);
  const { withdrawn } = useMessages(messages);
  if (status === 'active') return null;
  return status === 'soldout' ? (
    <Tag tone="warning" icon="alert-circle" label={soldOut} />
  ) : (
    <Tag tone="danger" icon="close-circle" label={withdrawn} />
  );
}
