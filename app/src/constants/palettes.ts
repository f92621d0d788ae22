/** Colours that text and icons may take. Each keeps a contrast of 4.5 on its own surface. */
export type Tone =
  | 'text'
  | 'muted'
  | 'primary'
  | 'info'
  | 'price'
  | 'warning'
  | 'danger'
  | 'like'
  | 'gold'
  | 'onAccent'
  | 'onMedia';

type Fill =
  'page' | 'card' | 'field' | 'border' | 'scrim' | 'mediaLabel' | 'mediaBackdrop' | 'brand';

export type Palette = Record<Tone | Fill, string>;
export type SurfaceName = 'light' | 'dark' | 'navy';

const NAVY = '#00182A';

const everywhere = {
  brand: NAVY,
  scrim: 'rgba(0, 0, 0, 0.55)',
  mediaLabel: 'rgba(0, 0, 0, 0.7)',
  mediaBackdrop: '#000000',
  onMedia: '#FFFFFF',
};

const brightAccents = {
  primary: '#4CAF50',
  info: '#42A5F5',
  price: '#FF6B00',
  warning: '#FFA726',
  danger: '#FF6B6B',
  like: '#FF5248',
  gold: '#FFD700',
  onAccent: NAVY,
};

export const palettes: Record<SurfaceName, Palette> = {
  light: {
    ...everywhere,
    page: '#F5F6FA',
    card: '#FFFFFF',
    field: '#F0F0F4',
    border: '#E8E8EC',
    text: '#1A1A2E',
    muted: '#6C6C80',
    primary: '#367C39',
    info: '#0A6FC1',
    price: '#B84D00',
    warning: '#9F5E00',
    danger: '#DD0000',
    like: '#DC0C00',
    gold: '#816C00',
    onAccent: '#FFFFFF',
  },
  dark: {
    ...everywhere,
    ...brightAccents,
    page: '#0D0D0D',
    card: '#1A1A1A',
    field: '#222222',
    border: '#2E2E2E',
    text: '#F5F5F5',
    muted: '#B0B0B0',
  },
  navy: {
    ...everywhere,
    ...brightAccents,
    page: NAVY,
    card: '#1E2A3B',
    field: '#2C3A4A',
    border: '#22364E',
    text: '#FFFFFF',
    muted: '#A0AEC0',
  },
};

/** A see-through wash of a `#RRGGBB` colour, for discs and notices. */
export function tint(color: string, opacity = 0.1): string {
  const alpha = Math.round(opacity * 255).toString(16);
  return color + alpha.padStart(2, '0');
}

/** An opaque wash of a tone over the card colour, faint enough to carry text in that tone. */
export function wash(colors: Palette, tone: Tone): string {
  const channel = (color: string, at: number): number => parseInt(color.slice(at, at + 2), 16);
  const mixed = [1, 3, 5].map((at) =>
    Math.round(channel(colors.card, at) * 0.93 + channel(colors[tone], at) * 0.07),
  );
  return `rgb(${mixed.join(', ')})`;
}
