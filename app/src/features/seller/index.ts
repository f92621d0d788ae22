import type { Feature } from '@/navigation';

export const sellerFeature: Feature = { screens: {} };
