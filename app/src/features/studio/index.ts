import type { Feature } from '@/navigation';

export const studioFeature: Feature = { screens: {} };
