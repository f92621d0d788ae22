import { formatWon, SECOND_MS, type TimelineSecond, type Video } from '@bogosa/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Column, IconButton, ListRow, Row, RowGroup, Text, VideoFrame } from '@/components';
import { space, type Tone } from '@/constants';
import { useFormats, useMessages } from '@/context';
import { METRIC_LOOKS } from '../looks';
import { audienceOf, highlightsOf, percentOf, type Highlight } from './highlights';
import { Lanes } from './Lanes';
import { messages } from './messages';
import { useCursor } from './useCursor';

interface TimelineCardProps {
  seconds: TimelineSecond[];
  /** Absent while it loads, and once it has been removed. */
  video?: Video;
}

const FRAME_HEIGHT = 192;
const HIGHLIGHT_LOOKS = {
  sales: METRIC_LOOKS.salesKrw,
  taps: METRIC_LOOKS.productClicks,
  drop: { ...METRIC_LOOKS.views, icon: 'exit' },
} as const;

export function TimelineCard({ seconds, video }: TimelineCardProps): ReactElement {
  const text = useMessages(messages);
  const formats = useFormats();
  const highlights = highlightsOf(seconds);
  const cursor = useCursor(highlights[0]?.second ?? 0, seconds.length);
  const audience = audienceOf(seconds);
  const clock = (second: number): string => formats.clock(second * SECOND_MS);

  const { watching = 0, taps = 0, salesKrw = 0, earnedKrw = 0 } = seconds[cursor.second] ?? {};
  const figures: [name: string, value: string, tone: Tone][] = [
    [text.watching, percentOf(watching, audience), METRIC_LOOKS.views.tone],
    [text.taps, formats.number(taps), METRIC_LOOKS.productClicks.tone],
    [text.sales, formatWon(salesKrw), METRIC_LOOKS.salesKrw.tone],
    [text.earned, formatWon(earnedKrw), METRIC_LOOKS.earnedKrw.tone],
  ];
  const reading = [clock(cursor.second), ...figures.map(([name, value]) => `${name} ${value}`)];
  const highlighted = highlights.find(({ second }) => second === cursor.second);
  const amountOf = ({ kind, value }: Highlight): string =>
    ({ sales: formatWon(value), taps: formats.number(value), drop: percentOf(value, audience) })[
      kind
    ];
  const { isPlaying } = cursor.playback;

  return (
    <>
      <Card style={styles.card}>
        <Row gap="lg" align="stretch">
          {video && <VideoFrame video={video} height={FRAME_HEIGHT} {...cursor.playback} />}
          <Column grow gap="xs" justify="space-between">
            <Column gap="none">
              <Text
                variant="caption"
                weight="600"
                tone={highlighted ? HIGHLIGHT_LOOKS[highlighted.kind].tone : 'muted'}
              >
                {highlighted ? text.highlights[highlighted.kind] : text.position}
              </Text>
              <Row gap="none">
                <Text variant="figure" style={styles.time}>
                  {clock(cursor.second)}
                </Text>
                {video?.url && (
                  <IconButton
                    filled
                    icon={isPlaying ? 'pause' : 'play'}
                    size={20}
                    label={isPlaying ? text.pause : text.play}
                    onPress={cursor.togglePlaying}
                  />
                )}
              </Row>
            </Column>
            {figures.map(([name, value, tone]) => (
              <Row key={name} accessible wrap gap="none" justify="space-between" align="baseline">
                <Text variant="secondary" tone="muted">
                  {name}
                </Text>
                <Text variant="strong" weight="800" tone={tone}>
                  {value}
                </Text>
              </Row>
            ))}
          </Column>
        </Row>
        <Lanes seconds={seconds} video={video} cursor={cursor} reading={reading.join(', ')} />
      </Card>
      {highlights.length > 0 && (
        <RowGroup>
          {highlights.map((highlight) => (
            <ListRow
              key={highlight.kind}
              {...HIGHLIGHT_LOOKS[highlight.kind]}
              title={text.highlights[highlight.kind]}
              subtitle={amountOf(highlight)}
              trailing={<Text variant="strong">{clock(highlight.second)}</Text>}
              onPress={() => cursor.moveTo(highlight.second)}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.lg },
  time: { flex: 1, fontVariant: ['tabular-nums'] },
});
