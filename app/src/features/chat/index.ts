import type { Feature } from '@/navigation';

export { useStartConversation, useStartPremiere } from './hooks/useStart';
export { InboxButton } from './parts/InboxButton';

export const chatFeature: Feature = { screens: {} };
