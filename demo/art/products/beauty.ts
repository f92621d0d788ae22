import { blossom, citrus, droplet, leaf } from '../motifs';
import {
  box,
  cylinder,
  flat,
  gleam,
  GOLD,
  line,
  metal,
  oval,
  path,
  place,
  repeat,
  soft,
  text,
  WHITE,
  type Svg,
} from '../svg';

const label = (name: string, detail: string, y: number, ink: string): Svg =>
  text('DEWY LAB', 200, y, 11, ink, 400) +
  text(name, 200, y + 29, 23, ink) +
  text(detail, 200, y + 49, 11, ink, 400);

export const beauty: Record<string, Svg[]> = {
  'moisture-cream': [
    place(
      metal(oval(0, 0, 98), '#DDE6EE') +
        soft(oval(0, 0, 88), WHITE) +
        place(droplet('#6EC1E8'), 0, -22, 1.1),
      268,
      170,
      1,
      14,
    ),
    soft(
      path(
        'M100 214Q96 176 146 168Q150 142 184 138Q204 130 200 108Q246 128 238 164Q300 170 300 214Z',
      ),
      '#FBFEFF',
    ),
    line(path('M146 170Q190 186 238 164M128 196Q200 208 270 188'), '#CFE3EE', 4),
    metal(box(88, 205, 224, 30, 8), '#D5DEE6'),
    cylinder(box(72, 230, 256, 150, 36), '#86CDEE'),
    flat(box(92, 360, 216, 9, 5), WHITE, 0.4),
    gleam(92, 252, 88),
    label('수분크림', 'MOISTURE CREAM 50ml', 278, '#123E5C'),
  ],
  'vitamin-serum': [
    place(leaf('#4E9A51'), 318, 262, 1.4, 35),
    place(citrus('#FF9A1F'), 298, 326, 1.8),
    cylinder(box(178, 22, 44, 90, 22), '#FFFAF2'),
    cylinder(
      path(
        'M170 138H230Q274 148 274 192V356Q274 380 250 380H150Q126 380 126 356V192Q126 148 170 138Z',
      ),
      '#F79420',
    ),
    metal(box(164, 92, 72, 52, 6), GOLD),
    flat(box(194, 146, 12, 70, 6), WHITE, 0.35),
    cylinder(box(126, 220, 148, 112), '#FFF9EE'),
    gleam(142, 176, 34),
    label('비타민 세럼', 'VITAMIN C 30ml', 252, '#9A4A08'),
  ],
  'velvet-lipstick': [
    cylinder(box(236, 212, 88, 168, 12), '#7C1F36'),
    metal(box(236, 356, 88, 12), GOLD),
    place(blossom('#F7B3BD'), 280, 280, 0.7),
    cylinder(path('M128 170V96Q130 66 178 40Q192 36 192 56V170Z'), '#D62F50'),
    soft(path('M129 98Q134 66 178 41Q194 38 188 62Q168 98 129 98Z'), '#EE5C77'),
    metal(box(120, 158, 80, 92, 5), GOLD),
    cylinder(box(110, 240, 100, 140, 12), '#7C1F36'),
    metal(box(110, 238, 100, 16, 3), GOLD),
    gleam(122, 268, 92),
    text('VELVET', 166, 322, 15, GOLD),
  ],
  'sun-cream': [
    cylinder(box(152, 318, 96, 62, 12), '#FF8A3D'),
    flat(box(184, 344, 32, 7, 4), '#B9501A', 0.6),
    cylinder(path('M116 52H284Q274 210 250 324H150Q126 210 116 52Z'), '#FFE27A'),
    soft(box(114, 32, 172, 24, 4), '#FFD44F'),
    repeat(20, (i) => line(path(`M${124 + i * 8} 36v16`), '#D9A520', 1.5, 0.6)),
    repeat(12, (i) => place(line(path('M0-38v-11'), '#FF8A3D', 5), 200, 132, 1, i * 30)),
    soft(oval(200, 132, 28), '#FF8A3D'),
    label('선크림', 'SPF50+ PA++++', 220, '#8A420F'),
  ],
  'fig-perfume': [
    metal(box(176, 112, 48, 44, 4), GOLD),
    soft(oval(200, 80, 44), '#4B2A4F'),
    flat(oval(184, 62, 12, 8), WHITE, 0.45),
    cylinder(box(92, 148, 216, 232, 34), '#F3E4F4'),
    cylinder(box(106, 182, 188, 174, 24), '#BC7CC0'),
    line(box(92, 148, 216, 232, 34), WHITE, 3, 0.8),
    line(path('M200 156Q204 260 186 348'), WHITE, 3, 0.5),
    flat(box(140, 220, 120, 98, 4), '#FFFBF5'),
    line(box(146, 226, 108, 86, 2), GOLD, 1.5),
    gleam(115, 196, 130),
    label('무화과', 'EAU DE PARFUM', 248, '#4B2A4F'),
    soft(
      path(
        'M322 280Q326 300 350 320C378 350 356 382 320 382C282 382 264 348 294 320Q314 300 312 280Z',
      ),
      '#653566',
    ),
    flat(oval(320, 348, 30, 27), '#FBE8CF'),
    soft(oval(320, 348, 22, 20), '#D9506A'),
    repeat(9, (i) => place(flat(oval(0, -12, 1.5, 3.5), '#FFE7B0'), 320, 348, 1, i * 40)),
  ],
  'camellia-shampoo': [
    metal(box(191, 48, 18, 50), GOLD),
    soft(path('M222 26H160Q132 28 126 52L138 56Q144 46 162 48H222Q232 37 222 26Z'), '#33262A'),
    cylinder(box(122, 112, 156, 268, 42), '#A8283A'),
    metal(box(170, 86, 60, 32, 5), GOLD),
    cylinder(box(122, 182, 156, 150), '#FFF5EA'),
    place(leaf('#3D7C4C'), 228, 226, 0.7, 70),
    place(blossom('#D9364C'), 200, 220, 0.9),
    label('동백 샴푸', 'CAMELLIA 500ml', 268, '#70202C'),
    gleam(142, 138, 34),
  ],
  'glow-cushion': [
    soft(oval(190, 168, 122, 116), '#F2B0B4'),
    metal(oval(190, 168, 104, 98), '#D9E9F2'),
    line(oval(190, 168, 104, 98), GOLD, 4),
    line(path('M140 176L204 106M164 200L236 122'), WHITE, 10, 0.6),
    cylinder(path('M62 300V334C62 396 318 396 318 334V300Z'), '#F2B0B4'),
    metal(oval(190, 300, 128, 46), GOLD),
    flat(oval(190, 298, 118, 40), '#FFF1EE'),
    soft(oval(190, 298, 92, 29), '#EDC29B'),
    text('DEWY LAB', 180, 368, 13, '#7B3B45'),
    place(
      soft(oval(0, 0, 56), '#FFF4EA') +
        soft(box(-55, -12, 110, 24, 6), '#DD7684') +
        text('GLOW', 0, 5, 14, WHITE),
      322,
      326,
      1,
      -24,
    ),
  ],
};
