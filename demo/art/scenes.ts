import { leaf, sparkle } from './motifs';
import type { Palette } from './palettes';
import {
  box,
  cylinder,
  flat,
  glow,
  GOLD,
  line,
  oval,
  path,
  place,
  repeat,
  soft,
  verticalBlend,
  WHITE,
  type Svg,
} from './svg';

export const FRAME = { width: 720, height: 1280 };

/** A full frame with room for a headline at the top and a surface from y = 720 down. */
export type Scene = (palette: Palette) => Svg;

const wall: Scene = (palette) => verticalBlend(box(0, 0, 720, 730), palette.light, palette.wall);

const surface = (near: string, far: string): Svg =>
  verticalBlend(box(0, 720, 720, 560), far, near) + flat(box(0, 720, 720, 4), WHITE, 0.3);

const woodenTable =
  surface('#5A3720', '#E3B684') +
  repeat(6, (i) => line(path(`M0 ${758 + i * i * 14 + i * 26}H720`), '#5A3720', 2, 0.14));

const vase = (colour: string): Svg =>
  line(path('M0-70Q-4-160 8-240'), '#5B8660', 3) +
  repeat(7, (i) => place(leaf('#6FA57A'), i % 2 ? 20 : -18, -116 - i * 20, 0.8, i % 2 ? 50 : -50)) +
  cylinder(path('M-14-92H14Q12-66 32-46Q44-8 22 0H-22Q-44-8-32-46Q-12-66-14-92Z'), colour);

const pine = (colour: string): Svg =>
  flat(path('M0-200L36-130H20L54-70H32L70-14H8V10H-8V-14H-70L-32-70H-54L-20-130H-36Z'), colour);

const stringLights =
  line(path('M0 372Q360 470 720 372'), '#FFE9B8', 2, 0.5) +
  repeat(10, (i) => {
    const along = (i + 0.5) / 10;
    const [x, y] = [720 * along, 380 + 196 * along * (1 - along)];
    return glow(x, y, 28) + flat(oval(x, y, 6, 8), '#FFF3C9');
  });

export const vanity: Scene = (palette) =>
  [
    wall(palette),
    repeat(24, (i) => flat(box(i * 30 + 4, 560, 22, 180, 11), WHITE, 0.2)),
    verticalBlend(path('M140 730V580A220 220 0 0 1 580 580V730Z'), WHITE, palette.wall),
    line(path('M140 730V580A220 220 0 0 1 580 580V730'), GOLD, 6),
    line(path('M200 560L320 420M216 600L290 514'), WHITE, 14, 0.5),
    surface(palette.deep, palette.light),
    place(vase(WHITE), 74, 738),
    cylinder(box(604, 706, 130, 30, 15), WHITE),
    cylinder(box(616, 678, 120, 30, 15), palette.wall),
    cylinder(path('M100 796V836C100 900 620 900 620 836V796Z'), palette.wall),
    flat(oval(360, 796, 260, 48), palette.light),
  ].join('');

export const kitchen: Scene = (palette) =>
  [
    wall(palette),
    repeat(56, (i) => {
      const row = Math.floor(i / 8);
      return flat(box((i % 8) * 104 - (row % 2) * 52, 372 + row * 50, 99, 45, 5), WHITE, 0.38);
    }),
    soft(box(-10, 480, 180, 14, 4), '#B98550'),
    repeat(
      3,
      (i) =>
        cylinder(
          box(14 + i * 50, 416 + i * 10, 40, 64 - i * 10, 8),
          i % 2 ? palette.deep : '#FFF8EA',
        ) + flat(box(18 + i * 50, 408 + i * 10, 32, 10, 3), '#9A6A3C'),
    ),
    line(path('M570 396H730'), '#9A6A3C', 7),
    repeat(
      3,
      (i) =>
        line(path(`M${596 + i * 46} 398v86`), '#C08F5A', 7) +
        soft(oval(596 + i * 46, 498, 15, 24), '#C08F5A'),
    ),
    woodenTable,
    flat(path('M130 748H590L660 880H60Z'), '#FFF9EE', 0.92),
    line(path('M152 750L90 878M568 750L630 878'), palette.deep, 6, 0.5),
  ].join('');

export const desk: Scene = (palette) =>
  [
    wall(palette),
    verticalBlend(box(150, 366, 420, 320, 14), palette.wall, palette.light),
    glow(490, 440, 90),
    flat(oval(490, 440, 26), '#FFF8DC'),
    repeat(8, (i) =>
      flat(box(154 + i * 52, 570 + ((i * 37) % 70), 48, 114 - ((i * 37) % 70)), palette.deep, 0.35),
    ),
    line(box(150, 366, 420, 320, 14), '#FFF8EE', 12),
    line(path('M360 366V686'), '#FFF8EE', 6, 0.8),
    woodenTable,
    place(vase('#FFF3E2'), 72, 742),
    ['#D8603E', '#F3DDB5', '#3E6B66']
      .map((colour, i) => cylinder(box(612 + i * 32, 590 + i * 14, 29, 148 - i * 14, 4), colour))
      .join(''),
  ].join('');

export const campsite: Scene = (palette) =>
  [
    wall(palette),
    repeat(40, (i) => place(sparkle(), (i * 263) % 720, (i * i * 37) % 190, 0.08 + (i % 3) * 0.04)),
    flat(path('M0 600L130 480L250 580L420 450L570 570L720 490V730H0Z'), palette.deep, 0.4),
    flat(path('M0 650Q160 560 340 650T720 610V730H0Z'), palette.deep, 0.7),
    verticalBlend(path('M0 720Q360 680 720 720V1280H0Z'), '#4C7F5E', '#0E241F'),
    place(pine('#1C4538'), 50, 740, 1.4),
    place(pine('#275645'), 132, 716, 0.8),
    place(pine('#1C4538'), 676, 738, 1.25),
    stringLights,
    `<g opacity="0.55" transform="translate(0 600) scale(1 0.25)">${glow(360, 800, 380)}</g>`,
    repeat(12, (i) =>
      place(
        line(path('M-8 0L-12-14M0 0V-20M8 0L13-13'), '#6FA57A', 3, 0.45),
        (i * 191) % 720,
        860 + ((i * 97) % 300),
      ),
    ),
  ].join('');

export const street: Scene = (palette) =>
  [
    wall(palette),
    glow(150, 480, 190),
    flat(
      path(
        'M340 730Q600 380 860 730ZM588 560L593 452H580V430H594L600 356L606 430H620V452H607L612 560Z',
      ),
      palette.deep,
      0.4,
    ),
    repeat(9, (i) => {
      const top = 530 + ((i * 53) % 120);
      const windows = repeat(12, (n) =>
        flat(
          box(i * 82 + 10 + (n % 3) * 20, top + 14 + Math.floor(n / 3) * 26, 11, 14, 2),
          '#FFF6D8',
          (n + i) % 3 ? 0.3 : 0.8,
        ),
      );
      return flat(box(i * 82, top, 72, 730 - top, 4), palette.deep, 0.55) + windows;
    }),
    surface(palette.deep, palette.wall),
    repeat(7, (i) =>
      flat(path(`M${30 + i * 100} 900h60l${(i - 3) * 40 + 14} 240h-88Z`), WHITE, 0.14),
    ),
  ].join('');
