import fs from 'node:fs';

import { api } from '@bogosa/contract';
import { afterAll, beforeAll, expect, it, vi } from 'vitest';

import { createClient, listProduct, openShop, type Shop } from '../../../testing';
import { runCommand, startServerProcess } from '../../../testing/process';
import { signInByCode } from '../../../testing/sign-in';
import { createStorage } from '../../../testing/storage';

let shop: Shop;
beforeAll(async () => void (shop = await openShop()));
afterAll(() => shop.close());

it('syncs the embedded database to disk before it acknowledges a write', async () => {
  const seller = await shop.seller();
  const fsync = vi.spyOn(fs, 'fsyncSync');
  for (let write = 0; write < 20; write++) {
    fsync.mockClear();
    await listProduct(seller);
    expect(fsync).toHaveBeenCalled();
  }
  fsync.mockRestore();
});

it('tells a second process to stop the server first', async () => {
  for (const command of [['serve'], ['operator', 'list'], ['backup', `${shop.env.DATA_DIR}/x`]]) {
    const { exitCode, stderr } = await runCommand(command, shop.env);
    expect(exitCode).toBe(1);
    expect(stderr).toMatch(/^Another process .* Stop the server first\.\n$/);
  }
  expect(fs.existsSync(`${shop.env.DATA_DIR}/x`)).toBe(false);
});

it('keeps every acknowledged write through kill -9, whose lock blocks nothing', async () => {
  const storage = await createStorage();
  let server = await startServerProcess(storage.env);
  const accessToken = await signInByCode(server.url, storage.env.DATA_DIR, 'seller@example.test');
  const seller = createClient(
    () => server.url,
    () => accessToken,
  );
  await seller.call(api.setUpSeller, { body: { shopName: 'Shop' } });

  const acknowledged: string[] = [];
  const writeUntilKilled = async () => {
    for (;;) acknowledged.push((await listProduct(seller)).id);
  };
  const writers = Promise.allSettled([writeUntilKilled(), writeUntilKilled()]);
  await expect.poll(() => acknowledged.length).toBeGreaterThan(20);
  await server.kill();
  await writers;

  server = await startServerProcess(server.env);
  for (const id of acknowledged) {
    expect(await seller.call(api.getProduct, { params: { id } })).toMatchObject({ id });
  }
  await server.stop();
  await storage.remove();
});
