// What the app uses of Reanimated. An addition needs its counterpart in the web twin.
import Animated from 'react-native-reanimated';

export {
  Easing,
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withSequence,
  withSpring,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
export { scheduleOnRN } from 'react-native-worklets';

export const AnimatedView = Animated.View;
