import { api, formatWon, type Order } from '@bogosa/contract';
import { confirm } from '@/components';
import { useMessages } from '@/context';
import { useApiMutation } from '@/services/api';
import { WINDOW_DAYS } from '../claims/window';
import { messages } from '../messages';
import { afterOrderMove } from '../orderCache';
import { keptKrw } from '../progress';

interface BuyerActions {
  cancel: () => Promise<void>;
  receive: () => Promise<void>;
  isBusy: boolean;
}

export function useBuyerActions(order: Order): BuyerActions {
  const { id } = order;
  const text = useMessages(messages);
  const cancelling = useApiMutation(api.cancelOrder, afterOrderMove());
  const receiving = useApiMutation(api.receiveOrder, afterOrderMove());
  return {
    async cancel() {
      const isSure = await confirm({
        title: text.cancelTitle,
        message: text.cancelMessage(formatWon(keptKrw(order))),
        confirmLabel: text.cancelOrder,
        cancelLabel: text.keepOrder,
        destructive: true,
      });
      if (isSure) cancelling.mutate({ params: { id } });
    },
    async receive() {
      const isSure = await confirm({
        icon: 'cube-outline',
        title: text.receivedTitle,
        message: text.receivedMessage(WINDOW_DAYS),
        confirmLabel: text.received,
        cancelLabel: text.notYet,
      });
      if (isSure) receiving.mutate({ params: { id } });
    },
    isBusy: cancelling.isPending || receiving.isPending,
  };
}
