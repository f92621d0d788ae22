import { randomUUID } from 'node:crypto';

import type { Message, OutgoingMessage, Receipt, Room } from '@bogosa/contract';

import type { TestSocket } from './members';

export function join(socket: TestSocket, conversationId: string): Promise<Receipt<Room>> {
  return new Promise((resolve) => socket.emit('join', { conversationId }, resolve));
}

/** Sends a message and gives the server's receipt. */
export function say(
  socket: TestSocket,
  conversationId: string,
  text: string,
  more: Partial<OutgoingMessage> = {},
): Promise<Receipt<Message>> {
  const outgoing = { conversationId, text, clientId: randomUUID(), ...more };
  return new Promise((resolve) => socket.emit('message:send', outgoing, resolve));
}

/** The texts of the messages that have reached a socket, in the order they came. */
export function heard(socket: TestSocket): string[] {
  return socket.received('message:new').map(({ text }) => text);
}
