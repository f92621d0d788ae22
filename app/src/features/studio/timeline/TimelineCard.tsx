import { formatWon, SECOND_MS, type TimelineSecond, type Video } from '@bogosa/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card, Column, Icon, Row, Text, Touchable, VideoFrame } from '@/components';
import { radius, space, TOUCH_TARGET, type Tone } from '@/constants';
import { makeStyles, useFormats, useMessages, useTheme } from '@/context';
import { audienceOf, highlightsOf, percentOf, TONES } from './highlights';
import { Lanes } from './Lanes';
import { messages } from './messages';
import { useCursor, type Cursor } from './useCursor';

interface TimelineCardProps {
  seconds: TimelineSecond[];
  /** Absent while it loads, and once it has been removed. */
  video?: Video;
}

const FRAME_HEIGHT = 176;

export function TimelineCard({ seconds, video }: TimelineCardProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const text = useMessages(messages);
  const formats = useFormats();
  const highlights = highlightsOf(seconds);
  const cursor = useCursor(highlights[0]?.second ?? 0, seconds.length);
  const clock = (second: number): string => formats.clock(second * SECOND_MS);

  const { watching = 0, taps = 0, salesKrw = 0, earnedKrw = 0 } = seconds[cursor.second] ?? {};
  const figures: [name: string, value: string, tone: Tone][] = [
    [text.watching, percentOf(watching, audienceOf(seconds)), TONES.watching],
    [text.taps, formats.number(taps), TONES.taps],
    [text.sales, formatWon(salesKrw), TONES.sales],
    [text.earned, formatWon(earnedKrw), TONES.earned],
  ];
  const reading = [clock(cursor.second), ...figures.map(([name, value]) => `${name} ${value}`)];

  return (
    <Card style={styles.card}>
      <Row gap="lg" align="stretch">
        {video?.url && <Frame video={video} cursor={cursor} />}
        <Column grow gap="xs" justify="space-between">
          <Text variant="figure" style={styles.time}>
            {clock(cursor.second)}
          </Text>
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
      <Row align="stretch">
        {highlights.map(({ kind, second }) => (
          <Touchable
            key={kind}
            onPress={() => cursor.moveTo(second)}
            style={[
              styles.highlight,
              second === cursor.second && { borderColor: colors[TONES[kind]] },
            ]}
          >
            <Text variant="caption" tone="muted" align="center">
              {text.highlights[kind]}
            </Text>
            <Text variant="label" tone={TONES[kind]} align="center">
              {clock(second)}
            </Text>
          </Touchable>
        ))}
      </Row>
      <Lanes seconds={seconds} video={video} cursor={cursor} reading={reading.join(', ')} />
    </Card>
  );
}

function Frame({ video, cursor }: { video: Video; cursor: Cursor }): ReactElement {
  const styles = useStyles();
  const text = useMessages(messages);
  const { isPlaying } = cursor.playback;
  return (
    <Touchable aria-label={isPlaying ? text.pause : text.play} onPress={cursor.togglePlaying}>
      <VideoFrame video={video} height={FRAME_HEIGHT} {...cursor.playback} />
      <View style={styles.play}>
        <Icon name={isPlaying ? 'pause' : 'play'} size={16} tone="onMedia" />
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  card: { gap: space.lg },
  time: { fontVariant: ['tabular-nums'] },
  highlight: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    padding: space.xs,
    borderRadius: radius.thumb,
    borderWidth: 1,
    borderColor: colors.field,
  },
  play: {
    position: 'absolute',
    right: space.sm,
    bottom: space.sm,
    padding: space.sm,
    borderRadius: radius.round,
    backgroundColor: colors.mediaLabel,
  },
}));
