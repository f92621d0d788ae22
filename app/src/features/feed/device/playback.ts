import type { VideoPlayer, VideoView } from 'expo-video';

export const STARTS_MUTED: boolean = false;

/** Resolves to false if the device would not start the video without a tap. */
export async function start(player: VideoPlayer, _view: VideoView): Promise<boolean> {
  player.play();
  return true;
}

/** Releasing a native player frees all that it holds, and it must not be touched afterwards. */
export function unload(_player: VideoPlayer, _view: VideoView): void {}
