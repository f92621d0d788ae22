import { Platform, Share } from 'react-native';

export type ShareOutcome = 'shared' | 'copied' | 'dismissed';

/** The app is already open. */
export const appLinkTo: ((path: string) => string) | null = null;

export async function shareLink(url: string): Promise<ShareOutcome> {
  // Android shares only `message`; iOS makes a preview of `url`.
  const { action } = await Share.share(Platform.OS === 'ios' ? { url } : { message: url });
  // Android reports every sheet as shared.
  return action === 'dismissedAction' ? 'dismissed' : 'shared';
}
