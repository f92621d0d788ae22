import { setStringAsync } from 'expo-clipboard';

export const appLinkTo: ((path: string) => string) | null = (path) => `bogosa://${path}`;

/** Most desktop browsers have no share sheet, so there the link is copied. */
export async function shareLink(url: string): Promise<'offered' | 'copied'> {
  if ('share' in navigator) {
    await navigator.share({ url }).catch((error: DOMException) => {
      if (error.name !== 'AbortError') throw error;
    });
    return 'offered';
  }
  if (!(await setStringAsync(url))) throw new Error('The browser refused the clipboard');
  return 'copied';
}
