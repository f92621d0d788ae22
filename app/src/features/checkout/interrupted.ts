import type { Checkout } from '@bogosa/contract';
import { serverNow } from '@/services/api';
import { createMemberItem } from '@/services/session';

const beingPaid = createMemberItem<Pick<Checkout, 'checkoutId' | 'expiresAt'>>('paying-checkout');

/** A phone may kill the app while the bank's is in front, so the checkout is noted meanwhile. */
export async function whilePaying<T>(
  { checkoutId, expiresAt }: Checkout,
  pay: () => Promise<T>,
): Promise<T> {
  await beingPaid.write({ checkoutId, expiresAt });
  return pay().finally(beingPaid.remove);
}

/** The checkout that was being paid when the app last closed, if that was lately. Given once. */
export async function takeInterrupted(): Promise<string | undefined> {
  const saved = await beingPaid.read();
  if (!saved) return undefined;
  await beingPaid.remove();
  return Date.parse(saved.expiresAt) > serverNow() ? saved.checkoutId : undefined;
}
