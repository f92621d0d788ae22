import type { LocalFile } from '@/services/upload';

/** Browsers on Windows and Linux do not count HEIC as an image, so expo-image-picker refuses it. */
const PHOTO_TYPES = 'image/*,.heic,.heif';

/** Photos go up as they are, and the server converts them. Cancelling gives no photos. */
export function pickPhotos(limit: number): Promise<LocalFile[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: PHOTO_TYPES,
    multiple: limit > 1,
    hidden: true,
  });
  // Safari reports the choice only to an input that is on the page.
  document.body.append(input);
  return new Promise((resolve) => {
    const finish = (): void => {
      const files = Array.from(input.files ?? []).slice(0, limit);
      resolve(files.map((file) => ({ uri: URL.createObjectURL(file) })));
      input.remove();
    };
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    input.click();
  });
}
