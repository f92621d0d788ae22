import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HEADER_HEIGHT, space, type Tone } from '@/constants';
import { commonMessages, makeStyles, useMessages, useTheme } from '@/context';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { useSystemBack } from './useSystemBack';

export interface HeaderProps {
  title?: string;
  subtitle?: string;
  /** Up to two `IconButton`s, or a compact `Button`. */
  actions?: ReactNode;
  /** False hides the arrow and enlarges the title; a function replaces going back. */
  back?: boolean | (() => void);
}

export function BackButton({ onPress, tone }: { onPress?: () => void; tone?: Tone }): ReactElement {
  const navigation = useNavigation();
  const text = useMessages(commonMessages);
  return (
    <IconButton
      icon="arrow-back"
      label={text.back}
      tone={tone}
      onPress={onPress ?? navigation.goBack}
    />
  );
}

export function Header({ title, subtitle, actions, back = true }: HeaderProps): ReactElement {
  const styles = useStyles();
  const { surface } = useTheme();
  const { top } = useSafeAreaInsets();
  const replacement = typeof back === 'function' ? back : undefined;
  useSystemBack(replacement);
  return (
    <View style={[surface !== 'navy' && styles.raised, title && styles.ruled, { paddingTop: top }]}>
      <Row gap="xs" style={[styles.row, !back && styles.withoutBack]}>
        {back && <BackButton onPress={replacement} />}
        <Column grow gap="none">
          {title ? (
            <Text role="heading" variant={back ? 'section' : 'title'} numberOfLines={1}>
              {title}
            </Text>
          ) : null}
          {subtitle ? (
            <Text variant="caption" tone="muted" numberOfLines={1}>
              {subtitle}
            </Text>
          ) : null}
        </Column>
        {actions}
      </Row>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  raised: { backgroundColor: colors.card },
  ruled: { borderBottomWidth: 1, borderBottomColor: colors.border },
  row: { minHeight: HEADER_HEIGHT, paddingLeft: space.xs, paddingRight: space.sm },
  withoutBack: { paddingLeft: space.lg },
}));
