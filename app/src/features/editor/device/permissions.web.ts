import { confirm } from '@/components';
import { commonMessages, currentLanguage } from '@/context';
import { messages } from '../messages';

export type Permission = 'camera' | 'microphone';

/** A file chooser needs no permission, so only a refusal that the browser has on record counts. */
export async function isAllowed(permission: Permission): Promise<boolean> {
  const status = await navigator.permissions.query({ name: permission }).catch(() => undefined);
  return status?.state !== 'denied';
}

/** A page cannot open the browser's settings, so it says where they are. */
export function showPermissionSettings(): Promise<unknown> {
  const text = messages[currentLanguage()];
  return confirm({
    icon: 'settings-outline',
    title: text.openSettings,
    message: text.browserSettings,
    confirmLabel: commonMessages[currentLanguage()].done,
  });
}
