import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Screen, useBottomInset, type HeaderProps } from '@/components';

/** A screen that shrinks to what the keyboard leaves, so the newest message stays in view. */
export function ChatScreen(props: HeaderProps & { children: ReactNode }): ReactElement {
  const bottomInset = useBottomInset();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.fill}
    >
      <Screen scroll={false} {...props} />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
