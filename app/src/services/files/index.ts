import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { onSignOut } from '@/services/session';
import type { FileType } from './types';

export * from './types';

const folder = (): Directory => new Directory(Paths.cache, 'statements');

// No sooner: on Android the receiving app may read the file after the sheet has closed.
onSignOut(() => folder().exists && folder().delete());

/** Hands the file to the share sheet, from where it can go to Files, mail or a spreadsheet. */
export async function saveFile(name: string, bytes: ArrayBuffer, type: FileType): Promise<void> {
  const file = new File(folder(), name);
  file.create({ intermediates: true, overwrite: true });
  file.write(new Uint8Array(bytes));
  await shareAsync(file.uri, type);
}

/** Opens the system's file picker. Cancelling gives nothing. */
export async function pickFile({ mimeType }: FileType): Promise<ArrayBuffer | undefined> {
  const { result } = await File.pickFileAsync({ mimeTypes: [mimeType] });
  return result?.arrayBuffer();
}
