import type { Command } from 'commander';

import { backUp } from '../backup/back-up';
import { restore } from '../backup/restore';
import { readSettings } from '../platform/settings';

export function addDataCommands(program: Command): void {
  program
    .command('backup')
    .description('write the database, the media and the secret key to one new file')
    .argument('<file>')
    .action(async (file: string) => {
      const rows = await backUp(readSettings(process.env), file);
      console.log(`Backed up ${rows} rows and the media to ${file}.`);
      console.log('It holds the secret key and personal data: keep it as safe as the server.');
    });

  program
    .command('restore')
    .description('restore a backup into an empty DATA_DIR and an empty database of either kind')
    .argument('<file>')
    .action(async (file: string) => {
      const settings = readSettings(process.env);
      const rows = await restore(settings, file);
      console.log(`Restored ${rows} rows, and the media to ${settings.dataDir}.`);
    });
}
