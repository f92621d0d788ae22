export { useOwnVideo } from './hooks/useOwnVideo';
export { RenderWatcher } from './parts/RenderWatcher';
