#!/usr/bin/env node
import { Command } from 'commander';

import manifest from '../../../package.json';
import { isDiskFull } from '../platform/db/errors';
import { Refusal } from '../platform/refusal';
import { StartupError } from '../platform/startup-error';
import { runProviderCheck } from './check-provider';
import { addDataCommands } from './data';
import { openApiDocument } from './openapi';
import { addOperatorCommands } from './operator';
import { serve } from './serve';

const SETTINGS_HELP = `
Settings come from the environment:
  PORT           4000
  HOST           127.0.0.1
  DATA_DIR       ./data, for media, the secret key and the embedded database
  DATABASE_URL   PostgreSQL in place of the embedded database
docs/self-hosting.md lists them all.`;

const program = new Command('bogosa')
  .description(manifest.description)
  .version(manifest.version)
  .addHelpText('after', SETTINGS_HELP)
  .showHelpAfterError('(add --help for usage)');

program
  .command('serve')
  .description('serve the API, the app and the operator console')
  .option('--demo', 'load the demo shop into an empty embedded database')
  .action(serve);
addOperatorCommands(program);
addDataCommands(program);
program
  .command('check-provider')
  .description('take ₩1,000 through a payment module and give it back, checking each step')
  .argument('[module]', 'by default, PAYMENT_PROVIDER')
  .action(runProviderCheck);
program
  .command('openapi')
  .description("print the API's OpenAPI document")
  .action(() => console.log(JSON.stringify(openApiDocument(manifest.version), null, 2)));

try {
  await program.parseAsync();
} catch (error) {
  if (isDiskFull(error)) console.error('The disk is full. Free 100 MB or more, and try again.');
  else if (error instanceof StartupError || error instanceof Refusal) console.error(error.message);
  else throw error;
  process.exit(1);
}
