import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { useRef, useState, type ComponentType, type ReactElement } from 'react';
import { dismissDialog } from '@/components';
import { useTheme } from '@/context';
import { openingVideo } from '@/services/openingVideo';
import { useSession } from '@/services/session';
import { addresses, type Stage } from './addresses';
import { screens } from './features';
import { later } from './later';
import { entryState, linkingFor } from './linking';
import { navigationRef } from './navigationRef';
import { frameRoute } from './RouteFrame';
import type { StackRoutes } from './routes';
import { SignedInServices } from './SignedInServices';
import { Stack, stackOptions } from './Stack';
import { Tabs } from './Tabs';
import { askToSignInFor, useSignInDetour } from './useSignInDetour';

const DOCUMENT_TITLE = { formatter: () => 'Bogosa' };

function useStage(): Stage {
  return useSession(({ member }) => {
    if (!member) return 'visitor';
    return member.isNew ? 'newcomer' : 'member';
  });
}

export function AppNavigator(): ReactElement {
  const stage = useStage();
  const [launchStage, setLaunchStage] = useState<Stage | null>(stage);
  if (launchStage && launchStage !== stage) setLaunchStage(null);
  return <StageNavigator key={stage} stage={stage} isLaunch={stage === launchStage} />;
}

function StageNavigator({ stage, isLaunch }: { stage: Stage; isLaunch: boolean }): ReactElement {
  const { colors, isDark } = useTheme();
  const theme: Theme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.page },
  };
  const [linking] = useState(() => linkingFor(stage, isLaunch));
  // At launch the address decides.
  const [initialState] = useState(() => (isLaunch ? undefined : entryState(stage)));
  useSignInDetour(stage, isLaunch);

  // A browser's Back can take the screen from under the question that it asked.
  const screenInFront = useRef<string>(undefined);
  const noteScreen = (): void => {
    const { key, name } = navigationRef.getCurrentRoute() ?? {};
    if (name !== 'Video') openingVideo.dismiss();
    // Where a video plays, its first frame comes first.
    if (name !== 'Video' && name !== 'Feed') void later.preload();
    if (key !== screenInFront.current) dismissDialog();
    screenInFront.current = key;
  };

  const names = Object.keys(addresses[stage].screens) as (keyof StackRoutes)[];
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      linking={linking}
      initialState={initialState}
      documentTitle={DOCUMENT_TITLE}
      onReady={noteScreen}
      onStateChange={noteScreen}
      onUnhandledAction={stage === 'visitor' ? askToSignInFor : undefined}
    >
      <Stack.Navigator screenLayout={frameRoute} screenOptions={stackOptions}>
        {names.map((name) => (
          <Stack.Screen
            key={name}
            name={name}
            component={name === 'Tabs' ? Tabs : (screens[name] as ComponentType)}
          />
        ))}
      </Stack.Navigator>
      {stage === 'member' && <SignedInServices />}
    </NavigationContainer>
  );
}
