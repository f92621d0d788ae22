import { deferred, inSheet } from '@/components/deferred';
import type { Feature } from '@/navigation';
import { RenderWatcher } from './parts/RenderWatcher';

export { useOwnVideo } from './hooks/useOwnVideo';

const later = deferred('editor', () => import('./editorScreens'));

export const OwnVideoSheet = later('OwnVideoSheet', inSheet);

export const editorFeature: Feature = {
  screens: {
    Editor: later('EditorScreen'),
    Publish: later('PublishScreen'),
    Drafts: later('DraftsScreen'),
  },
  Background: RenderWatcher,
};
