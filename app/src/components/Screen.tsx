import { useState, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { space } from '@/constants';
import { makeStyles } from '@/context';
import { Header, type HeaderProps } from './Header';
import { KeyboardAwareScrollView, KeyboardStickyView } from './keyboard';
import { OfflineBanner } from './OfflineBanner';
import { useBottomInset, useIsTabRoot } from './useBottomInset';
import { usePullToRefresh } from './usePullToRefresh';

interface ScreenProps extends HeaderProps {
  children: ReactNode;
  /** Pinned to the bottom, and lifted above the keyboard. */
  footer?: ReactNode;
  /** False when the body is a list or lays itself out; it then gets no padding either. */
  scroll?: boolean;
  /** False lets a scrolling body run edge to edge. */
  padded?: boolean;
  onRefresh?: () => Promise<unknown>;
  contentStyle?: StyleProp<ViewStyle>;
}

export function Screen({
  children,
  footer,
  scroll = true,
  padded = true,
  onRefresh,
  contentStyle,
  ...header
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const isTabRoot = useIsTabRoot();
  const bottomInset = useBottomInset();
  const refreshControl = usePullToRefresh(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <View style={styles.page}>
      <Header back={!isTabRoot} {...header} />
      <OfflineBanner />
      <View style={[styles.fill, !footer && { paddingBottom: bottomInset }]}>
        {scroll ? (
          <KeyboardAwareScrollView
            // Lets a keyboard scroll a body that holds no control.
            tabIndex={0}
            bottomOffset={footerHeight + space.xxl}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            style={styles.fill}
            contentContainerStyle={[styles.content, padded && styles.padded, contentStyle]}
          >
            {children}
          </KeyboardAwareScrollView>
        ) : (
          <View style={[styles.fill, contentStyle]}>{children}</View>
        )}
      </View>
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            style={[styles.footer, { paddingBottom: space.md + bottomInset }]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  content: { flexGrow: 1 },
  padded: { padding: space.lg, gap: space.lg },
  footer: {
    gap: space.sm,
    paddingTop: space.md,
    paddingHorizontal: space.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
}));
