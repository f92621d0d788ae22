import { writeFile } from 'node:fs/promises';

import { createClient, openShop } from '../../../testing';
import { openFixtures } from '../../../testing/clips';
import { startServerProcess } from '../../../testing/process';
import { createSharedClock } from '../../../testing/shared-clock';

/** Smaller than the defaults, so that a run writes little to disk. */
export const CLIP_MB = 64;
export const QUOTA_MB = 4 * CLIP_MB;

/** Only sets the scene. Whatever is on trial goes to `server`, a process on the same data. */
export const shop = await openShop({ env: { RENDER_WORKERS: '0' } });
export const fixtures = await openFixtures();
export const clock = createSharedClock(shop.env.DATA_DIR);

/** Both clocks stand still but for this, so every boundary is exact. */
export function pass(ms) {
  clock.jump(ms);
  shop.clock.set(clock.now());
}
clock.hold();
shop.clock.hold();
pass(0);

const stuckEngine = fixtures.path('stuck-engine.mjs');
await writeFile(stuckEngine, 'export default { transcribe: () => new Promise(() => {}) };');

export const startCappedServer = (env) =>
  startServerProcess({
    ...shop.env,
    ...clock.env,
    NODE_OPTIONS: `${clock.env.NODE_OPTIONS} --max-old-space-size=128`,
    ...env,
  });

export const server = await startCappedServer({
  RENDER_WORKERS: '1',
  MAX_UPLOAD_MB: String(CLIP_MB),
  MEMBER_QUOTA_MB: String(QUOTA_MB),
  TRANSCRIBER: stuckEngine,
});

export async function closeRig() {
  await server.stop();
  await Promise.all([shop.close(), fixtures.remove()]);
}

export const nobody = createClient(() => server.url);
export const newMember = async () => (await shop.shopper()).at(server.url);
export const newCreator = async () => (await shop.creator()).at(server.url);

/** While the clock stands still a member's second never ends, so a wait must keep within its requests. */
export const WAITING = { timeout: 100_000, interval: 400 };

export const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));

/** Sends all at once, and counts the answers by status. */
export async function tally(count, send) {
  const counts = {};
  for (const reply of await Promise.all(times(count, send))) {
    await reply.arrayBuffer();
    counts[reply.status] = (counts[reply.status] ?? 0) + 1;
  }
  return counts;
}
