export { useOpenAsCreator } from './hooks/useCreatorMode';
export { FOLLOWING_KEY, useFollow } from './hooks/useFollow';
export { StandingListener } from './parts/Standing';
