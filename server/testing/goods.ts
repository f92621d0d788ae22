import { api, type NewProduct, type Product } from '@bogosa/contract';

import type { Client } from '../src/platform/http/client';

export function listProduct(seller: Client, details: Partial<NewProduct> = {}): Promise<Product> {
  return seller.call(api.createProduct, {
    body: {
      title: '수분크림 Moisture Cream',
      description: 'Light and calming.',
      priceKrw: 19_990,
      stock: 100,
      imageIds: [],
      options: [],
      preferenceItemIds: [1],
      ...details,
    },
  });
}

/** A product whose options each have their own price and stock. */
export function listSizes(
  seller: Client,
  sizes: Record<string, [priceKrw: number, stock: number]>,
): Promise<Product> {
  const variants = Object.entries(sizes).map(([option, [priceKrw, stock]]) => ({
    option,
    priceKrw,
    stock,
  }));
  return listProduct(seller, { title: '라운드 니트', variants });
}

export async function stockOf(member: Client, { id }: { id: string }): Promise<number> {
  return (await member.call(api.getProduct, { params: { id } })).stock;
}
