// Builds the named targets into dist/, or all of them. One whose inputs are unchanged is skipped.
import { existsSync } from 'node:fs';
import { mkdir, open } from 'node:fs/promises';
import locks from 'fs-native-extensions';
import { fail } from './support/failure';
import { fingerprint } from './support/fingerprint';
import { TARGETS, type Target } from './support/targets';

const STAMPS = '.cache/builds';

async function buildIfStale(name: string, target: Target): Promise<void> {
  await mkdir(STAMPS, { recursive: true });
  const stamp = await open(`${STAMPS}/${name}`, 'a+');
  try {
    // Several servers may be started from one checkout at the same moment.
    await locks.waitForLock(stamp.fd);
    const current = fingerprint(target.inputs);
    if (existsSync(target.output) && (await stamp.readFile('utf8')) === current) return;

    console.log(`Building ${target.title}…`);
    await stamp.truncate();
    await target.build(target.output);
    await stamp.write(current);
  } finally {
    await stamp.close();
  }
}

const requested = process.argv.slice(2);
for (const name of requested.length > 0 ? requested : Object.keys(TARGETS)) {
  const target =
    TARGETS[name] ??
    fail(`There is no "${name}" to build. Try ${Object.keys(TARGETS).join(', ')}.`);
  await buildIfStale(name, target).catch((error: Error) =>
    fail(`Building "${name}" failed. ${error.message}`),
  );
}
