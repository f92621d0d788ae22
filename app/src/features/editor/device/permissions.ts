import { requestRecordingPermissionsAsync } from 'expo-audio';
import { requestCameraPermissionsAsync } from 'expo-image-picker';
import { openSettings } from 'expo-linking';

export type Permission = 'camera' | 'microphone';

const requests: Record<Permission, () => Promise<{ granted: boolean }>> = {
  camera: () => requestCameraPermissionsAsync(),
  // The picker never reports this one: without it, iOS records in silence.
  microphone: () => requestRecordingPermissionsAsync(),
};

export async function isAllowed(permission: Permission): Promise<boolean> {
  return (await requests[permission]()).granted;
}

export function showPermissionSettings(): Promise<unknown> {
  return openSettings();
}
