import { createStore, del, get, set } from 'idb-keyval';

const clips = createStore('draft-clips', 'clips');
const uris = new Map<string, Promise<string>>();

export async function keepClip(pickedUri: string, fileName: string): Promise<number> {
  const clip = await (await fetch(pickedUri)).blob();
  await set(fileName, clip, clips);
  uris.set(fileName, Promise.resolve(pickedUri));
  return clip.size;
}

async function openClip(fileName: string): Promise<string> {
  const clip = await get<Blob>(fileName, clips);
  if (!clip) throw new Error(`The clip ${fileName} is no longer in this browser`);
  return URL.createObjectURL(clip);
}

export function clipUri(fileName: string): Promise<string> {
  const uri = uris.get(fileName) ?? openClip(fileName);
  uris.set(fileName, uri);
  return uri;
}

export async function forgetClip(fileName: string): Promise<void> {
  void uris.get(fileName)?.then(URL.revokeObjectURL, () => undefined);
  uris.delete(fileName);
  await del(fileName, clips);
}
