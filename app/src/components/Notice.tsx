import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space, tint } from '@/constants';
import { useTheme } from '@/context';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

export type NoticeTone = 'info' | 'primary' | 'warning' | 'danger';

export const NOTICE_ICONS: Record<NoticeTone, IconName> = {
  info: 'information-circle',
  primary: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
};

interface NoticeProps {
  /** With no message nothing is drawn, so an optional error can be passed as it is. */
  message: string | null | undefined;
  tone?: NoticeTone;
  icon?: IconName;
  action?: ReactNode;
}

export function Notice({ message, tone = 'info', icon, action }: NoticeProps): ReactElement | null {
  const { colors } = useTheme();
  if (!message) return null;
  return (
    <Row
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: tint(colors[tone]) }]}
    >
      <Icon name={icon ?? NOTICE_ICONS[tone]} tone={tone} />
      <Text variant="secondary" style={styles.message}>
        {message}
      </Text>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: space.md, borderRadius: radius.card },
  message: { flex: 1 },
});
