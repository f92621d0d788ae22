import type { ReactElement } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import { typography, type TextVariant, type Tone } from '@/constants';
import { useTheme } from '@/context';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  weight?: TextStyle['fontWeight'];
  align?: TextStyle['textAlign'];
}

export function Text({
  variant = 'body',
  tone = 'text',
  weight,
  align,
  style,
  ...rest
}: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={2}
      style={[
        typography[variant],
        { color: colors[tone], textAlign: align },
        weight !== undefined && { fontWeight: weight },
        style,
      ]}
      {...rest}
    />
  );
}
