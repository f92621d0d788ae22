import { api, limits } from '@bogosa/contract';

import { runAudit } from '../server/src/features/audit';
import {
  buy,
  CLAIM_WINDOW_MS,
  createOperator,
  fileOf,
  makePayee,
  rowsIn,
  sellAndDeliver,
  setScene,
  withTrackingNumbers,
} from '../server/testing';
import { expect, expectAccessible, type Page, test } from './support';
import { goTo, openConsole } from './support/console';
import { chooseFiles } from './support/files';
import { button, field, shown } from './support/locators';

const ORDERS = 150;

async function downloadRows(page: Page, name: string) {
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, name).click()]);
  return rowsIn(await download.path());
}

const figure = (page: Page, name: string) => page.getByRole('group', { name, exact: true });

/** Opens a run and pays it, in four clicks however many it holds. Gives its accounts and amounts. */
async function payOut(desk: Page, reference: string) {
  await button(desk, 'Open a run').click();
  const [, ...rows] = await downloadRows(desk, 'Download bank file');
  await expect(shown(desk, /^Bank file downloaded by/)).toBeVisible();
  await button(desk, 'Mark all paid').click();
  await desk.getByLabel('Transfer reference').fill(reference);
  await expectAccessible(desk);
  await button(desk.getByRole('dialog'), 'Mark all paid').click();
  await expect(button(desk, 'Download again')).toBeHidden();
  return rows.map(([, account, amountKrw]) => [account, amountKrw]).sort();
}

test('150 orders ship by spreadsheet and are paid in one run, and a later refund comes out of the next', async ({
  shop,
  openApp,
  openWindow,
}) => {
  const scene = await setScene(shop, { stock: 1000 });
  const { seller, creator, buyer, product } = scene;
  await makePayee(await createOperator(shop), creator);
  await scene.tapChip();
  const first = await buy(buyer, product);
  for (let count = 1; count < ORDERS; count++) await buy(buyer, product);

  let hub = await openApp(seller, 'seller');
  await button(hub, 'Shop details').click();
  for (const [name, typed] of Object.entries({
    'Business name': '보고 상회',
    Representative: '김보고',
    'Business registration number': '1234567891',
    'Business address': '서울 마포구 양화로 45',
    'Business phone': '02-1234-5678',
    Bank: '우체국',
    'Account number': '0012-345-678901',
    'Account holder': '김보고',
  })) {
    await field(hub, name).fill(typed);
  }
  await expectAccessible(hub);
  await button(hub, 'Save').click();

  await button(hub, 'Ship by spreadsheet').click();
  const buffer = await fileOf(withTrackingNumbers(await downloadRows(hub, 'Export spreadsheet')));
  const file = { name: 'filled.xlsx', mimeType: 'application/octet-stream', buffer };
  await chooseFiles(button(hub, 'Import spreadsheet'), file);
  await button(hub, `Ship ${ORDERS} orders`).click();
  await expect(shown(hub, `${ORDERS} orders shipped`)).toBeVisible();
  await hub.close();

  await shop.pass(limits.checkout.autoDeliveryMs);
  await shop.pass(CLAIM_WINDOW_MS);
  hub = await openApp(seller, 'seller');
  await button(hub, 'Balance').click();
  await expect(figure(hub, 'Payable now ₩2,848,650')).toBeVisible();
  await expectAccessible(hub);
  const studio = await openApp(creator, 'studio');
  await expect(figure(studio, 'Payable now ₩149,850')).toBeVisible();

  let desk = await openConsole(shop, openWindow);
  await goTo(desk, 'Payouts');
  await button(desk, 'To verify').click();
  await button(desk, 'Verify account').click();
  await expect(desk.getByRole('dialog')).toContainText('0012345678901');
  await button(desk.getByRole('dialog'), 'Verify account').click();
  await button(desk, 'Runs').click();
  expect(await payOut(desk, 'KB-FIRST')).toEqual([
    ['0012345678901', ORDERS * 18_991],
    ['110123456789', ORDERS * 999],
  ]);
  await expect(button(hub, 'Payouts: ₩2,848,650 so far')).toBeVisible();
  await expect(shown(studio, '₩149,850 paid out')).toBeVisible();

  await goTo(desk, 'Orders');
  await desk.getByRole('searchbox').fill(first.number);
  const details = desk.getByText('Money, history and actions');
  await expect(details).toHaveCount(1);
  await details.click();
  await button(desk, 'Refund units').click();
  await desk.getByRole('spinbutton').fill('1');
  await desk.getByLabel(/^Reason/).fill('It leaked');
  await button(desk.getByRole('dialog'), 'Refund').click();
  await expect(figure(studio, 'Owed back −₩999')).toBeVisible();
  await expect(figure(hub, 'Owed back −₩18,991')).toBeVisible();
  await goTo(desk, 'Takings');
  await expect(desk.getByRole('main')).toContainText(/Refunded−₩19,990.*Paid out−₩2,998,500/);
  await expectAccessible(desk);
  await Promise.all([hub, studio, desk].map((page) => page.close()));

  await sellAndDeliver(scene, 2);
  await shop.pass(CLAIM_WINDOW_MS);
  desk = await openConsole(shop, openWindow);
  await goTo(desk, 'Payouts');
  expect(await payOut(desk, 'KB-SECOND')).toEqual([
    ['0012345678901', 37_981 - 18_991],
    ['110123456789', 1999 - 999],
  ]);
  expect(await seller.call(api.getSellerBalance)).toMatchObject({ payableKrw: 0 });
  expect(await runAudit(shop.context.db)).toEqual([]);
});

test.describe(() => {
  test.use({ ownShop: true });

  test('a run whose reply was lost shows, and its file is not downloaded by two unawares', async ({
    shop,
    openWindow,
  }) => {
    const [scene, colleague] = [await setScene(shop), await createOperator(shop)];
    await makePayee(colleague, scene.creator);
    await sellAndDeliver(scene);
    await shop.pass(CLAIM_WINDOW_MS);
    const desk = await openConsole(shop, openWindow);
    await goTo(desk, 'Payouts');
    await expect(shown(desk, 'No runs yet.')).toBeVisible();
    await desk.route('**/payout-runs', (route) => route.fetch().then(() => route.abort()), {
      times: 1,
    });
    await button(desk, 'Open a run').click();
    await expect(button(desk, 'Download bank file')).toBeVisible();

    const other = await createOperator(shop);
    const [run] = (await other.call(api.listPayoutRuns)).items;
    await other.send(api.downloadBankFile, { params: { id: String(run?.id) }, body: {} });
    await button(desk, 'Download bank file').click();
    await expect(desk.getByRole('listitem').getByRole('alert')).toContainText(other.name);
    expect(await downloadRows(desk, 'Download again')).toHaveLength(2);
  });
});
