// Installs the package from `npm pack` and from this repository's git URL, each into an empty
// folder, and runs the core loop there. It takes minutes, so `npm test` leaves it out.
import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { api } from '@bogosa/contract';

import manifest from '../package.json';
import { buy, type Client, createClient, tap } from '../server/testing';
import { superviseChild } from '../server/testing/children';
import { SERVING } from '../server/testing/process';
import { signInByCode } from '../server/testing/sign-in';
import { contactOf } from '../server/src/demo/cast';

function npm(cwd: string, ...args: string[]): void {
  execFileSync('npm', [...args, '--loglevel=error'], { cwd, stdio: 'inherit' });
}

async function signIn(url: string, folder: string, contact: string): Promise<Client> {
  const accessToken = await signInByCode(url, path.join(folder, 'data'), contact);
  return createClient(
    () => url,
    () => accessToken,
  );
}

async function checkPage(address: URL): Promise<void> {
  const script = /<script[^>]* src="([^"]+)"/.exec(await (await fetch(address)).text())?.[1];
  assert.ok(script && (await fetch(new URL(script, address))).ok, `${address} is not served whole`);
}

async function runCoreLoop(url: string, folder: string): Promise<void> {
  for (const page of ['/app/', '/admin/']) await checkPage(new URL(page, url));

  const shopper = await signIn(url, folder, 'newcomer@example.test');
  await shopper.call(api.savePreferences, { body: { itemIds: [1, 2, 3] } });
  const feed = await shopper.call(api.getFeed, { query: { tab: 'for_you' } });
  const video = feed.items.find(({ products }) => products[0]?.status === 'active');
  assert.ok(video?.url && video.products[0], 'The feed has nothing to buy');
  assert.ok((await fetch(new URL(video.url, url))).ok, 'The video does not load');

  const creator = await signIn(url, folder, contactOf(video.creator.handle));
  const before = await creator.call(api.getStudio);
  const product = await shopper.call(api.getProduct, { params: { id: video.products[0].id } });
  await tap(shopper, video.id, product.id);
  await buy(shopper, product, { option: product.options[0] });
  const after = await creator.call(api.getStudio);
  assert.equal(after.pendingKrw - before.pendingKrw, Math.floor(product.priceKrw / 20));
}

async function checkInstall(source: string): Promise<void> {
  console.log(`Installing ${source}`);
  const folder = mkdtempSync(path.join(scratch, 'owner-'));
  writeFileSync(path.join(folder, 'package.json'), '{}');
  npm(folder, 'install', '--no-audit', '--no-fund', source);

  const env = { PATH: process.env.PATH, PORT: '0' };
  const child = spawn('node_modules/.bin/bogosa', ['serve', '--demo'], { cwd: folder, env });
  const server = await superviseChild(child, SERVING, 'SIGKILL');
  await runCoreLoop(String(server.ready[1]), folder);
  assert.equal(await server.end('SIGTERM'), 0);
  console.log('The core loop ran.');
}

const scratch = mkdtempSync(path.join(tmpdir(), 'bogosa-installs-'));
try {
  npm('.', 'pack', '--pack-destination', scratch);
  await checkInstall(path.join(scratch, `${manifest.name}-${manifest.version}.tgz`));
  await checkInstall(`git+${pathToFileURL('.')}`);
} finally {
  rmSync(scratch, { recursive: true });
}
