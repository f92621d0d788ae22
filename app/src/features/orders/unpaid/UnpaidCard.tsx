import type { Checkout } from '@bogosa/contract';
import type { ReactElement } from 'react';
import { Card } from '@/components';
import { LineSummary } from '../parts/LineSummary';
import { StatusTag } from '../parts/StatusTag';
import { ReviewPayment } from './ReviewPayment';

/** A checkout is paid as a whole, so until then its orders share one card. */
export function UnpaidCard({ checkout }: { checkout: Checkout }): ReactElement {
  const [first, ...others] = checkout.orders.flatMap(({ items }) => items);
  return (
    <Card>
      <StatusTag status="pending_payment" />
      {first && (
        <LineSummary
          line={first}
          whole={{ otherLines: others.length, totalKrw: checkout.totalKrw }}
        />
      )}
      <ReviewPayment compact checkout={checkout} />
    </Card>
  );
}
