import type { Video } from '@bogosa/contract';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, useBottomInset } from '@/components';
import { space } from '@/constants';
import type { Playhead } from '../hooks/usePlayback';
import { ActionRail, RAIL_WIDTH } from './ActionRail';
import { Byline, Caption } from './Byline';
import { Marks } from './Marks';
import { CommissionLabel, ProductRail } from './ProductRail';
import { Scrubber } from './Scrubber';
import { TextShade } from './Shade';
import type { OpenSheet } from './VideoSheets';

interface CardDetailsProps {
  video: Video;
  playhead: Playhead;
  isScrubbing: boolean;
  onScrubbingChange: (isScrubbing: boolean) => void;
  openSheet: OpenSheet;
}

/** Everything drawn over the picture. A swipe changes none of its props, so it costs no render. */
export const CardDetails = memo(function CardDetails({
  video,
  playhead,
  isScrubbing,
  onScrubbingChange,
  openSheet,
}: CardDetailsProps): ReactElement {
  const hasProducts = video.products.length > 0;
  const whileScrubbing = isScrubbing && styles.hidden;
  return (
    <View style={styles.details}>
      <View style={[styles.through, { paddingBottom: useBottomInset() }]}>
        <TextShade />
        <Column style={[styles.through, whileScrubbing]}>
          <View style={styles.through}>
            <Column gap="xs" style={styles.words}>
              <Marks video={video} />
              <Byline video={video} />
              {video.caption !== '' && <Caption caption={video.caption} />}
              {hasProducts && <CommissionLabel />}
            </Column>
            <View style={styles.rail}>
              <ActionRail video={video} openSheet={openSheet} />
            </View>
          </View>
          {hasProducts && <ProductRail video={video} playhead={playhead} />}
        </Column>
        <Scrubber
          playhead={playhead}
          moments={video.moments}
          onScrubbingChange={onScrubbingChange}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  details: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  through: { pointerEvents: 'box-none' },
  words: { marginLeft: space.lg, marginRight: RAIL_WIDTH + space.xxl, pointerEvents: 'box-none' },
  rail: { position: 'absolute', right: space.md, bottom: 0 },
  hidden: { opacity: 0 },
});
