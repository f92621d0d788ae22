import { limits, SECOND_MS } from '@bogosa/contract';
import { randomUUID } from 'expo-crypto';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  type ImagePickerAsset,
} from 'expo-image-picker';
import type { DraftClip } from '../drafts/draft';
import { keepClip } from './clipStore';
import { durationOf } from './footage';
import { isAllowed, type Permission } from './permissions';

export type ClipSource = 'library' | 'camera';

/** Android 9 and older also ask for photo storage, from inside the camera call. */
export type Denial = Permission | 'photos';

/** The library needs none: the system's picker hands over only what the member chose. */
const NEEDS: Record<ClipSource, Permission[]> = { library: [], camera: ['camera', 'microphone'] };

export async function findDenied(source: ClipSource): Promise<Permission | undefined> {
  for (const permission of NEEDS[source]) {
    if (!(await isAllowed(permission))) return permission;
  }
  return undefined;
}

export function isStorageDenied(error: unknown): boolean {
  return (error as { code?: string } | null)?.code === 'ERR_USER_REJECTED_PERMISSIONS';
}

/** May give more than `room`: browsers and older Android pickers ignore the limit. */
export async function pickVideos(source: ClipSource, room: number): Promise<ImagePickerAsset[]> {
  const { assets } = await (source === 'camera'
    ? launchCameraAsync({ mediaTypes: 'videos', videoMaxDuration: limits.video.maxMs / SECOND_MS })
    : launchImageLibraryAsync({
        mediaTypes: 'videos',
        allowsMultipleSelection: true,
        orderedSelection: true,
        // Otherwise iOS fails on any clip that it has moved to iCloud.
        shouldDownloadFromNetwork: true,
        selectionLimit: room,
      }));
  return assets ?? [];
}

/** Undefined for a file that this device cannot play. */
export async function toDraftClip(picked: ImagePickerAsset): Promise<DraftClip | undefined> {
  const durationMs = await durationOf(picked);
  if (!(durationMs > 0)) return undefined;
  // iOS chooses its reader by the extension.
  const fileName = randomUUID() + (/\.\w{2,4}$/.exec(picked.uri)?.[0] ?? '.mp4');
  const sizeBytes = await keepClip(picked.uri, fileName);
  const mimeType = picked.mimeType ?? 'video/mp4';
  return { fileName, mimeType, sizeBytes, durationMs, startMs: 0, endMs: durationMs };
}
