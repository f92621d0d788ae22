import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CuedVideo, Text, type Playback } from '@/components';
import { space } from '@/constants';
import { useMessages } from '@/context';
import { useClipUri } from '../hooks/useFootage';
import { messages } from '../messages';

interface ClipPlayerProps extends Omit<Playback, 'uri'> {
  fileName: string;
  /** The next clip waits unseen on its first frame, so that the cut to it is instant. */
  isShown: boolean;
}

export function ClipPlayer({ fileName, isShown, ...playback }: ClipPlayerProps): ReactElement {
  const text = useMessages(messages);
  const uri = useClipUri(fileName);
  return (
    <View
      aria-hidden={!isShown}
      style={[StyleSheet.absoluteFill, styles.centred, !isShown && styles.unseen]}
    >
      {uri ? <CuedVideo uri={uri} {...playback} /> : null}
      {uri === null && (
        <Text variant="caption" tone="onMedia" align="center" style={styles.lost}>
          {text.clipLost}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  centred: { justifyContent: 'center' },
  unseen: { opacity: 0 },
  lost: { padding: space.sm },
});
