import type { Order } from '@bogosa/contract';
import type { ReactElement } from 'react';
import { Button } from '@/components';
import { useMessages } from '@/context';
import { useOnline } from '@/services/online';
import { useBuyerActions } from '../hooks/useBuyerActions';
import { messages } from '../messages';
import { isInTransit } from '../progress';
import { ReviewPayment } from '../unpaid/ReviewPayment';

export function isOpen(order: Order): boolean {
  return order.status === 'pending_payment' || order.status === 'paid' || isInTransit(order);
}

/** The one thing that the buyer can do with an open order. */
export function BuyerActions({ order }: { order: Order }): ReactElement {
  const text = useMessages(messages);
  const { cancel, receive, isBusy } = useBuyerActions(order);
  const state = { loading: isBusy, disabled: !useOnline() };
  if (order.status === 'pending_payment') return <ReviewPayment checkout={order} />;
  if (order.status === 'shipped')
    return <Button label={text.confirmReceived} onPress={receive} {...state} />;
  return (
    <Button variant="outlined" tone="danger" label={text.cancelOrder} onPress={cancel} {...state} />
  );
}
