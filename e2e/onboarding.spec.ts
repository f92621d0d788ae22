import { api, limits } from '@bogosa/contract';

import { listProduct } from '../server/testing';
import { expect, expectAccessible, type Page, test } from './support';
import { chooseFiles } from './support/files';
import { button, field, tab } from './support/locators';

async function askForCode(page: Page, contact: string) {
  await button(page, 'Get started').click();
  await field(page, 'Phone or e-mail').fill(contact);
  await button(page, 'Send code').click();
  await expect(field(page, 'Code')).toBeVisible();
}

async function pickPreferences(page: Page, ...positions: number[]) {
  for (const position of positions) await page.getByRole('checkbox').nth(position).click();
}

test('Acceptance check 1: Preferences minimum', async ({ shop, openApp }) => {
  const page = await openApp(null);
  await askForCode(page, '010 1234 5678');
  await field(page, 'Code').fill(await shop.codeSentTo('+821012345678'));

  await expect(page.getByRole('checkbox')).toHaveCount(34);
  await pickPreferences(page, 0, 7);
  await expect(button(page, 'Save')).toBeDisabled();
  await expect(page.getByText('Pick at least 3')).toBeVisible();
  await expectAccessible(page);

  await pickPreferences(page, 33);
  await button(page, 'Save').click();
  await expect(tab(page, 'Feed')).toHaveAttribute('aria-selected', 'true');
  await expect(page).toHaveURL('/app/feed');
});

test('a wrong code and an expired code each show an error, and a returning member skips Preferences', async ({
  shop,
  openApp,
}) => {
  const member = await shop.shopper();
  const page = await openApp(null);
  await askForCode(page, member.contact.toUpperCase());
  const code = await shop.codeSentTo(member.contact);

  await field(page, 'Code').fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toContainText(/code/i);
  await expectAccessible(page);

  await shop.pass(limits.code.lifetimeMs + 1);
  await field(page, 'Code').fill(code);
  await expect(page.getByRole('alert')).toContainText(/expired/i);

  await page.clock.setSystemTime(Date.now() + limits.code.resendAfterMs);
  await button(page, 'Resend code').click();
  await expect(page.getByText('We sent a new code')).toBeVisible();
  await field(page, 'Code').fill(await shop.codeSentTo(member.contact));
  await expect(page).toHaveURL('/app/feed');
});

test('a link survives signing up, a reload on the way, and Preferences', async ({
  shop,
  openApp,
}) => {
  const page = await openApp(null, 'orders');
  await askForCode(page, 'link@example.test');
  await page.reload();
  await field(page, 'Code').fill(await shop.codeSentTo('link@example.test'));
  await pickPreferences(page, 0, 1, 2);
  await button(page, 'Save').click();

  await expect(page).toHaveURL('/app/orders');
  await button(page, 'Back').click();
  await expect(page).toHaveURL('/app/feed');
});

test('reload and Back keep their place, and theme and language are remembered', async ({
  shop,
  openApp,
}) => {
  const page = await openApp(await shop.shopper());
  await tab(page, 'Profile').click();
  await button(page, 'Settings').click();
  await button(page, 'Blocked members').click();
  await expect(page).toHaveURL('/app/settings/blocked');
  await page.goBack();
  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.getByRole('radio', { name: '한국어' }).click();

  await page.reload();
  await expect(page.getByRole('radio', { name: '어둡게' })).toBeChecked();
  await expectAccessible(page);
  await page.goBack();
  await expect(button(page, '프로필 수정')).toBeVisible();
});

test('a shopper completes their profile, becomes a creator and signs out', async ({
  shop,
  openApp,
}) => {
  await shop.creator('taken');
  const member = await shop.shopper();
  const page = await openApp(member, 'profile');
  await button(page, 'Become a creator').click();
  await button(page, 'Turn on').click();

  await field(page, 'Handle').fill('taken');
  await field(page, 'Name').fill('김민지');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();
  await expect(field(page, 'Handle')).toHaveAttribute('aria-invalid', 'true');

  await chooseFiles(button(page, 'Change photo'), 'app/assets/icon.png');
  await expect(button(page, 'Remove photo')).toBeVisible();

  await field(page, 'Handle').fill('Minji_K');
  await button(page, 'Save').click();
  await expect(page).toHaveURL('/app/studio');
  expect(await member.call(api.getMe)).toMatchObject({
    handle: 'minji_k',
    displayName: '김민지',
    isCreator: true,
    avatarUrl: expect.any(String),
  });

  await button(page, 'Back').click();
  await expectAccessible(page);
  const otherTab = await page.context().newPage();
  await otherTab.goto('/app/orders');
  await expect(otherTab.getByRole('heading', { name: 'Orders', exact: true })).toBeVisible();
  await button(page, 'Sign out').click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();
  for (const each of [page, otherTab]) await expect(button(each, 'Get started')).toBeVisible();
  await otherTab.close();
  await page.reload();
  await expect(button(page, 'Get started')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(member.id);

  await askForCode(page, member.contact);
  await field(page, 'Code').fill(await shop.codeSentTo(member.contact));
  await expect(page).toHaveURL('/app/feed');
});

test('a member is followed, blocked and unblocked', async ({ shop, openApp }) => {
  const [member, creator] = [await shop.shopper(), await shop.creator('hana')];
  const profile = () => member.call(api.getProfile, { params: { id: creator.id } });
  const page = await openApp(member, `members/${creator.id}`);

  await button(page, 'Follow').click();
  await expect(button(page, 'Following')).toBeVisible();
  await expect.poll(profile).toMatchObject({ isFollowed: true, followerCount: 1 });

  await button(page, 'More').click();
  await button(page, 'Block').click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Block' }).click();
  await expect(page.getByText('You blocked this member.')).toBeVisible();

  await page.goto('/app/settings/blocked');
  await button(page, 'Unblock @hana').click();
  await expect(page.getByText("You haven't blocked anyone")).toBeVisible();
  expect(await profile()).toMatchObject({ isBlocked: false });
});

test('search finds part of a Korean word, and keeps only submitted queries until Clear', async ({
  shop,
  openApp,
}) => {
  await listProduct(await shop.seller(), { title: '수분크림' });
  await shop.creator('cream_lover');
  const member = await shop.shopper();
  const history = async () =>
    (await member.call(api.listSearchHistory)).items.map(({ text }) => text);
  const page = await openApp(member, 'search');
  const box = page.getByRole('searchbox');

  await box.fill('CREAM_');
  await tab(page, 'Creators').click();
  await expect(button(page, /@cream_lover/)).toBeVisible();

  await box.fill('크림'.normalize('NFD'));
  await box.press('Enter');
  await tab(page, 'Products').click();
  await expect(button(page, /수분크림/)).toBeVisible();
  await expectAccessible(page);
  await expect.poll(history).toEqual(['크림']);

  await button(page, 'Clear text').click();
  await expect(button(page, '크림')).toBeVisible();
  await button(page, 'Clear').click();
  await expect(button(page, '크림')).toBeHidden();
  expect(await history()).toEqual([]);
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain('크림');
});

test('deleting the account signs out for good', async ({ shop, openApp }) => {
  const member = await shop.shopper();
  const page = await openApp(member, 'settings');
  await button(page, 'Delete account').click();
  await button(page, 'Delete').click();
  await expect(button(page, 'Get started')).toBeVisible();
  expect(await member.refusal(api.getMe)).toMatchObject({ status: 401 });
});
