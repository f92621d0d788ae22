import { readFile } from 'node:fs/promises';
import { runProgram } from '../../media';
import type { Transcriber } from './transcriber';

interface WhisperReport {
  transcription: { offsets: { from: number; to: number }; text: string }[];
}

/** Notes such as `[BLANK_AUDIO]` or `(음악)`, which nobody said. */
const SOUND_NOTE = /^[[(*♪]|[\])*♪]$/;

export function whisperCpp(program: string, modelFile: string): Transcriber {
  return {
    async transcribe({ wavFile, language, signal }) {
      await runProgram(
        program,
        [
          ...['--model', modelFile, '--file', wavFile, '--language', language],
          ...['--max-len', '1', '--split-on-word', '--suppress-nst', '--output-json'],
        ],
        { signal },
      );
      const report: WhisperReport = JSON.parse(await readFile(`${wavFile}.json`, 'utf8'));
      return report.transcription
        .map(({ offsets, text }) => ({
          startMs: offsets.from,
          endMs: offsets.to,
          text: text.trim(),
        }))
        .filter(({ text }) => text && !SOUND_NOTE.test(text));
    },
  };
}
