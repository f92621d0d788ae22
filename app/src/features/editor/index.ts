export { OwnVideoSheet } from './parts/OwnVideoSheet';
export { DraftsScreen } from './screens/DraftsScreen';
export { EditorScreen } from './screens/EditorScreen';
export { PublishScreen } from './screens/PublishScreen';
