import { randomUUID } from 'node:crypto';

import { api, type Endpoint, limits } from '@bogosa/contract';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { createClient, createOperator, openShop, type Shop } from '../../../../testing';
import { addOperator, removeOperator, resetPassword } from '..';

let shop: Shop;
beforeAll(async () => void (shop = await openShop()));
afterAll(() => shop.close());

const signIn = (name: string, password: string) =>
  shop.nobody.send(api.signInOperator, { body: { name, password } });

describe('operator accounts', () => {
  it('has none until the command makes one, and no default password', async () => {
    expect((await signIn('admin', 'admin')).status).toBe(400);
    await expect(addOperator(shop.context, 'admin', 'admin')).rejects.toThrow('12 to 200');
    await expect(addOperator(shop.context, 'two words', 'a long password')).rejects.toThrow('name');
  });

  it('signs in whatever the case and composition of what is typed', async () => {
    await addOperator(shop.context, 'Mina민아', '열두 글자가 넘는 비밀번호예요\n');
    const reply = await signIn(
      ' MINA민아 '.normalize('NFD'),
      '열두 글자가 넘는 비밀번호예요'.normalize('NFD'),
    );
    expect(await reply.json()).toMatchObject({ name: 'mina민아' });
    await expect(addOperator(shop.context, 'mina민아', 'another password')).rejects.toThrow(
      'already',
    );
  });

  it('answers a wrong password and an unknown name alike, then slows the guesser', async () => {
    const { name, password } = await createOperator(shop);
    const wrong = await signIn(name, 'not the password');
    expect(await wrong.json()).toEqual(await (await signIn('nobody', password)).json());

    const tries = limits.operator.signInsPerNameAndAddress;
    const guesses = await Promise.all(Array.from({ length: tries }, () => signIn(name, 'guess')));
    expect(guesses.filter(({ status }) => status === 400)).toHaveLength(tries - 2);
    expect((await signIn(name, password)).status).toBe(429);

    shop.clock.advance(limits.operator.signInWindowMs);
    expect((await signIn(name, password)).status).toBe(200);
  });

  it('ends a session at sign-out, reset, removal and expiry', async () => {
    const endings: ((name: string, token: string) => unknown)[] = [
      (_name, token) =>
        createClient(
          () => shop.url,
          () => token,
        ).call(api.signOutOperator),
      (name) => resetPassword(shop.context, name, 'a brand new password'),
      (name) => removeOperator(shop.context, name),
      () => shop.clock.advance(limits.operator.sessionMs),
    ];
    for (const end of endings) {
      const operator = await createOperator(shop);
      const { items } = await operator.call(api.listOperatorActions);
      expect(items[0]).toMatchObject({ action: 'sign_in', operatorName: operator.name });
      await end(operator.name, operator.token);
      expect((await operator.refusal(api.listOperatorActions)).status).toBe(401);
    }
  });

  it("keeps members out of the console's calls, and operators out of members'", async () => {
    const [member, operator] = await Promise.all([shop.seller(), createOperator(shop)]);
    const consoleCalls = Object.values<Endpoint>(api).filter(
      (call) => call.path.startsWith('/admin') && call !== api.signInOperator,
    );
    expect(consoleCalls.length).toBeGreaterThan(20);
    for (const call of consoleCalls) {
      const { status } = await member.refusal(call, { params: { id: randomUUID() } });
      expect([call.path, status]).toEqual([call.path, 401]);
    }
    expect((await operator.refusal(api.getMe)).status).toBe(401);
  });
});
