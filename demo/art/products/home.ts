import { leaf } from '../motifs';
import {
  box,
  cylinder,
  flat,
  gleam,
  glow,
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

const HALF_LEAF =
  'M0 0C20 22 56 14 62-16L26-20Q20-26 28-28L63-28Q63-44 58-54L24-46Q17-51 25-55L53-65Q46-79 38-87L16-72Q10-76 16-81L30-95Q16-108 0-116Z';

const monsteraLeaf = (colour: string): Svg =>
  soft(path(HALF_LEAF), colour) +
  `<g transform="scale(-1 1)">${flat(path(HALF_LEAF), colour)}</g>` +
  line(path('M0 0V-104'), '#BFE3A6', 2.5, 0.8);

export const home: Record<string, Svg[]> = {
  'mushroom-lamp': [
    glow(200, 210, 190),
    cylinder(
      path('M168 200H232Q236 290 262 350Q270 380 236 380H164Q130 380 138 350Q164 290 168 200Z'),
      '#FFEBD0',
    ),
    flat(oval(200, 206, 142, 24), '#FFF1B5'),
    glow(200, 226, 76),
    soft(path('M54 204C54 16 346 16 346 204Q200 184 54 204Z'), '#FF7E36'),
    line(path('M92 150Q108 100 160 84'), WHITE, 11, 0.5),
    metal(oval(200, 346, 9), GOLD),
  ],
  monstera: [
    line(
      path(
        'M200 290Q196 200 204 134M196 290Q176 220 138 176M204 290Q226 220 268 184M192 290Q170 256 132 250M208 290Q236 260 268 258',
      ),
      '#4C8A4A',
      6,
    ),
    place(monsteraLeaf('#256B46'), 138, 176, 1, -42),
    place(monsteraLeaf('#2B774C'), 268, 184, 1, 46),
    place(monsteraLeaf('#3C9A5C'), 204, 140, 1.1, 4),
    place(monsteraLeaf('#52AC68'), 136, 250, 0.75, -82),
    place(monsteraLeaf('#46A262'), 264, 258, 0.72, 86),
    cylinder(path('M142 296H258L244 370Q242 380 230 380H170Q158 380 156 370Z'), '#CF7549'),
    cylinder(box(132, 276, 136, 28, 7), '#DE8658'),
  ],
  'soy-candle': [
    glow(200, 128, 118),
    cylinder(box(104, 172, 192, 208, 26), '#A85A22'),
    flat(oval(200, 182, 95, 20), '#7E3F14'),
    flat(oval(200, 185, 85, 14), '#FFE9C2'),
    flat(
      path('M202 84C212 116 232 134 222 156Q200 184 178 156C168 132 196 114 202 84Z'),
      '#FFA630',
    ),
    flat(path('M200 124Q220 158 200 168Q182 158 200 124Z'), '#FFF8D6'),
    line(path('M200 162V184'), '#3A2418', 4),
    soft(box(138, 230, 124, 118, 5), '#FBF3E4'),
    place(leaf('#5B8660'), 200, 260, 0.6, 30),
    text('편백 숲', 200, 308, 24, '#39513D'),
    text('HINOKI SOY CANDLE', 200, 330, 10, '#39513D', 400),
    gleam(117, 218, 128),
  ],
  'camping-lantern': [
    line(path('M138 130C120-6 280-6 262 130'), '#C9A45C', 6),
    line(
      path(
        'M168 116H140Q112 118 112 152V290Q112 326 144 332M232 116H260Q288 118 288 152V290Q288 326 256 332',
      ),
      '#3F7A5E',
      15,
    ),
    flat(
      path('M164 150H236C284 220 270 276 240 304H160C130 276 116 220 164 150Z'),
      '#FFD074',
      0.92,
    ),
    glow(200, 232, 160),
    flat(box(188, 192, 24, 90, 12), '#FFFDF0'),
    line(path('M146 190L254 276M254 190L146 276'), '#9A7634', 3),
    cylinder(path('M174 82H226L232 122L256 154H144L168 122Z'), '#4A8C6C'),
    cylinder(box(158, 70, 84, 18, 9), '#3F7A5E'),
    metal(box(154, 296, 92, 20, 4), GOLD),
    cylinder(path('M140 314H260Q282 330 284 380H116Q118 330 140 314Z'), '#4A8C6C'),
    metal(oval(200, 346, 14), GOLD),
  ],
  'two-person-tent': [
    line(path('M146 128L8 376M282 136L394 366'), '#D9C9A8', 2),
    soft(path('M146 120Q216 140 282 130Q322 260 382 356L268 380Z'), '#DD8A36'),
    soft(path('M146 120Q198 270 268 380H24Q98 270 146 120Z'), '#F7BC62'),
    flat(path('M146 190Q166 300 208 380H84Q126 300 146 190Z'), '#8A4718'),
    glow(146, 326, 68),
    soft(path('M146 190Q128 310 84 380L76 322ZM146 190Q164 310 208 380L218 322Z'), '#FFE4AE'),
    line(path('M146 122V96M282 130V112'), '#6B4526', 6),
    flat(path('M149 94L186 104L149 116Z'), '#E2573F'),
    repeat(5, (i) =>
      place(
        flat(path('M-10 0H10L0 22Z'), i % 2 ? '#FFF4DE' : '#3F7A5E'),
        194 + i * 23,
        196 + 12 * Math.sin(i * 0.8),
      ),
    ),
  ],
  'steel-tumbler': [
    line(path('M214 100L222 36L256 24'), '#3F7A5E', 11),
    line(path('M266 150H304Q320 150 320 168V236Q320 254 302 254H260'), '#69A893', 19),
    cylinder(
      path(
        'M124 116H276L270 262Q268 280 256 292L250 366Q248 380 234 380H166Q152 380 150 366L144 292Q132 280 130 262Z',
      ),
      '#84C5AE',
    ),
    metal(box(122, 108, 156, 18, 3), '#CDD3D8'),
    cylinder(box(126, 86, 148, 24, 8), '#F4F1E8'),
    line(path('M174 206L194 176L204 192L212 182L228 206Z'), '#1F4A3F', 4),
    text('DAILY GEAR', 200, 230, 13, '#1F4A3F'),
    gleam(142, 144, 108),
  ],
};
