import { api } from '@bogosa/contract';
import debounce from 'lodash.debounce';
import { useEffect } from 'react';
import { useApiList } from '@/services/api';
import { useSocketEvent } from '@/services/socket';
import { refreshOrders } from '../orderCache';

const BURST_MS = 500;

// A spreadsheet ships thousands of orders, and each one is an update.
const refreshSoon = debounce(() => void refreshOrders(), BURST_MS, {
  leading: true,
  maxWait: BURST_MS,
});

export function useOrderUpdates(): void {
  // Read whether or not Orders is opened, so that it is on the device when the network is not.
  useApiList(api.listOrders, {}, { persist: true });

  useSocketEvent('connect', refreshOrders);
  useSocketEvent('order:update', refreshSoon);
  useEffect(() => refreshSoon.cancel, []);
}
