import { codePoints, tidyText } from '@bogosa/contract';
import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { radius, space, typography } from '@/constants';
import { makeStyles, useTheme } from '@/context';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Keeps the label for screen readers only, as in a search box or a composer. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  /** Shows a counter. Typing goes on past it, since cutting would break a Korean syllable. */
  limit?: number;
  icon?: IconName;
  prefix?: string;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  limit,
  icon,
  prefix,
  trailing,
  style,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const [focused, setFocused] = useState(false);
  const note = error ?? hint;

  return (
    <Column gap="xs">
      {!hideLabel && (
        <Row justify="space-between">
          <Text variant="label">{label}</Text>
          {limit !== undefined && <Counter value={input.value ?? ''} limit={limit} />}
        </Row>
      )}
      <View style={[styles.box, focused && styles.focused, error !== undefined && styles.invalid]}>
        {icon && <Icon name={icon} tone="muted" />}
        {prefix ? <Text tone="muted">{prefix}</Text> : null}
        <TextInput
          aria-label={label}
          aria-invalid={error !== undefined}
          placeholderTextColor={colors.muted}
          selectionColor={colors.primary}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.multiline, style]}
          {...input}
        />
        {trailing}
      </View>
      {note ? (
        <Text
          role={error ? 'alert' : undefined}
          variant="secondary"
          tone={error ? 'danger' : 'muted'}
        >
          {note}
        </Text>
      ) : null}
    </Column>
  );
}

function Counter({ value, limit }: { value: string; limit: number }): ReactElement {
  const length = codePoints(tidyText(value));
  return (
    <Text variant="caption" tone={length > limit ? 'danger' : 'muted'}>
      {length}/{limit}
    </Text>
  );
}

const useStyles = makeStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.card,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.field,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 47,
    fontSize: typography.body.fontSize,
    color: colors.text,
    // The box draws the focus outline.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, lineHeight: 22, paddingVertical: space.md, textAlignVertical: 'top' },
}));
