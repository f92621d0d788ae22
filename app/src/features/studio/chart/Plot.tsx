import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { Row, Text, useWidth } from '@/components';
import { space, typography } from '@/constants';
import { useTheme } from '@/context';
import { Area, Bars } from './marks';
import { axisTicks, labelledDays, scalesFor, type Shape } from './scales';
import { Scrubbable } from './Scrubbable';

export interface PlotProps {
  /** What a screen reader says in place of the picture. */
  summary: string;
  values: number[];
  shape: Shape;
  color: string;
  smallestStep: number;
  formatValue: (value: number) => string;
  formatDay: (day: number) => string;
  chosen: number;
  onChoose: (day: number) => void;
}

const HEIGHT = 176;
const LABEL_HEIGHT = typography.caption.lineHeight;
const DATE_WIDTH = 64;

export function Plot({
  summary,
  values,
  shape,
  color,
  smallestStep,
  formatValue,
  formatDay,
  chosen,
  onChoose,
}: PlotProps): ReactElement {
  const { colors } = useTheme();
  const [width, onLayout] = useWidth();
  const ticks = axisTicks(Math.max(...values), smallestStep);
  const top = Math.max(...ticks);
  const days = values.length;
  const scales = scalesFor({ shape, days, top, width, height: HEIGHT, margin: LABEL_HEIGHT / 2 });
  const { x, y } = scales;

  return (
    <Row accessible role="img" aria-label={summary} align="flex-start">
      <View style={styles.valueAxis}>
        {ticks.map((tick) => (
          <AxisLabel key={tick} label={formatValue(tick)} />
        ))}
      </View>
      <Scrubbable onPoint={(left) => onChoose(scales.dayAt(left))}>
        <View collapsable={false} onLayout={onLayout} style={styles.plot}>
          <Svg width={width} height={HEIGHT}>
            {ticks.map((tick) => (
              <Line key={tick} x1={0} x2={width} y1={y(tick)} y2={y(tick)} stroke={colors.field} />
            ))}
            <Line
              x1={x(chosen)}
              x2={x(chosen)}
              y1={y(top)}
              y2={y(0)}
              stroke={colors.muted}
              strokeDasharray="2 4"
            />
            {shape === 'bars' ? (
              <Bars values={values} scales={scales} color={color} chosen={chosen} />
            ) : (
              <>
                <Area values={values} scales={scales} color={color} />
                <Circle
                  cx={x(chosen)}
                  cy={y(values[chosen] ?? 0)}
                  r={5}
                  fill={colors.text}
                  stroke={color}
                  strokeWidth={3}
                />
              </>
            )}
          </Svg>
          {labelledDays(days).map((day) => (
            <View key={day} style={[styles.date, { left: x(day) - DATE_WIDTH / 2 }]}>
              <AxisLabel label={formatDay(day)} />
            </View>
          ))}
        </View>
      </Scrubbable>
    </Row>
  );
}

// Axes keep their size under large text, where the readout and the table grow instead.
function AxisLabel({ label }: { label: string }): ReactElement {
  return (
    <Text variant="caption" tone="muted" numberOfLines={1} allowFontScaling={false}>
      {label}
    </Text>
  );
}

const styles = StyleSheet.create({
  valueAxis: {
    height: HEIGHT,
    flexDirection: 'column-reverse',
    justifyContent: 'space-between',
    alignItems: 'flex-end',
  },
  plot: { flex: 1, height: HEIGHT + LABEL_HEIGHT, marginRight: space.xs },
  date: { position: 'absolute', bottom: 0, width: DATE_WIDTH, alignItems: 'center' },
});
