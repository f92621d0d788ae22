import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { useWidth } from '@/components';
import { Area } from './marks';
import { scalesFor } from './scales';

const HEIGHT = 28;

export function Sparkline({ values, color }: { values: number[]; color: string }): ReactElement {
  const [width, onLayout] = useWidth();
  const top = Math.max(1, ...values);
  const scales = scalesFor({
    shape: 'area',
    days: values.length,
    top,
    width,
    height: HEIGHT,
    margin: 2,
  });
  return (
    <View aria-hidden onLayout={onLayout} style={styles.frame}>
      <Svg width={width} height={HEIGHT}>
        <Area values={values} scales={scales} color={color} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { height: HEIGHT, overflow: 'hidden' } });
