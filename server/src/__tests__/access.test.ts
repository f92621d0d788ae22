import { api } from '@bogosa/contract';
import { io } from 'socket.io-client';
import { afterAll, describe, expect, test } from 'vitest';

import { createOperator, heard, join, openShop, say } from '../../testing';
import { CALLS } from '../../testing/calls';
import { OK } from '../../testing/outcomes';
import { createWorld, NO_RENDERS } from '../../testing/world';
import { runAudit } from '../features/audit';

const shop = await openShop({ env: NO_RENDERS });
afterAll(() => shop.close());
const operator = await createOperator(shop);

describe('calls', () => {
  test('the table has every call', () => {
    expect(Object.keys(CALLS).sort()).toEqual(Object.keys(api).sort());
  });

  test.each(Object.keys(CALLS))('%s', async (name) => {
    const [expected, prepare = () => undefined] = CALLS[name];
    const world = await createWorld(shop, operator);
    const outcomes = {};
    let input = await prepare(world);
    // The refused go first, at the very thing that the others must then still find as it was.
    const callers = Object.keys(expected).sort(
      (a, b) => (expected[a] === OK) - (expected[b] === OK),
    );
    for (const caller of callers) {
      const reply = await world[caller].send(api[name], input);
      await reply.arrayBuffer();
      outcomes[caller] = reply.ok ? OK : reply.status;
      if (reply.ok && api[name].method !== 'get' && caller !== callers.at(-1))
        input = await prepare(world);
    }
    expect(outcomes).toEqual(expected);
  });

  test('a member without the role is refused what creators and sellers may do', async () => {
    const member = await shop.member();
    for (const call of Object.values(api).filter(({ access }) =>
      ['creator', 'seller', 'payee'].includes(access),
    )) {
      const refusal = await member.refusal(call, { params: { id: member.id } });
      expect(refusal, call.path).toMatchObject({ status: 403, code: `not_${call.access}` });
    }
  });

  test('the books add up after all of them', async () => {
    expect(await runAudit(shop.context.db)).toEqual([]);
  });
});

describe('socket events', () => {
  const leave = (socket, conversationId) => socket.emitWithAck('leave', { conversationId });
  const EVENTS = {
    join: [join, { stranger: false, party: true, owner: true }],
    leave: [leave, { stranger: true, party: true, owner: true }],
    'message:send': [
      (socket, id) => say(socket, id, 'Hi'),
      { stranger: false, party: true, owner: true },
    ],
  };
  const rooms = {
    'a DM': (world) => world.conversation(),
    'a followers-only premiere': async (world) =>
      world.owner.call(api.startPremiere, { params: { id: (await world.video()).id } }),
  };

  test('the table has every event that the server listens to', async () => {
    const member = await shop.member();
    const { id } = await member.connect();
    const listened = shop.context.realtime.io.of('/').sockets.get(id).eventNames();
    const own = listened.filter(
      (event) => !['error', 'disconnect', 'disconnecting'].includes(event),
    );
    expect(own.sort()).toEqual(Object.keys(EVENTS).sort());
  });

  test.each([
    ['nobody', undefined],
    ['an operator', operator.token],
  ])('%s cannot connect', async (_caller, token) => {
    const socket = io(shop.url, { auth: { token }, reconnection: false, forceNew: true });
    const error = await new Promise((resolve) =>
      socket.on('connect_error', resolve).on('connect', resolve),
    );
    socket.close();
    expect(error?.message).toBe('not_signed_in');
  });

  describe.each(Object.keys(rooms))('in %s', (room) => {
    test.each(Object.keys(EVENTS))('%s', async (event) => {
      const [emit, expected] = EVENTS[event];
      const world = await createWorld(shop, operator);
      const { id } = await rooms[room](world);
      const sockets = {};
      const outcomes = {};
      for (const caller of Object.keys(expected)) {
        sockets[caller] = await world[caller].connect();
        outcomes[caller] = (await emit(sockets[caller], id)).ok;
      }
      expect(outcomes).toEqual(expected);

      await join(sockets.owner, id);
      shop.clock.advance(2000);
      await say(sockets.party, id, 'Between us');
      await expect.poll(() => heard(sockets.owner)).toContain('Between us');
      await leave(sockets.stranger, id);
      expect(heard(sockets.stranger)).toEqual([]);
    });
  });
});
