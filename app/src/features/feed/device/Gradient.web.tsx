import type { ReactElement } from 'react';
import { tint } from '@/constants';
import { useTheme } from '@/context';

/** CSS spares the feed the SVG library's script. */
export function Gradient({ opacities }: { opacities: number[] }): ReactElement {
  const { colors } = useTheme();
  const stops = opacities.map((opacity) => tint(colors.mediaBackdrop, opacity));
  return (
    <div
      style={{ position: 'absolute', inset: 0, background: `linear-gradient(${stops.join()})` }}
    />
  );
}
