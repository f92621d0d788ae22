import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '@/context';

/** The least black on which white text keeps a contrast of 4.5 over a white frame. */
export const READABLE = 0.56;

/** Eases out, since a straight fade ends in a visible line. */
const FADE = [1, 0.93, 0.76, 0.52, 0.28, 0.1, 0.02, 0].map((share) => share * READABLE);

interface ShadeProps {
  /** The edge of the screen that its parent lies along. */
  edge: 'top' | 'bottom';
  /** How far past its parent it fades into the picture. */
  fade: number;
}

/** Darkens all of its parent, however tall that grows, so that text on it stays readable. */
export function Shade({ edge, fade }: ShadeProps): ReactElement {
  const isTop = edge === 'top';
  const beyond = isTop ? { top: '100%' as const } : { bottom: '100%' as const };
  return (
    <View aria-hidden style={styles.shade}>
      <Gradient opacities={isTop ? [READABLE, READABLE] : [READABLE, 0.8]} />
      <View style={[styles.fade, beyond, { height: fade }]}>
        <Gradient opacities={isTop ? FADE : [...FADE].reverse()} />
      </View>
    </View>
  );
}

function Gradient({ opacities }: { opacities: number[] }): ReactElement {
  const { colors } = useTheme();
  const id = useId();
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
          {opacities.map((opacity, step) => (
            <Stop
              key={step}
              offset={step / (opacities.length - 1)}
              stopColor={colors.mediaBackdrop}
              stopOpacity={opacity}
            />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${id})`} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  shade: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  fade: { position: 'absolute', left: 0, right: 0 },
});
