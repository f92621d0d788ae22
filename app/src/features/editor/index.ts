import type { Feature } from '@/navigation';
import { RenderWatcher } from './parts/RenderWatcher';
import { DraftsScreen } from './screens/DraftsScreen';
import { EditorScreen } from './screens/EditorScreen';
import { PublishScreen } from './screens/PublishScreen';

export { useOwnVideo } from './hooks/useOwnVideo';
export { OwnVideoSheet } from './parts/OwnVideoSheet';

export const editorFeature: Feature = {
  screens: { Editor: EditorScreen, Publish: PublishScreen, Drafts: DraftsScreen },
  Background: RenderWatcher,
};
