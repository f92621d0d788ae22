import type { TextStyle } from 'react-native';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;

export const radius = { tag: 4, thumb: 8, card: 12, panel: 16, chip: 20, round: 999 } as const;

export const typography = {
  caption: { fontSize: 12, lineHeight: 16 },
  secondary: { fontSize: 14, lineHeight: 20 },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22 },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  section: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  title: { fontSize: 24, lineHeight: 32, fontWeight: '700' },
  figure: { fontSize: 28, lineHeight: 36, fontWeight: '800', fontVariant: ['tabular-nums'] },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

export const TOUCH_TARGET = 44;
export const HEADER_HEIGHT = 56;
/** On tablets and wide browser windows the app keeps to a column this wide. */
export const COLUMN_WIDTH = 480;
export const MOTION_MS = 300;
export const FLOATING_SHADOW = '0 4px 8px rgba(0, 0, 0, 0.3)';

/** How far a mouse may move while pressed and still click. */
export const CLICK_SLOP = 8;
