import { chooseFiles } from './chooseFiles.web';
import type { FileType } from './types';

export * from './types';

export async function saveFile(name: string, bytes: ArrayBuffer, type: FileType): Promise<void> {
  const href = URL.createObjectURL(new Blob([bytes], { type: type.mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
}

export async function pickFile({ mimeType }: FileType): Promise<ArrayBuffer | undefined> {
  const [file] = await chooseFiles(mimeType, 1);
  return file?.arrayBuffer();
}
