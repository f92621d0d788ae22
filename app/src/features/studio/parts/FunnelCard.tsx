import type { Funnel } from '@bogosa/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card, Column, Divider, IconDisc, Row, Text } from '@/components';
import { radius, space } from '@/constants';
import { makeStyles, useFormats, useMessages, useTheme } from '@/context';
import { METRIC_LOOKS } from '../looks';
import { messages } from '../messages';
import { Stats } from './Stats';
import { VisitorViews } from './VisitorViews';

type People = Funnel['people'];

const LOOKS = {
  viewed: METRIC_LOOKS.views,
  tapped: METRIC_LOOKS.productClicks,
  bought: METRIC_LOOKS.orders,
};

const percent = (part: number, whole: number): string =>
  `${Math.round((part / whole) * 1000) / 10}%`;

export function FunnelCard({ funnel }: { funnel: Funnel }): ReactElement {
  const { rateOf, peopleHint } = useMessages(messages);
  const { people } = funnel;
  const { viewed, tapped, bought } = people;
  return (
    <Card style={{ gap: space.lg }}>
      <Stage step="viewed" people={people} />
      <Stage
        step="tapped"
        people={people}
        rate={viewed > 0 && rateOf.viewers(percent(tapped, viewed))}
      />
      <Stage
        step="bought"
        people={people}
        rate={tapped > 0 && rateOf.tappers(percent(bought, tapped))}
      />
      <Text variant="caption" tone="muted">
        {peopleHint}
      </Text>
      <Divider />
      <Stats names={['views', 'productClicks', 'orders']} of={funnel} />
      <Stats names={['avgWatchMs', 'salesKrw', 'earnedKrw']} of={funnel} />
      <VisitorViews count={funnel.visitorViews} />
    </Card>
  );
}

interface StageProps {
  step: keyof People;
  people: People;
  rate?: string | false;
}

function Stage({ step, people, rate }: StageProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const text = useMessages(messages);
  const formats = useFormats();
  const { icon, tone } = LOOKS[step];
  const count = people[step];
  const width = `${(count / people.viewed) * 100}%` as const;
  return (
    <Row accessible gap="md">
      <IconDisc name={icon} size={36} tone={tone} />
      <Column grow gap="xs">
        <Row align="baseline">
          <Row grow wrap align="baseline">
            <Text variant="label">{text.people[step]}</Text>
            <Text variant="caption" tone="muted">
              {rate}
            </Text>
          </Row>
          <Text variant="section" weight="800">
            {formats.number(count)}
          </Text>
        </Row>
        <View style={styles.track}>
          {count > 0 && <View style={[styles.bar, { width, backgroundColor: colors[tone] }]} />}
        </View>
      </Column>
    </Row>
  );
}

const useStyles = makeStyles((colors) => ({
  track: { height: space.sm, borderRadius: radius.round, backgroundColor: colors.field },
  bar: { flex: 1, minWidth: space.sm, borderRadius: radius.round },
}));
