import { api, SECOND_MS, type Message, type OutgoingMessage, type Receipt } from '@bogosa/contract';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { toast } from '@/components';
import { currentLanguage } from '@/context';
import { invalidate } from '@/services/api';
import { onSignOut } from '@/services/session';
import { socket } from '@/services/socket';
import { restoreUnsentText } from '@/services/unsentText';
import { addToThread } from './chatCache';

const RECEIPT_WAIT_MS = 10 * SECOND_MS;

export interface Unsent {
  message: OutgoingMessage;
  typedAt: number;
}

/** Messages without a receipt, oldest first. Their `clientId` makes sending one again safe. */
const useOutbox = create<{ queue: Unsent[] }>(() => ({ queue: [] }));
let isFlushing = false;

onSignOut(() => useOutbox.setState({ queue: [] }));

export function useUnsent(conversationId: string): Unsent[] {
  return useOutbox(
    useShallow(({ queue }) =>
      queue.filter(({ message }) => message.conversationId === conversationId),
    ),
  );
}

function settle(unsent: Unsent, receipt: Receipt<Message>): void {
  const { queue } = useOutbox.getState();
  if (!queue.includes(unsent)) return;
  useOutbox.setState({ queue: queue.filter((each) => each !== unsent) });
  if (receipt.ok) return addToThread(receipt.result);

  restoreUnsentText(unsent.message.conversationId, unsent.message.text);
  // `error:rate` starts a countdown that says it better.
  if (receipt.code === 'too_fast') return;
  toast.error(receipt.message[currentLanguage()]);
  void invalidate(api.getConversation);
}

/** Sends one message at a time, so that they are numbered in the order they were typed. */
export async function flushOutbox(): Promise<void> {
  if (isFlushing) return;
  isFlushing = true;
  while (socket.connected) {
    const [next] = useOutbox.getState().queue;
    if (!next) break;
    const receipt = await socket
      .timeout(RECEIPT_WAIT_MS)
      .emitWithAck('message:send', next.message)
      .catch(() => null);
    if (receipt) settle(next, receipt);
  }
  isFlushing = false;
}

export function sendMessage(typed: Omit<OutgoingMessage, 'clientId'>): void {
  const unsent = { message: { ...typed, clientId: randomUUID() }, typedAt: Date.now() };
  useOutbox.setState(({ queue }) => ({ queue: [...queue, unsent] }));
  void flushOutbox();
}
