import { Directory, File, Paths } from 'expo-file-system';

// Drafts keep names, not addresses: iOS moves an app's folder on every update.
const folder = (): Directory => new Directory(Paths.document, 'draft-clips');

/** Takes a picked clip out of the cache, which the system may empty. Gives its size in bytes. */
export async function keepClip(pickedUri: string, fileName: string): Promise<number> {
  folder().create({ idempotent: true });
  const kept = new File(folder(), fileName);
  await new File(pickedUri).move(kept);
  return kept.size;
}

export async function clipUri(fileName: string): Promise<string> {
  const kept = new File(folder(), fileName);
  if (!kept.exists) throw new Error(`The clip ${fileName} is no longer on this device`);
  return kept.uri;
}

export async function forgetClip(fileName: string): Promise<void> {
  const kept = new File(folder(), fileName);
  if (kept.exists) kept.delete();
}
