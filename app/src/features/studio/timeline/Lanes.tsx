import { formatWon, SECOND_MS, type TimelineSecond, type Video } from '@bogosa/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { Column, Row, Text, useWidth } from '@/components';
import { adjustable } from '@/components/adjustable';
import { radius, space, tint, type Tone } from '@/constants';
import { makeStyles, useFormats, useMessages, useTheme } from '@/context';
import { Area, Bars } from '../chart/marks';
import { scalesFor, type Shape } from '../chart/scales';
import { Scrubbable } from '../chart/Scrubbable';
import { TONES } from './highlights';
import { messages } from './messages';
import { MomentLane } from './MomentLane';
import type { Cursor } from './useCursor';

interface LanesProps {
  seconds: TimelineSecond[];
  video?: Video;
  cursor: Cursor;
  /** What a screen reader says of the chosen second. */
  reading: string;
}

const CURVE_HEIGHT = 72;
const BARS_HEIGHT = 36;

/** The audience, its taps, their sales and the products on screen, over one time axis. */
export function Lanes({ seconds, video, cursor, reading }: LanesProps): ReactElement {
  const styles = useStyles();
  const text = useMessages(messages);
  const formats = useFormats();
  const [width, onLayout] = useWidth();
  const band = width / seconds.length;
  const lane = { width, chosen: cursor.second };

  return (
    <Scrubbable
      onPoint={(x) =>
        cursor.moveTo(Math.max(0, Math.min(seconds.length - 1, Math.floor(x / band))))
      }
    >
      <View
        role="slider"
        aria-label={text.position}
        aria-valuemin={0}
        aria-valuemax={seconds.length - 1}
        aria-valuenow={cursor.second}
        aria-valuetext={reading}
        {...adjustable((direction) => cursor.moveTo(cursor.second + direction))}
        collapsable={false}
        onLayout={onLayout}
        style={styles.lanes}
      >
        <View style={[styles.cursor, { left: cursor.second * band, width: band }]} />
        <Lane
          {...lane}
          name={text.watching}
          shape="area"
          tone={TONES.watching}
          values={seconds.map(({ watching }) => watching)}
          formatPeak={(peak) => text.ofViews(formats.count(peak))}
        />
        <Lane
          {...lane}
          name={text.taps}
          shape="bars"
          tone={TONES.taps}
          values={seconds.map(({ taps }) => taps)}
          formatPeak={(peak) => text.upTo(formats.count(peak))}
        />
        <Lane
          {...lane}
          name={text.sales}
          shape="bars"
          tone={TONES.sales}
          values={seconds.map(({ salesKrw }) => salesKrw)}
          formatPeak={(peak) => text.upTo(formatWon(peak))}
        />
        {video && <MomentLane video={video} band={band} second={cursor.second} />}
        <Row justify="space-between">
          {[0, seconds.length].map((second) => (
            <Text key={second} variant="caption" tone="muted">
              {formats.clock(second * SECOND_MS)}
            </Text>
          ))}
        </Row>
      </View>
    </Scrubbable>
  );
}

interface LaneProps {
  name: string;
  shape: Shape;
  tone: Tone;
  values: number[];
  formatPeak: (peak: number) => string;
  width: number;
  chosen: number;
}

function Lane({ name, shape, tone, values, formatPeak, width, chosen }: LaneProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const peak = Math.max(...values);
  const height = shape === 'area' ? CURVE_HEIGHT : BARS_HEIGHT;
  // The curve has a point where each second begins, and one more where the last ends.
  const points = shape === 'area' ? [...values, ...values.slice(-1)] : values;
  const scales = scalesFor({
    shape,
    days: points.length,
    top: peak || 1,
    width,
    height,
    margin: shape === 'area' ? 1 : 0,
  });
  const mark = { values: points, scales, color: colors[tone] };
  return (
    <Column gap="xs" style={styles.lane}>
      <Row justify="space-between">
        <Text variant="caption" weight="600" tone={tone}>
          {name}
        </Text>
        <Text variant="caption" tone="muted">
          {peak > 0 && formatPeak(peak)}
        </Text>
      </Row>
      <Svg width={width} height={height}>
        {shape === 'area' ? <Area {...mark} /> : <Bars {...mark} chosen={chosen} />}
      </Svg>
    </Column>
  );
}

const useStyles = makeStyles((colors) => ({
  lanes: { gap: space.sm, userSelect: 'none' },
  lane: { borderBottomWidth: 1, borderBottomColor: colors.field },
  cursor: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    minWidth: 2,
    borderRadius: radius.tag,
    borderWidth: 1,
    borderColor: tint(colors.text, 0.3),
    backgroundColor: tint(colors.text, 0.05),
  },
}));
