import type { Feature } from '@/navigation';

export const onboardingFeature: Feature = { screens: {} };
