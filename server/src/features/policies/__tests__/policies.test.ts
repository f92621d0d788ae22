import { api, LAUNCH_STEPS } from '@bogosa/contract';
import { afterAll, expect, test } from 'vitest';

import { createClient, createOperator, openShop } from '../../../../testing';

const shop = await openShop();
afterAll(() => shop.close());
const operator = await createOperator(shop);

const BUSINESS = {
  name: '주식회사 <보고사>',
  representative: '김보고',
  registrationNo: '123-45-67891',
  address: '서울 중구 세종대로 110',
  phone: '02-123-4567',
};
const publish = (body) => operator.call(api.publishPolicies, { body });
const toAccept = async (member) => (await member.call(api.getStanding)).versionToAccept;
const missing = async () => (await operator.call(api.checkLaunch)).missing;
const pageAt = async (name, language = 'en') =>
  (await fetch(`${shop.url}/legal/${name}`, { headers: { 'Accept-Language': language } })).text();

async function signUp(contact, acceptedVersion?) {
  await shop.nobody.call(api.requestCode, { body: { contact } });
  const body = { contact, code: await shop.codeSentTo(contact), acceptedVersion };
  const { accessToken } = await shop.nobody.call(api.verifyCode, { body });
  return createClient(
    () => shop.url,
    () => accessToken,
  );
}

test('a new shop has no legal text, asks for no agreement, and lists what is missing', async () => {
  expect(await toAccept(await shop.member())).toBeNull();
  expect(await pageAt('terms')).toContain('not been published');
  expect(await pageAt('delete-account', 'ko')).toContain('회원 탈퇴를 누르고');
  expect(await missing()).toEqual(LAUNCH_STEPS.filter((step) => step !== 'sellers'));
  expect(await operator.refusal(api.publishPolicies, { body: { terms: 'Be kind' } })).toMatchObject(
    { code: 'policy_missing' },
  );
});

test('what the operator writes is public, as text', async () => {
  await publish({ terms: 'Be <b>kind</b>', privacy: 'We keep little' });
  await operator.call(api.editMarketplace, { body: { supportContact: 'help@example.test' } });
  await operator.call(api.editMarketplace, { body: { business: BUSINESS } });
  expect(await shop.nobody.call(api.getMarketplace)).toMatchObject({
    supportContact: 'help@example.test',
    business: { name: BUSINESS.name },
    policyVersion: 1,
  });
  expect(await pageAt('terms')).toContain('Be &lt;b&gt;kind&lt;/b&gt;');
  expect(await pageAt('privacy')).toContain('We keep little');
  expect(await pageAt('support')).toMatch(/&lt;보고사&gt;.*02-123-4567.*help@example\.test/);

  await shop.seller();
  expect(await missing()).toEqual([
    'words',
    'payments',
    'codes',
    'address',
    'production',
    'sellers',
  ]);
});

test('agreement is kept with its version, and nobody is locked out for want of it', async () => {
  const [agreed, script] = [await signUp('app@example.test', 1), await signUp('api@example.test')];
  expect([await toAccept(agreed), await toAccept(script)]).toEqual([null, 1]);
  await script.call(api.savePreferences, { body: { itemIds: [1, 2, 3] } });

  expect(await publish({ privacy: 'We keep little' })).toMatchObject({ version: 1 });
  expect(await publish({ privacy: 'We keep less' })).toMatchObject({
    version: 2,
    terms: 'Be <b>kind</b>',
  });
  expect(await toAccept(await signUp('late@example.test', 1))).toBe(2);
  expect(await agreed.refusal(api.acceptPolicies, { body: { version: 1 } })).toMatchObject({
    status: 409,
  });
  await agreed.call(api.acceptPolicies, { body: { version: 2 } });
  expect(await toAccept(agreed)).toBeNull();
  await agreed.call(api.deleteAccount);
});
