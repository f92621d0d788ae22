import { SECOND_MS, type StudioDay } from '@bogosa/contract';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Column, IconButton, Row, Text } from '@/components';
import { useFormats, useMessages, useTheme } from '@/context';
import { haptics } from '@/services/haptics';
import { Plot, type PlotProps } from '../chart/Plot';
import { useMetricText } from '../hooks/useMetricText';
import { METRIC_LOOKS } from '../looks';
import { messages } from '../messages';

export const CHARTS = {
  views: { shape: 'area', smallestStep: 1 },
  avgWatchMs: { shape: 'area', smallestStep: SECOND_MS },
  productClicks: { shape: 'bars', smallestStep: 1 },
  salesKrw: { shape: 'bars', smallestStep: 1000 },
} satisfies Record<string, Pick<PlotProps, 'shape' | 'smallestStep'>>;

export type ChartedMetric = keyof typeof CHARTS;

interface DailyChartProps {
  metric: ChartedMetric;
  daily: StudioDay[];
}

export function DailyChart({ metric, daily }: DailyChartProps): ReactElement {
  const text = useMessages(messages);
  const formats = useFormats();
  const { colors } = useTheme();
  const { name, exact, short } = useMetricText()(metric);
  const [chosenDate, setChosenDate] = useState<string>();
  const [isTable, setTable] = useState(false);

  const values = daily.map((day) => day[metric]);
  const today = daily.length - 1;
  const touched = daily.findIndex((day) => day.date === chosenDate);
  const chosen = touched < 0 ? today : touched;
  const peak = Math.max(...values);
  const formatDay = (day: number): string =>
    day === today ? text.today : formats.day(daily[day]?.date ?? '');
  const choose = (day: number): void => {
    if (day !== chosen) haptics.tap();
    setChosenDate(daily[day]?.date);
  };

  return (
    <Card>
      <Row align="flex-start">
        <Column grow gap="none">
          <Text variant="secondary" tone="muted">
            {name} · {formatDay(chosen)}
          </Text>
          <Text variant="title">{exact(values[chosen] ?? 0)}</Text>
        </Column>
        <IconButton
          icon={isTable ? 'stats-chart' : 'list'}
          size={20}
          tone="muted"
          label={isTable ? text.showChart : text.showTable}
          onPress={() => setTable(!isTable)}
        />
      </Row>
      {isTable ? (
        <DayTable rows={values.map((value, day) => [formatDay(day), exact(value)])} />
      ) : (
        <Plot
          {...CHARTS[metric]}
          summary={
            peak > 0
              ? text.chartSummary(name, daily.length, exact(peak), formatDay(values.indexOf(peak)))
              : `${name}: ${text.nothingYet}`
          }
          values={values}
          color={colors[METRIC_LOOKS[metric].tone]}
          formatValue={short}
          formatDay={formatDay}
          chosen={chosen}
          onChoose={choose}
        />
      )}
    </Card>
  );
}

function DayTable({ rows }: { rows: [day: string, value: string][] }): ReactElement {
  return (
    <View role="list">
      {[...rows].reverse().map(([day, value]) => (
        <Row key={day} accessible role="listitem" justify="space-between" style={styles.row}>
          <Text variant="secondary" tone="muted">
            {day}
          </Text>
          <Text variant="label">{value}</Text>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { minHeight: 32 } });
