import { runProgram, type MediaPrograms, type RunOptions } from '../../media';
import { segmentInput, soundChain } from './graph';
import type { Segment } from './plan';

const TARGET_LUFS = -16;
const SILENCE_LUFS = -70;
const MAX_BOOST_DB = 24;

/**
 * The one gain that brings a segment to the common loudness. Unlike a running normaliser it
 * leaves the dynamics alone, and does not turn the pauses between words into hiss.
 */
export async function measureGainDb(
  programs: MediaPrograms,
  segment: Segment,
  speed: number,
  options: RunOptions,
): Promise<number> {
  if (segment.facts.soundStreams.length === 0) return 0;
  const graph = `${soundChain(segment, 0, speed)},ebur128=framelog=verbose[sound]`;
  const { stderr } = await runProgram(
    programs.ffmpegPath,
    [
      ...['-nostdin', '-nostats', ...segmentInput(segment)],
      ...['-filter_complex', graph, '-map', '[sound]', '-f', 'null', '-'],
    ],
    options,
  );
  const summaries = [...stderr.matchAll(/^\s+I:\s+(-?[\d.]+) LUFS$/gm)];
  const lufs = Number(summaries.at(-1)?.[1] ?? SILENCE_LUFS);
  return lufs <= SILENCE_LUFS ? 0 : Math.min(TARGET_LUFS - lufs, MAX_BOOST_DB);
}
