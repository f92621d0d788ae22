import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Picture } from '@/components';
import { radius } from '@/constants';
import { lengthOf, lookOf, type Draft } from '../drafts/draft';
import { spotAt } from '../drafts/timeline';
import { useFrame } from '../hooks/useFootage';
import { ClipPlayer } from './ClipPlayer';
import { Graded } from './Graded';

/** Phones find no frame at a clip's very end. */
const LAST_FRAME_MS = 100;

/** The frame that the draft's cover will be made from. */
export function DraftCover({ draft, height }: { draft: Draft; height: number }): ReactElement {
  const spot = spotAt(draft, Math.max(0, Math.min(draft.coverMs, lengthOf(draft) - LAST_FRAME_MS)));
  const frame = useFrame(spot?.clip.fileName ?? '', spot?.sourceMs ?? 0);
  return (
    <Graded look={lookOf(draft)} style={[styles.cover, { height }]}>
      <Picture uri={frame} fit="contain" style={styles.picture} />
    </Graded>
  );
}

/** The exact frame at a time. A phone's still pictures are only of the nearest key frame. */
export function DraftFrame({
  draft,
  ms,
  height,
}: {
  draft: Draft;
  ms: number;
  height: number;
}): ReactElement {
  const spot = spotAt(draft, ms);
  return (
    <Graded look={lookOf(draft)} style={[styles.cover, { height }]}>
      {spot && (
        <ClipPlayer
          key={spot.clip.fileName}
          isShown
          fileName={spot.clip.fileName}
          sourceMs={spot.sourceMs}
        />
      )}
    </Graded>
  );
}

const styles = StyleSheet.create({
  cover: { aspectRatio: 9 / 16, borderRadius: radius.thumb },
  picture: { flex: 1, backgroundColor: 'transparent' },
});
