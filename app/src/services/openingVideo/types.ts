import type { Video } from '@bogosa/contract';
import type { VideoView } from 'expo-video';

/** The video that the server's page starts for a link. It lies over the app until the app is ready. */
export interface OpeningVideo {
  /** Its card, as a visitor sees it, if it is this video and is still playing. */
  cardOf(videoId: string): Video | undefined;
  /** Brings the app's player to the same frame, and then goes. */
  handOver(videoId: string, view: VideoView | null): void;
  dismiss(): void;
}
