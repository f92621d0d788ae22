import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { SurfaceName } from '@/constants';
import { makeStyles, Surface, useTheme } from '@/context';
import { CrashBoundary } from './CrashBoundary';
import { outOfSight } from './outOfSight';
import type { RouteName } from './routes';

/** Screens that keep one look whatever the theme: video is dark, and business is navy. */
export const FIXED_SURFACES: Partial<Record<RouteName, SurfaceName>> = {
  Welcome: 'navy',
  SignIn: 'navy',
  Code: 'navy',
  Studio: 'navy',
  StudioVideos: 'navy',
  StudioVideo: 'navy',
  Statement: 'navy',
  Payouts: 'navy',
  SellerHub: 'navy',
  SellerBalance: 'navy',
  ShipBySheet: 'navy',
  Feed: 'dark',
  Video: 'dark',
  Editor: 'dark',
  LiveChat: 'dark',
};

/** The navigators' `screenLayout`. */
export function frameRoute({
  route,
  children,
}: {
  route: { name: RouteName };
  children: ReactElement;
}): ReactElement {
  if (route.name === 'Tabs') return children;
  return (
    <Surface name={FIXED_SURFACES[route.name]}>
      <Page>{children}</Page>
    </Surface>
  );
}

function Page({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { isDark } = useTheme();
  const isFocused = useIsFocused();
  return (
    <View style={[styles.page, !isFocused && outOfSight]}>
      {isFocused && <StatusBar style={isDark ? 'light' : 'dark'} />}
      <CrashBoundary>{children}</CrashBoundary>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({ page: { flex: 1, backgroundColor: colors.page } }));
