import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type TextStyle } from 'react-native';
import { radius, tint, type Tone } from '@/constants';
import { useTheme } from '@/context';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Decoration: whatever holds the icon carries the label. */
export function Icon({
  name,
  size = 20,
  tone = 'text',
  style,
}: IconProps & { style?: StyleProp<TextStyle> }): ReactElement {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[tone]} style={style} />;
}

export function IconDisc({ name, size = 40, tone = 'primary' }: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.disc,
        { width: size, height: size, backgroundColor: tint(colors[tone], 0.13) },
      ]}
    >
      <Icon name={name} size={Math.round(size / 2)} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: radius.round, alignItems: 'center', justifyContent: 'center' },
});
