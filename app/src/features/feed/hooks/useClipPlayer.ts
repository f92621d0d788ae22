import { SECOND_MS } from '@bogosa/contract';
import { useEventListener } from 'expo';
import { useVideoPlayer, type VideoPlayer, type VideoView } from 'expo-video';
import { useEffect, useEffectEvent, type RefObject } from 'react';
import { start, unload } from '../device/playback';
import { usePlaybackSettings } from '../playbackSettings';
import type { ChosenClip } from './useOpenClip';
import { PLAYHEAD_TICK_MS, type Playback } from './usePlayback';
import { useSpeedSample } from './useSpeedSample';

/** Phones only. A browser holds a paused video to a few seconds by itself. */
const BUFFER = {
  preferredForwardBufferDuration: 8,
  minBufferForPlayback: 0.5,
  maxBufferBytes: 6 * 1024 ** 2,
};
const END_SLACK_SEC = 0.2;

type Adjustable = Pick<VideoPlayer, 'muted' | 'currentTime' | 'timeUpdateEventInterval'>;
const adjust = (player: VideoPlayer, changes: Partial<Adjustable>): void =>
  void Object.assign(player, changes);

/** Makes the clip's player, and keeps it doing what `playback` says. */
export function useClipPlayer(
  clip: ChosenClip,
  view: RefObject<VideoView | null>,
  { playhead, heading, isPlaying, isPaused, setPaused, fail }: Playback,
  onLoadingChange: (isLoading: boolean) => void,
): VideoPlayer {
  const isMuted = usePlaybackSettings((settings) => settings.isMuted);
  const player = useVideoPlayer(clip.source, (created) => {
    created.loop = true;
    // By default iOS stops the shopper's own music even for a muted video.
    created.audioMixingMode = 'auto';
    created.bufferOptions = BUFFER;
  });

  useEffect(() => {
    const mounted = view.current;
    const { seconds } = playhead.getState();
    if (seconds > 0) adjust(player, { currentTime: seconds });
    const unsubscribe = playhead.subscribe((position) => {
      if (position.wasMoved) adjust(player, { currentTime: position.seconds });
    });
    return () => {
      unsubscribe();
      if (mounted) unload(player, mounted);
    };
  }, [player, playhead, view]);

  useSpeedSample(player, clip);
  useEffect(() => adjust(player, { muted: isMuted }), [player, isMuted]);

  // A browser that will not start a video with sound may still start it without.
  const onRefused = useEffectEvent(() =>
    isMuted ? setPaused(true) : usePlaybackSettings.setState({ isMuted: true }),
  );
  useEffect(() => {
    adjust(player, { timeUpdateEventInterval: isPlaying ? PLAYHEAD_TICK_MS / SECOND_MS : 0 });
    if (!isPlaying) player.pause();
    else if (view.current) void start(player, view.current).then((ran) => ran || onRefused());
  }, [player, view, isPlaying, isMuted]);

  const onHeading = useEffectEvent((videoId?: string) => {
    if (videoId !== clip.videoId) player.pause();
    else if (view.current && !isPaused) void start(player, view.current);
  });
  useEffect(() => heading.subscribe(({ videoId }) => onHeading(videoId)), [heading]);

  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') fail();
    else onLoadingChange(status === 'loading');
  });
  useEventListener(player, 'timeUpdate', ({ currentTime: seconds, bufferedPosition }) => {
    const durationSec = player.duration;
    if (!(durationSec > 0)) return;
    playhead.setState({ seconds, durationSec, wasMoved: false });
    if (bufferedPosition >= durationSec - END_SLACK_SEC) clip.keep();
  });

  return player;
}
