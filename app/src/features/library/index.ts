export { useNoteViewed } from './hooks/useNoteViewed';
export { messages as libraryMessages } from './messages';
export { SaveButton } from './parts/SaveButton';
export { FollowsScreen } from './screens/FollowsScreen';
export { LibraryScreen } from './screens/LibraryScreen';
