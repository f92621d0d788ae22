import { existsSync } from 'node:fs';

import { listOperatorNames } from '../features/operators';
import { readSettings } from '../platform/settings';
import { type RunningServer, startServer } from '../server';
import { commandLine } from './command-line';

async function describe({ url, context }: RunningServer): Promise<string[]> {
  const { webDir, databaseUrl } = context.settings;
  const hasOperator = (await listOperatorNames(context.db)).length > 0;
  const stopFirst = databaseUrl ? '' : 'stop the server, then ';
  const operatorHint = ` (to get an account, ${stopFirst}run: ${commandLine('operator add <name>')})`;
  return [
    `Bogosa is running at ${url}`,
    `  App:      ${existsSync(webDir) ? `${url}/app/` : 'not built (run: npm run build)'}`,
    `  Console:  ${url}/admin/${hasOperator ? '' : operatorHint}`,
  ];
}

/** The listeners stay, because Ctrl-C under npm delivers its signal twice. */
function shutdownSignal(): Promise<unknown> {
  return new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}

export async function serve(): Promise<void> {
  const server = await startServer(readSettings(process.env));
  const lines = await describe(server);
  const signalled = shutdownSignal();
  console.log(`\n${lines.join('\n')}\n`);

  await signalled;
  console.log('Stopping, once the requests in flight have finished.');
  await server.stop();
  // A module of the owner's may still hold a socket or a timer.
  process.exit(0);
}
