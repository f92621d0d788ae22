import { useOrderUpdates } from '../hooks/useOrderUpdates';

export function OrdersBackground(): null {
  useOrderUpdates();
  return null;
}
