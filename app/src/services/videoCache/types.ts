import type { VideoSource } from 'expo-video';

export interface OpenClip {
  source: VideoSource;
  /** It is known to play from the device. */
  isStored?: boolean;
  /** Tells the cache that the player has downloaded the whole file. */
  keep: () => void;
  close: () => void;
}

export interface VideoCache {
  open: (videoId: string, url: string) => Promise<OpenClip>;
  forget: (videoId: string) => Promise<void>;
  /** On a phone this works only while no player exists. */
  clear: () => Promise<void>;
}
