import type { Stage } from '../stage';
import { bothEnds, press, showing, view, type View } from './view';

const toProducts = press(/^(Products|상품)/, 'tab');

export function sellerViews(stage: Stage): View[] {
  const { seller, newSeller, newShopper, orders, products, extremes } = stage;
  return [
    ...bothEnds(view('seller-setup', newShopper, 'seller/setup')),
    ...bothEnds(view('seller-details', seller, 'seller/setup')),
    ...bothEnds(view('seller-balance', seller, 'seller/balance')),
    view('seller-balance-empty', newSeller, 'seller/balance'),
    view('seller-hub', seller, 'seller'),
    view('seller-hub-empty', newSeller, 'seller'),
    view('seller-hub-longest', extremes.member, 'seller'),
    view('seller-products', seller, 'seller', toProducts),
    view('seller-products-longest', extremes.member, 'seller', toProducts),
    ...bothEnds(view('seller-order', seller, `orders/${orders.paid.id}`)),
    ...bothEnds(view('seller-form', seller, `seller/product/${products.lipstick.id}`)),
    ...[/^(Options \(|옵션 \()/, /^(Price and stock|가격과 재고)$/].map((name, place): View => ({
      ...view(
        `seller-form-sizes-${place + 1}`,
        stage.outfitter,
        `seller/product/${products.hoodie.id}`,
      ),
      scroll: showing(name),
    })),
    view('seller-form-refused', newSeller, 'seller/product', press(/^(Save|저장)$/)),
  ];
}
