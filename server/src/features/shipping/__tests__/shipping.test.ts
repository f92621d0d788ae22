import { api, limits, MEGABYTE } from '@bogosa/contract';
import { unzipSync, zipSync } from 'fflate';
import { afterAll, describe, expect, test } from 'vitest';
import writeExcelFile from 'write-excel-file/node';

import {
  ADDRESS,
  buy,
  createOperator,
  exportToShip,
  fileOf,
  listProduct,
  openShop,
  refundInput,
  ship,
  withTrackingNumbers,
} from '../../../../testing';
import { runAudit } from '../../audit';
import { cancel, readOrder } from '../../orders/__tests__/helpers';

const shop = await openShop();
afterAll(() => shop.close());

const HEADER = ['Order number', 'Carrier', 'Tracking number'];

async function openSeller(count, details = {}) {
  const [seller, buyer] = [await shop.seller(), await shop.shopper()];
  const product = await listProduct(seller, { options: ['M', 'L'], ...details });
  const orders = [];
  for (let place = 0; place < count; place++) {
    orders.push(await buy(buyer, product, { qty: 2, option: place % 3 ? 'M' : 'L' }));
  }
  const preview = async (rows, query?) =>
    seller.call(api.previewShipping, { body: await fileOf(rows), query });
  const move = ({ id }, changes) =>
    buyer.call(api.changeOrderAddress, { params: { id }, body: { ...ADDRESS, ...changes } });
  return { seller, buyer, orders, preview, move };
}

const numbersOf = (orders) => orders.map(({ number }) => number);
const codesOf = ({ problems }) => problems.map(({ row, code }) => [row, code]);

describe('the to-ship list', () => {
  test('has a count and units by option, and pages oldest first', async () => {
    const { seller, orders } = await openSeller(23);
    const [shipped, ...waiting] = orders;
    await ship(seller, shipped);
    expect(await seller.call(api.getWorkload)).toMatchObject({
      toShip: 22,
      lastCarrier: 'CJ대한통운',
      units: [
        { option: 'L', qty: 14 },
        { option: 'M', qty: 30 },
      ],
    });
    const query = { status: 'paid', sort: 'oldest' };
    const first = await seller.call(api.listSales, { query });
    const second = await seller.call(api.listSales, {
      query: { ...query, cursor: first.nextCursor },
    });
    expect(numbersOf([...first.items, ...second.items])).toEqual(numbersOf(waiting));
  });

  test("is searched by number, recipient, phone and goods, among the seller's own", async () => {
    const { seller, orders, move } = await openSeller(3, { title: 'Linen Shirt' });
    const [stranger] = (await openSeller(1)).orders;
    await move(orders[1], { recipient: '이 하늘', phone: '010-9876-0000' });
    const found = async (q) =>
      numbersOf((await seller.call(api.listSales, { query: { q } })).items);
    for (const q of [`#${orders[1].number}`, '이하늘', '010-9876-0000', '9876']) {
      expect(await found(q), q).toEqual([orders[1].number]);
    }
    expect(await found('SHIRT linen')).toHaveLength(3);
    expect(await found('%')).toEqual([]);
    expect(await found(stranger.number)).toEqual([]);
  });
});

describe('the export', () => {
  test('keeps numbers that are not amounts, and what buyers typed, as text', async () => {
    const { seller, orders, move } = await openSeller(1);
    await move(orders[0], { recipient: '=1+1', line2: '<b>&', note: '문 앞' });
    expect((await exportToShip(seller))[1]).toEqual([
      orders[0].number,
      null,
      null,
      '=1+1',
      '010-1234-5678',
      '04524',
      '서울 중구 세종대로 110 <b>&',
      '문 앞',
      '수분크림 Moisture Cream (L) × 2',
      2,
      expect.stringMatching(/^\d{4}-\d\d-\d\d$/),
      expect.stringMatching(/^A/),
    ]);

    const parts = unzipSync(
      new Uint8Array(await (await seller.send(api.exportToShip)).arrayBuffer()),
    );
    const sheet = Buffer.from(parts['xl/worksheets/sheet1.xml']).toString();
    const styleOf = (cell) => new RegExp(`<c r="${cell}" s="(\\d+)"`).exec(sheet)?.[1];
    expect(styleOf('C2')).toBeDefined();
    expect(styleOf('C2')).toBe(styleOf('F2'));
    expect(sheet).not.toContain('<f>');
  });
});

describe('the import', () => {
  test('names each row that cannot ship, ships the rest, and changes nothing the second time', async () => {
    const { seller, buyer, orders, preview, move } = await openSeller(10);
    await move(orders[8], { line1: '부산 해운대로 1' });
    const rows = withTrackingNumbers(await exportToShip(seller));
    await cancel(buyer, orders[1]);
    await move(orders[2], { line2: '2층' });
    rows[4][2] = '6.01235E+11';
    rows[5][2] = null;
    await (await createOperator(shop)).call(api.refundOrder, refundInput(orders[5]));
    rows[8][2] = rows[9][2];
    const [strangers] = (await openSeller(1)).orders;
    rows.push(rows[1], rows[7].with(2, '999988887777'), [strangers.number, 'CJ', '123412341234']);

    const first = await preview(rows);
    expect(codesOf(first)).toEqual([
      [3, 'wrong_status'],
      [4, 'address_changed'],
      [5, 'invalid_input'],
      [7, 'items_changed'],
      [8, 'repeated'],
      [9, 'repeated'],
      [10, 'repeated'],
      [12, 'repeated'],
      [13, 'repeated'],
      [14, 'not_found'],
    ]);
    expect(first.problems[2].message).toMatch(/^A spreadsheet has rounded/);
    expect(first).toMatchObject({ blankCount: 1, shippedCount: 0 });
    expect(numbersOf(first.ready)).toEqual(numbersOf([orders[0], orders[9]]));
    expect((await readOrder(buyer, orders[0])).status).toBe('paid');

    const body = { parcels: first.ready };
    expect(await seller.call(api.shipOrders, { body })).toEqual({ refused: [] });
    const shipped = await readOrder(buyer, orders[0]);
    expect(shipped).toMatchObject({ status: 'shipped', trackingNo: `6891${orders[0].number}` });
    expect(await seller.call(api.shipOrders, { body })).toEqual({ refused: [] });
    expect(await readOrder(buyer, orders[0])).toEqual(shipped);
    expect(await preview(rows)).toMatchObject({ ready: [], shippedCount: 2 });
    expect(await runAudit(shop.context.db)).toEqual([]);
  });

  test('refuses what changed after the preview, and ships the rest', async () => {
    const { seller, buyer, orders, preview, move } = await openSeller(3);
    const pair = await buy(buyer, await listProduct(seller), { qty: 2 });
    const { ready } = await preview(withTrackingNumbers(await exportToShip(seller)));
    await (await createOperator(shop)).call(api.refundOrder, refundInput(pair));
    await cancel(buyer, orders[0]);
    await move(orders[1], { line2: '2층' });
    expect((await seller.call(api.shipOrders, { body: { parcels: ready } })).refused).toMatchObject(
      [
        { orderId: orders[0].id, code: 'wrong_status' },
        { orderId: orders[1].id, code: 'address_changed' },
        { orderId: pair.id, code: 'items_changed' },
      ],
    );
    expect((await readOrder(buyer, orders[2])).status).toBe('shipped');
  });

  test("reads a carrier's own file, with a title, numeric cells and no carrier column", async () => {
    const { orders, preview, move } = await openSeller(5);
    await move(orders[4], { line2: '2층' });
    const [one, two, three, four, moved] = orders.map(({ number }) => Number(number));
    const rows = [
      ['1월 10일 접수 목록'],
      [],
      ['운송장번호', '비고', ' 고객 주문번호 '],
      [689_123_456_789, null, one],
      [],
      [689_123_456_789, 'same address, same box', two],
      [601_235_000_000, null, three],
      [6_891_234_567_890_120, null, four],
      [689_100_000_001, null, moved],
      [null, null, '합계'],
    ];
    const read = await preview(rows, { carrier: '한진택배' });
    expect(read.ready).toMatchObject(
      [4, 6].map((row) => ({ row, carrier: '한진택배', trackingNo: '689123456789' })),
    );
    expect(read.blankCount).toBe(0);
    expect(codesOf(read)).toEqual([
      [7, 'invalid_input'],
      [8, 'invalid_input'],
      [9, 'address_changed'],
    ]);
    expect((await preview(rows)).problems[0]).toMatchObject({ row: 4, code: 'carrier_missing' });
  });

  test('says why a file cannot be used', async () => {
    const seller = await shop.seller();
    const row = ['10000001', 'CJ', '689123456789'];
    const sheets = ['Monday', 'Tuesday'].map((sheet) => ({ sheet, data: [HEADER, row] }));
    const swollen = { 'xl/big.xml': new Uint8Array(limits.shippingSheet.unpackedBytes + MEGABYTE) };
    for (const [body, code] of [
      [Buffer.from(`${HEADER}\n${row}`), 'not_a_spreadsheet'],
      [Buffer.alloc(0), 'not_a_spreadsheet'],
      [(await fileOf([HEADER, row])).subarray(0, 900), 'not_a_spreadsheet'],
      [await fileOf([['Name', 'Phone'], row]), 'columns_missing'],
      [await fileOf([[...HEADER, '송장번호'], row]), 'column_twice'],
      [await writeExcelFile(sheets).toBuffer(), 'several_sheets'],
      [zipSync(swollen), 'too_large'],
    ]) {
      expect(await seller.refusal(api.previewShipping, { body })).toMatchObject({ code });
    }
  });
});
