import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastShowParams } from 'react-native-toast-message';
import { COLUMN_WIDTH, FLOATING_SHADOW, HEADER_HEIGHT, radius, space } from '@/constants';
import { makeStyles, useTheme } from '@/context';
import { haptics } from '@/services/haptics';
import { Icon, type IconName } from './Icon';
import { NOTICE_ICONS, type NoticeTone } from './Notice';
import { Column } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ToastOptions {
  detail?: string;
  icon?: IconName;
  onPress?: () => void;
  /** `bottom` is for news of something that shows at the top of the screen. */
  position?: 'top' | 'bottom';
}

interface ToastContent extends ToastOptions {
  message: string;
  tone: NoticeTone;
}

const BRIEF_MS = 2500;
const LONG_MS = 4500;

let showing: ToastShowParams | undefined;

function show(content: ToastContent): void {
  const needsTime = content.tone === 'danger' || content.onPress !== undefined;
  showing = {
    type: 'card',
    props: content,
    position: content.position ?? 'top',
    visibilityTime: needsTime ? LONG_MS : BRIEF_MS,
    onHide: () => (showing = undefined),
  };
  Toast.show(showing);
  // Only a browser reads an alert out by itself.
  AccessibilityInfo.announceForAccessibility(content.message);
}

export const toast = {
  dismiss: (): void => Toast.hide(),
  info: (message: string, options?: ToastOptions): void =>
    show({ message, tone: 'info', ...options }),
  success: (message: string, options?: ToastOptions): void => {
    haptics.success();
    show({ message, tone: 'primary', ...options });
  },
  error: (message: string, options?: ToastOptions): void => {
    haptics.error();
    show({ message, tone: 'danger', ...options });
  },
};

function ToastCard({ message, detail, tone, icon, onPress }: ToastContent): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const press = (): void => {
    Toast.hide();
    onPress?.();
  };
  return (
    <Touchable
      role="alert"
      onPress={press}
      style={[styles.card, { borderLeftColor: colors[tone] }]}
    >
      <Icon name={icon ?? NOTICE_ICONS[tone]} size={24} tone={tone} />
      <Column grow gap="none">
        <Text variant="label">{message}</Text>
        {detail ? (
          <Text variant="secondary" tone="muted" numberOfLines={2}>
            {detail}
          </Text>
        ) : null}
      </Column>
    </Touchable>
  );
}

const config: ToastConfig = {
  card: ({ isVisible, props }) => isVisible && <ToastCard {...props} />,
};

export function ToastHost(): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  // Below the header, so that a toast never covers the way back.
  return (
    <Toast
      config={config}
      topOffset={top + HEADER_HEIGHT + space.sm}
      bottomOffset={bottom + space.xl}
    />
  );
}

/** A layer covers the app's host, so it has its own, which hands its toast back on closing. */
export function LayerToastHost(): ReactElement {
  useEffect(() => () => showing && Toast.show(showing), []);
  return <ToastHost />;
}

const useStyles = makeStyles((colors) => ({
  card: {
    width: '90%',
    maxWidth: COLUMN_WIDTH - 2 * space.xl,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: 14,
    borderRadius: radius.card,
    borderWidth: 1,
    borderLeftWidth: 4,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: FLOATING_SHADOW,
  },
}));
