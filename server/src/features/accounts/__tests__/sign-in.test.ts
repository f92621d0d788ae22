import { api, DAY_MS, HOUR_MS, MINUTE_MS } from '@bogosa/contract';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';

import { createClient, openShop } from '../../../../testing';

const shop = await openShop();
afterAll(() => shop.close());
beforeEach(() => shop.clock.advance(2 * DAY_MS));

const ask = (contact) => shop.nobody.call(api.requestCode, { body: { contact } });
const verify = (contact, code) => shop.nobody.call(api.verifyCode, { body: { contact, code } });
const refusedCode = (contact, code) =>
  shop.nobody.refusal(api.verifyCode, { body: { contact, code } });
const refusedAsk = (contact, headers) =>
  shop.nobody.refusal(api.requestCode, { body: { contact }, headers });
const holding = (token) =>
  createClient(
    () => shop.url,
    () => token,
  );
const otherThan = (code) => (code === '000000' ? '000001' : '000000');

async function signIn(typed, stored = typed) {
  shop.clock.advance(MINUTE_MS);
  await ask(typed);
  return verify(typed, await shop.codeSentTo(stored));
}

describe('one-time codes', () => {
  test('every spelling of a phone number is one account', async () => {
    const ids = new Set();
    for (const typed of [
      '010-1234-5678',
      '01012345678',
      '+82 10 1234 5678',
      '+82 010-1234-5678',
      '０１０ １２３４ ５６７８',
    ]) {
      ids.add((await signIn(typed, '+821012345678')).user.id);
    }
    expect(ids.size).toBe(1);
  });

  test('e-mail ignores case and outer spaces', async () => {
    const first = await signIn(' Shopper@Example.Test ', 'shopper@example.test');
    expect((await signIn('shopper@example.test')).user.id).toBe(first.user.id);
  });

  test.each(['', 'hello', '010-12', 'a@b', 'a@example.test\r\nBcc: b@example.test', 1012345678])(
    'the contact %j is refused',
    async (contact) => expect(await refusedAsk(contact)).toMatchObject({ status: 400 }),
  );

  test('a code works once, even when two requests race', async () => {
    const contact = 'once@example.test';
    await ask(contact);
    const body = { contact, code: await shop.codeSentTo(contact) };
    const replies = await Promise.all(
      [1, 2, 3].map(() => shop.nobody.send(api.verifyCode, { body })),
    );
    expect(replies.map((reply) => reply.status).sort()).toEqual([200, 400, 400]);
  });

  test('a code lasts 5 minutes', async () => {
    await ask('late@example.test');
    shop.clock.advance(5 * MINUTE_MS);
    const code = await shop.codeSentTo('late@example.test');
    expect(await refusedCode('late@example.test', code)).toMatchObject({
      status: 400,
      code: 'code_expired',
    });
  });

  test.each([
    [4, 200],
    [5, 400],
  ])('after %i wrong tries the right code answers %i', async (tries, status) => {
    const contact = 'guess@example.test';
    await ask(contact);
    const code = await shop.codeSentTo(contact);
    for (let tried = 0; tried < tries; tried++) {
      expect(await refusedCode(contact, otherThan(code))).toMatchObject({ code: 'wrong_code' });
    }
    expect((await shop.nobody.send(api.verifyCode, { body: { contact, code } })).status).toBe(
      status,
    );
  });

  test('the last wrong try says to ask for a new code', async () => {
    const contact = 'clumsy@example.test';
    await ask(contact);
    const wrong = otherThan(await shop.codeSentTo(contact));
    for (let tried = 0; tried < 4; tried++) {
      expect((await refusedCode(contact, wrong)).message).toMatch(/try again/);
    }
    expect((await refusedCode(contact, wrong)).message).toMatch(/Ask for a new one/);
  });

  test('asking again too soon tells whether the last code still works', async () => {
    const contact = 'back@example.test';
    await ask(contact);
    shop.clock.advance(20_000);
    expect((await refusedAsk(contact)).codeAgeMs).toBeGreaterThanOrEqual(20_000);
    await verify(contact, await shop.codeSentTo(contact));
    expect(await refusedAsk(contact)).not.toHaveProperty('codeAgeMs');
  });

  test('a contact may ask once a minute and 10 times a day', async () => {
    const contact = 'eager@example.test';
    for (let asked = 0; asked < 10; asked++) {
      await ask(contact);
      expect(await refusedAsk(contact)).toMatchObject({ status: 429 });
      shop.clock.advance(MINUTE_MS);
    }
    expect((await refusedAsk(contact)).retryAfterMs).toBeGreaterThan(23 * HOUR_MS);
    shop.clock.advance(DAY_MS);
    await ask(contact);
  });

  test('the default sender refuses a forwarded request', async () => {
    const refusal = await refusedAsk('far@example.test', { 'X-Forwarded-For': '127.0.0.2' });
    expect(refusal).toMatchObject({ status: 403, code: 'local_only' });
  });

  test("refusals come in the caller's language", async () => {
    const refusal = await refusedAsk('nope', { 'Accept-Language': 'ko-KR' });
    expect(refusal.message).toBe('휴대폰 번호나 이메일 주소를 입력해 주세요');
  });
});

describe('tokens', () => {
  const refresh = (refreshToken) => shop.nobody.call(api.refreshTokens, { body: { refreshToken } });
  const refusedRefresh = (refreshToken) =>
    shop.nobody.refusal(api.refreshTokens, { body: { refreshToken } });

  test('a member is new until they have saved preferences', async () => {
    const first = await signIn('new@example.test');
    expect(first).toMatchObject({ isNew: true, user: { isComplete: false } });
    expect(first.user.handle).toMatch(/^[a-z0-9_]{3,20}$/);
    const second = await signIn('new@example.test');
    expect(second.isNew).toBe(true);
    await holding(second.accessToken).call(api.savePreferences, { body: { itemIds: [1, 2, 3] } });
    expect((await signIn('new@example.test')).isNew).toBe(false);
  });

  test('an expired access token is refreshed, also after a lost reply', async () => {
    const { accessToken, refreshToken, user } = await signIn('refresh@example.test');
    shop.clock.advance(HOUR_MS);
    expect(await holding(accessToken).refusal(api.getMe)).toMatchObject({ status: 401 });
    await refresh(refreshToken);
    const again = await refresh(refreshToken);
    expect((await holding(again.accessToken).call(api.getMe)).id).toBe(user.id);
  });

  test('a refresh token ends at sign-out, or after 60 days', async () => {
    const left = await signIn('leave@example.test');
    const stayed = await signIn('leave@example.test');
    await shop.nobody.call(api.signOut, { body: { refreshToken: left.refreshToken } });
    expect(await refusedRefresh(left.refreshToken)).toMatchObject({ status: 401 });
    await refresh(stayed.refreshToken);
    shop.clock.advance(60 * DAY_MS);
    expect(await refusedRefresh(stayed.refreshToken)).toMatchObject({ status: 401 });
  });
});

describe('profiles', () => {
  test('creator mode needs a chosen handle and a display name', async () => {
    const member = await shop.member();
    await member.call(api.updateMe, { body: { displayName: '하나'.normalize('NFD') } });
    expect(await member.refusal(api.becomeCreator)).toMatchObject({ code: 'profile_incomplete' });
    await member.call(api.updateMe, { body: { handle: '@Hana_1' } });
    expect(await member.call(api.becomeCreator)).toMatchObject({
      isCreator: true,
      handle: 'hana_1',
      displayName: '하나',
    });
    const taken = await (await shop.member()).refusal(api.updateMe, { body: { handle: 'hana_1' } });
    expect(taken).toMatchObject({ status: 409, code: 'handle_taken' });
  });

  test('limits count code points', async () => {
    const member = await shop.member();
    await member.call(api.updateMe, { body: { bio: '😀'.repeat(150) } });
    expect(await member.refusal(api.updateMe, { body: { bio: 'a'.repeat(151) } })).toMatchObject({
      status: 400,
    });
  });

  test('a profile shows follows and blocks, and no contact', async () => {
    const [fan, star] = [await shop.member(), await shop.member()];
    const params = { id: star.id };
    await fan.call(api.follow, { params });
    await fan.call(api.follow, { params });
    await fan.call(api.block, { params });
    const profile = await fan.call(api.getProfile, { params });
    expect(profile).toMatchObject({
      followerCount: 1,
      followingCount: 0,
      isFollowed: true,
      isBlocked: true,
    });
    expect(JSON.stringify(profile)).not.toContain(star.contact);
    expect((await fan.call(api.listBlocked)).items.map(({ id }) => id)).toEqual([star.id]);

    await fan.call(api.unfollow, { params });
    await fan.call(api.unblock, { params });
    expect(await fan.call(api.getProfile, { params })).toMatchObject({
      followerCount: 0,
      isFollowed: false,
      isBlocked: false,
    });
    expect(await star.refusal(api.follow, { params })).toMatchObject({ status: 400 });
  });

  test('there are 34 preference items, and at least 3 different ones must be picked', async () => {
    const member = await shop.member();
    expect((await member.call(api.listPreferenceItems)).items).toHaveLength(34);
    const refusal = await member.refusal(api.savePreferences, { body: { itemIds: [1, 2, 2] } });
    expect(refusal).toMatchObject({ status: 400, message: 'Pick at least 3' });
  });
});

test("the random handle is not a chosen one, and nobody can take a deleted member's", async () => {
  const member = await shop.member();
  const { handle } = await member.call(api.getMe);
  await member.call(api.updateMe, { body: { handle, displayName: 'Mina' } });
  expect(await member.refusal(api.becomeCreator)).toMatchObject({ code: 'profile_incomplete' });
  const body = { handle: 'deleted_da8a27a71421' };
  expect(await member.refusal(api.updateMe, { body })).toMatchObject({ code: 'handle_taken' });
});
