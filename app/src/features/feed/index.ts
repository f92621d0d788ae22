import type { Feature } from '@/navigation';

export const feedFeature: Feature = { screens: {} };
