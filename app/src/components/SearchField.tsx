import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/constants';
import { commonMessages, useMessages } from '@/context';
import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  const text = useMessages(commonMessages);
  const clear = (
    <IconButton
      icon="close-circle"
      size={20}
      tone="muted"
      label={text.clearText}
      onPress={() => props.onChangeText('')}
      style={styles.clear}
    />
  );
  return (
    <TextField
      hideLabel
      role="searchbox"
      icon="search"
      placeholder={props.label}
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      trailing={props.value !== '' && clear}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ clear: { marginRight: -space.md } });
