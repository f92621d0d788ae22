import { HOUR_MS, MINUTE_MS } from '@bogosa/contract';

import type { Feature } from '../../platform/feature';
import { watchOrphanFiles } from './orphans';
import { deleteExpiredMedia } from './release';
import { mediaRoutes } from './routes';
import { clearAbandonedScratch } from './store';

export { isAvatar } from './avatars';
export { claimMedia, findClips, imageUrl, keepPrivatePhotos, releaseClips } from './claim';
export { adoptFiles, placeFiles } from './orphans';
export { type ClipFacts, probeClip } from './probe';
export {
  isProgramFailure,
  type MediaPrograms,
  plainInput,
  type RunOptions,
  runProgram,
} from './programs';
export { eraseMediaOf, letGoOfPhotos, type Photo, releaseUnusedPhotos } from './release';
export { signedQueryFor, signedViewer } from './signatures';
export { removeStored, withScratchFolder } from './store';
export { addPhoto, privatePhotoUrl, findUpload } from './uploads';

export const media: Feature = (ctx) => ({
  routes: mediaRoutes(ctx),
  sweeps: [
    { name: 'expired uploads', run: () => deleteExpiredMedia(ctx) },
    { name: 'loose files', everyMs: MINUTE_MS, run: watchOrphanFiles(ctx) },
    { name: 'abandoned scratch', everyMs: HOUR_MS, run: () => clearAbandonedScratch(ctx.settings) },
  ],
});
