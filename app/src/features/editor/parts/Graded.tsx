import type { PresetParams } from '@bogosa/contract';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '@/context';

interface GradedProps {
  look: PresetParams;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/**
 * Shows a picture nearly as the server will grade it. Saturation and warmth are blended on top,
 * because of the colour filters iOS draws only brightness.
 */
export function Graded({ look, style, children }: GradedProps): ReactElement {
  const { colors } = useTheme();
  const { brightness, contrast, saturation, warmth } = look;
  const filter = `brightness(${Math.max(0, 1 + 2 * brightness)}) contrast(${contrast}) saturate(${Math.max(1, saturation)})`;
  const washes: ViewStyle[] = [
    { mixBlendMode: 'saturation', backgroundColor: colors.mediaBackdrop, opacity: 1 - saturation },
    {
      mixBlendMode: 'soft-light',
      backgroundColor: warmth > 0 ? colors.warning : colors.info,
      opacity: Math.abs(warmth) * 0.8,
    },
  ];
  return (
    <View style={[styles.frame, style]}>
      <View style={[StyleSheet.absoluteFill, { filter, backgroundColor: colors.mediaBackdrop }]}>
        {children}
      </View>
      {washes.map(
        (wash) =>
          Number(wash.opacity) > 0 && (
            <View key={wash.mixBlendMode} style={[StyleSheet.absoluteFill, wash]} />
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden', isolation: 'isolate' } });
