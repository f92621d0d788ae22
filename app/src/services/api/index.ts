export * from './cache';
export { call, download } from './call';
export * from './errors';
export * from './hooks';
export { forgetAnswers, PERSISTED_FOR_MS, persistOptions, queryClient } from './queryClient';
export { serverNow } from './serverTime';
