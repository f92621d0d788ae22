// A browser has no UI thread for Reanimated to use, and the library would be a sixth of the first
// script. So the same calls go to React Native's `Animated`, which navigation loads anyway.
import { createElement, useEffect, useState, useSyncExternalStore, type ReactElement } from 'react';
import { Animated, Easing, View, type ViewProps, type ViewStyle } from 'react-native';

export { Easing };

interface Motion {
  to: number;
  drive: (value: Animated.Value) => Animated.CompositeAnimation;
}

type LiveStyle = () => ViewStyle;

/** As an interaction, an endless animation would keep lists from rendering. */
const IN_SCRIPT = { useNativeDriver: false, isInteraction: false };
const reducedMotion = matchMedia('(prefers-reduced-motion: reduce)');
const views = new Set<() => void>();

function subscribe(onChange: () => void): () => void {
  views.add(onChange);
  return () => views.delete(onChange);
}

const isMotion = (value: unknown): value is Motion => value instanceof Object && 'drive' in value;

class SharedValue {
  private running?: Animated.CompositeAnimation;

  constructor(private current: unknown) {}

  get(): unknown {
    return this.current;
  }

  set(next: unknown): void {
    this.stop();
    if (!isMotion(next)) return this.show(next);
    if (reducedMotion.matches) return this.show(next.to);
    const driver = new Animated.Value(this.current as number);
    driver.addListener(({ value }) => this.show(value));
    this.running = next.drive(driver);
    this.running.start();
  }

  stop(): void {
    this.running?.stop();
  }

  private show(value: unknown): void {
    this.current = value;
    views.forEach((onChange) => onChange());
  }
}

export function useSharedValue(initial: unknown): SharedValue {
  const [value] = useState(() => new SharedValue(initial));
  useEffect(() => () => value.stop(), [value]);
  return value;
}

/** `AnimatedView` calls it, so that a frame renders that view and not its owner. */
export const useAnimatedStyle = (style: LiveStyle): LiveStyle => style;

export function AnimatedView({
  style,
  ...props
}: Omit<ViewProps, 'style'> & { style: (ViewStyle | LiveStyle)[] }): ReactElement {
  const now = (part: ViewStyle | LiveStyle): ViewStyle =>
    typeof part === 'function' ? part() : part;
  useSyncExternalStore(subscribe, () =>
    JSON.stringify(style.filter((part) => typeof part === 'function').map(now)),
  );
  return createElement(View, { ...props, style: style.map(now) });
}

export const withTiming = (
  to: number,
  config: Partial<Animated.TimingAnimationConfig>,
): Motion => ({
  to,
  drive: (value) =>
    Animated.timing(value, {
      toValue: to,
      easing: Easing.inOut(Easing.quad),
      ...config,
      ...IN_SCRIPT,
    }),
});

export const withSpring = (
  to: number,
  config: Partial<Animated.SpringAnimationConfig>,
): Motion => ({
  to,
  drive: (value) => Animated.spring(value, { toValue: to, ...config, ...IN_SCRIPT }),
});

export const withSequence = (first: Motion, second: Motion): Motion => ({
  to: second.to,
  drive: (value) => Animated.sequence([first.drive(value), second.drive(value)]),
});

export const withRepeat = ({ to, drive }: Motion, iterations: number): Motion => ({
  to,
  drive: (value) => Animated.loop(drive(value), { iterations }),
});

/** For an `input` within `from`, which rises. */
export function interpolate(input: number, from: number[], to: number[]): number {
  const end = Math.max(
    1,
    from.findIndex((stop) => stop >= input),
  );
  const [x0 = 0, x1 = 1] = from.slice(end - 1);
  const [y0 = 0, y1 = 0] = to.slice(end - 1);
  return y0 + ((y1 - y0) * (input - x0)) / (x1 - x0);
}

export const useReducedMotion = (): boolean => reducedMotion.matches;

export function scheduleOnRN<Args extends unknown[]>(
  run: (...args: Args) => void,
  ...args: Args
): void {
  queueMicrotask(() => run(...args));
}
