import type { VideoPlayer, VideoView } from 'expo-video';

/** Browsers refuse to start a video with sound before the page has been touched. */
export const STARTS_MUTED: boolean = true;

const elementOf = (view: VideoView): HTMLVideoElement => view.nativeRef.current;

/** `player.play()` drops the element's promise, so a refusal or a quick pause would go uncaught. */
export function start(_player: VideoPlayer, view: VideoView): Promise<boolean> {
  return elementOf(view)
    .play()
    .then(
      () => true,
      (error: DOMException) => error.name !== 'NotAllowedError',
    );
}

/** Left alone, a removed element keeps its download and decoder, and the player its timer. */
export function unload(player: VideoPlayer, view: VideoView): void {
  player.timeUpdateEventInterval = 0;
  const element = elementOf(view);
  element.removeAttribute('src');
  element.load();
}
