import type { Feature } from '@/navigation';
import { FollowsScreen } from './screens/FollowsScreen';
import { LibraryScreen } from './screens/LibraryScreen';

export { useNoteViewed } from './hooks/useNoteViewed';
export { messages as libraryMessages } from './messages';
export { SaveButton } from './parts/SaveButton';

export const libraryFeature: Feature = {
  screens: { Library: LibraryScreen, Follows: FollowsScreen },
};
