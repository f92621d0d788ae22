import { setStringAsync } from 'expo-clipboard';
import type { ShareOutcome } from './device';

export const appLinkTo: ((path: string) => string) | null = (path) => `bogosa://${path}`;

/** Most desktop browsers have no share sheet, so there the link is copied. */
export async function shareLink(url: string): Promise<ShareOutcome> {
  if ('share' in navigator) {
    return navigator.share({ url }).then(
      () => 'shared',
      (error: DOMException) => (error.name === 'AbortError' ? 'dismissed' : Promise.reject(error)),
    );
  }
  if (!(await setStringAsync(url))) throw new Error('The browser refused the clipboard');
  return 'copied';
}
