import { codePoints, limits, type Subtitle } from '@bogosa/contract';

const READABLE_LENGTH = 36;
const LONGEST_LINE_MS = 4000;
const PAUSE_MS = 500;

/** Gathers words into lines that break at pauses, and moves their times to the finished video. */
export function toLines(words: Subtitle[], speed: number): Subtitle[] {
  const lines: Subtitle[] = [];
  for (const word of words) {
    const line = lines.at(-1);
    if (line && continues(line, word)) {
      line.text += ` ${word.text}`;
      line.endMs = word.endMs;
    } else {
      lines.push({ ...word });
    }
  }
  return lines
    .map((line) => ({
      startMs: Math.round(line.startMs / speed),
      endMs: Math.round(line.endMs / speed),
      text: [...line.text].slice(0, limits.video.subtitleText).join(''),
    }))
    .filter((line) => line.endMs > line.startMs)
    .slice(0, limits.video.subtitles);
}

function continues(line: Subtitle, word: Subtitle): boolean {
  return (
    word.startMs - line.endMs < PAUSE_MS &&
    word.endMs - line.startMs <= LONGEST_LINE_MS &&
    codePoints(`${line.text} ${word.text}`) <= READABLE_LENGTH
  );
}
