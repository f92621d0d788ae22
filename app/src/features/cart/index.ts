import type { Feature } from '@/navigation';

export const cartFeature: Feature = { screens: {} };

export const useCartCount = (): number => 0;
