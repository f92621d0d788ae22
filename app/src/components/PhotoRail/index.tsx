import type { ReactElement } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import { radius, space } from '@/constants';
import { commonMessages, makeStyles, useMessages, useTheme } from '@/context';
import { Button } from '../Button';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Notice } from '../Notice';
import { Picture } from '../Picture';
import { SectionTitle } from '../SectionTitle';
import { MediaTag } from '../Tag';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { messages } from './messages';
import type { Photo, Photos } from './usePhotos';

export { type Photos, usePhotos } from './usePhotos';

const TILE = 112;

interface PhotoRailProps {
  photos: Photos;
  /** The first is the cover, and a tap moves another there. */
  hasCover?: boolean;
}

export function PhotoRail({ photos, hasCover }: PhotoRailProps): ReactElement {
  const styles = useStyles();
  const text = useMessages(messages);
  const { items } = photos;
  return (
    <Card>
      <SectionTitle
        icon="images-outline"
        title={text.photos}
        action={
          <Text variant="caption" tone="muted">
            {items.length}/{items.length + photos.room}
          </Text>
        }
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.rail}
      >
        {photos.room > 0 && (
          <Touchable aria-label={text.addPhotos} onPress={photos.add} style={styles.add}>
            <Icon name="camera-outline" size={28} tone="primary" />
            <Text variant="caption" weight="600" tone="primary">
              {text.addPhotos}
            </Text>
          </Touchable>
        )}
        {items.map((photo, index) => (
          <Tile
            key={photo.uri}
            photo={photo}
            position={index + 1}
            photos={photos}
            hasCover={hasCover}
          />
        ))}
      </ScrollView>
      {hasCover && items.length > 1 && (
        <Text variant="secondary" tone="muted">
          {text.photosHint}
        </Text>
      )}
      <Notice tone="danger" message={items.find(({ failure }) => failure)?.failure} />
    </Card>
  );
}

function Tile({
  photo,
  position,
  photos,
  hasCover,
}: PhotoRailProps & { photo: Photo; position: number }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const text = useMessages(messages);
  const common = useMessages(commonMessages);
  return (
    <View>
      {hasCover ? (
        <Touchable aria-label={text.makeCover(position)} onPress={() => photos.makeCover(photo)}>
          <Picture uri={photo.uri} size={TILE}>
            <MediaTag
              label={position === 1 ? text.cover : String(position)}
              style={styles.position}
            />
          </Picture>
        </Touchable>
      ) : (
        <Picture uri={photo.uri} size={TILE} />
      )}
      {!photo.mediaId && (
        <View style={styles.veil}>
          {photo.failure ? (
            <Button
              compact
              tone="danger"
              label={common.retry}
              onPress={() => photos.retry(photo)}
            />
          ) : (
            <ActivityIndicator
              color={colors.onMedia}
              aria-label={text.uploading(position)}
              style={styles.spinner}
            />
          )}
        </View>
      )}
      <View style={styles.removeDisc} />
      <IconButton
        icon="close"
        size={16}
        tone="onMedia"
        label={text.removePhoto(position)}
        onPress={() => photos.remove(photo)}
        style={styles.remove}
      />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  rail: { gap: space.sm },
  add: {
    width: TILE,
    height: TILE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderRadius: radius.thumb,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.primary,
  },
  position: { position: 'absolute', left: space.xs, bottom: space.xs },
  veil: {
    ...StyleSheet.absoluteFill,
    justifyContent: 'flex-end',
    padding: space.sm,
    borderRadius: radius.thumb,
    backgroundColor: colors.scrim,
  },
  spinner: { flex: 1 },
  remove: { position: 'absolute', top: 0, right: 0 },
  removeDisc: {
    position: 'absolute',
    top: space.sm,
    right: space.sm,
    width: 28,
    height: 28,
    borderRadius: radius.round,
    backgroundColor: colors.mediaLabel,
  },
}));
