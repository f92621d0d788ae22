import { api } from '@bogosa/contract';
import { expect, onTestFinished, test } from 'vitest';

import { createClient } from '../../../testing';
import { createBareStorage } from '../../../testing/storage';
import { addOperator } from '../../features/operators';
import { openContext } from '../../platform/context';
import { isDemo } from '../../platform/demo-mark';
import { readSettings } from '../../platform/settings';
import { startServer } from '../../server';
import { canTakeDemo, loadDemoShop } from '..';

test('an operator added before the first start gets the demo shop, and can sign in', async () => {
  const storage = await createBareStorage();
  onTestFinished(() => storage.remove());
  const settings = readSettings({ ...storage.env, PORT: '0', LOG_LEVEL: 'warn' });
  const body = { name: 'early', password: 'a long enough password' };
  const ctx = await openContext(settings);
  await addOperator(ctx, body.name, body.password).finally(ctx.close);

  expect(await canTakeDemo(settings)).toBe(true);
  await loadDemoShop(settings);
  const server = await startServer(settings);
  onTestFinished(() => server.stop());
  expect(await isDemo(server.context.db)).toBe(true);
  const session = await createClient(() => server.url).call(api.signInOperator, { body });
  expect(session.name).toBe('early');
}, 400_000);
