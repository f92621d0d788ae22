import { api } from '@bogosa/contract';
import { useApiList } from '@/services/api';
import { useSocketEvent } from '@/services/socket';
import { refreshOrders } from '../orderCache';

export function useOrderUpdates(): void {
  // Read whether or not Orders is opened, so that it is on the device when the network is not.
  useApiList(api.listOrders, {}, { persist: true });

  useSocketEvent('connect', refreshOrders);
  useSocketEvent('order:update', refreshOrders);
}
