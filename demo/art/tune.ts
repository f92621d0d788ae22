const PENTATONIC_SEMITONES = [0, 2, 4, 7, 9];
const NOTES = 12;

/** An ffmpeg audio source: a quiet music-box melody, different for each seed. */
export function tune(seed: number, seconds: number): string {
  const beat = seconds / NOTES;
  const rootHz = 294 * 2 ** ((seed % 6) / 12);
  const pitch = Array.from({ length: NOTES }, (_, note) => {
    const degree = (note * (1 + (seed % 4)) + Math.floor(note / 3) * (seed + 1)) % 5;
    const hertz = rootHz * 2 ** ((PENTATONIC_SEMITONES[degree] ?? 0) / 12);
    return `eq(floor(t/${beat}),${note})*${hertz.toFixed(1)}`;
  }).join('+');
  const pluck = (hertz: string, length: number): string => {
    const age = `mod(t,${length})`;
    return `sin(2*PI*(${hertz})*${age})*min(1,${age}*120)*pow(1-${age}/${length},2.5)`;
  };
  const sound = `0.09*${pluck(pitch, beat)}+0.06*${pluck(`${rootHz / 2}`, beat * 4)}`;
  return `aevalsrc='${sound}':s=24000:d=${seconds}`;
}
