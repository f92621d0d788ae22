// Subtitles and moments are timed on the finished video, but belong to the footage under them.
import type { Trim } from '@bogosa/contract';
import { isTrimmedOut, lookOf, type Cut, type Piece, type Timed } from './draft';
import { offsetOf } from './timeline';

const NOWHERE: Trim = { startMs: 0, endMs: 0 };

function footageUnder(cut: Cut, span: Trim): Piece[] {
  const { speed } = lookOf(cut);
  return cut.clips.flatMap((clip, index) => {
    const [fromMs, toMs] = [offsetOf(cut, index), offsetOf(cut, index + 1)];
    if (span.endMs <= fromMs || span.startMs >= toMs) return [];
    const inFile = (ms: number): number => clip.startMs + (ms - fromMs) * speed;
    const startMs = inFile(Math.max(span.startMs, fromMs));
    const endMs = span.endMs >= toMs ? clip.endMs : inFile(span.endMs);
    return { fileName: clip.fileName, startMs, endMs };
  });
}

/** Where the footage now plays. If its clips have been parted, the first part keeps the span. */
function spanOf(cut: Cut, footage: Piece[]): Trim {
  const { speed } = lookOf(cut);
  const parts = footage.flatMap((piece) => {
    const index = cut.clips.findIndex(({ fileName }) => fileName === piece.fileName);
    const clip = cut.clips[index];
    if (!clip) return [];
    const onVideo = (ms: number): number =>
      Math.round(offsetOf(cut, index) + (ms - clip.startMs) / speed);
    const startMs = onVideo(Math.max(piece.startMs, clip.startMs));
    const endMs = onVideo(Math.min(piece.endMs, clip.endMs));
    return endMs > startMs ? { index, startMs, endMs } : [];
  });
  const [first] = parts;
  if (!first) return NOWHERE;
  const last = parts.find((part, place) => parts[place + 1]?.index !== part.index + 1) ?? first;
  return { startMs: first.startMs, endMs: last.endMs };
}

/** Earliest first, with what has been trimmed out at the end. */
export function inOrder<Span extends Trim>(spans: Span[]): Span[] {
  const placeOf = (span: Trim): number => (isTrimmedOut(span) ? Number.MAX_VALUE : span.startMs);
  return [...spans].sort((one, other) => placeOf(one) - placeOf(other));
}

function timingOf({ clips, preset }: Cut): string {
  const trims = clips.map(({ fileName, startMs, endMs }) => [fileName, startMs, endMs]);
  return [lookOf({ preset }).speed, ...trims].join();
}

/** Each span remembers all its footage, so undoing a trim brings back what the trim took. */
export function followFootage<Span extends Timed<Trim>>(spans: Span[], from: Cut, to: Cut): Span[] {
  if (timingOf(from) === timingOf(to)) return spans;
  return inOrder(
    spans.map((span) => {
      const footage = span.footage ?? footageUnder(from, span);
      return footage.length > 0 ? { ...span, ...spanOf(to, footage), footage } : span;
    }),
  );
}
