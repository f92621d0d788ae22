import type { Feature } from '@/navigation';

export const ordersFeature: Feature = { screens: {} };
