import { api, type Message, type Receipt } from '@bogosa/contract';

import {
  createOperator,
  join,
  publishVideo,
  type Shop,
  type TestMember,
} from '../../../../testing';
import { hideFromMember } from '../../accounts';

export const history = async (member: TestMember, id: string, query = {}) =>
  (await member.call(api.listMessages, { params: { id }, query })).items.map(({ text }) => text);
export const inbox = async (member: TestMember) => (await member.call(api.listConversations)).items;
export const unread = async (member: TestMember) => (await member.call(api.countUnread)).count;
export const idOf = (receipt: Receipt<Message>) => (receipt.ok ? receipt.result.id : '');

export function chatScenes(shop: Shop) {
  async function online(given?: TestMember) {
    const member = given ?? (await shop.member());
    return { ...member, socket: await member.connect() };
  }

  async function dm(other?: TestMember) {
    const [ann, bo] = [await online(), await online(other)];
    const { id } = await ann.call(api.startConversation, { body: { userId: bo.id } });
    return { ann, bo, id };
  }

  async function premiere(visibility: 'public' | 'followers' = 'public') {
    const host = await online(await shop.creator());
    const params = { id: (await publishVideo(shop, host, { visibility })).id };
    const { id } = await host.call(api.startPremiere, { params });
    await join(host.socket, id);
    async function viewer() {
      const member = await online();
      await member.call(api.follow, { params: { id: host.id } });
      await join(member.socket, id);
      return member;
    }
    return { host, id, params, viewer };
  }

  const report = (member: TestMember, targetType: 'message' | 'user', targetId: string) =>
    hideFromMember(shop.context.db, member.id, { targetType, targetId });
  const takeDown = async (id: string) =>
    (await createOperator(shop)).call(api.takeDownMessage, { params: { id } });

  return { online, dm, premiere, report, takeDown };
}
