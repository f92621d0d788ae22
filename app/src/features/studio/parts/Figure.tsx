import type { ReactElement } from 'react';
import { Text } from '@/components';
import type { Tone } from '@/constants';

interface FigureProps {
  value: string;
  size: number;
  /** How many characters fit at that size. A longer figure shrinks, since it must not be cut. */
  fits: number;
  tone?: Tone;
}

const LINE_HEIGHT = 1.25;

export function Figure({ value, size, fits, tone }: FigureProps): ReactElement {
  const fontSize = size * Math.min(1, fits / value.length);
  return (
    <Text
      variant="figure"
      tone={tone}
      numberOfLines={1}
      adjustsFontSizeToFit
      style={{ fontSize, lineHeight: size * LINE_HEIGHT }}
    >
      {value}
    </Text>
  );
}
