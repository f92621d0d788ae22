import type { Video } from '@bogosa/contract';
import { useVideoPlayer, VideoView, type VideoPlayer } from 'expo-video';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { serverUrl } from '@/config/server';
import { radius } from '@/constants';
import { Picture } from './Picture';

export interface Playback {
  uri: string;
  speed?: number;
  isPlaying?: boolean;
  /** The player goes to `sourceMs` whenever that or `cue` changes. */
  sourceMs: number;
  cue?: object;
  /** Reports the time within the clip's own file, and Infinity at its end. */
  onTime?: (sourceMs: number) => void;
}

const TICK_MS = 40;

function seek(player: VideoPlayer, ms: number): void {
  player.currentTime = ms / 1000;
}

function playAt(player: VideoPlayer, speed: number): void {
  player.playbackRate = speed;
  player.play();
}

function usePlayback({ uri, speed = 1, isPlaying, sourceMs, cue, onTime }: Playback): VideoPlayer {
  const player = useVideoPlayer(uri);
  const [isLoaded, setLoaded] = useState(player.status === 'readyToPlay');
  const report = useEffectEvent((ms: number) => onTime?.(ms));

  useEffect(() => {
    const listening = player.addListener('statusChange', ({ status }) => {
      if (status === 'readyToPlay') setLoaded(true);
    });
    return () => listening.remove();
  }, [player]);

  useEffect(() => {
    if (isLoaded) seek(player, sourceMs);
  }, [player, isLoaded, sourceMs, cue]);

  // The clean-up leaves the player alone: by then a phone may have released it.
  useEffect(() => {
    if (!isLoaded) return undefined;
    if (!isPlaying) return player.pause();
    playAt(player, speed);
    const ticking = setInterval(() => report(player.currentTime * 1000), TICK_MS);
    const listening = player.addListener('playToEnd', () => report(Infinity));
    return () => {
      clearInterval(ticking);
      listening.remove();
    };
  }, [player, isLoaded, isPlaying, speed]);

  return player;
}

/** A video with no controls, which plays, pauses and seeks as it is told. It fills its parent. */
export function CuedVideo(playback: Playback): ReactElement {
  return (
    <VideoView
      player={usePlayback(playback)}
      contentFit="contain"
      nativeControls={false}
      playsInline
      // Android's default surface can be neither stacked nor filtered.
      surfaceType="textureView"
      style={styles.video}
    />
  );
}

interface VideoFrameProps extends Pick<Playback, 'isPlaying' | 'cue' | 'onTime'> {
  video: Pick<Video, 'renditions' | 'coverUrl'>;
  ms: number;
  height: number;
}

/** A published video at a time, from its smallest rendition, which seeks soonest. */
export function VideoFrame({ video, ms, height, ...playback }: VideoFrameProps): ReactElement {
  const smallest = video.renditions.at(-1);
  return (
    <Picture uri={video.coverUrl} style={[styles.frame, { height }]}>
      {smallest && (
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <CuedVideo key={smallest.url} uri={serverUrl(smallest.url)} sourceMs={ms} {...playback} />
        </View>
      )}
    </Picture>
  );
}

const styles = StyleSheet.create({
  video: { width: '100%', height: '100%' },
  frame: { aspectRatio: 9 / 16, borderRadius: radius.thumb },
});
