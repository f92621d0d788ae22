import { api, limits } from '@bogosa/contract';

import { buy, lineOf, listProduct, publishVideo, say, type Shop, tap } from '../../server/testing';
import { PHOTO } from '../../server/testing/world';
import type { Cast } from './cast';

const longest = (length: number, start = ''): string =>
  start.padEnd(length - 1, '아주 긴 이름도 잘리지 않아요 Even a long one must fit ') + '끝';

/** A member whose every text and figure is at its limit, and a buyer of theirs. */
export async function stageExtremes(shop: Shop, { products }: Cast) {
  const { profile, product: most, video: videoLimits, checkout } = limits;
  const member = await shop.creator('w'.repeat(profile.handleMax));
  await member.call(api.updateMe, {
    body: { displayName: longest(profile.displayName), bio: longest(profile.bio) },
  });
  await member.call(api.setUpSeller, { body: { shopName: longest(profile.shopName) } });
  const product = await listProduct(member, {
    title: longest(most.title),
    description: longest(most.description),
    priceKrw: most.maxPriceKrw,
    stock: most.stock,
    imageIds: [(await member.upload(PHOTO)).id],
    options: Array.from({ length: most.options }, (_, at) => longest(most.option, `${at + 1} `)),
  });
  const video = await publishVideo(shop, member, {
    caption: longest(videoLimits.caption),
    productIds: [product, ...Object.values(products)]
      .slice(0, videoLimits.tags)
      .map(({ id }) => id),
    demoClip: 'home-cafe',
  });

  const buyer = await shop.shopper();
  const choices = { qty: checkout.qty, option: product.options[0] };
  await tap(buyer, video.id, product.id);
  const order = await buy(buyer, product, choices);
  await buyer.call(api.putCartItem, { body: lineOf(product, choices) });
  const conversation = await buyer.call(api.startConversation, { body: { userId: member.id } });
  await say(await member.connect(), conversation.id, longest(limits.chat.text));
  const text = longest(limits.comment.text);
  await member.call(api.postComment, { body: { videoId: video.id, text } });
  return { member, buyer, product, video, order, conversation };
}
