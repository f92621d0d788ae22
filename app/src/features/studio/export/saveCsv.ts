import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { onSignOut } from '@/services/session';

const folder = (): Directory => new Directory(Paths.cache, 'statements');

// No sooner: on Android the receiving app may read the file after the sheet has closed.
onSignOut(() => folder().exists && folder().delete());

/** Hands the file to the share sheet, from where it can go to Files, mail or a spreadsheet. */
export async function saveCsv(name: string, bytes: ArrayBuffer): Promise<void> {
  const file = new File(folder(), name);
  file.create({ intermediates: true, overwrite: true });
  file.write(new Uint8Array(bytes));
  await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
}
