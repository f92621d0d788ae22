import { api, HOUR_MS } from '@bogosa/contract';
import { afterAll, describe, expect, test } from 'vitest';

import { heard, join, openShop, publishVideo, say } from '../../../../testing';
import { chatScenes, history, idOf } from './helpers';

const shop = await openShop();
shop.clock.hold();
afterAll(() => shop.close());
const { online, premiere, report, takeDown } = chatScenes(shop);

describe('premieres', () => {
  test('only the creator of a published video opens one, and it lasts an hour', async () => {
    const { host, id, params, viewer } = await premiere();
    const fan = await viewer();
    const draft = { id: (await publishVideo(shop, host, { visibility: 'draft' })).id };
    expect(await fan.refusal(api.startPremiere, { params })).toMatchObject({ status: 404 });
    expect(await host.refusal(api.startPremiere, { params: draft })).toMatchObject({ status: 409 });
    expect(await host.call(api.startPremiere, { params })).toMatchObject({
      id,
      kind: 'live',
      videoId: params.id,
    });
    expect((await fan.call(api.getVideo, { params })).premiere).toMatchObject({
      conversationId: id,
    });

    shop.clock.advance(HOUR_MS - 1);
    expect(await say(fan.socket, id, 'Just in time')).toMatchObject({ ok: true });
    shop.clock.advance(1);
    expect(await say(host.socket, id, 'Too late')).toMatchObject({ code: 'ended' });
    expect((await fan.call(api.getVideo, { params })).premiere).toBeNull();
    expect((await host.call(api.startPremiere, { params })).id).not.toBe(id);
  });

  test('the host ends it early, and the room is told', async () => {
    const { host, id, params, viewer } = await premiere();
    const fan = await viewer();
    expect(await fan.refusal(api.endPremiere, { params })).toMatchObject({ status: 404 });
    await host.call(api.endPremiere, { params });
    await host.call(api.endPremiere, { params });
    expect(await say(fan.socket, id, 'Encore')).toMatchObject({ code: 'ended' });
    expect(fan.socket.received('premiere:end')).toEqual([{ conversationId: id }]);
    expect((await fan.call(api.getVideo, { params })).premiere).toBeNull();
  });

  test('a member sends one message in 2 s, and a repeat is not a second one', async () => {
    const { host, id, viewer } = await premiere();
    const fan = await viewer();
    await say(fan.socket, id, 'First', { clientId: 'first' });
    expect(await say(fan.socket, id, 'First', { clientId: 'first' })).toMatchObject({ ok: true });
    shop.clock.advance(1500);
    expect(await say(fan.socket, id, 'Second', { clientId: 'second' })).toMatchObject({
      code: 'too_fast',
    });
    expect(fan.socket.received('error:rate')).toEqual([{ retryAfterMs: 500 }]);
    shop.clock.advance(500);
    await say(fan.socket, id, 'Second', { clientId: 'second' });
    await expect.poll(() => heard(host.socket)).toEqual(['First', 'Second']);
  });

  test('forty members who speak at once are all heard in order, except by one who reported them', async () => {
    const { host, id, viewer } = await premiere();
    const [reporter, rude] = [await viewer(), await online()];
    await report(reporter, 'user', rude.id);
    const crowd = await Promise.all(Array.from({ length: 39 }, () => online()));
    crowd.splice(20, 0, rude);
    const receipts = await Promise.all(crowd.map((member) => say(member.socket, id, member.id)));
    expect(receipts.filter(({ ok }) => !ok)).toEqual([]);
    await expect
      .poll(() => host.socket.received('message:new').map(({ seq }) => seq))
      .toEqual(crowd.map((_, index) => index + 1));
    await expect
      .poll(() => heard(reporter.socket))
      .toEqual(heard(host.socket).filter((text) => text !== rude.id));
  });

  test('the room hears that a message was removed', async () => {
    const { host, id, viewer } = await premiere();
    const rudeId = idOf(await say((await viewer()).socket, id, 'Rude'));
    await takeDown(rudeId);
    await expect
      .poll(() => host.socket.received('message:remove'))
      .toEqual([{ id: rudeId, conversationId: id, kind: 'live' }]);
    expect(await history(host, id)).toEqual([]);
  });

  test('whoever loses sight of the video, leaves or reports the sender hears no more', async () => {
    const { host, id, viewer } = await premiere('followers');
    const [speaker, unfollower, leaver, reporter] = [
      await viewer(),
      await viewer(),
      await viewer(),
      await viewer(),
    ];
    const stranger = await online();
    expect(await join(stranger.socket, id)).toMatchObject({ code: 'not_found' });
    await unfollower.call(api.unfollow, { params: { id: host.id } });
    await new Promise((done) => leaver.socket.emit('leave', { conversationId: id }, done));
    await report(reporter, 'user', speaker.id);

    await say(speaker.socket, id, 'From a fan');
    await say(host.socket, id, 'From the host');
    await expect.poll(() => heard(speaker.socket)).toEqual(['From a fan', 'From the host']);
    await expect.poll(() => heard(reporter.socket)).toEqual(['From the host']);
    for (const { socket } of [unfollower, stranger]) {
      expect(await say(socket, id, 'Hello?')).toMatchObject({ code: 'not_found' });
      expect(heard(socket)).toEqual([]);
    }
    await join(leaver.socket, id);
    expect(heard(leaver.socket)).toEqual([]);
  });
});
