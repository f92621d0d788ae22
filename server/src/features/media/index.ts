import { HOUR_MS } from '@bogosa/contract';

import type { Feature } from '../../platform/feature';
import { deleteExpiredMedia } from './claim';
import { mediaRoutes } from './routes';
import { clearAbandonedScratch } from './store';

export { claimMedia, eraseMediaOf, findClips, imageUrl, releaseClips } from './claim';
export { type ClipFacts, probeClip } from './probe';
export { type MediaPrograms, plainInput, type RunOptions, runProgram } from './programs';
export { signedQueryFor, signedViewer } from './signatures';
export { keepFile, storedPath, withScratchFolder } from './store';
export { sendStored } from './transfer';
export { addPhoto, type StoredFile } from './uploads';

export const media: Feature = (ctx) => ({
  routes: mediaRoutes(ctx),
  sweeps: [
    { name: 'expired uploads', run: () => deleteExpiredMedia(ctx) },
    { name: 'abandoned scratch', everyMs: HOUR_MS, run: () => clearAbandonedScratch(ctx.settings) },
  ],
});
