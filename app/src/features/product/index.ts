import type { Feature } from '@/navigation';

export const productFeature: Feature = { screens: {} };
