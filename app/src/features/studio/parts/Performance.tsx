import type { Studio } from '@bogosa/contract';
import { useState, type ReactElement } from 'react';
import { Column, Icon, Row, Text, Touchable } from '@/components';
import { radius, space } from '@/constants';
import { makeStyles, useMessages, useTheme } from '@/context';
import { haptics } from '@/services/haptics';
import { Sparkline } from '../chart/Sparkline';
import { useMetricText } from '../hooks/useMetricText';
import { METRIC_LOOKS } from '../looks';
import { messages } from '../messages';
import { CHARTS, DailyChart, type ChartedMetric } from './DailyChart';
import { Figure } from './Figure';
import { VisitorViews } from './VisitorViews';

const METRICS = Object.keys(CHARTS) as ChartedMetric[];

/** The period's four figures, each with its trend. The chosen one is charted in full below. */
export function Performance({ studio }: { studio: Studio }): ReactElement {
  const text = useMessages(messages);
  const [charted, setCharted] = useState<ChartedMetric>('views');
  return (
    <Column gap="sm">
      <Row wrap align="stretch" role="radiogroup" aria-label={text.metric}>
        {METRICS.map((metric) => (
          <Tile
            key={metric}
            metric={metric}
            studio={studio}
            isChosen={metric === charted}
            onChoose={setCharted}
          />
        ))}
      </Row>
      <VisitorViews count={studio.summary.visitorViews} />
      <DailyChart metric={charted} daily={studio.daily} />
    </Column>
  );
}

interface TileProps {
  metric: ChartedMetric;
  studio: Studio;
  isChosen: boolean;
  onChoose: (metric: ChartedMetric) => void;
}

function Tile({ metric, studio, isChosen, onChoose }: TileProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { name, exact } = useMetricText()(metric);
  const { icon, tone } = METRIC_LOOKS[metric];
  const value = exact(studio.summary[metric]);
  const choose = (): void => {
    haptics.tap();
    onChoose(metric);
  };
  return (
    <Touchable
      role="radio"
      aria-checked={isChosen}
      aria-label={`${name}, ${value}`}
      onPress={choose}
      style={[styles.tile, isChosen && { borderColor: colors[tone] }]}
    >
      <Row gap="xs">
        <Icon name={icon} size={14} tone={tone} />
        <Text variant="caption" tone={isChosen ? 'text' : 'muted'} weight="600" style={styles.name}>
          {name}
        </Text>
      </Row>
      <Figure size={22} fits={10} value={value} />
      <Sparkline values={studio.daily.map((day) => day[metric])} color={colors[tone]} />
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    gap: space.xs,
    padding: space.md,
    borderRadius: radius.card,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  name: { flexShrink: 1 },
}));
