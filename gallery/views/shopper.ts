import type { Stage } from '../stage';
import { first } from '../stage/cast';
import { answering, bothEnds, goOffline, press, showing, view, type View } from './view';

const more = press(/^(More|더 보기)$/);
const changeAddress = press(/^(Change address|배송지 변경)/);
const comments = press(/^(Comments|댓글)/);

export function shopperViews(stage: Stage): View[] {
  const { shopper, newShopper, dawdler, orders, products, unpaid, extremes } = stage;
  const video = `videos/${stage.video.id}`;
  const longVideo = `videos/${extremes.video.id}`;
  const lipstick = `products/${products.lipstick.id}`;
  const hoodie = `products/${products.hoodie.id}`;
  const buyCream = `checkout?productId=${products.cream.id}`;

  return [
    view('feed', shopper, 'feed'),
    view('feed-empty', newShopper, 'feed', press(/^(Following|팔로잉)/, 'tab')),
    view('feed-offline', shopper, 'feed', goOffline),
    {
      ...view('feed-loading', shopper, 'feed'),
      before: answering('/feed', 'never'),
      isLoading: true,
    },
    { ...view('feed-error', shopper, 'feed'), before: answering('/feed', 'badly') },
    view('video', shopper, video),
    view('video-longest', shopper, longVideo, press(/끝$/)),
    view('video-products', shopper, longVideo, press(/^(Products in this video|영상 속 상품)/)),
    view('video-options', shopper, video, more),
    view('video-why', shopper, video, more, press(/^(Why this video|이 영상이 추천된 이유)/)),
    view('video-report', shopper, video, more, press(/^(Report|신고)/)),
    view('video-gone', shopper, `videos/${products.cream.id}`),
    view('visitor-video', null, video),
    view('visitor-comments', null, video, comments),
    view('visitor-product', null, lipstick),
    view('visitor-creator', null, `members/${stage.video.creatorId}`),
    {
      ...view('visitor-followers-only', null, video),
      before: (page) =>
        page.route(
          ({ pathname }) => pathname === `/${video}`,
          (route) => route.fulfill({ status: 404 }),
        ),
    },
    view('comments', shopper, video, comments),
    view('comments-longest', shopper, longVideo, comments),

    ...bothEnds(view('product', shopper, lipstick)),
    {
      ...view('product-seller', shopper, lipstick),
      scroll: showing(/^(Seller information|판매자 정보)/),
    },
    view('product-choice', shopper, lipstick, press(/^(Buy now|바로 구매)/)),
    view('product-sizes', shopper, hoodie),
    view(
      'product-sizes-chosen',
      shopper,
      hoodie,
      press(/^레귤러/, 'radio'),
      press(/^(Buy now|바로 구매)/),
    ),
    view('product-photo', shopper, lipstick, press(/^(Enlarge photo 1|1번째 사진 크게)/)),
    view('product-sold-out', shopper, `products/${products.shampoo.id}`),
    ...bothEnds(view('product-longest', shopper, `products/${extremes.product.id}`)),
    view(
      'product-longest-choice',
      shopper,
      `products/${extremes.product.id}`,
      press(/^(Buy now|바로 구매)/),
    ),
    {
      ...view('product-loading', shopper, lipstick),
      before: answering(`/${lipstick}`, 'never'),
      isLoading: true,
    },

    view('cart', shopper, 'cart'),
    view('cart-removed', stage.pruner, 'cart', press(/^Remove | 빼기$/)),
    view('cart-empty', newShopper, 'cart'),
    view('cart-stale', dawdler, 'cart'),
    view('cart-longest', extremes.buyer, 'cart'),
    ...bothEnds(view('checkout', shopper, 'checkout')),
    {
      ...view('checkout-returns', shopper, buyCream),
      scroll: showing(/^(Returns and refunds|반품·환불 안내)/),
    },
    view('checkout-first', newShopper, buyCream),
    view('checkout-refused', newShopper, buyCream, press(/^Pay ₩|결제하기$/)),
    view('checkout-offline', shopper, buyCream, goOffline),
    view('checkout-replacing', dawdler, buyCream),
    view('addresses', shopper, buyCream, changeAddress),
    view('addresses-longest', extremes.buyer, 'checkout', changeAddress),
    view('addresses-empty', newShopper, 'settings', press(/^(Addresses|배송지 관리)/)),
    ...bothEnds(
      view(
        'addresses-edit',
        shopper,
        buyCream,
        changeAddress,
        press(/^Edit the address|배송지 수정$/),
      ),
    ),
    view('checkout-longest', extremes.buyer, 'checkout'),
    view(
      'payment',
      dawdler,
      `checkouts/${unpaid.checkoutId}`,
      press(/^(Resume payment|이어서 결제하기)/),
    ),
    view('result-paid', shopper, `checkouts/${orders.paid.checkoutId}`),
    view('result-unpaid', dawdler, `checkouts/${unpaid.checkoutId}`),
    view(
      'result-give-up',
      dawdler,
      `checkouts/${unpaid.checkoutId}`,
      press(/^(Give up|결제 그만두기)/),
    ),
    view('result-signed-out', null, `checkouts/${orders.paid.checkoutId}`),
    view('result-failed', shopper, `checkouts/${orders.failed.checkoutId}`),
    view('result-longest', extremes.buyer, `checkouts/${extremes.order.checkoutId}`),

    view('orders', shopper, 'orders'),
    view('orders-empty', newShopper, 'orders'),
    view('orders-unpaid', dawdler, 'orders'),
    view('orders-offline', shopper, 'orders', goOffline),
    { ...view('orders-error', shopper, 'orders'), before: answering('/orders', 'badly') },
    ...bothEnds(view('order-paid', shopper, `orders/${orders.paid.id}`)),
    view(
      'order-cancel',
      shopper,
      `orders/${orders.paid.id}`,
      press(/^(Cancel order|주문 취소하기)/),
    ),
    view('order-unpaid', dawdler, `orders/${first({ items: unpaid.orders }).id}`),
    view('order-shipped', shopper, `orders/${orders.shipped.id}`),
    view('order-refunded', shopper, `orders/${orders.refunded.id}`),
    view('order-closed-shop', shopper, `orders/${stage.fromClosedShop.id}`),
    view('order-longest', extremes.buyer, `orders/${extremes.order.id}`),
  ];
}
