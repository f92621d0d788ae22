import { existsSync } from 'node:fs';
import path from 'node:path';

import { type Context, openContext } from '../platform/context';
import { EMBEDDED_FOLDER } from '../platform/db/embedded';
import { SECRET_FILE } from '../platform/secrets';
import { readSettings } from '../platform/settings';
import { StartupError } from '../platform/startup-error';

/** How this owner runs a command: through npm in a checkout, or by name once installed. */
export function commandLine(args: string): string {
  const isNpmScript = ['start', 'serve', 'bogosa'].includes(process.env.npm_lifecycle_event ?? '');
  return `${isNpmScript ? 'npm run bogosa --' : 'bogosa'} ${args}`;
}

/** Opens the data that the settings name for the length of one command. */
export async function withContext<T>(work: (ctx: Context) => Promise<T>): Promise<T> {
  const ctx = await openContext(readSettings(process.env));
  try {
    return await work(ctx);
  } finally {
    await ctx.close();
  }
}

/** Without this, a mistyped DATA_DIR would be audited or backed up as a new, empty shop. */
export function requireShop(): void {
  const { dataDir, databaseUrl, secretKey } = readSettings(process.env);
  const has = (name: string): boolean => existsSync(path.join(dataDir, name));
  if (databaseUrl ? secretKey || has(SECRET_FILE) : has(EMBEDDED_FOLDER)) return;
  throw new StartupError(`There is no shop in ${dataDir}. Set DATA_DIR to the server's.`);
}
