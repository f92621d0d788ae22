import { api, limits, SECOND_MS } from '@bogosa/contract';
import type { Socket } from 'socket.io-client';
import { afterAll, describe, expect, test, vi } from 'vitest';

import { heard, join, listProduct, openShop, say } from '../../../../testing';
import { eraseAccountOf } from '../../accounts';
import { eraseMessagesOf } from '..';
import { chatScenes, history, idOf, inbox, unread } from './helpers';

const shop = await openShop();
shop.clock.hold();
afterAll(() => shop.close());
const { online, dm, premiere, report, takeDown } = chatScenes(shop);

describe('direct messages', () => {
  test('a pair has one conversation, even when both start it at once', async () => {
    const [ann, bo] = [await shop.member(), await shop.member()];
    const started = await Promise.all([
      ann.call(api.startConversation, { body: { userId: bo.id } }),
      bo.call(api.startConversation, { body: { userId: ann.id } }),
      ann.call(api.startConversation, { body: { userId: bo.id } }),
    ]);
    expect(new Set(started.map(({ id }) => id)).size).toBe(1);
    expect(started[0]).toMatchObject({
      kind: 'dm',
      memberIds: [ann.id, bo.id].sort(),
      peer: { id: bo.id },
    });
    expect(await inbox(bo)).toEqual([]);
    expect(await ann.refusal(api.startConversation, { body: { userId: ann.id } })).toMatchObject({
      status: 400,
    });
  });

  test('a DM arrives without a join or an acknowledgement, and names its product', async () => {
    const { ann, bo, id } = await dm(await shop.seller());
    const { id: productId, title } = await listProduct(bo);
    const text = '재고 있나요?';
    ann.socket.emit('message:send', {
      conversationId: id,
      text: text.normalize('NFD'),
      clientId: 'c1',
      productId,
    });
    const expected = { text, seq: 1, senderId: ann.id, product: { title } };
    await expect.poll(() => bo.socket.received('message:new')).toMatchObject([expected]);
    await expect.poll(() => heard(ann.socket)).toEqual([text]);
    expect(await inbox(bo)).toMatchObject([
      { id, peer: { id: ann.id }, unreadCount: 1, lastMessage: expected },
    ]);
  });

  test('a repeated clientId is stored and delivered once', async () => {
    const { ann, bo, id } = await dm();
    const sockets = [ann.socket, ann.socket, await ann.connect()];
    const receipts = await Promise.all(
      sockets.map((socket) => say(socket, id, 'Once', { clientId: 'same' })),
    );
    await say(ann.socket, id, 'Next');
    expect(new Set(receipts.map(idOf)).size).toBe(1);
    await expect.poll(() => heard(bo.socket)).toEqual(['Once', 'Next']);
    expect(await history(bo, id)).toEqual(['Next', 'Once']);
  });

  test('a burst keeps its order, pages backwards, and can be fetched from a gap', async () => {
    const { ann, bo, id } = await dm();
    const texts = Array.from({ length: 25 }, (_, n) => `m${n + 1}`);
    await Promise.all(texts.map((text) => say(ann.socket, id, text)));
    await expect.poll(() => heard(bo.socket)).toEqual(texts);
    const { nextCursor: cursor } = await bo.call(api.listMessages, { params: { id } });
    expect(await history(bo, id, { cursor })).toEqual(['m5', 'm4', 'm3', 'm2', 'm1']);
    expect(await history(bo, id, { after: '23' })).toEqual(['m25', 'm24']);
    expect(await history(bo, id, { after: '3', cursor })).toEqual(['m5', 'm4']);
    expect(
      await bo.refusal(api.listMessages, { params: { id }, query: { after: '-1' } }),
    ).toMatchObject({ status: 400 });
  });

  test('unread counts follow reading and replying', async () => {
    const { ann, bo, id } = await dm();
    const read = (seq: number) => bo.call(api.markRead, { params: { id }, body: { seq } });
    for (const text of ['1', '2', '3']) await say(ann.socket, id, text);
    expect([await unread(ann), await unread(bo)]).toEqual([0, 3]);
    await read(2);
    await read(1);
    expect(await unread(bo)).toBe(1);
    await read(999);
    await say(ann.socket, id, '4');
    expect(await unread(bo)).toBe(1);
    await say(bo.socket, id, 'Reply');
    expect([await unread(ann), await unread(bo)]).toEqual([1, 0]);
  });

  test('the inbox pages, with the latest conversation first', async () => {
    const seller = await online();
    const ids = [];
    for (let n = 0; n < 22; n++) {
      const { id } = await seller.call(api.startConversation, {
        body: { userId: (await shop.member()).id },
      });
      await say(seller.socket, id, 'Hello');
      ids.unshift(id);
    }
    const oldest = ids.pop() ?? '';
    await say(seller.socket, oldest, 'Again');
    const first = await seller.call(api.listConversations);
    const rest = await seller.call(api.listConversations, {
      query: { cursor: first.nextCursor ?? '' },
    });
    expect([...first.items, ...rest.items].map(({ id }) => id)).toEqual([oldest, ...ids]);
  });

  test('an outsider can neither join, read nor write', async () => {
    const { ann, bo, id } = await dm();
    const outsider = await online();
    expect(await join(outsider.socket, id)).toMatchObject({ code: 'not_found' });
    await say(ann.socket, id, 'Private');
    expect(await say(outsider.socket, id, 'Intruding')).toMatchObject({ code: 'not_found' });
    for (const endpoint of [api.getConversation, api.listMessages]) {
      expect(await outsider.refusal(endpoint, { params: { id } })).toMatchObject({ status: 404 });
    }
    expect(
      await outsider.refusal(api.markRead, { params: { id }, body: { seq: 1 } }),
    ).toMatchObject({ status: 404 });
    expect(heard(outsider.socket)).toEqual([]);
    expect(await history(bo, id)).toEqual(['Private']);
  });

  test('a block stops DMs both ways, in an old thread too, until it is undone', async () => {
    const { ann, bo, id } = await dm();
    await say(ann.socket, id, 'Before');
    await bo.call(api.block, { params: { id: ann.id } });
    expect(await say(ann.socket, id, 'Blocked')).toMatchObject({ code: 'unreachable' });
    expect(await say(bo.socket, id, 'Blocking')).toMatchObject({ code: 'blocked' });
    expect(await ann.refusal(api.startConversation, { body: { userId: bo.id } })).toMatchObject({
      status: 403,
    });
    expect(await bo.call(api.getConversation, { params: { id } })).toMatchObject({
      closure: 'blocked',
    });

    await bo.call(api.unblock, { params: { id: ann.id } });
    await say(ann.socket, id, 'After');
    await expect.poll(() => heard(bo.socket)).toEqual(['Before', 'After']);
  });

  test('a reported message leaves history and inbox, and a reported member is heard no more', async () => {
    const { ann, bo, id } = await dm();
    await say(ann.socket, id, 'Fine');
    await report(bo, 'message', idOf(await say(ann.socket, id, 'Rude')));
    expect(await history(bo, id)).toEqual(['Fine']);
    expect(await inbox(bo)).toMatchObject([{ unreadCount: 1, lastMessage: { text: 'Fine' } }]);

    await report(bo, 'user', ann.id);
    expect(await say(ann.socket, id, 'Unheard')).toMatchObject({ ok: true });
    expect(await join(bo.socket, id)).toMatchObject({ code: 'not_found' });
    expect(heard(bo.socket)).toEqual(['Fine', 'Rude']);
    expect([await inbox(bo), await unread(bo)]).toEqual([[], 0]);
  });

  test('both sides hear that a message was removed, and sending it again does not bring it back', async () => {
    const { ann, bo, id } = await dm();
    await say(ann.socket, id, 'Fine');
    const rudeId = idOf(await say(ann.socket, id, 'Rude', { clientId: 'rude' }));
    await takeDown(rudeId);
    for (const { socket } of [ann, bo]) {
      await expect
        .poll(() => socket.received('message:remove'))
        .toEqual([{ id: rudeId, conversationId: id, kind: 'dm' }]);
    }
    expect(await say(ann.socket, id, 'Rude', { clientId: 'rude' })).toMatchObject({
      code: 'removed',
    });
    expect(await history(bo, id)).toEqual(['Fine']);
    expect(await inbox(bo)).toMatchObject([{ unreadCount: 1, lastMessage: { text: 'Fine' } }]);
    const { rows } = await shop.context.database.db.executeSql(
      'select text from messages where id = $1',
      [rudeId],
    );
    expect(rows).toEqual([{ text: '' }]);
  });

  test("a deleted member's messages go, and their open socket can send no more", async () => {
    const { ann, bo, id } = await dm();
    const live = await premiere();
    await say(bo.socket, id, 'Mine');
    await say(ann.socket, id, 'Personal');
    await shop.context.transaction(async (tx) => {
      await eraseMessagesOf(tx, ann.id);
      await eraseAccountOf(tx, ann.id, shop.clock.now());
    });
    expect(await history(bo, id)).toEqual(['Mine']);
    expect(await inbox(bo)).toMatchObject([{ closure: 'unreachable', unreadCount: 0 }]);
    expect(await say(ann.socket, id, 'Ghost')).toMatchObject({ ok: false });
    expect(await say(ann.socket, live.id, 'Ghost')).toMatchObject({ ok: false });
  });
});

describe('trouble', () => {
  test('bad payloads are refused and the socket carries on', async () => {
    const { ann, bo, id } = await dm();
    const loose: Socket = ann.socket;
    const good = { conversationId: id, text: 'Hi', clientId: 'c' };
    const texts = ['', ' ', 'a'.repeat(1001), 'a\0', 5, {}].map((text) => ({ ...good, text }));
    for (const payload of [null, 7, 'hi', [], {}, { ...good, conversationId: 'x' }, ...texts]) {
      expect(await loose.emitWithAck('message:send', payload)).toMatchObject({
        code: 'invalid_input',
      });
    }
    loose.emit('join').emit('leave', null).emit('message:send', {}, 'not a function');
    await say(ann.socket, id, '😀'.repeat(1000));
    expect(await history(bo, id)).toEqual(['😀'.repeat(1000)]);
  });

  test('a flood is slowed with error:rate', async () => {
    const { socket } = await online();
    const loose: Socket = socket;
    for (let n = 0; n < 2 * limits.request.perMemberPerSecond; n++) loose.emit('leave', {});
    await expect.poll(() => socket.received('error:rate')[0]).toEqual({ retryAfterMs: SECOND_MS });
  });

  test('a database error fails that one message, which can be sent again', async () => {
    const { ann, bo, id } = await dm();
    const logged = vi.spyOn(shop.context.log, 'error').mockReturnThis();
    const alter = (change: string) =>
      shop.context.database.db.executeSql(`alter table messages ${change}`);
    await alter('add constraint broken check (false) not valid');
    expect(await say(ann.socket, id, 'Secret', { clientId: 'c' })).toMatchObject({
      code: 'unavailable',
    });
    await alter('drop constraint broken');
    expect(JSON.stringify(logged.mock.calls)).toMatch(/^(?!.*Secret).*Chat event failed/);
    logged.mockRestore();

    expect(await say(ann.socket, id, 'Secret', { clientId: 'c' })).toMatchObject({
      result: { seq: 1 },
    });
    await expect.poll(() => heard(bo.socket)).toEqual(['Secret']);
  });
});
