import { randomUUID } from 'node:crypto';

import { api } from '@bogosa/contract';

import type { Context } from '../src/platform/context';
import { readSettings } from '../src/platform/settings';
import { type RunningServer, startServer } from '../src/server';
import { type Client, createClient } from '../src/platform/http/client';
import { createTestClock, type TestClock } from './clock';
import { createMember, type MemberHost, type TestMember } from './members';
import { codeSentTo } from './sign-in';
import { createStorage, type Storage } from './storage';

/** A real server on fresh data, in this process, with a clock that the test moves. */
export interface Shop {
  readonly url: string;
  readonly context: Context;
  /** The settings it runs with, for a server process on the same data. */
  env: Record<string, string> & { DATA_DIR: string };
  clock: TestClock;
  nobody: Client;
  /** Whoever has that contact, or a new member as sign-in leaves them: a random handle, no preferences. */
  member(contact?: string): Promise<TestMember>;
  /** A member who has chosen preferences. */
  shopper(itemIds?: number[]): Promise<TestMember>;
  creator(handle?: string): Promise<TestMember>;
  seller(shopName?: string): Promise<TestMember>;
  /** The last code that the local sender delivered to that contact. */
  codeSentTo(contact: string): Promise<string>;
  sweep(): Promise<void>;
  /** Moves the clock, then acts on the deadlines that have passed. */
  pass(ms: number): Promise<void>;
  restart(whileDown?: () => Promise<void>): Promise<void>;
  /** A second server on the same data and clock. PostgreSQL only. */
  addServer(): Promise<RunningServer>;
  close(): Promise<void>;
}

export interface ShopOptions {
  env?: Record<string, string>;
  /** The PostgreSQL cluster to make its database in. By default, the test run's, if it has one. */
  clusterUrl?: string;
  /** Data to open in place of fresh data. Closing the shop removes it. */
  storage?: Storage;
  clock?: TestClock;
}

/** True in the test run's `postgres` project. */
export const isPostgres = Boolean(process.env.TEST_CLUSTER_URL);

export async function openShop(options: ShopOptions = {}): Promise<Shop> {
  const { clusterUrl = process.env.TEST_CLUSTER_URL, clock = createTestClock() } = options;
  const storage = options.storage ?? (await createStorage(clusterUrl));
  const env = { PORT: '0', LOG_LEVEL: 'warn', ...storage.env, ...options.env };
  const start = (PORT = env.PORT): Promise<RunningServer> =>
    startServer(readSettings({ ...env, PORT }), { clock });
  let server = await start();
  const others: RunningServer[] = [];
  const host: MemberHost = { url: () => server.url, context: () => server.context, sockets: [] };

  const shopper: Shop['shopper'] = async (itemIds = [1, 2, 3]) => {
    const member = await createMember(host);
    await member.call(api.savePreferences, { body: { itemIds } });
    return member;
  };

  return {
    get url() {
      return server.url;
    },
    get context() {
      return server.context;
    },
    env,
    clock,
    nobody: createClient(host.url),
    member: (contact) => createMember(host, contact),
    shopper,
    async creator(name) {
      const member = await shopper();
      const handle = name ?? `creator_${member.id.slice(-8)}`;
      await member.call(api.updateMe, { body: { handle, displayName: handle } });
      await member.call(api.becomeCreator);
      return member;
    },
    async seller(shopName = `Test shop ${randomUUID().slice(0, 8)}`) {
      const member = await shopper();
      await member.call(api.setUpSeller, { body: { shopName } });
      return member;
    },
    codeSentTo: (contact) => codeSentTo(env.DATA_DIR, contact),
    sweep: () => server.sweep(),
    pass(ms) {
      clock.advance(ms);
      return server.sweep();
    },
    async restart(whileDown) {
      await server.stop();
      await whileDown?.();
      server = await start(new URL(server.url).port);
    },
    async addServer() {
      const other = await start('0');
      others.push(other);
      return other;
    },
    async close() {
      for (const socket of host.sockets) socket.close();
      await Promise.all([server, ...others].map((running) => running.stop()));
      await storage.remove();
    },
  };
}
