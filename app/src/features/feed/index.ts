export { FeedUpkeep } from './FeedUpkeep';
export { FeedScreen } from './screens/FeedScreen';
export { VideoScreen } from './screens/VideoScreen';
