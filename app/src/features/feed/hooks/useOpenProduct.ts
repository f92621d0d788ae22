import { useAppNavigation } from '@/navigation';
import { recordEvent } from '@/services/events';

/** Opens a product from a video. The tap is what credits the video with a purchase. */
export function useOpenProduct(videoId: string): (productId: string) => void {
  const navigation = useAppNavigation();
  return (productId) => {
    recordEvent({ type: 'product_click', videoId, productId });
    navigation.push('Product', { id: productId });
  };
}
