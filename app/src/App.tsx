import Ionicons from '@expo/vector-icons/Ionicons';
import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect, useState, type ReactElement } from 'react';
import { useMouseScrolling } from '@/components/useMouseScrolling';
import { useDeviceSettings } from '@/context';
import { useDeclaredLanguage } from '@/context/useDeclaredLanguage';
import { AppNavigator } from '@/navigation/AppNavigator';
import { awaited } from '@/navigation/signIn';
import { onOnlineChange } from '@/services/online';
import { restoreSession, revokeLeftoverToken } from '@/services/session';
import { AppProviders } from './AppProviders';

export function App(): ReactElement | null {
  const [isReady, setReady] = useState(false);

  useDeclaredLanguage();
  useMouseScrolling();

  useEffect(() => {
    // None of these is worth refusing to start over.
    void Promise.allSettled([
      Ionicons.loadFont(),
      useDeviceSettings.persist.rehydrate(),
      awaited.persist.rehydrate(),
      restoreSession(),
    ]).then(() => {
      setReady(true);
      hideSplash();
    });
    return onOnlineChange(() => void revokeLeftoverToken());
  }, []);

  if (!isReady) return null;
  return (
    <AppProviders>
      <AppNavigator />
    </AppProviders>
  );
}
