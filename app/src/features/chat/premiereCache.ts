import type { Conversation } from '@bogosa/contract';
import { rewriteCached } from '@/services/api';

/** Puts the badge on every cached card of the premiere's video, or takes it off. */
export function showPremiereOnCards({ id, videoId, endsAt, closure }: Conversation): void {
  const premiere = closure ? null : { conversationId: id, endsAt };
  rewriteCached((record) => {
    if (record.id !== videoId || !('premiere' in record)) return record;
    const shown = record.premiere as { conversationId: string } | null;
    // An old chat that ended says nothing of a newer one on the same video.
    return premiere || shown?.conversationId === id ? { ...record, premiere } : record;
  });
}
