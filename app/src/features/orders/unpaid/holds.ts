import { api, offerFor, type Checkout, type Offering } from '@bogosa/contract';
import { useApiQuery } from '@/services/api';

/** The member's checkouts that still wait for payment, newest first. */
export function useUnpaidCheckouts(): Checkout[] {
  return useApiQuery(api.getCheckoutDetails, {}, { persist: true }).data?.pending ?? [];
}

export type WithOwnHolds = <Shown extends Offering>(product: Shown) => Shown;

/** A new checkout replaces the member's unpaid one, so to them what that holds is still in stock. */
export function useOwnHolds(): WithOwnHolds {
  const lines = useUnpaidCheckouts().flatMap(({ orders }) => orders.flatMap(({ items }) => items));
  return (product) => {
    const held = lines.filter(
      ({ productId, option }) => productId === product.id && offerFor(product, option),
    );
    if (held.length === 0) return product;
    const unitsOf = (some: typeof held): number => some.reduce((sum, { qty }) => sum + qty, 0);
    return {
      ...product,
      status: product.status === 'soldout' ? 'active' : product.status,
      stock: product.stock + unitsOf(held),
      variants: product.variants.map((variant) => ({
        ...variant,
        stock: variant.stock + unitsOf(held.filter(({ option }) => option === variant.option)),
      })),
    };
  };
}
