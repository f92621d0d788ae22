import { commissionKrw, type ProductSummary } from '@bogosa/contract';
import { useFormats, useMessages } from '@/context';
import { messages } from '../messages';

/** What one sale of a product earns a creator. */
export function useEarningText({ priceKrw, hasPriceRange }: ProductSummary): string {
  const earnedKrw = commissionKrw({ unitPriceKrw: priceKrw, qty: 1 });
  return useMessages(messages).earns(useFormats().price({ priceKrw: earnedKrw, hasPriceRange }));
}
