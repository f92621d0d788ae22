import { api, SECOND_MS, type Message, type OutgoingMessage, type Receipt } from '@bogosa/contract';
import { randomUUID } from 'expo-crypto';
import { useShallow } from 'zustand/react/shallow';
import { toast } from '@/components';
import { currentLanguage } from '@/context';
import { invalidate } from '@/services/api';
import { createPersistedMap } from '@/services/storage';
import { connectedSocket } from '@/services/socket';
import { restoreUnsentText } from '@/services/unsentText';
import { addToThread } from './chatCache';

const RECEIPT_WAIT_MS = 10 * SECOND_MS;

export interface Unsent {
  message: OutgoingMessage;
  typedAt: number;
}

/** Messages without a receipt, by the `clientId` that makes sending one again safe. */
const outbox = createPersistedMap<Unsent>('outbox');
let isFlushing = false;

// Covers both a message just typed and those read back when the app opens.
outbox.useValues.subscribe(() => void flushOutbox());

function oldestFirst(all: Record<string, Unsent>): Unsent[] {
  return Object.values(all).sort((first, second) => first.typedAt - second.typedAt);
}

export function useUnsent(conversationId: string): Unsent[] {
  return outbox.useValues(
    useShallow((all) =>
      oldestFirst(all).filter(({ message }) => message.conversationId === conversationId),
    ),
  );
}

function takeReceipt(unsent: Unsent, receipt: Receipt<Message>): void {
  const { clientId } = unsent.message;
  if (!(clientId in outbox.useValues.getState())) return;
  outbox.remove(clientId);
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
  for (let socket = connectedSocket(); socket; socket = connectedSocket()) {
    const [next] = oldestFirst(outbox.useValues.getState());
    if (!next) break;
    const receipt = await socket
      .timeout(RECEIPT_WAIT_MS)
      .emitWithAck('message:send', next.message)
      .catch(() => null);
    if (receipt) takeReceipt(next, receipt);
  }
  isFlushing = false;
}

export function sendMessage(typed: Omit<OutgoingMessage, 'clientId'>): void {
  const clientId = randomUUID();
  outbox.put(clientId, { message: { ...typed, clientId }, typedAt: Date.now() });
}
