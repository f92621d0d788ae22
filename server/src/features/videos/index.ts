import type { Feature } from '../../platform/feature';
import { videoCounts } from './counts';
import { deleteRemovedVideoFiles } from './files';
import { countWaitingRenders, watchForStalledRenders } from './render/queue';
import { startRenderWorkers } from './render/worker';
import { videoRoutes } from './routes';
import { seedTemplates } from './templates';
import { openTranscriber } from './transcribers/drafting';

export { loadVideos } from './cards';
export { addLikes, changeCounts, markForRanking, removeLikes } from './counts';
export { findVideoPart, operatorVideoUrls, videoUrls } from './files';
export { eraseVideosOf, removeVideo, setPremiere } from './lifecycle';
export { addRenderedVideo } from './publishing';
export { encodeSmall, encodeVideo, THRIFTY, type Tuning } from './render/encode';
export type { RenderPlan } from './render/plan';
export { likes, presets, productTags, recipes, videos, videoStats } from './tables';
export {
  editPreset,
  editRecipe,
  listPresets,
  listRecipes,
  savePreset,
  saveRecipe,
} from './templates';
export {
  type Audience,
  audience,
  EVERYONE,
  FOLLOWERS,
  listedFor,
  lockOwnVideo,
  lockVideo,
  NOBODY,
  readCreatorOf,
  requireVisibleVideo,
  videoNotFound,
  type VideoRow,
  visibleTo,
} from './visibility';

export const publishing: Feature = async (ctx) => {
  await seedTemplates(ctx.db);
  return {
    routes: videoRoutes(ctx, await openTranscriber(ctx.settings)),
    sweeps: [
      videoCounts.sweep(ctx),
      { name: 'stalled renders', run: watchForStalledRenders(ctx) },
      { name: 'removed videos', run: () => deleteRemovedVideoFiles(ctx) },
    ],
    readings: [
      {
        name: 'renders_waiting',
        help: 'Videos that wait for a worker',
        read: () => countWaitingRenders(ctx.db),
      },
    ],
    stop: startRenderWorkers(ctx),
  };
};
