import { runProgram } from '../../media';
import type { Transcriber } from './transcriber';

/** `was(2) 0.330 0.540 0.99`. Marks such as `<sil>` and `[SPEECH]` do not match. */
const TIMED_WORD = /^([a-z'][a-z'.-]*)(?:\(\d+\))? ([\d.]+) ([\d.]+) [\d.]+$/gm;

export const pocketsphinx: Transcriber = {
  async transcribe({ wavFile, language, signal }) {
    // Given Korean it would not fail, but answer in English nonsense.
    if (language !== 'en') throw new Error('pocketsphinx knows English only');
    const { stdout } = await runProgram(
      'pocketsphinx_continuous',
      ['-infile', wavFile, '-time', 'yes'],
      { signal },
    );
    return [...stdout.matchAll(TIMED_WORD)].map(([, text = '', start, end]) => ({
      text,
      startMs: Number(start) * 1000,
      endMs: Number(end) * 1000,
    }));
  },
};
