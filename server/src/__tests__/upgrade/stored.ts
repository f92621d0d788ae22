import { openShop } from '../../../testing';
import type { Fixtures } from '../../../testing/clips';
import { createTestClock } from '../../../testing/clock';
import { createBareStorage, type Storage } from '../../../testing/storage';
import { digestAt } from './caller';
import { startRelease } from './release';
import { pathsToKeep, trade } from './trading';

export type Stored = Awaited<ReturnType<typeof writeWithFirstRelease>>;
export type Upgraded = Awaited<ReturnType<typeof openUpgraded>>;

const FILE_ADDRESS = /(?<=")\/(media\/|videos\/[\w-]+\/)[^"]+/g;

/** Fills the storage through the first release, and gives what it made and what it then answered. */
export async function writeWithFirstRelease(storage: Storage, files: Fixtures) {
  const release = await startRelease(storage, files);
  try {
    const made = await trade(release);
    const answers = {};
    for (const [name, paths] of Object.entries(pathsToKeep(made))) {
      answers[name] = {};
      for (const path of paths)
        answers[name][path] = await release.members[name].call(`GET ${path}`);
    }
    const digests = {};
    for (const address of new Set(JSON.stringify(answers).match(FILE_ADDRESS))) {
      digests[address] = await digestAt(release.url(), address);
    }
    return { ...made, answers, digests, sessions: release.members, at: release.clock.now() };
  } finally {
    await release.stop();
  }
}

/** Today's server on a copy of the data. Its clock is held where the release stopped, and it renders nothing. */
export async function openUpgraded(original: Storage, stored: Stored) {
  const clock = createTestClock();
  clock.hold();
  clock.set(stored.at);
  const storage = await createBareStorage(process.env.TEST_CLUSTER_URL, original);
  const shop = await openShop({ storage, clock, env: { RENDER_WORKERS: '0' } });
  const members = {};
  for (const [name, { contact }] of Object.entries(stored.sessions)) {
    members[name] = await shop.member(contact);
  }
  return { ...stored, shop, members };
}
