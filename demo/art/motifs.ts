import { flat, line, oval, path, place, repeat, soft, WHITE, type Svg } from './svg';

// Small ornaments, each centred on the origin and about 60 units across.

export const sparkle = (colour = WHITE): Svg =>
  flat(path('M0-30Q4-4 30 0Q4 4 0 30Q-4 4-30 0Q-4-4 0-30Z'), colour);

export const droplet = (colour: string): Svg =>
  soft(path('M0-30C10-14 21-3 21 9A21 21 0 0 1-21 9C-21-3-10-14 0-30Z'), colour) +
  line(path('M-12 8Q-12 18-3 21'), WHITE, 3, 0.8);

export const leaf = (colour: string): Svg =>
  soft(path('M0-30Q30 0 0 30Q-30 0 0-30Z'), colour) + line(path('M0-18V28'), WHITE, 1.5, 0.5);

export const citrus = (colour: string): Svg =>
  flat(oval(0, 0, 30), colour) +
  flat(oval(0, 0, 26), '#FFF6D8') +
  repeat(8, (i) => place(flat(path('M0-3L-8-22Q0-25 8-22Z'), colour), 0, 0, 1, i * 45));

export const blossom = (colour: string): Svg =>
  repeat(5, (i) => place(soft(oval(0, -15, 13, 15), colour), 0, 0, 1, i * 72)) +
  flat(oval(0, 0, 7), '#FFD666');

export const bean = (): Svg =>
  soft(oval(0, 0, 22, 15), '#6B3F26') + line(path('M-20 2Q-8-6 0 0T20-2'), '#351C0F', 3);

export const bubble = (): Svg =>
  flat(oval(0, 0, 26), WHITE, 0.22) +
  line(oval(0, 0, 26), WHITE, 2, 0.8) +
  line(path('M-17-4Q-15-15-4-17'), WHITE, 4);

export const musicNote = (colour: string): Svg =>
  line(path('M-8 18V-18L20-24V12'), colour, 5) +
  flat(oval(-16, 19, 10, 8), colour) +
  flat(oval(12, 13, 10, 8), colour);
