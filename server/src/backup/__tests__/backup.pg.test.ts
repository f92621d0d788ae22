import { readdir, readFile, stat, writeFile } from 'node:fs/promises';

import { api } from '@bogosa/contract';
import { afterAll, beforeAll, expect, it, onTestFinished } from 'vitest';

import { buy, createClient, publishVideo, tap } from '../../../testing';
import { type Fixtures, openFixtures } from '../../../testing/clips';
import { runCommand, startServerProcess } from '../../../testing/process';
import { signInByCode } from '../../../testing/sign-in';
import { createStorage, type Storage } from '../../../testing/storage';
import { demoAccounts } from '../../demo';
import { readSettings } from '../../platform/settings';
import { startServer } from '../../server';

let files: Fixtures;
let backup: string;
let token: string;
let before: Awaited<ReturnType<typeof lookAround>>;

async function emptyPostgres(): Promise<Storage['env']> {
  const storage = await createStorage(process.env.TEST_CLUSTER_URL);
  onTestFinished(() => storage.remove());
  return storage.env;
}

/** What one demo creator sees. Their token works only where the secret key came along. */
async function lookAround(url: string) {
  const creator = createClient(
    () => url,
    () => token,
  );
  const { pendingKrw, settledKrw, paidOutKrw } = await creator.call(api.getStudio);
  const { id } = await creator.call(api.getMe);
  const [video] = (await creator.call(api.listMemberVideos, { params: { id } })).items;
  return {
    totals: { pendingKrw, settledKrw, paidOutKrw },
    statement: await creator.call(api.listEarnings),
    products: await creator.call(api.listProducts),
    videoBytes: (await (await fetch(new URL(video?.url ?? '', url))).arrayBuffer()).byteLength,
  };
}

beforeAll(async () => {
  files = await openFixtures();
  backup = files.path('shop.tgz');
  const DATA_DIR = files.path('demo');
  // An operator's account does not keep the demo shop out, and outlives its loading.
  const operator = { name: 'early', password: 'made before the first start' };
  await runCommand(
    ['operator', 'add', 'early', '--password-stdin'],
    { DATA_DIR },
    operator.password,
  );
  const server = await startServerProcess({ DATA_DIR }, ['--demo']);
  await createClient(() => server.url).call(api.signInOperator, { body: operator });
  const contact = demoAccounts.Creators?.[0] ?? '';
  expect(server.output()).toContain(contact);

  token = await signInByCode(server.url, DATA_DIR, contact);
  before = await lookAround(server.url);
  await server.stop();
  expect(await runCommand(['backup', backup], { DATA_DIR })).toMatchObject({ exitCode: 0 });
}, 300_000);
afterAll(() => files.remove());

it('moves the embedded demo shop into PostgreSQL, where it adds up and trades on', async () => {
  const env = await emptyPostgres();
  expect(await runCommand(['restore', backup], env)).toMatchObject({ exitCode: 0, stderr: '' });
  const server = await startServer(readSettings({ ...env, PORT: '0' }));
  onTestFinished(() => server.stop());
  expect(before.totals.settledKrw).toBeGreaterThan(0);
  expect(before.videoBytes).toBeGreaterThan(10_000);
  expect(await lookAround(server.url)).toEqual(before);

  const member = createClient(
    () => server.url,
    () => token,
  );
  const creator = { ...member, id: (await member.call(api.getMe)).id };
  expect(
    (await member.call(api.getFeed, { query: { tab: 'for_you' } })).items.length,
  ).toBeGreaterThan(10);
  const product = before.products.items.find(({ stock }) => stock > 0) ?? expect.unreachable();
  const video = await publishVideo(server, creator, { productIds: [product.id] });
  await tap(member, video.id, product.id);
  expect(await buy(member, product, { option: product.options[0] })).toMatchObject({
    status: 'paid',
  });
  expect(await runCommand(['audit'], env)).toMatchObject({
    exitCode: 0,
    stdout: 'Differences: 0\n',
  });

  // PostgreSQL is backed up while it serves, and the way back is open too.
  const again = files.path('again.tgz');
  const embedded = { DATA_DIR: files.path('embedded') };
  expect(await runCommand(['backup', again], env)).toMatchObject({ exitCode: 0 });
  expect(await runCommand(['restore', again], embedded)).toMatchObject({ exitCode: 0 });
  expect(await runCommand(['audit'], embedded)).toMatchObject({ exitCode: 0 });

  const overData = { ...env, DATA_DIR: files.path('new') };
  expect((await runCommand(['restore', backup], env)).stderr).toContain(
    'Set DATA_DIR to a new folder',
  );
  expect((await runCommand(['restore', backup], overData)).stderr).toContain(
    'database is not empty',
  );
  expect(await readdir(overData.DATA_DIR)).toEqual([]);

  await server.context.database.db.executeSql('update skus set stock = stock + 1');
  expect(await runCommand(['audit'], env)).toMatchObject({
    exitCode: 1,
    stdout: expect.stringMatching(/^stock \S+: recorded/),
  });
});

it('refuses a cut or foreign file, and leaves the target empty', async () => {
  const env = await emptyPostgres();
  const whole = await readFile(backup);
  for (const bytes of [whole.subarray(0, whole.length / 2), 'not a backup']) {
    await writeFile(files.path('bad.tgz'), bytes);
    const { exitCode, stderr } = await runCommand(['restore', files.path('bad.tgz')], env);
    expect([exitCode, stderr]).toEqual([1, expect.stringMatching(/^\S+ could not be read.*\n$/)]);
    expect(await readdir(env.DATA_DIR)).toEqual([]);
  }
});

it('keeps a backup private, never overwrites one, and needs a shop to back up', async () => {
  expect((await stat(backup)).mode & 0o077).toBe(0);
  const over = await runCommand(['backup', backup], { DATA_DIR: files.path('demo') });
  expect(over.stderr).toContain('needs a new file');
  const nothing = await runCommand(['backup', files.path('x')], { DATA_DIR: files.path('typo') });
  expect(nothing.stderr).toContain('There is no shop');
});
