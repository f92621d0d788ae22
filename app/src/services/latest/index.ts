export { learningFrom, videosIn } from './answers';
export * from './states';
