import type { Video } from '@bogosa/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, space, type Tone } from '@/constants';
import { commonMessages, useFormats, useMessages } from '@/context';
import { Picture } from './Picture';
import { Column, Row } from './Stack';
import { MediaTag } from './Tag';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface VideoTileProps {
  video: Video;
  onPress: () => void;
  /** Adds the caption and the creator under the cover. */
  captioned?: boolean;
  style?: StyleProp<ViewStyle>;
}

type Mark = keyof (typeof commonMessages)['en']['videoMarks'];

const MARK_TONES: Partial<Record<Mark, Tone>> = {
  failed: 'danger',
  processing: 'gold',
  uploading: 'gold',
};

function markOf({ status, visibility }: Video): Mark | undefined {
  if (status !== 'published') return status;
  return visibility === 'public' ? undefined : visibility;
}

export function VideoTile({ video, onPress, captioned, style }: VideoTileProps): ReactElement {
  const text = useMessages(commonMessages);
  const formats = useFormats();
  const mark = markOf(video);
  const name = video.caption || text.video;
  return (
    <Touchable
      aria-label={mark ? `${name}, ${text.videoMarks[mark]}` : name}
      onPress={() => onPress()}
      style={[styles.tile, style]}
    >
      <Picture uri={video.coverUrl} style={styles.cover}>
        <View style={styles.overlay}>
          <View>{mark && <MediaTag label={text.videoMarks[mark]} tone={MARK_TONES[mark]} />}</View>
          <Row gap="xs" justify="space-between">
            {video.status === 'published' && (
              <MediaTag icon="play" label={formats.count(video.viewCount)} />
            )}
            {video.products.length > 0 && (
              <MediaTag icon="bag-handle" label={String(video.products.length)} />
            )}
          </Row>
        </View>
      </Picture>
      {captioned && (
        <Column gap="none">
          <Text variant="secondary" weight="500" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="caption" tone="muted" numberOfLines={1}>
            @{video.creator.handle}
          </Text>
        </Column>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { gap: 6 },
  cover: { aspectRatio: 2 / 3, borderRadius: radius.thumb },
  overlay: { ...StyleSheet.absoluteFill, justifyContent: 'space-between', padding: space.xs },
});
