import type { VideoSource } from 'expo-video';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Emitter } from './Emitter';

/** Every player made during the test, released ones included. */
export const videoPlayers: FakePlayer[] = [];

/** Records calls in place of playing. Tests raise its events with `fire`. */
export class FakePlayer extends Emitter {
  playing = false;
  released = false;
  muted = false;
  loop = false;
  currentTime = 0;
  duration = 0;
  bufferedPosition = 8;
  playbackRate = 1;
  status = 'readyToPlay';

  constructor(public source: VideoSource) {
    super();
    videoPlayers.push(this);
  }

  play = jest.fn(() => this.setPlaying(true));
  pause = jest.fn(() => this.setPlaying(false));
  replay = jest.fn(() => void (this.currentTime = 0));
  seekBy = jest.fn((seconds: number) => void (this.currentTime += seconds));
  replaceAsync = jest.fn(async (source: VideoSource) => void (this.source = source));
  /** As on a phone, driving it afterwards throws. */
  release = jest.fn(() => Object.freeze(Object.assign(this, { released: true, playing: false })));

  addListener(event: string, listener: (payload: never) => void) {
    this.on(event, listener);
    return { remove: () => this.off(event, listener) };
  }

  private setPlaying(isPlaying: boolean) {
    if (this.released) throw new Error('This player has been released');
    if (isPlaying === this.playing) return;
    this.playing = isPlaying;
    this.fire('playingChange', { isPlaying });
  }
}

export const createVideoPlayer = (source: VideoSource) => new FakePlayer(source);

export function useVideoPlayer(source: VideoSource, setUp?: (player: FakePlayer) => void) {
  const [player] = useState(() => {
    const made = createVideoPlayer(source);
    setUp?.(made);
    return made;
  });
  useEffect(() => () => void player.release(), [player]);
  return player;
}

export const VideoView = (props: object) => <View testID="video-view" {...props} />;
export const setVideoCacheSizeAsync = jest.fn(async () => {});
export const clearVideoCacheAsync = jest.fn(async () => {});
