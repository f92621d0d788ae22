import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Gradient } from '../device/Gradient';

/** The least black on which white text keeps a contrast of 4.5 over a white frame. */
export const READABLE = 0.56;

/** Eases out, since a straight fade ends in a visible line. */
const FADE = [1, 0.93, 0.76, 0.52, 0.28, 0.1, 0.02, 0].map((share) => share * READABLE);

/** Darkens all of its parent, however tall that grows, and fades into the picture above it. */
export function TextShade(): ReactElement {
  return (
    <View aria-hidden style={styles.shade}>
      <Gradient opacities={[READABLE, 0.8]} />
      <View style={styles.fade}>
        <Gradient opacities={[...FADE].reverse()} />
      </View>
    </View>
  );
}

/** Keeps the status bar's white figures visible over a pale video. */
export function StatusBarShade(): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <View aria-hidden style={[styles.shade, { height: top * 2 }]}>
      <Gradient opacities={FADE} />
    </View>
  );
}

const styles = StyleSheet.create({
  shade: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  fade: { position: 'absolute', left: 0, right: 0, bottom: '100%', height: 104 },
});
