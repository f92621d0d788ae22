import type { Checkout } from '@bogosa/contract';
import { openTab, useAppNavigation } from '@/navigation';

interface ResultExits {
  keepWatching: () => void;
  viewOrder: () => void;
  tryAgain: () => void;
}

export function useResultExits({ checkoutId: again, fromCart, orders }: Checkout): ResultExits {
  const navigation = useAppNavigation();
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
      if (fromCart) return navigation.replace('Checkout', { again });
      const [line, ...others] = orders.flatMap(({ items }) => items);
      if (!line || others.length > 0) return openTab('Cart');
      const { productId, qty, option } = line;
      navigation.replace('Checkout', { again, productId, qty, ...(option && { option }) });
    },
  };
}
