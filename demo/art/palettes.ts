export interface Palette {
  light: string;
  wall: string;
  deep: string;
  /** Readable on `light` and `wall`. */
  ink: string;
}

export const palettes = {
  aqua: { light: '#E6F6FC', wall: '#AEDCF0', deep: '#3F86AE', ink: '#10405E' },
  rose: { light: '#FFEAEA', wall: '#F8B9C1', deep: '#B9566E', ink: '#701A33' },
  apricot: { light: '#FFF0D9', wall: '#FFCB94', deep: '#C9733A', ink: '#6E300C' },
  lilac: { light: '#F3ECFF', wall: '#CDBBEF', deep: '#70589F', ink: '#3A2468' },
  sage: { light: '#EEF6E6', wall: '#B9D6B4', deep: '#52836A', ink: '#1B4433' },
  butter: { light: '#FFF9DC', wall: '#FBE18E', deep: '#B58A3A', ink: '#5E4008' },
  night: { light: '#101C44', wall: '#4A4F96', deep: '#16253F', ink: '#FFF3CF' },
  dusk: { light: '#35265E', wall: '#E58273', deep: '#3C2748', ink: '#FFF5E6' },
} satisfies Record<string, Palette>;
