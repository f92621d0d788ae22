import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, Layer, Picture } from '@/components';
import { space } from '@/constants';
import { commonMessages, makeStyles, useMessages } from '@/context';
import type { Photo } from '../hooks/usePhotos';
import { messages } from '../messages';
import { PhotoPager } from './PhotoPager';

export function Gallery({ photos }: { photos: Photo[] }): ReactElement {
  const styles = useStyles();
  const text = useMessages(commonMessages);
  const { photos: photosTitle } = useMessages(messages);
  const { top, bottom } = useSafeAreaInsets();
  const [enlarged, setEnlarged] = useState<number>();
  const close = (): void => setEnlarged(undefined);

  if (photos.length === 0) return <Picture uri={null} style={styles.blank} />;
  return (
    <>
      <PhotoPager photos={photos} fit="cover" onEnlarge={setEnlarged} style={styles.square} />
      {enlarged !== undefined && (
        <Layer label={photosTitle} fades onDismiss={close}>
          <View style={[styles.fullScreen, { paddingTop: top, paddingBottom: bottom }]}>
            <IconButton
              icon="close"
              tone="onMedia"
              label={text.close}
              onPress={close}
              style={styles.close}
            />
            <PhotoPager photos={photos} firstIndex={enlarged} fit="contain" style={styles.fill} />
          </View>
        </Layer>
      )}
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  blank: { aspectRatio: 2 },
  square: { aspectRatio: 1, backgroundColor: colors.field },
  fullScreen: { flex: 1, backgroundColor: colors.mediaBackdrop },
  close: { alignSelf: 'flex-end', margin: space.sm },
  fill: { flex: 1 },
}));
