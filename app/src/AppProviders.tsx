import { useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { DialogHost, ToastHost } from '@/components';
import { KeyboardProvider } from '@/components/keyboard';
import { COLUMN_WIDTH, FLOATING_SHADOW, palettes } from '@/constants';
import { Surface } from '@/context';
import { persistOptions, queryClient } from '@/services/api';

export function AppProviders({ children }: { children: ReactNode }): ReactElement {
  return (
    <GestureHandlerRootView style={styles.window}>
      <View style={styles.column}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
              <Surface>
                <DialogHost />
                <OnceRestored>{children}</OnceRestored>
                <ToastHost />
              </Surface>
            </PersistQueryClientProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </View>
    </GestureHandlerRootView>
  );
}

/** A screen that mounted earlier would take the saved answers, as they arrive, for the server's. */
function OnceRestored({ children }: { children: ReactNode }): ReactNode {
  return useIsRestoring() ? null : children;
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center', backgroundColor: palettes.navy.card },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    overflow: 'hidden',
    boxShadow: FLOATING_SHADOW,
  },
});
