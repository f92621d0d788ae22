// Data that the first release's own code wrote, opened by today's server. Each *.checks.ts file in
// upgrade/ gets a copy of it, once as it lay and once restored from that release's backup file.
import { afterAll, beforeAll, describe, expect } from 'vitest';

import { type Fixtures, openFixtures } from '../../testing/clips';
import { firstRelease } from '../../testing/release';
import { createBareStorage, type Storage } from '../../testing/storage';
import { restore } from '../backup/restore';
import { readSettings } from '../platform/settings';
import { openUpgraded, type Stored, type Upgraded, writeWithFirstRelease } from './upgrade/stored';

const checkFiles = import.meta.glob('./upgrade/*.checks.ts', { eager: true, import: 'default' });

let files: Fixtures;
let stored: Stored;
let storages: Record<string, Storage>;

beforeAll(async () => {
  const bare = () => createBareStorage(process.env.TEST_CLUSTER_URL);
  const [inPlace, restored] = [await bare(), await bare()];
  storages = { 'in place': inPlace, 'from its backup': restored };
  files = await openFixtures();
  stored = await writeWithFirstRelease(inPlace, files);

  const backup = files.path('backup.tgz');
  expect(await firstRelease.run(['backup', backup], inPlace.env)).toMatchObject({ exitCode: 0 });
  await restore(readSettings(restored.env), backup);
}, 400_000);

afterAll(() => Promise.all([files, ...Object.values(storages)].map((each) => each.remove())));

describe.each(['in place', 'from its backup'])("the first release's data, %s", (way) => {
  describe.each(Object.keys(checkFiles))('%s', (file) => {
    const upgraded = {} as Upgraded;
    beforeAll(async () => void Object.assign(upgraded, await openUpgraded(storages[way], stored)));
    afterAll(() => upgraded.shop.close());
    checkFiles[file](upgraded);
  });
});
