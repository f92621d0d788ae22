import { api } from '@bogosa/contract';

import { runAudit } from '../server/src/features/audit';
import {
  buy,
  claim,
  createOperator,
  fileOf,
  rowsIn,
  sellAndDeliver,
  setScene,
  ship,
  stockOf,
  withTrackingNumbers,
} from '../server/testing';
import { PHOTO } from '../server/testing/world';
import { expect, expectAccessible, test } from './support';
import { chooseFiles } from './support/files';
import { button, field, shown, tab } from './support/locators';

test.afterEach(async ({ shop }) => expect(await runAudit(shop.context.db)).toEqual([]));

test('a buyer returns 1 of 3, and an open studio sees ₩2,998 become ₩1,999', async ({
  shop,
  openApp,
}) => {
  const scene = await setScene(shop);
  const order = await sellAndDeliver(scene, 3);
  const studio = await openApp(scene.creator, 'studio');
  const settled = (amount: string) =>
    studio.getByRole('group', { name: `Settled ${amount}`, exact: true });
  await expect(settled('₩2,998')).toBeVisible();
  const hub = await openApp(scene.seller, 'seller');

  const buyer = await openApp(scene.buyer, `orders/${order.id}`);
  await expect(shown(buyer, /Refunds can be asked for until \w+ \d+, /)).toBeVisible();
  await button(buyer, 'Problem with this order').click();
  await buyer.getByRole('radio', { name: 'Wrong or faulty' }).click();
  await field(buyer, 'Note (optional)').fill('The lid is cracked');
  await chooseFiles(button(buyer, 'Add photos'), PHOTO);
  await expect(buyer.getByLabel('Uploading photo 1')).toBeHidden();
  await expectAccessible(buyer);
  await button(buyer, 'Ask for ₩19,990 back').dblclick();
  await expect(shown(buyer, 'Waiting for the seller')).toBeInViewport({ ratio: 1 });

  await tab(hub, 'Claims 1').click();
  await hub.getByRole('button', { name: new RegExp(order.number) }).click();
  await expect(shown(hub, 'The lid is cracked')).toBeVisible();
  await expect(button(hub, 'Photo 1').locator('img').first()).toHaveJSProperty('complete', true);
  await button(hub, 'Refund').click();
  await hub.getByRole('radio', { name: 'Put back on sale' }).click();
  await button(hub, 'Refund ₩19,990').click();

  await expect(settled('₩1,999')).toBeVisible();
  await expect(shown(buyer, '₩19,990 is back with the buyer')).toBeVisible();
  await expectAccessible(buyer);
  expect(await stockOf(scene.seller, scene.product)).toBe(98);
  await studio.goto('/app/studio/statement');
  await expect(shown(studio, /1 of 3 returned: ₩2,998 → ₩1,999/).first()).toBeVisible();
});

test('a declined claim goes to the console, where the operator decides it and refunds more', async ({
  shop,
  openApp,
  openWindow,
}) => {
  const { buyer, seller, product } = await setScene(shop);
  const order = await ship(seller, await buy(buyer, product, { qty: 3 }));
  await claim(buyer, order, 1, { note: 'Too small' });
  const hub = await openApp(seller, `orders/${order.id}`);
  await button(hub, 'Decline').click();
  await field(hub, 'Why are you declining?').fill('It was worn');
  await button(hub, 'Decline request').click();
  await expect(shown(hub, 'With the operator')).toBeVisible();

  const operator = await createOperator(shop);
  const desk = await openWindow('/admin/#orders');
  await desk.getByLabel('Name').fill(operator.name);
  await desk.getByLabel('Password').fill(operator.password);
  await button(desk, 'Sign in').click();
  const disputes = desk.getByRole('region', { name: 'Disputes' });
  await expect(disputes).toContainText(/Buyer: Too small.*Seller: It was worn/);
  await expectAccessible(desk);
  await button(disputes, 'Refund ₩19,990').click();
  const dialog = desk.getByRole('dialog');
  await dialog.getByLabel(/^Reason/).fill('It is within 7 days');
  await button(dialog, 'Refund ₩19,990').click();
  await expect(disputes).toContainText('No dispute is waiting.');
  await expect(shown(hub, /It is within 7 days/)).toBeVisible();

  await desk.getByRole('searchbox').fill(order.number);
  await expect(disputes).toBeHidden();
  await desk.getByText('Money, history and actions').click();
  await button(desk, 'Refund units').click();
  await dialog.getByRole('spinbutton').fill('2');
  await dialog.getByLabel(/^Reason/).fill('Recalled');
  await expect(dialog).toContainText('The buyer gets ₩39,980 back');
  await button(dialog, 'Refund').click();
  await expect(shown(hub, 'Refunded in full')).toBeVisible();
});

test('a seller exports, imports, and is told which row cannot ship', async ({ shop, openApp }) => {
  const { buyer, seller, product } = await setScene(shop);
  const orders = [await buy(buyer, product), await buy(buyer, product), await buy(buyer, product)];
  const hub = await openApp(seller, 'seller');
  await expect(tab(hub, 'To ship 3')).toBeVisible();
  await button(hub, 'Ship by spreadsheet').click();
  const [download] = await Promise.all([
    hub.waitForEvent('download'),
    button(hub, 'Export spreadsheet').click(),
  ]);
  const buffer = await fileOf(withTrackingNumbers(await rowsIn(await download.path())));
  await buyer.call(api.cancelOrder, { params: { id: String(orders[1]?.id) } });

  await chooseFiles(button(hub, 'Import spreadsheet'), {
    name: 'filled.xlsx',
    mimeType: 'application/octet-stream',
    buffer,
  });
  await expect(shown(hub, `Row 3 · ${orders[1]?.number}`)).toBeVisible();
  await expectAccessible(hub);
  await button(hub, 'Ship 2 orders').click();
  await expect(shown(hub, '2 orders shipped')).toBeVisible();
  await button(hub, 'Back').click();
  await expect(shown(hub, 'Nothing to ship')).toBeVisible();
});
