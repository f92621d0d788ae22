export * from './cache';
export { call, download } from './call';
export * from './errors';
export * from './hooks';
export { persistOptions, queryClient } from './queryClient';
export * from './rewrite';
export { serverNow } from './serverTime';
