import { randomUUID } from 'node:crypto';
import { openAsBlob } from 'node:fs';

import { api, NEUTRAL_PRESET } from '@bogosa/contract';

import { startSession } from '../src/features/accounts';
import type { RawInput } from '../src/platform/http/client';
import { createOperator } from './operator';
import { lineOf, orderInput, SHIPMENT } from './orders';
import {
  ANYONE,
  BOTH,
  everyone,
  members,
  MEMBERS,
  NOT_ONESELF,
  OK,
  OPERATORS,
  type Outcomes,
  OWNER,
  PARTY,
} from './outcomes';
import { ACCOUNT, PHOTO, type World } from './world';

export type CallName = keyof typeof api;
export type Prepare = (world: World) => RawInput | undefined | Promise<RawInput | undefined>;

type Thing = { id: string } | undefined;

async function at(thing: Thing | Promise<Thing>, more?: RawInput): Promise<RawInput> {
  return { params: { id: String((await thing)?.id) }, ...more };
}
const withQuery = (query: object) => () => ({ query });
const withBody = (body: object) => () => ({ body });
const refreshToken: Prepare = async (w) => ({
  body: await startSession(w.shop.context, w.owner.id),
});
const first = async (w: World, call: typeof api.reviewPresets | typeof api.reviewRecipes) =>
  (await w.operator.call(call)).items[0];

const PRODUCT = {
  title: '크림',
  description: '',
  priceKrw: 1000,
  stock: 100,
  imageIds: [],
  options: ['S'],
  preferenceItemIds: [1],
};
const PRESET = { name: 'Plain', nameKo: '기본', params: NEUTRAL_PRESET };
const RECIPE = {
  name: 'One',
  nameKo: '하나',
  slots: [{ label: 'All', labelKo: '전부', durationSec: 5 }],
};
const ITEM = {
  id: 34,
  category: 'Life',
  categoryKo: '생활',
  label: 'Value',
  labelKo: '가성비',
  emoji: '🏷️',
  active: true,
};

/** Every call of the API: who may make it, and a valid input in a fresh world. */
export const CALLS: Record<CallName, [expected: Outcomes, prepare?: Prepare]> = {
  getHealth: [ANYONE],
  requestCode: [ANYONE, () => ({ body: { contact: `${randomUUID()}@example.test` } })],
  verifyCode: [ANYONE, async (w) => ({ body: await w.code() })],
  refreshTokens: [ANYONE, refreshToken],
  signOut: [ANYONE, refreshToken],
  getMe: [MEMBERS],
  updateMe: [
    MEMBERS,
    () => ({ body: { handle: randomUUID().slice(0, 8), displayName: '이름', bio: '' } }),
  ],
  setAvatar: [
    members(400, 400, OK),
    async (w) => ({ body: { imageId: (await w.owner.upload(PHOTO)).id } }),
  ],
  becomeCreator: [MEMBERS],
  setUpSeller: [MEMBERS, withBody({ shopName: '상점' })],
  deleteAccount: [MEMBERS],
  getProfile: [MEMBERS, (w) => at(w.owner)],
  follow: [NOT_ONESELF, (w) => at(w.owner)],
  unfollow: [MEMBERS, (w) => at(w.owner)],
  block: [NOT_ONESELF, (w) => at(w.owner)],
  unblock: [MEMBERS, (w) => at(w.owner)],
  listBlocked: [MEMBERS],
  listPreferenceItems: [ANYONE],
  getPreferences: [MEMBERS],
  savePreferences: [MEMBERS, withBody({ itemIds: [1, 2, 3] })],

  uploadMedia: [
    MEMBERS,
    async () => {
      const body = new FormData();
      body.set('file', await openAsBlob(PHOTO), 'photo.jpg');
      return { body };
    },
  ],
  // With no signature, a raw clip and a followers-only video are there for nobody.
  getMedia: [everyone(404), (w) => at(w.clip())],
  getVideoFile: [everyone(404), (w) => at(w.video())],
  getVideoCover: [everyone(404), (w) => at(w.video())],

  listProducts: [MEMBERS, withQuery({ q: '크림' })],
  createProduct: [MEMBERS, withBody(PRODUCT)],
  getProduct: [MEMBERS, (w) => at(w.product())],
  updateProduct: [OWNER, (w) => at(w.product(), { body: { ...PRODUCT, stockSeen: 100 } })],
  deleteProduct: [OWNER, (w) => at(w.product())],

  createVideo: [
    members(400, 400, OK),
    async (w) => ({
      body: {
        caption: '',
        visibility: 'public',
        productIds: [(await w.wares()).id],
        coverMs: 0,
        edit: await w.edit(),
      },
    }),
  ],
  getVideo: [BOTH, (w) => at(w.video())],
  updateVideo: [
    OWNER,
    async (w) => at(w.video(), { body: { caption: 'New', productIds: [(await w.wares()).id] } }),
  ],
  removeVideo: [OWNER, (w) => at(w.video())],
  retryVideo: [OWNER, (w) => at(w.failedVideo(), { body: {} })],
  listMemberVideos: [MEMBERS, (w) => at(w.owner)],
  listProductVideos: [MEMBERS, (w) => at(w.product())],
  listPresets: [MEMBERS],
  listRecipes: [MEMBERS],
  // The owner gets as far as the transcriber, which has no Korean model.
  draftSubtitles: [
    members(400, 400, 409),
    async (w) => ({ body: { edit: await w.edit(), language: 'ko' } }),
  ],

  getFeed: [MEMBERS, withQuery({ tab: 'for_you' })],
  explainVideo: [BOTH, (w) => at(w.video())],
  sendEvents: [
    MEMBERS,
    async (w) => ({
      body: {
        events: [
          { id: randomUUID(), type: 'watch', videoId: (await w.video()).id, watchMs: 1, ageMs: 1 },
        ],
      },
    }),
  ],
  shareVideo: [BOTH, (w) => at(w.video())],
  unlikeVideo: [MEMBERS, (w) => at(w.video())],

  getCart: [MEMBERS],
  putCartItem: [MEMBERS, async (w) => ({ body: lineOf(await w.wares()) })],
  // Removing a line that is not in one's own cart changes nothing.
  removeCartItem: [
    MEMBERS,
    async (w) =>
      at((await w.owner.call(api.putCartItem, { body: lineOf(await w.wares()) })).items[0]),
  ],
  placeOrder: [MEMBERS, async (w) => orderInput([lineOf(await w.wares())], false)],
  getCheckoutDetails: [MEMBERS],
  getCheckout: [OWNER, async (w) => at({ id: (await w.checkout()).checkoutId })],
  payLocally: [
    OWNER,
    async (w) => ({ body: { checkoutId: (await w.checkout()).checkoutId, outcome: 'timeout' } }),
  ],
  confirmPayment: [
    OWNER,
    async (w) => {
      const { checkoutId, paymentRef } = await w.order();
      return at({ id: checkoutId }, { body: { paymentRef } });
    },
  ],
  // Only the provider's signature opens it.
  receivePaymentCallback: [everyone(400), async (w) => ({ body: await w.checkout() })],
  listOrders: [MEMBERS],
  listSales: [MEMBERS],
  getOrder: [BOTH, (w) => at(w.order())],
  cancelOrder: [members(404, 403, OK), (w) => at(w.order())],
  receiveOrder: [members(404, 403, OK), (w) => at(w.shippedOrder())],
  shipOrder: [{ ...PARTY, owner: 403 }, (w) => at(w.order(), { body: SHIPMENT })],

  getStudio: [MEMBERS, withQuery({ days: 7 })],
  listStudioVideos: [MEMBERS],
  getFunnel: [OWNER, (w) => at(w.video())],
  listEarnings: [MEMBERS],
  exportEarnings: [MEMBERS],
  getPayoutAccount: [MEMBERS],
  savePayoutAccount: [MEMBERS, withBody(ACCOUNT)],
  listPayouts: [MEMBERS],

  listComments: [BOTH, async (w) => ({ query: { videoId: (await w.video()).id } })],
  listReplies: [BOTH, (w) => at(w.comment())],
  postComment: [
    BOTH,
    async (w) => {
      const { id, videoId } = await w.comment();
      return { body: { videoId, parentId: id, text: '댓글' } };
    },
  ],
  deleteComment: [OWNER, (w) => at(w.comment())],
  startConversation: [NOT_ONESELF, (w) => ({ body: { userId: w.owner.id } })],
  listConversations: [MEMBERS],
  getConversation: [BOTH, (w) => at(w.conversation())],
  listMessages: [BOTH, (w) => at(w.conversation())],
  markRead: [BOTH, (w) => at(w.conversation(), { body: { seq: 1 } })],
  countUnread: [MEMBERS],
  startPremiere: [OWNER, (w) => at(w.video())],
  endPremiere: [OWNER, (w) => at(w.video())],

  search: [MEMBERS, withQuery({ q: '크림', type: 'videos' })],
  listSearchHistory: [MEMBERS],
  saveSearch: [MEMBERS, withBody({ text: '크림' })],
  clearSearchHistory: [MEMBERS],
  report: [
    members(404, OK, 400),
    async (w) => ({
      body: { targetType: 'message', targetId: (await w.message()).id, reason: 'Spam' },
    }),
  ],

  signInOperator: [ANYONE, ({ operator: { name, password } }) => ({ body: { name, password } })],
  signOutOperator: [OPERATORS, async (w) => void (w.operator = await createOperator(w.shop))],
  listOperatorActions: [OPERATORS],
  editPreferenceItem: [OPERATORS, withBody(ITEM)],
  reviewPresets: [OPERATORS],
  createPreset: [OPERATORS, withBody(PRESET)],
  editPreset: [OPERATORS, (w) => at(first(w, api.reviewPresets), { body: PRESET })],
  reviewRecipes: [OPERATORS],
  createRecipe: [OPERATORS, withBody(RECIPE)],
  editRecipe: [OPERATORS, (w) => at(first(w, api.reviewRecipes), { body: RECIPE })],
  listReports: [OPERATORS, withQuery({ status: 'open' })],
  resolveReport: [
    OPERATORS,
    (w) =>
      at(
        w.party.call(api.report, {
          body: { targetType: 'user', targetId: w.owner.id, reason: 'Spam' },
        }),
      ),
  ],
  takeDownVideo: [OPERATORS, (w) => at(w.video())],
  takeDownComment: [OPERATORS, (w) => at(w.comment())],
  takeDownMessage: [OPERATORS, (w) => at(w.message())],
  reviewProducts: [OPERATORS],
  takeDownProduct: [OPERATORS, (w) => at(w.product())],
  listPayees: [OPERATORS, withQuery({ filter: 'owed' })],
  revealPayoutAccount: [OPERATORS, (w) => w.payoutAccount().then(() => at(w.owner))],
  verifyPayoutAccount: [
    OPERATORS,
    async (w) => at(w.owner, { body: { revision: (await w.payoutAccount()).revision } }),
  ],
  recordPayout: [
    OPERATORS,
    async (w) => at(w.owner, { body: { amountKrw: await w.moneyOwed(), reference: randomUUID() } }),
  ],
  listStuckRefunds: [OPERATORS],
  // The operator gets as far as learning that no refund is owed.
  retryRefund: [{ ...OPERATORS, operator: 404 }, (w) => at(w.order())],
  listFailedRenders: [OPERATORS],
  retryRender: [OPERATORS, (w) => at(w.failedVideo())],
};
