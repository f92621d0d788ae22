import { Image, type ImageContentFit } from 'expo-image';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { serverUrl } from '@/config/server';
import { radius } from '@/constants';
import { makeStyles } from '@/context';
import { Icon } from './Icon';

interface PictureProps {
  /** A media address from the server, or a local file. */
  uri: string | null | undefined;
  /** Left out, the picture is decoration. */
  label?: string;
  /** Makes it a rounded square thumbnail. Otherwise `style` sets the size. */
  size?: number;
  fit?: ImageContentFit;
  style?: StyleProp<ViewStyle>;
  /** Drawn over the picture. */
  children?: ReactNode;
}

export function Picture({
  uri,
  label = '',
  size,
  fit = 'cover',
  style,
  children,
}: PictureProps): ReactElement {
  const styles = useStyles();
  const thumbnail = size !== undefined && { width: size, height: size, borderRadius: radius.thumb };
  return (
    <View style={[styles.frame, thumbnail, style]}>
      {uri ? (
        <Image
          source={{ uri: serverUrl(uri) }}
          recyclingKey={uri}
          accessible={label !== ''}
          accessibilityLabel={label}
          contentFit={fit}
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

const useStyles = makeStyles((colors) => ({
  frame: {
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.field,
  },
}));
