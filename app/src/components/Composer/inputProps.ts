import type { TextInputProps } from 'react-native';

/** On a phone the return key breaks the line, and the box grows by itself. */
export function inputProps(_send: () => void): TextInputProps {
  return {};
}
