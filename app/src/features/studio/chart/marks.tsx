import { useId, type ReactElement } from 'react';
import { Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { radius } from '@/constants';
import { areaPath, linePath, type Scales } from './scales';

interface MarkProps {
  values: number[];
  scales: Scales;
  color: string;
}

const BAR_SHARE = 0.62;

export function Area({ values, scales, color }: MarkProps): ReactElement {
  const fade = useId();
  return (
    <G>
      <Defs>
        <LinearGradient id={fade} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={color} stopOpacity={0.35} />
          <Stop offset={1} stopColor={color} stopOpacity={0.02} />
        </LinearGradient>
      </Defs>
      <Path d={areaPath(values, scales)} fill={`url(#${fade})`} />
      <Path
        d={linePath(values, scales)}
        fill="none"
        stroke={color}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </G>
  );
}

export function Bars({
  values,
  scales,
  color,
  chosen,
}: MarkProps & { chosen: number }): ReactElement {
  const width = scales.band * BAR_SHARE;
  return (
    <G>
      {values.map((value, day) => (
        <Rect
          key={day}
          x={scales.x(day) - width / 2}
          y={scales.y(value)}
          width={width}
          height={scales.y(0) - scales.y(value)}
          rx={Math.min(radius.tag, width / 2)}
          fill={color}
          opacity={day === chosen ? 1 : 0.6}
        />
      ))}
    </G>
  );
}
