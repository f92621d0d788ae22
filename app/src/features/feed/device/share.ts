import { Platform, Share } from 'react-native';

/** The app is already open. */
export const appLinkTo: ((path: string) => string) | null = null;

export async function shareLink(url: string): Promise<'offered' | 'copied'> {
  // Android shares only `message`; iOS makes a preview of `url`.
  await Share.share(Platform.OS === 'ios' ? { url } : { message: url });
  return 'offered';
}
