import type { FileChooser, Locator } from '@playwright/test';

/** Presses a button that opens the file picker, and picks these. */
export async function chooseFiles(
  opener: Locator,
  files: Parameters<FileChooser['setFiles']>[0],
): Promise<void> {
  const [picker] = await Promise.all([opener.page().waitForEvent('filechooser'), opener.click()]);
  await picker.setFiles(files);
}
