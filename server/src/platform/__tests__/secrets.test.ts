import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile, rm, writeFile } from 'node:fs/promises';

import { api } from '@bogosa/contract';
import { expect, it, onTestFinished } from 'vitest';

import { createClient, openShop } from '../../../testing';
import { startServer } from '../../server';
import { readSettings } from '../settings';

it('opens a database with its own secret and no other', async () => {
  const shop = await openShop();
  onTestFinished(() => shop.close());
  const token = (await shop.shopper()).token();
  const file = `${shop.env.DATA_DIR}/secret.key`;
  const secret = await readFile(file);
  const start = (env = {}) => startServer(readSettings({ ...shop.env, ...env }));

  await shop.restart(async () => {
    await writeFile(file, '');
    await expect(start()).rejects.toThrow(/secret\.key is empty/);
    await writeFile(file, randomBytes(32));
    await expect(start()).rejects.toThrow(/secret\.key is not the key of this database/);
    await rm(file);
    await expect(start()).rejects.toThrow(/secret\.key is missing/);
    expect(existsSync(file)).toBe(false);
    await expect(start({ SECRET_KEY: 'ab'.repeat(32) })).rejects.toThrow(/^SECRET_KEY is not/);
    shop.env.SECRET_KEY = secret.toString('hex');
  });
  await createClient(
    () => shop.url,
    () => token,
  ).call(api.getMe);
  expect(existsSync(file)).toBe(false);
});
