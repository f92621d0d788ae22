import { SECOND_MS } from '@bogosa/contract';
import { useAppNavigation } from '@/navigation';
import { recordEvent } from '@/services/events';
import { useOpening } from '../opening';
import type { Playhead } from './usePlayback';

/** Opens a product from a video. The tap is what credits the video with a purchase. */
export function useOpenProduct(videoId: string, playhead: Playhead): (productId: string) => void {
  const navigation = useAppNavigation();
  const { viaLink } = useOpening(videoId);
  return (productId) => {
    const positionMs = Math.floor(playhead.getState().seconds * SECOND_MS);
    recordEvent({ type: 'product_click', videoId, productId, positionMs, viaLink });
    navigation.push('Product', { id: productId });
  };
}
