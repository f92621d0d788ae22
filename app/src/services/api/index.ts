export * from './cache';
export { call } from './call';
export * from './errors';
export * from './hooks';
export { persistOptions, queryClient } from './queryClient';
export * from './rewrite';
export { serverNow } from './serverTime';
