import { useRef, useState, type ReactElement } from 'react';
import {
  FlatList,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { MediaTag, Picture, Row, Touchable } from '@/components';
import { radius, space, TOUCH_TARGET } from '@/constants';
import { makeStyles, useMessages } from '@/context';
import type { Photo } from '../hooks/usePhotos';
import { messages } from '../messages';
import { LongPicture } from './LongPicture';

interface PhotoPagerProps {
  photos: Photo[];
  firstIndex?: number;
  fit: 'cover' | 'contain';
  onEnlarge?: (index: number) => void;
  style: StyleProp<ViewStyle>;
}

export function PhotoPager({
  photos,
  firstIndex = 0,
  fit,
  onEnlarge,
  style,
}: PhotoPagerProps): ReactElement {
  const styles = useStyles();
  const text = useMessages(messages);
  const pager = useRef<FlatList<Photo>>(null);
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const [shown, setShown] = useState(firstIndex);

  return (
    // A covered screen measures 0 in a browser, which would lose the page.
    <View
      style={style}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
    >
      {width > 0 && (
        <FlatList
          ref={pager}
          horizontal
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          data={photos}
          keyExtractor={({ uri }) => uri}
          initialScrollIndex={firstIndex}
          getItemLayout={(_, index) => ({ index, length: width, offset: width * index })}
          onScroll={({ nativeEvent }) => setShown(Math.round(nativeEvent.contentOffset.x / width))}
          scrollEventThrottle={50}
          style={StyleSheet.absoluteFill}
          renderItem={({ item, index }) =>
            item.longRatio && fit === 'contain' ? (
              <ScrollView tabIndex={0} style={{ width, height }}>
                <LongPicture photo={item} label={text.photo(index + 1, photos.length)} />
              </ScrollView>
            ) : (
              <Pressable
                role={onEnlarge ? 'button' : 'img'}
                aria-label={
                  onEnlarge ? text.enlarge(index + 1) : text.photo(index + 1, photos.length)
                }
                onPress={() => onEnlarge?.(index)}
              >
                <Picture
                  uri={item.uri}
                  keeps={item.longRatio ? 'top' : 'center'}
                  onLoad={item.onLoad}
                  fit={fit}
                  style={[{ width, height }, fit === 'contain' && styles.clear]}
                />
              </Pressable>
            )
          }
        />
      )}
      {photos.length > 1 && (
        <Row align="flex-end" style={styles.controls}>
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={styles.thumbnails}
          >
            {photos.map(({ uri }, index) => (
              <Touchable
                key={uri}
                aria-label={text.photo(index + 1, photos.length)}
                onPress={() => pager.current?.scrollToIndex({ index })}
              >
                <Picture
                  uri={uri}
                  size={TOUCH_TARGET + space.xs}
                  style={[styles.thumbnail, index === shown && styles.shown]}
                />
              </Touchable>
            ))}
          </ScrollView>
          <MediaTag label={`${shown + 1} / ${photos.length}`} style={styles.counter} />
        </Row>
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  clear: { backgroundColor: 'transparent' },
  controls: { position: 'absolute', left: space.lg, right: space.lg, bottom: space.md },
  thumbnails: { gap: space.sm },
  thumbnail: { borderWidth: 2, borderRadius: radius.thumb, borderColor: colors.onMedia },
  shown: { borderColor: colors.primary },
  counter: { alignSelf: 'flex-end' },
}));
