import type { Feature } from '@/navigation';

export const chatFeature: Feature = { screens: {} };
