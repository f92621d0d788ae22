import { FRAME, subtitleRows } from '@bogosa/contract';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Column, IconButton, MediaTag, Row, Text } from '@/components';
import { radius, space } from '@/constants';
import { makeStyles, useLocalize, useMessages } from '@/context';
import { useForeground } from '@/services/foreground';
import { lengthOf, lookOf, type Draft } from '../drafts/draft';
import { playhead, usePlayhead } from '../drafts/playhead';
import { formatSeconds, isOnAt, offsetOf, spotAt } from '../drafts/timeline';
import { messages } from '../messages';
import { ClipPlayer } from './ClipPlayer';
import { Graded } from './Graded';
import { TimeSlider } from './TimeSlider';

const SHARE_OF_SCREEN = 0.3;
/** A subtitle's size is the height of its row, of which the letters take this much. */
const LETTER_SHARE = 0.87;

/** Plays the whole edit: each clip's trim in turn, at the preset's speed, under its subtitles. */
export function Preview({ draft }: { draft: Draft }): ReactElement {
  const styles = useStyles();
  const text = useMessages(messages);
  const localize = useLocalize();
  const { height } = useWindowDimensions();
  const { cue, isPlaying, positionMs } = usePlayhead();
  const [isFocused, isForeground] = [useIsFocused(), useForeground()];
  useEffect(() => playhead.pause(), [isFocused, isForeground]);
  useEffect(() => () => playhead.show(0), []);

  const look = lookOf(draft);
  const lengthMs = lengthOf(draft);
  const shownMs = Math.min(positionMs, lengthMs);
  const { index = 0, clip, sourceMs = 0 } = spotAt(draft, cue.ms) ?? {};
  const slot = draft.recipe?.slots[index];
  const lines = draft.subtitles.filter((line) => isOnAt(line, shownMs));
  const frameHeight = height * SHARE_OF_SCREEN;
  const lineHeight = (frameHeight * FRAME.subtitleSize) / FRAME.height;

  const follow = (clipMs: number): void => {
    if (clip && clipMs < clip.endMs) {
      playhead.report(offsetOf(draft, index) + Math.max(0, clipMs - clip.startMs) / look.speed);
    } else if (index + 1 < draft.clips.length) playhead.seek(offsetOf(draft, index + 1));
    else playhead.show(0);
  };
  const play = (): void => {
    if (shownMs === lengthMs) playhead.seek(0);
    playhead.play();
  };

  return (
    <Column gap="none" role="group" aria-label={text.preview}>
      <View style={styles.stage}>
        <Graded look={look} style={[styles.screen, { height: frameHeight }]}>
          {draft.clips.slice(index, index + 2).map((each) => (
            <ClipPlayer
              key={each.fileName}
              fileName={each.fileName}
              speed={look.speed}
              onTime={follow}
              {...(each === clip
                ? { isShown: true, isPlaying, sourceMs, cue }
                : { isShown: false, isPlaying: false, sourceMs: each.startMs })}
            />
          ))}
        </Graded>
        {slot && (
          <MediaTag
            style={styles.slot}
            label={`${localize({ en: slot.label, ko: slot.labelKo })} · ${text.seconds(String(slot.durationSec))}`}
          />
        )}
        {lines.length > 0 && (
          <Text
            variant="caption"
            weight="700"
            tone="onMedia"
            align="center"
            allowFontScaling={false}
            style={[styles.subtitle, { lineHeight, fontSize: lineHeight * LETTER_SHARE }]}
          >
            {lines.flatMap((line) => subtitleRows(line.text)).join('\n')}
          </Text>
        )}
      </View>
      <Row gap="xs">
        <IconButton
          icon={isPlaying ? 'pause' : 'play'}
          label={isPlaying ? text.pause : text.play}
          onPress={isPlaying ? playhead.pause : play}
        />
        <TimeSlider
          maxMs={lengthMs}
          thumbs={[{ label: text.position, ms: shownMs, onChange: playhead.show }]}
        />
        <Text variant="caption" tone="muted" style={styles.time}>
          {formatSeconds(shownMs)} / {formatSeconds(lengthMs)}
        </Text>
      </Row>
    </Column>
  );
}

const useStyles = makeStyles((colors) => ({
  stage: { alignItems: 'center', borderRadius: radius.card, backgroundColor: colors.card },
  screen: { aspectRatio: 9 / 16 },
  slot: { position: 'absolute', top: space.sm, left: space.sm },
  subtitle: {
    position: 'absolute',
    bottom: `${(100 * FRAME.subtitleBottom) / FRAME.height}%`,
    paddingHorizontal: space.xs,
    borderRadius: radius.tag,
    backgroundColor: colors.mediaLabel,
  },
  time: { minWidth: 72, textAlign: 'right', fontVariant: ['tabular-nums'] },
}));
