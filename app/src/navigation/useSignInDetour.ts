import { SECOND_MS } from '@bogosa/contract';
import type { NavigationAction } from '@react-navigation/native';
import { useEffect } from 'react';
import { forgetAnswers } from '@/services/api';
import { useSession } from '@/services/session';
import type { Stage } from './addresses';
import { navigationRef } from './navigationRef';
import { askToSignIn, awaited, NOTHING_AWAITED, type Destination } from './signIn';

/** If its screen has not loaded by then, the action would come as a surprise. */
const ACTION_WAITS_MS = 20 * SECOND_MS;

const isSigningIn = (name?: string): boolean => name === 'SignIn' || name === 'Code';

/** A visitor's navigator has no member's screens, so a move to one goes unhandled. */
export function askToSignInFor({ payload }: NavigationAction): void {
  const { name, params } = (payload ?? {}) as Partial<Destination>;
  if (name) askToSignIn({ name, params });
}

/** Looks after what a visitor was doing, from the request to sign in until it has carried on. */
export function useSignInDetour(stage: Stage, isLaunch: boolean): void {
  useEffect(() => {
    if (stage === 'newcomer') return undefined;
    if (stage === 'member') {
      awaited.setState({ path: null, routes: null });
      const timer = setTimeout(() => awaited.setState({ action: null }), ACTION_WAITS_MS);
      return () => clearTimeout(timer);
    }

    // The screen that someone signed out from is not where the next member should land.
    if (!isLaunch) awaited.setState(NOTHING_AWAITED);
    let wasSigningIn = false;
    const stops = [
      navigationRef.addListener('state', () => {
        const isNow = isSigningIn(navigationRef.getCurrentRoute()?.name);
        if (wasSigningIn && !isNow) awaited.setState({ routes: null, action: null });
        wasSigningIn = isNow;
      }),
      // What the server told a visitor is not what it tells a member.
      useSession.subscribe(({ member }, before) => member && !before.member && forgetAnswers()),
    ];
    return () => stops.forEach((stop) => stop());
  }, [stage, isLaunch]);
}
