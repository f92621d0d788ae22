import { SECOND_MS } from '@bogosa/contract';
import type { PaymentBrowser } from './types';

const LEAVING_MS = 10 * SECOND_MS;

export const browser: PaymentBrowser = {
  appScheme: () => undefined,
  close() {},
  // The app is loaded anew on the way back, unless Back revives this page or leaving was stopped.
  open: (url) =>
    new Promise((resolve) => {
      const stay = (): void => resolve(undefined);
      window.addEventListener('pageshow', stay, { once: true });
      setTimeout(stay, LEAVING_MS);
      window.location.assign(url);
    }),
};
