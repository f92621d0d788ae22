import type { Subtitle } from '@bogosa/contract';

import { runProgram } from '../../media';
import type { Transcriber } from './transcriber';

/** `was(2) 0.330 0.540 0.99`. Marks such as `<sil>` and `[SPEECH]` do not match. */
const TIMED_WORD = /^([a-z'][a-z'.-]*)(?:\(\d+\))? ([\d.]+) ([\d.]+) [\d.]+$/gm;

const LONGEST_WORD_MS = 1200;
const PHRASE_GAP_MS = 400;

/** It hears words in music too, but drawn out or on their own, which speech rarely is. */
function withoutNoise(words: Subtitle[]): Subtitle[] {
  const areClose = (before?: Subtitle, after?: Subtitle): boolean =>
    Boolean(before && after && after.startMs - before.endMs < PHRASE_GAP_MS);
  return words
    .filter((word) => word.endMs - word.startMs <= LONGEST_WORD_MS)
    .filter((word, at, all) => areClose(all[at - 1], word) || areClose(word, all[at + 1]));
}

export const pocketsphinx: Transcriber = {
  async transcribe({ wavFile, language, signal }) {
    // Given Korean it would not fail, but answer in English nonsense.
    if (language !== 'en') throw new Error('pocketsphinx knows English only');
    const { stdout } = await runProgram(
      'pocketsphinx_continuous',
      ['-infile', wavFile, '-time', 'yes'],
      { signal },
    );
    const words = [...stdout.matchAll(TIMED_WORD)].map(([, text = '', start, end]) => ({
      text,
      startMs: Number(start) * 1000,
      endMs: Number(end) * 1000,
    }));
    return withoutNoise(words);
  },
};
