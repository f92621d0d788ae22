import type { Checkout } from '@bogosa/contract';
import { useCartItems } from '@/features/cart';
import { openTab, useAppNavigation } from '@/navigation';

interface ResultExits {
  keepWatching: () => void;
  viewOrder: () => void;
  tryAgain: () => void;
}

export function useResultExits({ orders }: Checkout): ResultExits {
  const navigation = useAppNavigation();
  const cartItems = useCartItems();
  return {
    keepWatching() {
      const { routes, index } = navigation.getState();
      const lastVideo = routes.map(({ name }) => name).lastIndexOf('Video');
      if (lastVideo === -1) openTab('Feed');
      else navigation.pop(index - lastVideo);
    },
    viewOrder() {
      const [order, ...others] = orders;
      if (order && others.length === 0)
        navigation.navigate('Order', { id: order.id }, { pop: true });
      else navigation.navigate('Orders', undefined, { pop: true });
    },
    tryAgain() {
      const [line, ...others] = orders.flatMap(({ items }) => items);
      const isInCart = cartItems.some(
        (item) => item.productId === line?.productId && item.option === line.option,
      );
      if (!line || others.length > 0 || isInCart) return openTab('Cart');
      navigation.replace('Checkout', {
        productId: line.productId,
        qty: line.qty,
        ...(line.option && { option: line.option }),
      });
    },
  };
}
