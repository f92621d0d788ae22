export { chipDays, lastTaps, videoDays, viewings } from './tables';
