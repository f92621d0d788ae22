import type { Feature } from '@/navigation';

export const checkoutFeature: Feature = { screens: {} };
