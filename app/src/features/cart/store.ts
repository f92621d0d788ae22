import { api, type Cart, type CartItem, type WantedLine } from '@bogosa/contract';
import pLimit, { type LimitFunction } from 'p-limit';
import { toast } from '@/components';
import { call, errorMessage, isRefusal } from '@/services/api';
import { createMemberStore, createMemberValue } from '@/services/session';
import { toWantedLine } from './lines';

/** A line as the shopper wants it, shown until the server answers. Quantity 0 removes it. */
type Wish = CartItem;

interface CartState {
  /** The server's last answer; null until there has been one. */
  items: CartItem[] | null;
  wishes: Wish[];
  loadError: Error | null;
}

export const useCartStore = createMemberStore<CartState>(
  () => ({ items: null, wishes: [], loadError: null }),
  {
    saved: { name: 'cart', partialize: ({ items }) => ({ items }) },
  },
);

export function withWishes({ items, wishes }: Pick<CartState, 'items' | 'wishes'>): CartItem[] {
  const newest = new Map(wishes.map((wish) => [wish.id, wish]));
  return (items ?? [])
    .map((item) => ({ ...item, ...newest.get(item.id), product: item.product }))
    .filter(({ qty }) => qty > 0);
}

interface CallQueue {
  oneAtATime: LimitFunction;
  waitingRefresh?: Promise<void>;
}

const membersQueue = createMemberValue<CallQueue>(() => ({ oneAtATime: pLimit(1) }));

/** Calls take turns, so that an older answer never overwrites a newer one. */
function inTurn(ask: () => Promise<Cart | undefined>): Promise<void> {
  const queue = membersQueue();
  const isSameMember = (): boolean => membersQueue() === queue;
  return queue.oneAtATime(async () => {
    const cart = isSameMember() && (await ask());
    if (cart && isSameMember()) useCartStore.setState({ items: cart.items, loadError: null });
  });
}

export function refreshCart(): Promise<void> {
  const queue = membersQueue();
  queue.waitingRefresh ??= inTurn(() => {
    queue.waitingRefresh = undefined;
    useCartStore.setState({ loadError: null });
    return call(api.getCart);
  }).catch((loadError: Error) => void useCartStore.setState({ loadError }));
  return queue.waitingRefresh;
}

export function putInCart(body: WantedLine): Promise<void> {
  return inTurn(() => call(api.putCartItem, { body }));
}

function send(wish: Wish): Promise<Cart> {
  return wish.qty === 0
    ? call(api.removeCartItem, { params: { id: wish.id } })
    : call(api.putCartItem, { body: toWantedLine(wish) });
}

/** Shows the change at once, and takes it back if it cannot be saved. Resolves to whether it was. */
export async function changeCartItem(wish: Wish): Promise<boolean> {
  const isNewest = (): boolean => useCartStore.getState().wishes.includes(wish);
  useCartStore.setState(({ wishes }) => ({
    wishes: [...wishes.filter(({ id }) => id !== wish.id), wish],
  }));
  try {
    await inTurn(async () => (isNewest() ? send(wish) : undefined));
    return true;
  } catch (error) {
    toast.error(errorMessage(error));
    if (isRefusal(error)) void refreshCart();
    return false;
  } finally {
    useCartStore.setState(({ wishes }) => ({ wishes: wishes.filter((other) => other !== wish) }));
  }
}
