import type { Feature } from '@/navigation';

export const searchFeature: Feature = { screens: {} };
