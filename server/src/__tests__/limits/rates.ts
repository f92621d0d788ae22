import { randomUUID } from 'node:crypto';
import { connect } from 'node:net';
import { text as readText } from 'node:stream/consumers';

import { api, DAY_MS, HOUR_MS, limits, MINUTE_MS, pathOf, SECOND_MS } from '@bogosa/contract';
import { expect } from 'vitest';

import {
  join,
  lineOf,
  listProduct,
  orderInput,
  publishVideo,
  say,
  sendEvents,
} from '../../../testing';
import { takeAllowance } from '../../platform/allowance';
import { newCreator, newMember, nobody, pass, server, shop, tally, times, WAITING } from './rig';

const KIB = 1024;
const newContact = () => `${randomUUID()}@example.test`;
const askForCode = (contact) => nobody.send(api.requestCode, { body: { contact } });
const newVideo = async () => publishVideo(shop, await shop.creator());

/** Of one too many at once, one is refused, and so is any other until the window has passed. */
export async function tryRate({ limit, windowMs, status }, send) {
  expect(await tally(limit + 1, send)).toEqual({ [status]: limit, 429: 1 });
  pass(windowMs - 1);
  expect(await tally(1, send)).toEqual({ 429: 1 });
  pass(1);
  expect(await tally(1, send)).toEqual({ [status]: 1 });
}

/** Pipelined, and to a path that needs no database, so that a slow machine too gets past the limit. */
async function firstRefused(perSecond, headers = '') {
  const request = `GET /products/1 HTTP/1.1\r\nHost: shop\r\n${headers}`;
  const connection = connect(Number(new URL(server.url).port), '127.0.0.1');
  connection.write(`${request}\r\n`.repeat(2 * perSecond) + `${request}Connection: close\r\n\r\n`);
  return (await readText(connection)).match(/(?<=HTTP\/1\.1 )\d+/g).indexOf('429');
}

export const RATE_TRIALS = {
  async 'JSON body'(kib) {
    const member = await newMember();
    const send = (bytes) => () =>
      fetch(server.url + pathOf(api.updateMe), {
        method: 'PATCH',
        headers: { Authorization: `Bearer ${member.token()}`, 'Content-Type': 'application/json' },
        body: '{"bio":"Hi"}'.padEnd(bytes),
      });
    expect(await tally(20, send(kib * KIB))).toEqual({ 200: 20 });
    expect(await tally(20, send(kib * KIB + 1))).toEqual({ 413: 20 });
  },

  async "A member's requests, and their socket events"(perSecond) {
    const [flooder, other] = [await newMember(), await newMember()];
    expect(await firstRefused(perSecond, `Authorization: Bearer ${flooder.token()}\r\n`)).toBe(
      perSecond,
    );
    expect((await other.call(api.getMe)).id).toBe(other.id);

    const socket = await flooder.connect();
    const leave = () => socket.emitWithAck('leave', { conversationId: flooder.id });
    const receipts = await Promise.all(times(3 * perSecond, leave));
    expect(receipts.findIndex(({ ok }) => !ok)).toBeGreaterThanOrEqual(perSecond);
    expect(socket.received('error:rate')).not.toEqual([]);
  },

  async "Visitors' requests from one network address"(perSecond) {
    const member = await newMember();
    expect(await firstRefused(perSecond)).toBe(perSecond);
    expect((await member.send(api.getFeed)).status).toBe(200);
  },

  async 'A socket packet'(kib) {
    const socket = await (await newMember()).connect();
    // A Socket.IO event with the acknowledgement id 0, under Engine.IO's one byte of its own.
    const packet = (bytes) => `20["leave",{"conversationId":"${randomUUID()}"}]`.padEnd(bytes - 1);
    const { engine } = socket.io;
    const answered = new Promise((resolve) => engine.once('message', resolve));
    engine.write(packet(kib * KIB));
    expect(await answered).toContain('"ok":true');
    engine.write(packet(kib * KIB + 1));
    await expect.poll(() => socket.connected).toBe(false);
  },

  async 'A code'(minutes, tries) {
    const newCode = async () => {
      const contact = newContact();
      await askForCode(contact);
      return { contact, code: await shop.codeSentTo(contact) };
    };
    const verify = async (body) => (await nobody.send(api.verifyCode, { body })).status;
    const miss = ({ contact, code }) =>
      verify({ contact, code: code === '000000' ? '000001' : '000000' });
    const [lastTry, spent, late] = [await newCode(), await newCode(), await newCode()];
    await Promise.all([
      ...times(tries - 1, () => miss(lastTry)),
      ...times(tries, () => miss(spent)),
    ]);
    pass(minutes * MINUTE_MS - 1);
    expect([await verify(lastTry), await verify(lastTry)]).toEqual([200, 400]);
    expect(await verify(spent)).toBe(400);
    pass(1);
    expect(await verify(late)).toBe(400);
  },

  async 'Codes for one contact'(perMinute, perDay) {
    const contact = newContact();
    const ask = () => askForCode(contact);
    await tryRate({ limit: perMinute, windowMs: MINUTE_MS, status: 204 }, ask);
    for (let sent = 2 * perMinute; sent <= perDay; sent++) {
      pass(MINUTE_MS);
      expect((await ask()).status).toBe(sent < perDay ? 204 : 429);
    }
  },

  async 'Codes from one network address'(limit) {
    pass(HOUR_MS);
    await tryRate({ limit, windowMs: HOUR_MS, status: 204 }, () => askForCode(newContact()));
  },

  async "A buyer's unpaid checkouts"(limit) {
    const [buyer, product] = [await newMember(), await listProduct(await shop.seller())];
    const order = () => buyer.send(api.placeOrder, orderInput([lineOf(product)]));
    expect(await tally(limit + 1, order)).toEqual({ 201: limit, 409: 1 });
  },

  async "An event's age"(days) {
    const { id } = await newVideo();
    const likeOfAge = async (ageMs) => {
      const member = await newMember();
      await sendEvents(member, { type: 'like', videoId: id, ageMs });
      return (await member.call(api.getVideo, { params: { id } })).isLiked;
    };
    expect([await likeOfAge(days * DAY_MS), await likeOfAge(days * DAY_MS + 1)]).toEqual([
      true,
      false,
    ]);
  },

  async 'A cursor'(hours) {
    const [creator, member] = [await shop.creator(), await newMember()];
    await Promise.all(times(limits.request.pageSize + 1, () => publishVideo(shop, creator)));
    let cursor;
    // The feed's index is refreshed by the process's own time.
    await expect
      .poll(async () => (cursor = (await member.call(api.getFeed)).nextCursor), WAITING)
      .not.toBeNull();
    const readOn = async () => (await member.send(api.getFeed, { query: { cursor } })).status;
    pass(hours * HOUR_MS - 1);
    expect(await readOn()).toBe(200);
    pass(1);
    expect(await readOn()).toBe(409);
  },

  async "One member's comments"(limit) {
    const [member, body] = [await newMember(), { videoId: (await newVideo()).id, text: 'Hi' }];
    await tryRate({ limit, windowMs: MINUTE_MS, status: 201 }, () =>
      member.send(api.postComment, { body }),
    );
  },

  async 'One member in live chat'(messages, seconds) {
    const creator = await newCreator();
    const params = { id: (await publishVideo(shop, creator)).id };
    const room = await creator.call(api.startPremiere, { params });
    const [here, elsewhere] = [await creator.connect(), await creator.at(shop.url).connect()];
    await join(here, room.id);
    for (let sent = 0; sent < messages; sent++) await say(elsewhere, room.id, 'Hi');
    pass(seconds * SECOND_MS - 1);
    expect(await say(here, room.id, 'Too soon')).toMatchObject({ ok: false });
    expect(here.received('error:rate')).toEqual([{ retryAfterMs: 1 }]);
    pass(1);
    expect(await say(here, room.id, 'Now')).toMatchObject({ ok: true });
  },

  async 'One live room'(perSecond) {
    const creator = await newCreator();
    const params = { id: (await publishVideo(shop, creator)).id };
    const room = await creator.call(api.startPremiere, { params });
    const crowd = await Promise.all(
      Array.from({ length: perSecond }, async () => (await newMember()).connect()),
    );
    const receipts = await Promise.all(crowd.map((socket) => say(socket, room.id, 'Hi')));
    expect(receipts.filter(({ ok }) => !ok)).toEqual([]);
    for (const socket of crowd) socket.close();

    const elsewhere = await creator.at(shop.url).connect();
    expect(await say(elsewhere, room.id, 'Welcome')).toMatchObject({ code: 'too_fast' });
    // Within the member's own 2 s, which the room's refusal did not use up.
    pass(SECOND_MS);
    expect(await say(elsewhere, room.id, 'Welcome')).toMatchObject({ ok: true });
  },

  async 'Sign-in tries in 15 minutes'(forName, forAddress) {
    const windowMs = 15 * MINUTE_MS;
    const guess = (name) => nobody.send(api.signInOperator, { body: { name, password: 'guess' } });
    pass(windowMs);
    expect(await tally(forName + 1, () => guess('admin'))).toEqual({ 400: forName, 429: 1 });
    // A try costs a slow hash, so those in between are only counted.
    const allowance = { key: 'operator sign-in 127.0.0.1', limit: forAddress, windowMs };
    for (let tried = forName; tried < forAddress - 1; tried++) {
      await takeAllowance(shop.context.db, shop.clock.now(), allowance);
    }
    await tryRate({ limit: 1, windowMs, status: 400 }, () => guess(randomUUID()));
  },
};
