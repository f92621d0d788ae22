import type { Checkout } from '@bogosa/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { serverNow } from '@/services/api';
import { onSignOut } from '@/services/session';

const PAYING = 'paying-checkout';

const forget = (): Promise<void> => AsyncStorage.removeItem(PAYING);
onSignOut(forget);

/** A phone may kill the app while the bank's is in front, so the checkout is noted meanwhile. */
export async function whilePaying<T>(
  { checkoutId, expiresAt }: Checkout,
  pay: () => Promise<T>,
): Promise<T> {
  await AsyncStorage.setItem(PAYING, JSON.stringify({ checkoutId, expiresAt }));
  return pay().finally(forget);
}

/** The checkout that was being paid when the app last closed, if that was lately. Given once. */
export async function takeInterrupted(): Promise<string | undefined> {
  const saved = await AsyncStorage.getItem(PAYING);
  if (!saved) return undefined;
  await forget();
  const { checkoutId, expiresAt }: Checkout = JSON.parse(saved);
  return Date.parse(expiresAt) > serverNow() ? checkoutId : undefined;
}
