import { type Conversation, limits } from '@bogosa/contract';
import { eq } from 'drizzle-orm';

import { later } from '../../platform/clock';
import type { Context } from '../../platform/context';
import { newId } from '../../platform/ids';
import { Refusal } from '../../platform/refusal';
import { requireMayPost } from '../accounts';
import { lockOwnVideo, setPremiere, type VideoRow } from '../videos';
import { requireConversation } from './conversations';
import { liveRoom } from './live-rooms';
import { conversations } from './tables';

function openChatOf({ premiereId, premiereEndsAt }: VideoRow, now: Date): string | null {
  return premiereEndsAt && premiereEndsAt > now ? premiereId : null;
}

export function startPremiere(
  ctx: Context,
  memberId: string,
  videoId: string,
): Promise<Conversation> {
  return ctx.transaction(async (tx) => {
    await requireMayPost(tx, memberId);
    const video = await lockOwnVideo(tx, memberId, videoId);
    if (video.status !== 'published' || video.visibility === 'draft') {
      throw new Refusal(409, 'not_published', {
        en: 'Publish the video before you open a live chat',
        ko: '영상을 게시한 뒤에 라이브 채팅을 열 수 있어요',
      });
    }
    const now = ctx.clock.now();
    const openId = openChatOf(video, now);
    if (openId) return requireConversation(ctx, memberId, openId, tx);

    const id = newId();
    const endsAt = later(now, limits.chat.premiereMs);
    await tx.insert(conversations).values({ id, kind: 'live', videoId, endsAt, createdAt: now });
    await setPremiere(tx, videoId, { conversationId: id, endsAt });
    return requireConversation(ctx, memberId, id, tx);
  });
}

export function endPremiere(ctx: Context, memberId: string, videoId: string): Promise<void> {
  return ctx.transaction(async (tx) => {
    const video = await lockOwnVideo(tx, memberId, videoId);
    const now = ctx.clock.now();
    const conversationId = openChatOf(video, now);
    if (!conversationId) return;
    await tx.update(conversations).set({ endsAt: now }).where(eq(conversations.id, conversationId));
    await setPremiere(tx, videoId, null);
    tx.afterCommit(() =>
      ctx.realtime.emit(liveRoom(conversationId), 'premiere:end', { conversationId }),
    );
  });
}
