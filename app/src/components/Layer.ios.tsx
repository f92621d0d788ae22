import { useLayoutEffect, type Context, type ReactElement } from 'react';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { FullWindowOverlay } from 'react-native-screens';
import type { LayerProps } from './Layer';

// React Native's own Modal resets this too, but its types leave it out.
const { Context: EnclosingScroller } = ScrollView as unknown as { Context: Context<null> };

const keepTouch = (): boolean => true;

/**
 * Not a Modal, which is a view controller: UIKit will not present one while another is leaving,
 * and closing a sheet together with its dialog closes only the dialog.
 */
export function Layer({ fades, onDismiss, children }: LayerProps): ReactElement {
  // Typing would otherwise go on into a field that is now covered.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal>
      <Animated.View
        testID="layer"
        entering={fades ? FadeIn : undefined}
        onStartShouldSetResponder={keepTouch}
        onAccessibilityEscape={onDismiss}
        style={StyleSheet.absoluteFill}
      >
        <EnclosingScroller value={null}>{children}</EnclosingScroller>
      </Animated.View>
    </FullWindowOverlay>
  );
}
