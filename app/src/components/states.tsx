import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { space, type Tone } from '@/constants';
import { commonMessages, useMessages, useTheme } from '@/context';
import { ApiError, errorMessage } from '@/services/api/errors';
import { Button } from './Button';
import { IconDisc, type IconName } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({
  icon,
  title,
  message,
  tone = 'primary',
  action,
}: EmptyStateProps): ReactElement {
  return (
    <Column gap="lg" style={styles.centred}>
      <IconDisc name={icon} size={80} tone={tone} />
      <Column gap="xs">
        <Text variant="section" align="center">
          {title}
        </Text>
        {message ? (
          <Text variant="secondary" tone="muted" align="center">
            {message}
          </Text>
        ) : null}
      </Column>
      {action && <Button {...action} style={styles.action} />}
    </Column>
  );
}

export function LoadingState({ caption }: { caption?: string }): ReactElement {
  const { colors } = useTheme();
  const text = useMessages(commonMessages);
  return (
    <Column style={styles.centred}>
      <ActivityIndicator size="large" color={colors.primary} aria-label={caption ?? text.loading} />
      {caption ? (
        <Text variant="secondary" tone="muted" align="center">
          {caption}
        </Text>
      ) : null}
    </Column>
  );
}

export function ErrorState({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => void;
}): ReactElement {
  const text = useMessages(commonMessages);
  const message = errorMessage(error);
  if (error instanceof ApiError && [403, 404].includes(error.status)) {
    return (
      <EmptyState icon="eye-off-outline" tone="muted" title={text.unavailable} message={message} />
    );
  }
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={text.failed}
      message={message}
      action={{ label: text.retry, onPress: onRetry }}
    />
  );
}

export function OfflineState(): ReactElement {
  const text = useMessages(commonMessages);
  return (
    <EmptyState
      icon="cloud-offline-outline"
      tone="warning"
      title={text.failed}
      message={text.offlineHint}
    />
  );
}

const styles = StyleSheet.create({
  centred: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.xxl },
  action: { minWidth: 160 },
});
