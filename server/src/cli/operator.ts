import { text } from 'node:stream/consumers';

import type { Command } from 'commander';

import {
  addOperator,
  listOperatorNames,
  randomPassword,
  removeOperator,
  resetPassword,
} from '../features/operators';
import { withContext } from './command-line';

function addPasswordCommand(
  command: Command,
  store: typeof addOperator | typeof resetPassword,
): void {
  command
    .argument('<name>')
    .option('--password-stdin', 'read the password from standard input, not generate one')
    .action(async (name: string, { passwordStdin }: { passwordStdin?: boolean }) => {
      const password = passwordStdin ? await text(process.stdin) : randomPassword();
      await withContext((ctx) => store(ctx, name, password));
      console.log(`${name} can now sign in at /admin.`);
      if (!passwordStdin) console.log(`Password, shown only this once: ${password}`);
    });
}

export function addOperatorCommands(program: Command): void {
  const operator = program.command('operator').description("manage the console's accounts");

  addPasswordCommand(operator.command('add').description('make an operator'), addOperator);
  addPasswordCommand(
    operator.command('reset').description('give an operator a new password, and sign them out'),
    resetPassword,
  );
  operator
    .command('remove')
    .description('end their access at once; the action log keeps their name')
    .argument('<name>')
    .action(async (name: string) => {
      await withContext((ctx) => removeOperator(ctx, name));
      console.log(`${name} is no longer an operator.`);
    });
  operator
    .command('list')
    .description('list the operators')
    .action(async () => {
      const names = await withContext((ctx) => listOperatorNames(ctx.db));
      console.log(names.join('\n') || 'There are no operators yet.');
    });
}
