import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { api } from '@bogosa/contract';

import { createClient } from '../src/platform/http/client';

/** The last code that the local sender delivered to that contact. */
export async function codeSentTo(dataDir: string, contact: string): Promise<string> {
  const outbox = await readFile(path.join(dataDir, 'outbox.jsonl'), 'utf8');
  const letter = outbox
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line) as { to: string; code: string })
    .findLast(({ to }) => to === contact);
  if (!letter) throw new Error(`No code was sent to ${contact}`);
  return letter.code;
}

/** Signs in to a server in another process by one-time code, and gives the access token. */
export async function signInByCode(url: string, dataDir: string, contact: string): Promise<string> {
  const nobody = createClient(() => url);
  await nobody.call(api.requestCode, { body: { contact } });
  const code = await codeSentTo(dataDir, contact);
  return (await nobody.call(api.verifyCode, { body: { contact, code } })).accessToken;
}
