import type { Feature } from '@/navigation';

export const profileFeature: Feature = { screens: {} };
export const useOpenAsCreator =
  () =>
  (_: 'Editor' | 'Studio'): void => {};
