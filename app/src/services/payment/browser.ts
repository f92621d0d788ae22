import { resolveScheme } from 'expo-linking';
import { dismissAuthSession, openAuthSessionAsync } from 'expo-web-browser';
import { Linking, Platform } from 'react-native';
import type { PaymentBrowser } from './types';

const appScheme = (): string => resolveScheme({});

function close(): void {
  // Android has no such call: its tab goes behind the app when a link opens that.
  if (Platform.OS === 'ios') dismissAuthSession();
}

export const browser: PaymentBrowser = {
  appScheme,
  close,
  async open(url) {
    const resultAddress = `${appScheme()}://checkouts/`;
    // The bank's app may return to another browser, whose link leaves this one open.
    const links = Linking.addEventListener(
      'url',
      (link) => link.url.startsWith(resultAddress) && close(),
    );
    try {
      // Unless it is ephemeral, iOS first asks whether the app may "sign in" to the provider.
      const result = await openAuthSessionAsync(url, resultAddress, {
        preferEphemeralSession: true,
      });
      return result.type === 'success' ? result.url : undefined;
    } finally {
      links.remove();
    }
  },
};
