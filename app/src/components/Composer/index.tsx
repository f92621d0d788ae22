import { codePoints, tidyText } from '@bogosa/contract';
import { useImperativeHandle, useRef, useState, type ReactElement, type Ref } from 'react';
import { TextInput } from 'react-native';
import { space, TOUCH_TARGET, typography } from '@/constants';
import { commonMessages, defineMessages, makeStyles, useMessages, useTheme } from '@/context';
import { useOnline } from '@/services/online';
import { setUnsentText, takeUnsentText, useUnsentText } from '@/services/unsentText';
import { IconButton } from '../IconButton';
import { Column, Row } from '../Stack';
import { Text } from '../Text';
import { inputProps } from './inputProps';

export interface ComposerHandle {
  focus: () => void;
}

interface ComposerProps {
  /** Where the text is kept in `@/services/unsentText`. */
  textKey: string;
  label: string;
  limit: number;
  /** The box is emptied first. Restore the text if it is then refused. */
  onSend: (text: string) => void;
  /** Holds back sending, but not typing. */
  waiting?: boolean;
  ref?: Ref<ComposerHandle>;
}

const COUNTER_FROM = 0.9;

const messages = defineMessages({
  en: { send: 'Send', tooLong: (limit: number) => `Use at most ${limit} characters` },
  ko: { send: '보내기', tooLong: (limit) => `${limit}자까지 입력할 수 있어요` },
});

/** The pill with a send button under comments and chats. */
export function Composer({
  textKey,
  label,
  limit,
  onSend,
  waiting,
  ref,
}: ComposerProps): ReactElement {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const text = useMessages(messages);
  const { offline } = useMessages(commonMessages);
  const online = useOnline();
  const value = useUnsentText(textKey);
  const input = useRef<TextInput>(null);
  const [focused, setFocused] = useState(false);
  useImperativeHandle(ref, () => ({ focus: () => input.current?.focus() }));

  const length = codePoints(tidyText(value));
  const isTooLong = length > limit;
  const canSend = online && !waiting && length > 0 && !isTooLong;
  const send = (): void => {
    // Taken from the store, so that two presses within one frame send once.
    const typed = canSend ? tidyText(takeUnsentText(textKey)) : '';
    if (typed) onSend(typed);
  };
  const { style, ...keys } = inputProps(send);

  return (
    <Column gap="xs">
      {length >= limit * COUNTER_FROM && (
        <Text variant="caption" tone={isTooLong ? 'danger' : 'muted'} align="right">
          {isTooLong && `${text.tooLong(limit)} · `}
          {length}/{limit}
        </Text>
      )}
      <Row align="flex-end">
        <TextInput
          ref={input}
          multiline
          aria-label={label}
          aria-invalid={isTooLong}
          placeholder={online ? label : offline}
          placeholderTextColor={colors.muted}
          selectionColor={colors.primary}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          value={value}
          onChangeText={(typed) => setUnsentText(textKey, typed)}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[styles.input, focused && styles.focused, style]}
          {...keys}
        />
        <IconButton
          filled
          icon="arrow-up"
          tone="primary"
          label={text.send}
          disabled={!canSend}
          onPress={() => {
            send();
            input.current?.focus();
          }}
        />
      </Row>
    </Column>
  );
}

const useStyles = makeStyles((colors) => ({
  input: {
    ...typography.body,
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    maxHeight: 110,
    paddingHorizontal: space.lg,
    paddingTop: 10,
    paddingBottom: 10,
    borderRadius: TOUCH_TARGET / 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.field,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  focused: { borderColor: colors.primary },
}));
