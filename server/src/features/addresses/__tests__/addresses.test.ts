import { api, limits } from '@bogosa/contract';
import { afterAll, expect, test } from 'vitest';

import {
  ADDRESS,
  buy,
  lineOf,
  listProduct,
  openShop,
  orderInput,
  pay,
  placeOrder,
  ship,
  SHIPMENT,
} from '../../../../testing';
import { readOrder } from '../../orders/__tests__/helpers';

const shop = await openShop();
afterAll(() => shop.close());
const seller = await shop.seller();
const product = await listProduct(seller, { stock: 1000 });

const MOTHER = {
  ...ADDRESS,
  recipient: '박엄마',
  line1: '부산 해운대구 해운대로 1',
  note: '경비실에 맡겨 주세요',
};
const bookOf = async (member) =>
  (await member.call(api.listAddresses)).items.map(({ address, isDefault }) => [
    address.recipient,
    isDefault,
  ]);
const add = (member, address, makeDefault?) =>
  member.call(api.addAddress, { body: { address, makeDefault } });
const sendTo = ({ id }, body) => ({ params: { id }, body });

test("the first order's address is the default, and a gift leaves it so", async () => {
  const buyer = await shop.shopper();
  await buy(buyer, product);
  await add(buyer, MOTHER);
  const { idempotencyKey, body } = orderInput([lineOf(product)]);
  const gift = { idempotencyKey, body: { ...body, address: MOTHER } };
  const [order] = await pay(buyer, await buyer.call(api.placeOrder, gift));

  expect((await readOrder(seller, order)).address).toEqual(MOTHER);
  expect(await bookOf(buyer)).toEqual([
    ['김보고', true],
    ['박엄마', false],
  ]);
  gift.body.address = { ...MOTHER, note: '문 앞' };
  expect(await buyer.refusal(api.placeOrder, gift)).toMatchObject({
    code: 'idempotency_key_reused',
  });
});

test('an address is saved once, and the default can be chosen and deleted', async () => {
  const buyer = await shop.shopper();
  await add(buyer, ADDRESS);
  await Promise.all([
    add(buyer, MOTHER),
    add(buyer, { ...MOTHER, phone: '010-1234-5678', line2: '' }),
  ]);
  const { items } = await add(buyer, MOTHER, true);
  expect(await bookOf(buyer)).toEqual([
    ['박엄마', true],
    ['김보고', false],
  ]);

  const params = { id: items[0].id };
  await (await shop.shopper()).call(api.removeAddress, { params });
  await buyer.call(api.updateAddress, {
    params,
    body: { address: { ...MOTHER, recipient: '어머니' } },
  });
  expect(await bookOf(buyer)).toEqual([
    ['어머니', true],
    ['김보고', false],
  ]);
  await buyer.call(api.removeAddress, { params });
  expect(await bookOf(buyer)).toEqual([['김보고', true]]);
});

test('two devices that edit different fields of an address keep both changes', async () => {
  const buyer = await shop.shopper();
  const [{ id, address }] = (await add(buyer, MOTHER)).items;
  const edit = (changes) => ({ params: { id }, body: { address: changes } });
  await buyer.call(api.updateAddress, edit({ phone: '010-2222-3333' }));
  const { items } = await buyer.call(api.updateAddress, edit({ note: '' }));
  expect(items[0].address).toEqual({ ...address, phone: '+821022223333', note: '' });
  for (const wrong of [{ phone: '' }, { recipient: ' ' }, { postcode: '12' }])
    expect(await buyer.refusal(api.updateAddress, edit(wrong))).toMatchObject({ status: 400 });
});

test('an address that is corrected after a lost reply is saved once', async () => {
  const buyer = await shop.shopper();
  const send = (address) =>
    buyer.call(api.addAddress, { body: { address }, idempotencyKey: 'the-same-form' });
  await send(MOTHER);
  const { items } = await send({ ...MOTHER, line2: '909호' });
  expect(items).toMatchObject([{ address: { line2: '909호' } }]);
});

test('a full book takes no new address, and Delete account empties it', async () => {
  const buyer = await shop.shopper();
  for (let flat = 0; flat < limits.address.saved; flat++)
    await add(buyer, { ...ADDRESS, line2: `${flat}호` });
  expect(await buyer.refusal(api.addAddress, { body: { address: MOTHER } })).toMatchObject({
    status: 409,
  });
  await buyer.call(api.deleteAccount);
  const left = await shop.context.db.execute(
    `select from saved_addresses where member_id = '${buyer.id}'`,
  );
  expect(left.rows).toEqual([]);
});

test('one order of a checkout is readdressed until it ships, and its seller is told once', async () => {
  const buyer = await shop.shopper();
  const other = await listProduct(await shop.seller());
  const [order, sibling] = await pay(
    buyer,
    await placeOrder(buyer, [lineOf(product), lineOf(other)]),
  );
  const socket = await seller.connect();

  const changed = await buyer.call(api.changeOrderAddress, sendTo(order, MOTHER));
  expect(changed).toMatchObject({ address: MOTHER, addressChangedAt: expect.any(String) });
  expect((await readOrder(buyer, sibling)).address).toEqual(ADDRESS);
  expect(await bookOf(buyer)).toEqual([['김보고', true]]);

  await buyer.call(api.changeOrderAddress, sendTo(order, MOTHER));
  await ship(seller, order);
  const moves = () => socket.received('order:update').map(({ move }) => move);
  await expect.poll(moves).toEqual(['change_address', 'ship']);
  expect(await buyer.call(api.changeOrderAddress, sendTo(order, MOTHER))).toMatchObject({
    addressChangedAt: changed.addressChangedAt,
  });
  expect(await buyer.refusal(api.changeOrderAddress, sendTo(order, ADDRESS))).toMatchObject({
    status: 409,
  });
});

test('when a new address races the parcel, exactly one wins', async () => {
  const buyer = await shop.shopper();
  for (let round = 0; round < 10; round++) {
    const order = await buy(buyer, product);
    const [changing, shipping] = await Promise.all([
      buyer.send(api.changeOrderAddress, sendTo(order, MOTHER)),
      seller.send(api.shipOrder, sendTo(order, { ...SHIPMENT, addressChangedAt: null })),
    ]);
    expect([changing.status, shipping.status].sort()).toEqual([200, 409]);
    expect(await readOrder(buyer, order)).toMatchObject(
      shipping.ok ? { status: 'shipped', address: ADDRESS } : { status: 'paid', address: MOTHER },
    );
  }
});
