import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_WIDTH, MOTION_MS, radius, space } from '@/constants';
import { commonMessages, makeStyles, useMessages } from '@/context';
import { IconButton } from './IconButton';
import { KeyboardAvoidingView } from './keyboard';
import { Layer } from './Layer';
import { AnimatedView, Easing, useAnimatedStyle, useSharedValue, withTiming } from './motion';
import { Row } from './Stack';
import { Text } from './Text';
import { LayerToastHost } from './toast';

interface SheetProps {
  visible: boolean;
  onClose: () => void;
  title: string;
  children: ReactNode;
  footer?: ReactNode;
  /** False when the body is a list: the sheet is then tall and the body unpadded. */
  scroll?: boolean;
  /** False lets a scrolling body, such as `ListRow`s, run edge to edge. */
  padded?: boolean;
}

const DISMISS_DRAG = 96;
const SLIDE = { duration: MOTION_MS, easing: Easing.out(Easing.cubic) };

export function Sheet({ visible, ...props }: SheetProps): ReactElement | null {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  // A link or a banner may open another screen, which the sheet must not cover.
  if (!useIsFocused() || !visible) return null;
  return (
    <Layer label={props.title} onDismiss={props.onClose}>
      <GestureHandlerRootView style={styles.backdrop}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={() => props.onClose()}
          style={StyleSheet.absoluteFill}
        />
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-bottom}
          style={styles.stage}
        >
          <Panel {...props} />
        </KeyboardAvoidingView>
        <LayerToastHost />
      </GestureHandlerRootView>
    </Layer>
  );
}

function Panel({
  onClose,
  title,
  children,
  footer,
  scroll = true,
  padded = true,
}: Omit<SheetProps, 'visible'>): ReactElement {
  const styles = useStyles();
  const text = useMessages(commonMessages);
  const { bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();

  const offset = useSharedValue(height / 2);
  const slide = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  useEffect(() => offset.set(withTiming(0, SLIDE)), [offset]);
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(space.sm)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      offset.set(withTiming(0, SLIDE));
      if (translationY > DISMISS_DRAG) onClose();
    });

  return (
    <AnimatedView
      style={[styles.panel, { paddingBottom: bottom }, !scroll && { height: height * 0.72 }, slide]}
    >
      <GestureDetector gesture={drag}>
        <View collapsable={false}>
          <View style={styles.handle} />
          <Row style={styles.heading}>
            <Text role="heading" variant="section" numberOfLines={1} style={styles.fill}>
              {title}
            </Text>
            <IconButton icon="close" tone="muted" label={text.close} onPress={onClose} />
          </Row>
        </View>
      </GestureDetector>
      {scroll ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.body, padded && styles.padded]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </AnimatedView>
  );
}

const useStyles = makeStyles((colors) => ({
  backdrop: { flex: 1, backgroundColor: colors.scrim },
  stage: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    maxHeight: '88%',
    borderTopLeftRadius: radius.chip,
    borderTopRightRadius: radius.chip,
    backgroundColor: colors.card,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: space.sm,
    borderRadius: radius.round,
    backgroundColor: colors.border,
  },
  heading: { paddingLeft: space.lg, paddingRight: space.xs },
  fill: { flex: 1 },
  body: { paddingBottom: space.lg },
  padded: { paddingTop: space.sm, paddingHorizontal: space.lg, gap: space.lg },
  footer: {
    gap: space.sm,
    paddingVertical: space.md,
    paddingHorizontal: space.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
