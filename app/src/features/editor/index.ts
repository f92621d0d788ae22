import type { Feature } from '@/navigation';

export const editorFeature: Feature = { screens: {} };
