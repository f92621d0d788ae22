import type { TextInputProps, TextStyle } from 'react-native';

// Safari ends the composition before it reports the key, which then has only this code to show for it.
const COMPOSING_KEY_CODE = 229;

/** Enter sends and Shift+Enter breaks the line. The Enter that completes a syllable does neither. */
export function inputProps(send: () => void): TextInputProps {
  return {
    numberOfLines: 1,
    style: { fieldSizing: 'content' } as TextStyle,
    onKeyPress: (event) => {
      const { key, keyCode, shiftKey, isComposing } = event.nativeEvent as KeyboardEvent;
      if (key !== 'Enter' || shiftKey || isComposing || keyCode === COMPOSING_KEY_CODE) return;
      event.preventDefault();
      send();
    },
  };
}
