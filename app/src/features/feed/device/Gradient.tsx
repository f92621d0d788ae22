import { useId, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '@/context';

/** Fills its parent with the backdrop's colour, at evenly spaced opacities from top to bottom. */
export function Gradient({ opacities }: { opacities: number[] }): ReactElement {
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
