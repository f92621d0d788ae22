export { videoCache } from './cache';
export type { OpenClip } from './types';
