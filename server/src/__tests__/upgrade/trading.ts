// What people did on the first release. A test of an upgrade adds here what it needs to find.
import { DAY_MS } from '@bogosa/contract';
import { randomUUID } from 'node:crypto';
import { io } from 'socket.io-client';
import { vi } from 'vitest';

import { ADDRESS, SHIPMENT } from '../../../testing';
import { ACCOUNT, PHOTO } from '../../../testing/world';
import type { Release } from './release';

const FAILING_REFUNDS = new URL('../../../testing/in-server/failing-refunds.js', import.meta.url);

function until(member, path: string, status: string) {
  return vi.waitUntil(async () => (await member.call(`GET ${path}`)).status === status, {
    timeout: 90_000,
    interval: 100,
  });
}

async function setUpMembers(release: Release) {
  const names = ['seller', 'otherSeller', 'creator', 'otherCreator', 'buyer', 'leaver'];
  for (const name of names) {
    const member = await release.signIn(name);
    await member.call('PUT /preferences', { itemIds: [1, 2, 3] });
    await member.call('PATCH /me', { handle: name.toLowerCase(), displayName: `${name} 님` });
  }
  const { seller, otherSeller, creator, otherCreator, buyer } = release.members;
  await seller.call('PUT /me/seller', { shopName: '보고 상회' });
  await otherSeller.call('PUT /me/seller', { shopName: 'Seoul Roasters' });
  for (const member of [creator, otherCreator]) {
    await member.call('POST /me/creator');
    await member.call('PUT /payout-account', ACCOUNT);
  }
  await creator.call('PUT /me/avatar', { imageId: (await creator.upload(PHOTO)).id });
  await buyer.call(`PUT /users/${otherCreator.id}/follow`);
}

async function listProducts({ members: { seller, otherSeller } }: Release) {
  const list = async (member, title: string, priceKrw: number, options: string[] = []) =>
    member.call('POST /products', {
      ...{ title, priceKrw, options, description: `${title} 설명`, stock: 50 },
      ...{ imageIds: [(await member.upload(PHOTO)).id], preferenceItemIds: [1, 4] },
    });
  return {
    cream: await list(seller, '수분크림 Moisture Cream', 19_990),
    cup: await list(seller, '머그컵', 9000),
    beans: await list(otherSeller, '에티오피아 원두', 15_500, ['홀빈', '분쇄']),
  };
}

async function publish(release: Release, member, caption: string, visibility: string, tagged) {
  const clips = [{ mediaId: (await member.upload(release.clip)).id }];
  const productIds = tagged.map(({ id }) => id);
  return member.call('POST /videos', { caption, visibility, productIds, edit: { clips } });
}

function tap(member, video, product) {
  const event = { id: randomUUID(), type: 'product_click', videoId: video.id };
  return member.call('POST /events', { events: [{ ...event, productId: product.id }] });
}

const line = (product, qty = 1, option?: string) => ({
  ...{ productId: product.id, unitPriceKrw: product.priceKrw },
  ...{ qty, option },
});

const place = (member, ...items) => member.call('POST /orders', { items, address: ADDRESS });

async function pay(member, { checkoutId }, outcome = 'success') {
  const { paymentRef } = await member.call('POST /local-payments', { checkoutId, outcome });
  return (await member.call(`POST /checkouts/${checkoutId}/confirm`, { paymentRef })).orders;
}

const buy = async (member, ...items) => (await pay(member, await place(member, ...items)))[0];

function ship({ members }: Release, order) {
  const seller = Object.values(members).find(({ id }) => id === order.sellerId);
  return seller.call(`POST /orders/${order.id}/ship`, SHIPMENT);
}

async function deliver(release: Release, member, ...items) {
  const order = await ship(release, await buy(member, ...items));
  return member.call(`POST /orders/${order.id}/receive`);
}

async function payOut({ operator, members: { creator } }: Release) {
  const path = `/admin/api/creators/${creator.id}`;
  const { revision } = await operator.call(`GET ${path}/payout-account`);
  await operator.call(`POST ${path}/payout-account/verify`, { revision });
  const { settledKrw, paidOutKrw } = await creator.call('GET /studio');
  const amountKrw = settledKrw - paidOutKrw;
  return operator.call(`POST ${path}/payouts`, { amountKrw, reference: `KB-${amountKrw}` });
}

async function talk(release: Release, video, product) {
  const { buyer, seller, creator } = release.members;
  const conversation = await buyer.call('POST /conversations', { userId: seller.id });
  const said = [
    [buyer, { text: '언제 배송되나요?', productId: product.id }],
    [seller, { text: '내일 보내드려요 📦' }],
  ];
  for (const [member, message] of said) {
    const socket = io(release.url(), { auth: { token: member.token }, transports: ['websocket'] });
    const outgoing = { ...message, conversationId: conversation.id, clientId: randomUUID() };
    await socket.emitWithAck('message:send', outgoing);
    socket.close();
  }
  const videoId = video.id;
  const comment = await buyer.call('POST /comments', { videoId, text: '촉촉한가요?' });
  await creator.call('POST /comments', { videoId, text: '네!', parentId: comment.id });
  for (const text of ['와', '우와', '대박', '최고'])
    await buyer.call('POST /comments', { videoId, text });
  const { otherSeller: heckler } = release.members;
  await heckler.call('POST /reports', {
    targetType: 'comment',
    targetId: comment.id,
    reason: 'Spam',
  });
  await heckler.call(`PUT /users/${creator.id}/follow`);
  await creator.call(`PUT /users/${heckler.id}/block`);
  await buyer.call('POST /events', { events: [{ id: randomUUID(), type: 'like', videoId }] });
  await buyer.call('POST /search/history', { text: '수분크림' });
  return conversation;
}

/** Ten days ago and today. It ends with the clock held, and gives what it made, by name. */
export async function trade(release: Release) {
  await setUpMembers(release);
  const { seller, creator, otherCreator, buyer, leaver } = release.members;
  const products = await listProducts(release);
  const { cream, cup, beans } = products;
  const open = await publish(release, creator, '겨울 보습 루틴', 'public', [cream, cup]);
  const closed = await publish(release, otherCreator, 'Morning coffee', 'followers', [beans]);
  await until(creator, `/videos/${open.id}`, 'published');
  await until(otherCreator, `/videos/${closed.id}`, 'published');
  const tapAll = async () => {
    await tap(buyer, open, cream);
    await tap(buyer, closed, beans);
  };

  await tapAll();
  await tap(leaver, open, cream);
  const paidOutLongAgo = await deliver(release, buyer, line(cream, 3), line(cup));
  const payouts = [await payOut(release)];
  const deliveredLongAgo = await deliver(release, buyer, line(beans, 2, '홀빈'));
  const ofDeletedBuyer = await deliver(release, leaver, line(cream));
  await leaver.call('DELETE /me');
  delete release.members.leaver;
  const [expired] = (await place(buyer, line(cream))).orders;

  await release.restartAfter(10 * DAY_MS);
  await until(buyer, `/orders/${expired.id}`, 'cancelled');
  await tapAll();
  const paidOutToday = await deliver(release, buyer, line(cream, 2));
  payouts.push(await payOut(release));
  const delivered = await deliver(release, buyer, line(cream));
  const [declined] = await pay(buyer, await place(buyer, line(cream)), 'failure');
  const refunded = await buy(buyer, line(cream));
  await buyer.call(`POST /orders/${refunded.id}/cancel`);
  await until(buyer, `/orders/${refunded.id}`, 'refunded');
  const twoShops = await place(buyer, line(cream), line(beans, 1, '분쇄'));
  const [paid, shipped] = await pay(buyer, twoShops);
  await ship(release, shipped);
  const paidWithOption = await buy(buyer, line(beans, 2, '홀빈'), line(beans, 1, '분쇄'));
  const refundOwed = await buy(buyer, line(cream, 2));
  const [pending] = (await place(buyer, line(cream), line(cup))).orders;
  const [timedOut] = await pay(buyer, await place(buyer, line(beans, 1, '홀빈')), 'timeout');
  await buyer.call('PUT /cart/items', line(beans, 2, '분쇄'));
  const conversation = await talk(release, open, cream);
  await seller.call(`DELETE /products/${cup.id}`);

  release.clock.hold();
  const outage = { PAYMENT_PROVIDER: FAILING_REFUNDS.pathname, RENDER_WORKERS: '0' };
  await release.restartAfter(1000, outage);
  const processing = await publish(release, creator, '다음 영상', 'public', [cream]);
  await buyer.call(`POST /orders/${refundOwed.id}/cancel`);
  await vi.waitUntil(
    async () => (await release.operator.call('GET /admin/api/refunds')).items.length > 0,
    { timeout: 30_000 },
  );

  const orders = {
    ...{ paidOutLongAgo, deliveredLongAgo, ofDeletedBuyer, paidOutToday, delivered },
    ...{ expired, declined, refunded, refundOwed },
    ...{ pending, timedOut, paid, paidWithOption, shipped },
  };
  return { products, videos: { open, closed, processing }, orders, payouts, conversation };
}

/** The GET calls whose answers must survive an upgrade, by who makes them. */
export function pathsToKeep({ products, videos, conversation }: Awaited<ReturnType<typeof trade>>) {
  const messages = ['/conversations', `/conversations/${conversation.id}/messages`];
  const studio = ['/studio?days=30', '/studio/earnings', '/studio/payouts', '/payout-account'];
  return {
    buyer: [
      ...['/me', '/preferences', '/orders', '/cart', '/me/checkout', '/search/history'],
      ...messages,
      ...[`/videos/${videos.open.id}`, `/videos/${videos.closed.id}`],
      `/comments?videoId=${videos.open.id}`,
      ...[products.cream, products.beans].map(({ id }) => `/products/${id}`),
    ],
    seller: ['/me', '/seller/orders', ...messages],
    otherSeller: ['/seller/orders'],
    creator: ['/me', `/videos/${videos.processing.id}`, ...studio],
    otherCreator: studio,
  };
}
