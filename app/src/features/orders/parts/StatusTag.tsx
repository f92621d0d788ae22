import type { OrderStatus } from '@bogosa/contract';
import type { ReactElement } from 'react';
import { Tag, type IconName } from '@/components';
import type { Tone } from '@/constants';
import { useMessages } from '@/context';
import { messages } from '../messages';

export const STATUS_LOOKS: Record<OrderStatus, { tone: Tone; icon: IconName }> = {
  pending_payment: { tone: 'warning', icon: 'time' },
  paid: { tone: 'primary', icon: 'checkmark-circle' },
  shipped: { tone: 'info', icon: 'cube' },
  delivered: { tone: 'info', icon: 'home' },
  cancelled: { tone: 'danger', icon: 'close-circle' },
  refunded: { tone: 'muted', icon: 'arrow-undo' },
};

export function StatusTag({ status }: { status: OrderStatus }): ReactElement {
  return <Tag label={useMessages(messages).status[status]} {...STATUS_LOOKS[status]} />;
}
