import type { BrowserContextOptions } from '@playwright/test';

import { startSession } from '../../server/src/features/accounts';
import type { Context } from '../../server/src/platform/context';

/** Where the app's web build keeps it. */
const REFRESH_TOKEN_KEY = 'refresh-token';

/** The storage of a browser profile in which that member, or nobody, is signed in. */
export async function signedInState(
  { context, url }: { context: Context; url: string },
  memberId?: string,
  ...alsoStored: { name: string; value: string }[]
): Promise<BrowserContextOptions['storageState']> {
  const session = memberId && (await startSession(context, memberId));
  const token = session ? [{ name: REFRESH_TOKEN_KEY, value: session.refreshToken }] : [];
  return { cookies: [], origins: [{ origin: url, localStorage: [...token, ...alsoStored] }] };
}
