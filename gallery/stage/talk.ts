import { api } from '@bogosa/contract';

import { join, say, type Shop, type TestMember } from '../../server/testing';
import type { Cast } from './cast';

async function speak(
  member: TestMember,
  id: string,
  text: string,
  productId?: string,
): Promise<void> {
  const socket = await member.connect();
  await join(socket, id);
  await say(socket, id, text, { productId });
  socket.close();
}

/** A conversation, a premiere, a thread of comments and a block. */
export async function stageTalk(shop: Shop, { shopper, seller, creator, video, products }: Cast) {
  const conversation = await shopper.call(api.startConversation, { body: { userId: seller.id } });
  await speak(shopper, conversation.id, '지성 피부에도 괜찮을까요?', products.cream.id);
  await speak(
    seller,
    conversation.id,
    '네, 가벼운 젤 타입이에요. It ships today if you order by 2 pm.',
  );

  const premiere = await creator.call(api.startPremiere, { params: { id: video.id } });
  await speak(creator, premiere.id, '시작할게요! Ask me anything.');
  await speak(shopper, premiere.id, '세 번째 제품 색상이 뭐예요?');

  const comment = (author: TestMember, text: string, parentId?: string) =>
    author.call(api.postComment, { body: { videoId: video.id, text, parentId } });
  const question = await comment(shopper, '건성인데 겨울에도 충분할까요?');
  for (const text of ['충분해요!', 'I use two layers.', '세럼이랑 같이 써요.', '👍']) {
    await comment(creator, text, question.id);
  }

  await shopper.call(api.block, { params: { id: (await shop.creator('too_chatty')).id } });
  return { conversation, premiere };
}
