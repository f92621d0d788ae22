import { randomBytes } from 'node:crypto';

import type { ClientEvents, ServerEvents } from '@bogosa/contract';
import { io, type Socket } from 'socket.io-client';

import { findOrCreateMember, issueAccessToken } from '../src/features/accounts';
import type { Context } from '../src/platform/context';
import { type Client, createClient } from '../src/platform/http/client';

export type TestSocket = Socket<ServerEvents, ClientEvents> & {
  /** The payloads of that event so far. Wait for one with `expect.poll`. */
  received<Event extends keyof ServerEvents>(event: Event): Parameters<ServerEvents[Event]>[0][];
};

export interface TestMember extends Client {
  id: string;
  contact: string;
  /** An access token that is fresh by the test clock. */
  token(): string;
  /** The same member, calling another server on the same data. */
  at(url: string): TestMember;
  connect(): Promise<TestSocket>;
}

export interface MemberHost {
  url(): string;
  context(): Context;
  sockets: Socket[];
}

function connect(host: MemberHost, token: string): Promise<TestSocket> {
  const socket = io(host.url(), {
    auth: { token },
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
  });
  host.sockets.push(socket);
  const log: [event: string, payload: never][] = [];
  socket.onAny((event: string, payload: unknown) => log.push([event, payload as never]));
  const received = (wanted: string): never[] =>
    log.filter(([event]) => event === wanted).map(([, payload]) => payload);
  return new Promise((resolve, reject) => {
    socket.once('connect', () => resolve(Object.assign(socket, { received })));
    socket.once('connect_error', reject);
  });
}

function actAs(host: MemberHost, id: string, contact: string): TestMember {
  const token = (): string => issueAccessToken(host.context(), id);
  return {
    ...createClient(host.url, token),
    id,
    contact,
    token,
    at: (url) => actAs({ ...host, url: () => url }, id, contact),
    connect: () => connect(host, token()),
  };
}

/** Skips the one-time code, whose limits would stop a test that needs many members. */
export async function createMember(
  host: MemberHost,
  contact = `${randomBytes(6).toString('hex')}@example.test`,
): Promise<TestMember> {
  return actAs(host, (await findOrCreateMember(host.context(), contact)).id, contact);
}
