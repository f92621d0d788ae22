import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { palettes, radius } from '@/constants';
import { nameOf } from '@/context';
import { Picture } from './Picture';
import { Text } from './Text';

interface AvatarProps {
  user: { handle: string; displayName?: string | null; avatarUrl?: string | null };
  size?: number;
}

const { primary, info, price, warning, danger, onAccent } = palettes.navy;
const MONOGRAM_FILLS = [primary, info, price, warning, danger];

/** The member's photo, or their initial on a colour that is always theirs. */
export function Avatar({ user, size = 40 }: AvatarProps): ReactElement {
  if (user.avatarUrl) return <Picture uri={user.avatarUrl} size={size} style={styles.round} />;

  const [initial = ''] = nameOf(user);
  const seed = [...user.handle].reduce((sum, letter) => sum + letter.charCodeAt(0), 0);
  const backgroundColor = MONOGRAM_FILLS[seed % MONOGRAM_FILLS.length];
  return (
    <View aria-hidden style={[styles.round, { width: size, height: size, backgroundColor }]}>
      <Text
        weight="700"
        allowFontScaling={false}
        style={{ color: onAccent, fontSize: size * 0.42, lineHeight: size * 0.6 }}
      >
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  round: { borderRadius: radius.round, alignItems: 'center', justifyContent: 'center' },
});
