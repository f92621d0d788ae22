import { api } from '@bogosa/contract';

import { createOperator, listProduct, publishVideo } from '../server/testing';
import { expect, expectAccessible } from './support';
import { confirm, goTo, press, test } from './support/console';
import { button, field, shown } from './support/locators';

test.use({ ownShop: true });

test("a suspended spammer's comments, videos and products go, and come back", async ({
  shop,
  admin,
  openApp,
}) => {
  const [spammer, host] = [await shop.creator('watch_deals'), await shop.creator()];
  await spammer.call(api.setUpSeller, { body: { shopName: 'Watch Deals' } });
  const product = await listProduct(spammer, { title: 'Golden watch' });
  const video = await publishVideo(shop, spammer, {
    caption: 'Ninety percent off',
    demoClip: 'daily-look',
  });
  const hosted = await publishVideo(shop, host, { demoClip: 'home-cafe' });
  await spammer.call(api.postComment, { body: { videoId: hosted.id, text: 'Visit my shop' } });
  const [viewer, own] = [await openApp(await shop.shopper()), await openApp(spammer, 'profile')];
  await expect(button(own, 'Edit profile')).toBeVisible();

  const expectToSee = async (onComments: string, onVideo: string | RegExp, onProduct: RegExp) => {
    await viewer.goto(`/app/videos/${hosted.id}`);
    await button(viewer, /^Comments/).click();
    await expect(shown(viewer, onComments)).toBeVisible();
    await viewer.goto(`/app/videos/${video.id}`);
    await expect(shown(viewer, onVideo)).toBeVisible();
    await viewer.goto(`/app/products/${product.id}`);
    await expect(shown(viewer, onProduct)).toBeVisible();
  };
  const expectAllShown = () => expectToSee('Visit my shop', 'Ninety percent off', /^Golden watch$/);
  await expectAllShown();

  await goTo(admin, 'Members');
  await admin.getByRole('searchbox').fill('watch_deals');
  await expect(admin.getByRole('listitem')).toHaveCount(1);
  await press(admin, 'Suspend');
  await admin.getByLabel('Reason').fill('Repeated advertising');
  await confirm(admin, 'Suspend');
  await expect(admin.getByRole('listitem')).toContainText('Repeated advertising');
  await expectAccessible(admin);
  await expect(shown(own, /Reason: Repeated advertising/)).toBeVisible();
  await expectToSee('No comments yet', /isn't available/, /no longer on sale/);

  await press(admin, 'Lift suspension');
  await expect(shown(own, /Reason: Repeated advertising/)).toBeHidden();
  await expectAllShown();
});

test('what the operator writes is agreed to, and shown before Pay', async ({
  shop,
  admin,
  openApp,
  openWindow,
}) => {
  const edit = async (step: string, values: Record<string, string>, action = 'Save') => {
    const row = admin.getByRole('listitem').filter({ hasText: step });
    await row.getByRole('button', { name: 'Edit' }).click();
    for (const [label, value] of Object.entries(values)) {
      await admin.getByRole('textbox', { name: label, exact: true }).fill(value);
    }
    await confirm(admin, action);
    await expect(row).toContainText('Done');
  };
  await goTo(admin, 'Launch');
  await edit(
    'Terms and privacy',
    { 'Terms of service': 'Be kind', 'Privacy policy': 'We keep little' },
    'Publish',
  );
  await edit("marketplace's business", {
    'Business name': 'Bogosa Inc.',
    Representative: 'Kim Bogo',
    'Registration number': '1234567891',
    Address: '110 Sejong-daero',
    Phone: '02-123-4567',
  });

  const publicPage = await openWindow('/legal/terms');
  await expect(publicPage.getByText('Be kind')).toBeVisible();
  await expectAccessible(publicPage);

  const seller = await shop.seller();
  const business = {
    name: 'Dewy Lab Ltd',
    representative: 'Lee Su',
    registrationNo: '220-81-62517',
    address: '1 Teheran-ro',
    phone: '02-555-0100',
  };
  await seller.call(api.setUpSeller, { body: { shopName: 'Dewy', business } });
  const page = await openApp(await shop.shopper(), `products/${(await listProduct(seller)).id}`);
  await button(page, 'Terms of service').click();
  await expect(shown(page, 'Be kind')).toBeVisible();
  await button(page, 'Close').last().click();
  await button(page, "I'm 14 or over, and I agree").click();
  const expectDisclosure = async () => {
    for (const text of ['Dewy Lab Ltd', '123-45-67891', /is an intermediary/]) {
      await expect(shown(page, text)).toBeVisible();
    }
  };
  await expectDisclosure();
  await button(page, 'Buy now').click();
  await expect(field(page, 'Recipient')).toBeVisible();
  await expectDisclosure();
});

test("the console's forms survive a lost reply and a colleague's edit", async ({ shop, admin }) => {
  const colleague = await createOperator(shop);
  await goTo(admin, 'Preference items');
  await button(admin.getByRole('listitem').first(), 'Edit').click();
  await colleague.call(api.editPreferenceItem, { body: { id: 1, active: false } });
  await admin.getByLabel('Emoji').fill('🫧');
  await confirm(admin, 'Save');
  await expect(admin.getByRole('listitem').first()).toContainText(/🫧.*Inactive/);

  await goTo(admin, 'Presets');
  await press(admin, 'New preset');
  await admin.getByLabel('Name in English').fill('Dusk');
  await admin.getByLabel('Name in Korean').fill('노을');
  await admin.route('**/presets', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await confirm(admin, 'Save');
  await expect(admin.getByRole('alert')).toBeVisible();
  await admin.getByLabel('Speed').fill('2');
  await confirm(admin, 'Save');
  await expect(admin.getByRole('listitem').filter({ hasText: 'Dusk' })).toHaveText([/Speed 2/]);
});

test("typed terms outlast Escape and Back, and do not replace a colleague's unseen", async ({
  shop,
  admin,
}) => {
  const colleague = await createOperator(shop);
  await colleague.call(api.publishPolicies, { body: { terms: 'First', privacy: 'First' } });
  await goTo(admin, 'Launch');
  await button(admin.getByRole('listitem').first(), 'Edit').click();
  const terms = admin.getByRole('textbox', { name: 'Terms of service' });
  await terms.fill('Mine');
  for (const leave of [() => admin.keyboard.press('Escape'), () => admin.goBack()]) {
    await Promise.all([admin.waitForEvent('dialog').then((asked) => asked.dismiss()), leave()]);
    await expect(terms).toHaveValue('Mine');
  }

  await colleague.call(api.publishPolicies, { body: { terms: 'Theirs' } });
  await confirm(admin, 'Publish');
  await expect(admin.getByRole('alert')).toContainText('published meanwhile');
  expect((await colleague.call(api.getPolicies)).terms).toBe('Theirs');
  await confirm(admin, 'Publish');
  await expect(terms).toBeHidden();
  expect((await colleague.call(api.getPolicies)).terms).toBe('Mine');
});

test('a stuck refund leaves the list once it has gone through', async ({ shop, admin }) => {
  const stuck = {
    id: 'refund',
    amountKrw: 9000,
    paymentRef: 'ref',
    failures: 1,
    lastError: 'Down',
    nextTryAt: shop.clock.now(),
  };
  await admin.route(
    '**/admin/api/refunds*',
    (route) => route.fulfill({ json: { items: [stuck], nextCursor: null } }),
    { times: 1 },
  );
  await goTo(admin, 'Stuck refunds');
  await expect(admin.getByText('Down')).toBeVisible();
  await expect(admin.getByText('No refund is stuck.')).toBeVisible();
});
