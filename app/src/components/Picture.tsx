import type { PictureSize } from '@bogosa/contract';
import { Image, type ImageContentFit } from 'expo-image';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { serverUrl } from '@/config/server';
import { radius } from '@/constants';
import { makeStyles } from '@/context';
import { useSocketEvent } from '@/services/socket';
import { Icon } from './Icon';

interface PictureProps {
  /** A media address from the server, or a local file. */
  uri: string | null | undefined;
  /** Left out, the picture is decoration. */
  label?: string;
  /** Makes it a rounded square thumbnail. Otherwise `style` sets the size. */
  size?: number;
  fit?: ImageContentFit;
  /** The part that stays when it is cropped. */
  keeps?: 'center' | 'top';
  onLoad?: (size: PictureSize) => void;
  style?: StyleProp<ViewStyle>;
  /** Drawn over the picture. */
  children?: ReactNode;
}

export function Picture({
  uri,
  label = '',
  size,
  fit = 'cover',
  keeps,
  onLoad,
  style,
  children,
}: PictureProps): ReactElement {
  const styles = useStyles();
  const { attempt, onError } = useRetryOnReconnect();
  const thumbnail = size !== undefined && { width: size, height: size, borderRadius: radius.thumb };
  return (
    <View style={[styles.frame, thumbnail, style]}>
      {uri ? (
        <Image
          key={attempt}
          onError={onError}
          source={{ uri: serverUrl(uri) }}
          recyclingKey={uri}
          accessible={label !== ''}
          accessibilityLabel={label}
          contentFit={fit}
          contentPosition={keeps}
          onLoad={({ source }) => onLoad?.(source)}
          cachePolicy="memory-disk"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name="image-outline" size={24} tone="muted" />
      )}
      {children}
    </View>
  );
}

/** An image that failed stays blank until it is mounted anew. */
function useRetryOnReconnect(): { attempt: number; onError: () => void } {
  const hasFailed = useRef(false);
  const [attempt, setAttempt] = useState(0);
  useSocketEvent('connect', () => {
    if (hasFailed.current) setAttempt(attempt + 1);
    hasFailed.current = false;
  });
  return { attempt, onError: () => void (hasFailed.current = true) };
}

const useStyles = makeStyles((colors) => ({
  frame: {
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.field,
  },
}));
