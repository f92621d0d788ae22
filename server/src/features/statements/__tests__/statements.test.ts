import { api, DAY_MS, HOUR_MS, MINUTE_MS } from '@bogosa/contract';
import { afterAll, describe, expect, test } from 'vitest';

import {
  ACCOUNT,
  buy,
  claim,
  createOperator,
  makePayee,
  openShop,
  payEveryone,
  refundInput,
  sellAndDeliver,
  setScene,
  statementOf,
} from '../../../../testing';
import { runAudit } from '../../audit';

const shop = await openShop();
afterAll(() => shop.close());

const goTo = (seoulTime: string) =>
  shop.pass(Date.parse(`${seoulTime}+09:00`) - shop.context.clock.now().getTime());

await goTo('2040-01-20T12:00');
const scene = await setScene(shop, { title: '=수분크림' });
const { creator, seller, buyer, product } = scene;
await makePayee(await createOperator(shop), creator);
await makePayee(await createOperator(shop), seller);

const monthOf = (member, role: string, month?: string) =>
  member.call(api.getMonth, { query: { role, month } });
const outlookOf = (member, role: string) => member.call(api.getOutlook, { query: { role } });

// January: three sold and paid out, and one sold a minute before its end. February: all else.
const paidOut = await sellAndDeliver(scene, 3);
await goTo('2040-01-28T12:00');
await payEveryone(await createOperator(shop), 'KB-JAN');
await goTo('2040-01-31T23:58');
await scene.tapChip();
const lastMinute = await buy(buyer, product);
const january = await monthOf(creator, 'creator');
await shop.pass(3 * MINUTE_MS);
await buyer.call(api.cancelOrder, { params: lastMinute });
await (await createOperator(shop)).call(api.refundOrder, refundInput(paidOut));
const latest = await sellAndDeliver(scene, 2);

describe('a month', () => {
  test('is a Seoul month, opens where the last one closed, and never changes once past', async () => {
    expect(january).toEqual({
      ...{ month: '2040-01', firstMonth: '2040-01', currentMonth: '2040-01' },
      ...{ openingKrw: 0, earnedKrw: 3997, returnedKrw: 0, paidOutKrw: 2998, closingKrw: 999 },
    });
    expect(await monthOf(creator, 'creator', '2040-01')).toEqual({
      ...january,
      currentMonth: '2040-02',
    });
    expect(await monthOf(creator, 'creator')).toMatchObject({
      ...{ openingKrw: 999, earnedKrw: 1999, returnedKrw: 1998, paidOutKrw: 0, closingKrw: 1000 },
    });
    expect(await monthOf(creator, 'creator', '2039-12')).toMatchObject({ closingKrw: 0 });
  });

  test("closes on the seller's balance, net of commission", async () => {
    expect(await seller.call(api.getSellerBalance)).toEqual({
      ...{ pendingKrw: 0, settledKrw: 2 * 37_981, payableKrw: -18_991 },
      ...{ setAsideKrw: 0, paidOutKrw: 56_972 },
    });
    expect(await monthOf(seller, 'seller')).toMatchObject({
      ...{ openingKrw: 18_991, earnedKrw: 37_981, returnedKrw: 2 * 18_991, closingKrw: 18_990 },
    });
    expect(await monthOf(seller, 'creator')).toMatchObject({ earnedKrw: 0, closingKrw: 0 });
  });

  test('lists what moved it, and says nothing of the buyer', async () => {
    const { items } = await creator.call(api.listMonthLines, { query: { role: 'creator' } });
    expect(items).toMatchObject([
      { kind: 'sale', amountKrw: 1999, units: 2, orderNumber: latest.number },
      { kind: 'refund', amountKrw: -999, units: 1, reason: 'operator_refund' },
      { kind: 'refund', amountKrw: -999, units: 1, reason: 'order_cancelled' },
    ]);
    expect(JSON.stringify(items)).not.toContain(buyer.id);
  });

  test('is exported with the same figures, negative ones as numbers and titles as text', async () => {
    const exported = async (month: string) => {
      const reply = await creator.send(api.exportMonth, { query: { role: 'creator', month } });
      return (await reply.text()).trim().split('\r\n').slice(1);
    };
    const sale = (order) => `"Sale","${order.number}","'=수분크림"`;
    expect(await exported('2040-01')).toEqual([
      ',"Opening balance",,,,,,,,0',
      `"2040-01-20 12:00",${sale(paidOut)},3,,2998,,,2998`,
      '"2040-01-28 12:00","Payout",,,,"KB-JAN",,,2998,0',
      `"2040-01-31 23:58",${sale(lastMinute)},1,,999,,,999`,
      ',"Closing balance",,,,,,,,999',
    ]);
    const balances = (await exported('2040-02')).map((row) => row.split(',').at(-1));
    expect(balances).toEqual(['999', '0', '-999', '1000', '1000']);
  });

  test.each(['2040-13', '2040-1', '0000-01', 'January'])('%s is no month', async (month) => {
    const query = { role: 'creator', month };
    expect(await creator.refusal(api.getMonth, { query })).toMatchObject({ status: 400 });
  });
});

test('an earning explains its refund, and the charts net it out', async () => {
  const earning = (await statementOf(creator)).find(({ orderId }) => orderId === paidOut.id);
  expect(earning).toMatchObject({ status: 'settled', qty: 3, keptQty: 2, amountKrw: 1999 });
  expect(earning.history.slice(-2)).toMatchObject([
    { step: 'paid_out' },
    { step: 'reduced', refund: { units: 1, fromKrw: 2998, toKrw: 1999 } },
  ]);
  const { daily } = await creator.call(api.getStudio, { query: { days: 30 } });
  expect(daily.filter(({ salesKrw }) => salesKrw > 0)).toMatchObject([
    { date: '2040-01-20', orders: 1, salesKrw: 39_980, earnedKrw: 1999 },
    { date: '2040-02-01', orders: 1, salesKrw: 39_980, earnedKrw: 1999 },
  ]);
});

test("the operator's days add up, and each opens where the last one closed", async () => {
  const operator = await createOperator(shop);
  const takingsOf = (day?: string) => operator.call(api.getTakings, { query: { day } });
  expect(await takingsOf('2040-01-28')).toMatchObject({
    ...{ openingKrw: 59_970, orders: 0, paidOutKrw: 59_970, owedToSellersKrw: 0 },
  });
  expect(await takingsOf('2040-01-31')).toMatchObject({
    ...{ openingKrw: 0, takenKrw: 19_990, owedToSellersKrw: 18_991, owedToCreatorsKrw: 999 },
  });
  expect(await takingsOf()).toEqual({
    ...{ day: '2040-02-01', today: '2040-02-01', orders: 1, openingKrw: 19_990 },
    ...{ takenKrw: 39_980, refundedKrw: 39_980, sellersKrw: -1, commissionsKrw: 1, paidOutKrw: 0 },
    ...{ owedToSellersKrw: 18_990, owedToCreatorsKrw: 1000, forfeitedKrw: 0 },
  });
  const query = { day: '2040-02-30' };
  expect(await operator.refusal(api.getTakings, { query })).toMatchObject({ status: 400 });
});

test('the outlook says when settled money becomes payable, and what keeps it', async () => {
  expect(await outlookOf(creator, 'creator')).toEqual({
    releases: [{ day: '2040-02-08', amountKrw: 1999 }],
    ...{ heldKrw: 0, nextPayday: null, obstacle: null },
  });
  await shop.pass(DAY_MS - HOUR_MS);
  await sellAndDeliver(scene);
  await shop.pass(HOUR_MS);
  await sellAndDeliver(scene);
  await claim(buyer, latest);
  const operator = await createOperator(shop);
  await operator.call(api.setPayday, { body: { firstDay: '2040-01-06', every: 'week' } });
  await seller.call(api.savePayoutAccount, { body: ACCOUNT });

  expect(await outlookOf(seller, 'seller')).toEqual({
    releases: [
      { day: '2040-02-08', amountKrw: 18_991 },
      { day: '2040-02-09', amountKrw: 18_991 },
    ],
    ...{ heldKrw: 37_981, nextPayday: '2040-02-03', obstacle: 'unverified' },
  });
  await goTo('2040-02-10T09:00');
  expect(await outlookOf(creator, 'creator')).toMatchObject({ nextPayday: '2040-02-10' });
  await payEveryone(await createOperator(shop));
  expect(await outlookOf(creator, 'creator')).toMatchObject({ nextPayday: '2040-02-17' });
  expect(await runAudit(shop.context.db)).toEqual([]);
});
