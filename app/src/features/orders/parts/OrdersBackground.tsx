import type { ReactElement } from 'react';
import { PaymentHost } from '@/services/payment';
import { useOrderUpdates, useUnfinishedPaymentReminder } from '../hooks/useOrderUpdates';

export function OrdersBackground(): ReactElement {
  useOrderUpdates();
  useUnfinishedPaymentReminder();
  return <PaymentHost />;
}
