import { type Context, openContext } from '../platform/context';
import { readSettings } from '../platform/settings';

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
