import { bean, citrus, leaf } from '../motifs';
import {
  box,
  cylinder,
  flat,
  gleam,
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

const macaron = (shell: string, filling: string): Svg =>
  cylinder(box(-56, -12, 112, 24, 12), filling) +
  soft(path('M-60-14C-60-50 60-50 60-14Z'), shell) +
  soft(path('M-60 14C-60 46 60 46 60 14Z'), shell) +
  repeat(
    12,
    (i) => flat(oval(i * 10 - 55, -14, 7, 5), shell) + flat(oval(i * 10 - 55, 14, 7, 5), shell),
  ) +
  line(path('M-38-28Q-24-36-4-36'), WHITE, 4, 0.5);

const strawberry = macaron('#F58FA8', '#FFF3EE');
const matcha = macaron('#9CC47A', '#FFF8E0');
const yuja = macaron('#FFD25E', '#FFFBF0');

export const kitchen: Record<string, Svg[]> = {
  'house-blend': [
    cylinder(path('M108 72H292L306 362Q306 380 288 380H112Q94 380 94 362Z'), '#CE9C66'),
    soft(box(102, 48, 196, 36, 5), '#B98550'),
    line(path('M112 90L126 126L110 366M288 90L274 126L290 366'), '#7A5028', 2, 0.3),
    soft(box(132, 142, 136, 188, 8), '#1F4A3F'),
    line(oval(200, 198, 34), '#F3DDB5', 2),
    place(flat(oval(0, 0, 28), '#F3DDB5') + bean(), 200, 198, 1, -35),
    text('하우스 블렌드', 200, 268, 19, '#FFF4DE'),
    text('HOUSE BLEND', 200, 290, 12, '#F3DDB5', 400),
    text('온기상점 200g', 200, 314, 10, '#F3DDB5', 400),
    repeat(3, (i) => place(bean(), 288 + i * 28, 370 - (i % 2) * 14, 0.85, i * 50 - 20)),
    place(bean(), 78, 370, 0.85, 20),
  ],
  'drip-kettle': [
    line(path('M124 310C52 312 86 220 64 176Q54 156 28 162'), '#2C4A48', 15),
    line(path('M270 176L322 164'), '#2C4A48', 14),
    line(path('M326 164L358 282'), '#B97C48', 28),
    line(path('M321 168L349 274'), WHITE, 5, 0.3),
    cylinder(box(182, 106, 36, 36, 10), '#C58A52'),
    cylinder(box(136, 136, 128, 20, 9), '#2C4A48'),
    cylinder(path('M132 152H268L302 324Q304 344 284 344H116Q96 344 98 324Z'), '#3E6B66'),
    line(path('M148 176L126 312'), WHITE, 7, 0.35),
    text('ONGI', 200, 304, 16, '#DDEBE4'),
    cylinder(box(82, 346, 236, 34, 12), '#27302F'),
    text('92°C', 200, 370, 18, '#FFC873'),
    metal(oval(284, 363, 9), '#C9CED2'),
  ],
  'ceramic-mug': [
    soft(oval(196, 364, 142, 19), '#B98550'),
    line(path('M280 194C370 176 368 312 272 306'), '#5C8FA8', 27),
    line(path('M298 187Q334 188 341 226'), WHITE, 5, 0.35),
    cylinder(path('M86 160H294V300Q294 368 230 368H150Q86 368 86 300Z'), '#F1DFC4'),
    cylinder(path('M86 160H294V270Q272 296 250 280T204 286T150 282T86 276Z'), '#6FA6BF'),
    repeat(22, (i) =>
      flat(oval(116 + ((i * 47) % 150), 304 + ((i * 29) % 48), 1.7), '#8A6440', 0.6),
    ),
    flat(oval(190, 160, 104, 32), '#EAF3F4'),
    soft(oval(190, 163, 92, 24), '#B5763F'),
    flat(path('M190 180C126 162 160 140 190 156C220 140 254 162 190 180Z'), '#FFF3DF'),
    gleam(106, 198, 60),
  ],
  'yuja-tea': [
    cylinder(box(98, 124, 204, 256, 44), '#F9B925'),
    repeat(6, (i) =>
      place(citrus('#FFCE3B'), 140 + (i % 3) * 60, 182 + Math.floor(i / 3) * 158, 0.95, i * 20),
    ),
    line(box(98, 124, 204, 256, 44), WHITE, 4, 0.55),
    metal(box(112, 86, 176, 46, 10), '#5C8F4A'),
    soft(box(130, 208, 140, 104, 16), '#FFFCF0'),
    text('고흥', 200, 236, 14, '#4C7A3B'),
    text('유자차', 200, 272, 34, '#8A5410'),
    text('HONEY YUJA TEA', 200, 296, 11, '#8A5410', 400),
    gleam(110, 176, 140),
    soft(oval(318, 338, 47, 43), '#FFD12E'),
    place(leaf('#4E9A51'), 338, 288, 0.9, 55),
  ],
  macarons: [
    soft(oval(200, 360, 192, 24), WHITE),
    line(oval(200, 358, 176, 17), '#E2B866', 2),
    place(matcha, 80, 324),
    place(yuja, 200, 328),
    place(strawberry, 320, 324),
    place(strawberry, 138, 250, 1, -4),
    place(matcha, 262, 250, 1, 4),
    place(yuja, 200, 176, 1, -3),
  ],
  'ramyeon-pot': [
    line(path('M70 252H30Q16 274 40 284H72M330 252H370Q384 274 360 284H328'), '#2F2A2A', 12),
    metal(path('M58 230H342L330 340Q326 380 200 380T70 340Z'), '#EDB93F'),
    flat(oval(200, 230, 150, 52), '#F9DC82'),
    soft(oval(200, 233, 136, 42), '#DE4E25'),
    repeat(5, (i) =>
      line(
        path(
          `M${104 + Math.abs(i - 2) * 12} ${211 + i * 11}q10-11 20 0${'t20 0'.repeat(8 - Math.abs(i - 2))}`,
        ),
        '#FFDD8A',
        6,
      ),
    ),
    line(path('M150 92L372 52M152 108L376 82'), '#8A5632', 7),
    repeat(6, (i) =>
      line(
        path(`M${182 + i * 9} ${86 - i * 1.5}q-8 18 0 36t0 36t0 36t0 36`),
        i % 2 ? '#F6C963' : '#FFE39B',
        7,
      ),
    ),
    flat(oval(134, 238, 38, 19), WHITE),
    soft(oval(134, 235, 17, 12), '#FFAA1D'),
    repeat(6, (i) => line(oval(236 + i * 13, 226 + ((i * 17) % 30), 6, 4), '#4E9A41', 3.5)),
  ],
};
