import {
  box,
  cylinder,
  flat,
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

const earCup =
  soft(box(4, -66, 44, 132, 22), '#51497A') +
  cylinder(box(-34, -58, 54, 116, 26), '#B7A9EA') +
  metal(box(-12, -92, 12, 46, 5), '#D9DCE4');

export const style: Record<string, Svg[]> = {
  'everyday-hoodie': [
    soft(
      path(
        'M140 100Q80 112 62 160L22 330L68 344L116 210H284L332 344L378 330L338 160Q320 112 260 100Z',
      ),
      '#5875BC',
    ),
    line(path('M30 340L60 349M370 340L340 349'), '#465F9F', 22),
    soft(box(112, 348, 176, 32, 8), '#4C68AC'),
    repeat(16, (i) => line(path(`M${125 + i * 10} 360v16`), '#344A82', 1.5, 0.5)),
    soft(path('M140 100H260Q292 130 296 200V346Q200 366 104 346V200Q108 130 140 100Z'), '#6685CE'),
    soft(path('M200 146C100 116 126 34 200 32C274 34 300 116 200 146Z'), '#7896DB'),
    flat(path('M200 132C144 100 156 62 200 62C244 62 256 100 200 132Z'), '#344A82'),
    line(path('M184 140Q178 166 182 190M216 140Q222 162 218 184'), '#FFF8EA', 5),
    text('SEOUL', 200, 236, 34, '#FFF8EA'),
    line(path('M158 272H242Q248 302 268 312V334H132V312Q152 302 158 272Z'), '#465F9F', 3),
  ],
  'court-sneakers': [
    flat(path('M42 218Q100 232 160 208L150 270H50Z'), '#B9BFC4'),
    soft(path('M146 236L166 184Q186 172 200 192L214 232Z'), '#F1EEE6'),
    soft(
      path(
        'M28 340Q20 276 38 218Q54 212 66 230Q110 264 150 226L184 206Q240 264 320 282Q378 294 380 342Z',
      ),
      '#FFFEFA',
    ),
    soft(path('M26 290Q26 252 38 218Q54 212 66 230L80 240Q66 282 26 290Z'), '#2E7D55'),
    soft(path('M306 280Q378 292 380 342H282Q282 302 306 280Z'), '#E6DDCB'),
    line(path('M166 244Q214 288 276 300M32 304Q90 304 100 336'), '#BDB6A6', 2),
    line(oval(156, 298, 20), '#2E7D55', 7),
    repeat(5, (i) => line(path(`M${190 + i * 21} ${214 + i * 14}l-14 20`), '#2E7D55', 6)),
    soft(box(20, 334, 366, 40, 18), '#F8F3E6'),
    flat(box(26, 366, 354, 14, 7), '#C8935A'),
    line(path('M38 348H368'), '#C9C0AC', 2),
  ],
  'mini-bag': [
    line(path('M138 190C124 30 276 30 262 190'), '#8E4E28', 17),
    soft(
      path(
        'M94 168H306Q320 168 322 186L342 350Q344 380 314 380H86Q56 380 58 350L78 186Q80 168 94 168Z',
      ),
      '#BC703A',
    ),
    flat(path('M76 200H324L328 258Q200 336 72 258Z'), '#5A2E12', 0.25),
    soft(
      path('M94 168H306Q320 168 322 186L328 248Q200 320 72 248L78 186Q80 168 94 168Z'),
      '#D0854A',
    ),
    `<g stroke-dasharray="6 7">${line(path('M92 184L86 240Q200 304 314 240L308 184M78 362H322'), '#FBE0BA', 2)}</g>`,
    line(oval(138, 172, 10), GOLD, 5),
    line(oval(262, 172, 10), GOLD, 5),
    metal(box(176, 262, 48, 38, 9), GOLD),
    flat(box(188, 277, 24, 8, 4), '#8A6420'),
  ],
  'wireless-headphones': [
    line(path('M88 236C58 14 342 14 312 236'), '#A496DE', 24),
    line(path('M122 116Q200 48 278 116'), '#51497A', 24),
    line(path('M84 168Q94 92 160 70'), WHITE, 5, 0.5),
    place(earCup, 102, 300, 1.15, -8),
    `<g transform="translate(400 0) scale(-1 1)">${place(earCup, 102, 300, 1.15, -8)}</g>`,
    flat(oval(316, 326, 3.5), '#8DF5B0'),
  ],
  'film-camera': [
    metal(box(66, 146, 44, 24, 5), '#C9CED2'),
    metal(box(284, 150, 52, 20, 5), '#C9CED2'),
    soft(path('M146 170L164 132H236L254 170Z'), '#DADDE0'),
    soft(box(36, 164, 328, 216, 26), '#E7E8E6'),
    soft(box(36, 226, 328, 128), '#D8603E'),
    soft(box(284, 180, 60, 32, 6), '#FFF3C9'),
    line(box(284, 180, 60, 32, 6), '#8B9198', 3),
    soft(box(182, 146, 36, 24, 5), '#28384A'),
    text('DAILY 35', 92, 204, 16, '#3A3F46'),
    flat(oval(206, 286, 86), '#40180C', 0.25),
    metal(oval(200, 278, 84), '#C9CED2'),
    flat(oval(200, 278, 70), '#22252B'),
    line(oval(200, 278, 58), '#555B66', 3),
    soft(oval(200, 278, 44), '#2C5688'),
    flat(oval(200, 278, 20), '#0F1A2C'),
    flat(oval(182, 258, 12, 9), WHITE, 0.7),
    flat(oval(220, 298, 6), '#9FD8FF', 0.6),
  ],
};
