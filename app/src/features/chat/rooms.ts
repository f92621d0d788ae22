import { connectedSocket } from '@/services/socket';

/** How many open screens show each conversation. They share one socket, and so one seat. */
const screens = new Map<string, number>();

/** Joins the room, and gives the way out. The socket leaves with the last screen. */
export function enterRoom(conversationId: string, onJoined: () => void): () => void {
  screens.set(conversationId, (screens.get(conversationId) ?? 0) + 1);
  connectedSocket()?.emit('join', { conversationId }, onJoined);
  return () => {
    const left = (screens.get(conversationId) ?? 1) - 1;
    if (left > 0) return void screens.set(conversationId, left);
    screens.delete(conversationId);
    connectedSocket()?.emit('leave', { conversationId });
  };
}
