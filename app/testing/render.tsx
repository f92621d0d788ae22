import { api, type User } from '@bogosa/contract';
import { NavigationContainer } from '@react-navigation/native';
import { onlineManager } from '@tanstack/react-query';
import { act, render, waitFor } from '@testing-library/react-native';
import type { ComponentType, ReactElement } from 'react';
import { AppProviders } from '@/AppProviders';
import { navigationRef, type StackRoutes } from '@/navigation';
import { addresses } from '@/navigation/addresses';
import { Stack, stackOptions } from '@/navigation/Stack';
import { startSession, useSession } from '@/services/session';
import { useSocketConnection } from '@/services/socket';
import { fakeServer } from './fakeServer';
import { aUser, tokensFor } from './samples';

export async function signIn(user: User = aUser()) {
  fakeServer.on(api.getMe, () => useSession.getState().member ?? { ...user, isNew: false });
  fakeServer.on(api.refreshTokens, () => tokensFor(user));
  await startSession({ ...tokensFor(user), user, isNew: false });
  return user;
}

export const setOnline = (online: boolean) => act(async () => onlineManager.setOnline(online));

/** Where the app has navigated to: `{ name, params }`. */
export const currentRoute = () => navigationRef.getCurrentRoute();

async function renderSettled(element: ReactElement) {
  const rendered = render(element);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  await act(async () => {});
  return rendered;
}

/** The whole app, signed out unless `signIn` came first. Import `wholeApp` too. */
export function renderApp() {
  // Loaded here, so that tests of one screen do not pay for every feature.
  const { App } = jest.requireActual<typeof import('@/App')>('@/App');
  return renderSettled(<App />);
}

const Blank = () => null;
const UNDER_TEST = 'UnderTest' as keyof StackRoutes;

function SignedInStack({ Subject, params }: { Subject: ComponentType; params?: object }) {
  useSocketConnection();
  if (!useSession((session) => session.member)) return null;
  const routes = [{ name: 'Tabs' }, { name: UNDER_TEST, params }];
  return (
    <NavigationContainer ref={navigationRef} initialState={{ routes }}>
      <Stack.Navigator screenOptions={stackOptions}>
        <Stack.Screen name={UNDER_TEST} component={Subject} />
        {Object.keys(addresses.member.screens).map((name) => (
          <Stack.Screen key={name} name={name as keyof StackRoutes} component={Blank} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

/** One screen, or any component, for a signed-in member. Every other route is blank. */
export async function renderScreen<Props>(
  Subject: ComponentType<Props>,
  { params, me }: { params?: object; me?: User } = {},
) {
  if (me || !useSession.getState().member) await signIn(me);
  return renderSettled(
    <AppProviders>
      <SignedInStack Subject={Subject as ComponentType} params={params} />
    </AppProviders>,
  );
}
