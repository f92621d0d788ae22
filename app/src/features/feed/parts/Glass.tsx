import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { radius, tint } from '@/constants';
import { makeStyles } from '@/context';
import { READABLE } from './Shade';

/** A smoked capsule for controls that float over the picture. */
export function Glass({ style, ...rest }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.glass, style]} {...rest} />;
}

const useStyles = makeStyles((colors) => ({
  glass: { borderRadius: radius.round, backgroundColor: tint(colors.mediaBackdrop, READABLE) },
}));
