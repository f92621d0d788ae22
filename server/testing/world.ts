import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';

import { api, type Visibility } from '@bogosa/contract';
import { eq } from 'drizzle-orm';

import { users } from '../src/features/accounts';
import { sales } from '../src/features/ledger';
import { paths } from '../src/platform/paths';
import { say } from './chat';
import { tap } from './events';
import { listProduct } from './goods';
import type { TestMember } from './members';
import type { TestOperator } from './operator';
import { buy, placeOrder, ship } from './orders';
import { ACCOUNT, makePayee } from './payouts';
import type { Shop } from './shop';
import { publishVideo } from './videos';

export type WorldShop = Pick<Shop, 'url' | 'context' | 'nobody' | 'member' | 'codeSentTo'>;
export type World = Awaited<ReturnType<typeof createWorld>>;

export const PHOTO = path.join(paths.demoMedia, 'avatars', 'glow_diary.jpg');
export const CLIP = path.join(paths.demoMedia, 'videos', 'vanity-top-five.mp4');

/** Every render fails at once, which costs nothing and leaves videos to retry. */
export const NO_RENDERS = { FFMPEG_PATH: 'false', LOG_LEVEL: 'error' };

export { ACCOUNT };

/** Holds every role, so that a refusal is about whose the thing is. */
async function person(shop: WorldShop): Promise<TestMember> {
  const member = await shop.member();
  const shopName = `Shop ${member.id.slice(-12)}`;
  await shop.context.db
    .update(users)
    .set({ isCreator: true, shopName, hasChosenHandle: true, displayName: 'Name' })
    .where(eq(users.id, member.id));
  return member;
}

/**
 * Three members and things that belong to the first. The other party follows the owner, sells to
 * them and writes to them; the stranger has nothing to do with either.
 */
export async function createWorld(shop: WorldShop, operator: TestOperator) {
  const [owner, party, stranger] = [await person(shop), await person(shop), await person(shop)];
  await party.call(api.follow, { params: { id: owner.id } });

  const world = {
    shop,
    owner,
    party,
    stranger,
    operator,
    nobody: shop.nobody,
    product: () => listProduct(owner),
    wares: () => listProduct(party),
    video: (visibility: Visibility = 'followers') => publishVideo(shop, owner, { visibility }),
    checkout: async () => placeOrder(owner, await world.wares()),
    order: async () => buy(owner, await world.wares()),
    shippedOrder: async () => ship(party, await world.order()),
    conversation: () => owner.call(api.startConversation, { body: { userId: party.id } }),
    clip: () => owner.upload(CLIP),
    edit: async () => ({
      clips: [{ mediaId: (await world.clip()).id, startMs: 0, endMs: 4000 }],
      subtitles: [{ startMs: 0, endMs: 1000, text: '안녕' }],
    }),
    async comment() {
      return owner.call(api.postComment, {
        body: { videoId: (await world.video()).id, text: 'Hi' },
      });
    },
    async message() {
      const receipt = await say(await owner.connect(), (await world.conversation()).id, 'Hi');
      if (!receipt.ok) throw new Error('The message was refused');
      return receipt.result;
    },
    async processingVideo() {
      const edit = await world.edit();
      return owner.call(api.createVideo, {
        body: { caption: '', visibility: 'public', productIds: [], edit },
      });
    },
    async failedVideo() {
      const params = { id: (await world.processingVideo()).id };
      while ((await owner.call(api.getVideo, { params })).status !== 'failed') await pause(50);
      return params;
    },
    async payoutAccount() {
      await owner.call(api.savePayoutAccount, { body: ACCOUNT });
      return world.operator.call(api.revealPayoutAccount, { params: { id: owner.id } });
    },
    /** Leaves the owner verified, with ₩999 more payable. */
    async moneyOwed() {
      const product = await world.wares();
      await tap(
        stranger,
        (await publishVideo(shop, owner, { productIds: [product.id] })).id,
        product.id,
      );
      const { id } = await ship(party, await buy(stranger, product));
      await stranger.call(api.receiveOrder, { params: { id } });
      const payableAt = shop.context.clock.now();
      await shop.context.db.update(sales).set({ payableAt }).where(eq(sales.orderId, id));
      await makePayee(world.operator, owner);
    },
    payoutRun: () => world.moneyOwed().then(() => world.operator.call(api.openPayoutRun)),
    async code() {
      const contact = `${randomUUID()}@example.test`;
      await shop.nobody.call(api.requestCode, { body: { contact } });
      return { contact, code: await shop.codeSentTo(contact) };
    },
  };
  return world;
}
