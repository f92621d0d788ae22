import { FRAME, limits, type PresetParams, type Subtitle, type Trim } from '@bogosa/contract';

import type { ClipFacts } from '../../media';

export const OUTPUT = { ...FRAME, frameRate: 30, sampleRate: 48_000 } as const;
/** For slow links and Data saver. */
export const SMALL = { width: 360, height: 640 } as const;

export interface PlannedClip extends Trim {
  file: string;
  facts: ClipFacts;
}

/** An edit list with its files found and its trims checked. */
export interface RenderPlan {
  clips: PlannedClip[];
  look: PresetParams;
  subtitles: Subtitle[];
}

export interface Segment extends PlannedClip {
  /** Both the picture and the sound are cut to this length, so they cannot drift apart. */
  frames: number;
}

/** Rounds the running total rather than each clip, so that ten clips are off by half a frame. */
export function toSegments(clips: PlannedClip[], speed: number): Segment[] {
  const frameAt = (ms: number): number => Math.round((ms / speed / 1000) * OUTPUT.frameRate);
  let elapsedMs = 0;
  const segments = clips.map((clip) => {
    const firstFrame = frameAt(elapsedMs);
    elapsedMs += clip.endMs - clip.startMs;
    return { ...clip, frames: frameAt(elapsedMs) - firstFrame };
  });
  return segments.filter((segment) => segment.frames > 0);
}

/** The one frame that the finished video shows at a time, or its last. */
export function stillAt({ clips, look: { speed } }: RenderPlan, atMs: number): Segment {
  let frames = Math.floor((atMs / 1000) * OUTPUT.frameRate);
  const segment = toSegments(clips, speed).reduce((reached, next) => {
    if (frames < reached.frames) return reached;
    frames -= reached.frames;
    return next;
  });
  const intoMs = (Math.min(frames, segment.frames - 1) / OUTPUT.frameRate) * 1000 * speed;
  return { ...segment, startMs: segment.startMs + Math.round(intoMs), frames: 1 };
}

/**
 * ffmpeg keeps a decoder open for every input. Gives the segments to scale down beforehand, one at
 * a time, so that all the decoders together need no more memory than one of the largest clip.
 */
export function tooLargeToJoin(segments: Segment[]): Segment[] {
  const { clipPixels } = limits.upload;
  const total = segments.reduce((sum, segment) => sum + segment.facts.pixels, 0);
  if (total <= clipPixels) return [];
  return segments.filter((segment) => segment.facts.pixels > clipPixels / segments.length);
}
