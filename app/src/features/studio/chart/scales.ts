const MOST_STEPS = 4;
const ROUND_FACTORS = [1, 2, 5];
const DATE_LABELS = 4;

/** Round values from zero to at or above `peak`, at least `smallestStep` (a power of ten) apart. */
export function axisTicks(peak: number, smallestStep: number): number[] {
  const needed = Math.max(peak / MOST_STEPS, smallestStep);
  const power = 10 ** Math.floor(Math.log10(needed));
  const step = (ROUND_FACTORS.find((factor) => factor * power >= needed) ?? 10) * power;
  const steps = Math.max(1, Math.ceil(peak / step));
  return Array.from({ length: steps + 1 }, (_, index) => index * step);
}

/** Which days get a date under them: the first, the last, and a few spread between. */
export function labelledDays(days: number): number[] {
  const spread = Array.from({ length: DATE_LABELS }, (_, index) =>
    Math.round((index * (days - 1)) / (DATE_LABELS - 1)),
  );
  return [...new Set(spread)];
}

export interface Scales {
  width: number;
  height: number;
  /** From one day to the next. */
  band: number;
  x: (day: number) => number;
  y: (value: number) => number;
  /** The day under a finger, which may have slid off either end. */
  dayAt: (x: number) => number;
}

export type Shape = 'area' | 'bars';

interface Extent {
  shape: Shape;
  days: number;
  top: number;
  width: number;
  height: number;
  /** Kept free on every side, so that strokes and dots are not cut. */
  margin: number;
}

export function scalesFor({ shape, days, top, width, height, margin }: Extent): Scales {
  // A line runs from edge to edge, while a bar needs room on both sides of its day.
  const side = shape === 'bars' ? Math.max(margin, width / days / 2) : margin;
  const band = Math.max(0, width - 2 * side) / (days - 1);
  return {
    width,
    height,
    band,
    x: (day) => side + day * band,
    y: (value) => height - margin - (value / top) * (height - 2 * margin),
    dayAt: (x) => Math.max(0, Math.min(days - 1, Math.round((x - side) / band))),
  };
}

/** Level at each point, so the curve never swings above a peak or below zero. */
export function linePath(values: number[], { x, y, band }: Scales): string {
  return values
    .map((value, day) => {
      const point = `${x(day)},${y(value)}`;
      const previous = values[day - 1];
      if (previous === undefined) return `M${point}`;
      return `C${x(day - 1) + band / 3},${y(previous)} ${x(day) - band / 3},${y(value)} ${point}`;
    })
    .join('');
}

export function areaPath(values: number[], scales: Scales): string {
  return `${linePath(values, scales)}V${scales.y(0)}H${scales.x(0)}Z`;
}
