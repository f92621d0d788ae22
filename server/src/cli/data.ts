import type { Command } from 'commander';

import { backUp } from '../backup/back-up';
import { restore } from '../backup/restore';
import { describeDifference, runAudit } from '../features/audit';
import { readSettings } from '../platform/settings';
import { StartupError } from '../platform/startup-error';
import { moveFolderToBucket } from '../platform/store/moving';
import { requireShop, withContext } from './command-line';

export function addDataCommands(program: Command): void {
  program
    .command('audit')
    .description('recompute stock, orders, earnings and payouts, and print every difference')
    .action(async () => {
      requireShop();
      const differences = await withContext((ctx) => runAudit(ctx.db));
      for (const difference of differences) console.log(describeDifference(difference));
      console.log(`Differences: ${differences.length}`);
      if (differences.length > 0) process.exitCode = 1;
    });

  program
    .command('backup')
    .description('write the database, the media and the secret key to one new file')
    .argument('<file>')
    .action(async (file: string) => {
      requireShop();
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
      console.log(
        `Restored ${rows} rows, and the media to ${settings.bucket ? 'the bucket' : settings.dataDir}.`,
      );
    });

  program
    .command('move-media')
    .description('move the media from DATA_DIR into the bucket at S3_URL, with the servers stopped')
    .action(async () => {
      requireShop();
      const count = await withContext(async ({ settings, store }) => {
        if (!settings.bucket) throw new StartupError('Set S3_URL to the bucket to move it into.');
        return moveFolderToBucket(settings.dataDir, store);
      });
      console.log(`Moved ${count} files into the bucket.`);
    });
}
