import type { Feature } from '@/navigation';
import { FeedUpkeep } from './FeedUpkeep';
import { FeedScreen } from './screens/FeedScreen';
import { VideoScreen } from './screens/VideoScreen';

export const feedFeature: Feature = {
  screens: { Feed: FeedScreen, Video: VideoScreen },
  Background: FeedUpkeep,
};
