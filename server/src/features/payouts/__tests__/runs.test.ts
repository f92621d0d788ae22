import { api, DAY_MS, EMPTY_BALANCE, limits, MINUTE_MS } from '@bogosa/contract';
import { sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { afterAll, afterEach, beforeEach, describe, expect, onTestFinished, test } from 'vitest';

import {
  ACCOUNT,
  BUSINESS,
  buy,
  claim,
  CLAIM_WINDOW_MS,
  createClient,
  createOperator,
  isPostgres,
  listProduct,
  makePayee,
  publishVideo,
  tap,
  openShop,
  payEveryone,
  refundInput,
  type Scene,
  sellAndDeliver,
  setScene,
  statementOf,
  type TestOperator,
  verifyAccount,
} from '../../../../testing';
import { startServerProcess } from '../../../../testing/process';
import { createSharedClock } from '../../../../testing/shared-clock';
import { rowsIn } from '../../../../testing/spreadsheets';
import { runAudit } from '../../audit';

const shop = await openShop();
afterAll(() => shop.close());
let operator: TestOperator;
let scene: Scene;

async function pass(ms = CLAIM_WINDOW_MS) {
  await shop.pass(ms);
  operator = await createOperator(shop);
}
const about = ({ id }: { id: string }, body?: object) => ({ params: { id }, body });
const sellerBalance = () => scene.seller.call(api.getSellerBalance);
const amounts = ({ payouts }) =>
  Object.fromEntries(payouts.map(({ memberId, amountKrw }) => [memberId, amountKrw]));
const nothingPayable = async () =>
  expect(await operator.refusal(api.openPayoutRun)).toMatchObject({ code: 'nothing_payable' });

beforeEach(async () => {
  operator = await createOperator(shop);
  scene = await setScene(shop);
  await makePayee(operator, scene.creator);
  await makePayee(operator, scene.seller);
});
afterEach(async () => {
  expect(await runAudit(shop.context.db)).toEqual([]);
  // A run is for everyone, so one test's members must stay out of the next one's.
  await shop.context.db.execute(sql`update payout_accounts set verified = false`);
});

describe('a payout run', () => {
  test('that is full leaves the other members to the next', async () => {
    const { runMembers } = limits.payout;
    onTestFinished(() => void Object.assign(limits.payout, { runMembers }));
    Object.assign(limits.payout, { runMembers: 1 });
    await sellAndDeliver(scene, 3);
    await pass();

    const first = amounts(await operator.call(api.openPayoutRun));
    const second = amounts(await operator.call(api.openPayoutRun));
    expect(Object.keys(first)).toHaveLength(1);
    expect({ ...first, ...second }).toEqual({
      [scene.creator.id]: 2998,
      [scene.seller.id]: 56_972,
    });
    await nothingPayable();
  });

  test('pays the seller and the creator once the claim window has closed, and only once', async () => {
    const { creator, seller, buyer, product } = scene;
    await sellAndDeliver(scene, 3);
    await buy(buyer, product);
    await pass(CLAIM_WINDOW_MS - MINUTE_MS);
    await nothingPayable();

    await pass(MINUTE_MS);
    expect(await creator.call(api.getStudio)).toMatchObject({ payableKrw: 2998 });
    const run = await operator.call(api.openPayoutRun);
    expect(amounts(run)).toEqual({ [creator.id]: 2998, [seller.id]: 56_972 });
    expect(await sellerBalance()).toMatchObject({ payableKrw: 0, setAsideKrw: 56_972 });
    await nothingPayable();

    const paying = about(run, { reference: 'KB-7', openCount: 2 });
    const paid = await operator.call(api.markRunPaid, paying);
    expect(paid).toMatchObject({ open: { count: 0 }, paid: { count: 2, amountKrw: 59_970 } });
    expect(await operator.call(api.markRunPaid, paying)).toEqual(paid);
    expect(await creator.call(api.getStudio)).toMatchObject({
      ...{ pendingKrw: 999, settledKrw: 2998, payableKrw: 0, setAsideKrw: 0, paidOutKrw: 2998 },
    });
    const [payout] = (await creator.call(api.listPayouts)).items;
    expect(payout).toMatchObject({ status: 'paid', reference: 'KB-7', earningCount: 1 });
    const [pending, covered] = await statementOf(creator);
    expect([pending.payoutId, covered.payoutId]).toEqual([null, payout.id]);
    expect(covered.history.at(-1).step).toBe('paid_out');

    const found = await operator.call(api.findPayouts, { query: { q: 'KB-7' } });
    expect(found.items.map(({ runId }) => runId)).toEqual([run.id, run.id]);
    const { items: log } = await operator.call(api.listOperatorActions);
    expect(log.filter(({ targetId }) => targetId === run.id).map(({ action }) => action)).toEqual([
      'mark_run_paid',
      'open_payout_run',
    ]);
  });

  test('pays a failed payout again, and ends each payout only once', async () => {
    const { creator } = scene;
    await sellAndDeliver(scene);
    await pass();
    const run = await operator.call(api.openPayoutRun);
    const payout = run.payouts.find(({ memberId }) => memberId === creator.id);
    const failing = about(payout, { note: 'Account closed' });
    const failed = await operator.call(api.markPayoutFailed, failing);
    expect(await operator.call(api.markPayoutFailed, failing)).toEqual(failed);
    expect(
      await operator.refusal(api.markPayoutPaid, about(payout, { reference: 'KB-1' })),
    ).toMatchObject({ status: 409, code: 'payout_ended' });
    expect(
      await operator.refusal(api.markRunPaid, about(run, { reference: 'KB-1', openCount: 2 })),
    ).toMatchObject({ status: 409, code: 'run_changed' });

    expect(await statementOf(creator)).toMatchObject([{ payoutId: null }]);
    expect(amounts(await payEveryone(operator))).toEqual({ [creator.id]: 999 });
    expect((await creator.call(api.listPayouts)).items).toMatchObject([
      { status: 'paid', earningCount: 1 },
      { status: 'failed', note: 'Account closed' },
    ]);
  });

  test('takes a refund that came after its payout from the next ones', async () => {
    const { creator, seller } = scene;
    const order = await sellAndDeliver(scene, 3);
    await pass();
    await payEveryone(operator);
    await operator.call(api.refundOrder, refundInput(order, 2));
    expect(await creator.call(api.getStudio)).toMatchObject({
      ...{ settledKrw: 999, paidOutKrw: 2998, payableKrw: -1999 },
    });

    await sellAndDeliver(scene);
    await pass();
    await nothingPayable();
    await sellAndDeliver(scene, 2);
    await pass();
    expect(amounts(await payEveryone(operator))).toEqual({
      [creator.id]: 999,
      [seller.id]: 18_991,
    });
  });

  test('leaves out an order for as long as it has an undecided claim', async () => {
    const order = await sellAndDeliver(scene);
    const opened = await claim(scene.buyer, order);
    await pass(CLAIM_WINDOW_MS + DAY_MS);
    await nothingPayable();
    await scene.buyer.call(api.withdrawClaim, about(opened));
    expect((await payEveryone(operator)).payouts).toHaveLength(2);
  });

  test('skips an unverified account and a suspended member, whose money waits', async () => {
    const { creator, seller } = scene;
    await sellAndDeliver(scene);
    await pass();
    await creator.call(api.savePayoutAccount, { body: ACCOUNT });
    const { db } = shop.context;
    await db.execute(sql`
      insert into suspensions (member_id, reason, created_at) values (${seller.id}, 'Fakes', now())`);
    await nothingPayable();
    const { items } = await operator.call(api.listPayees, { query: { filter: 'owed' } });
    expect(items.find(({ id }) => id === creator.id)).toMatchObject({ obstacle: 'unverified' });
    expect(items.find(({ id }) => id === seller.id)).toMatchObject({ obstacle: 'suspended' });

    await db.execute(sql`delete from suspensions`);
    await verifyAccount(operator, creator);
    expect((await payEveryone(operator)).payouts).toHaveLength(2);
  });

  test("makes one payout of a member's two roles, and pays sales only to a business", async () => {
    const { creator } = scene;
    await creator.call(api.setUpSeller, { body: { shopName: 'Mine' } });
    const product = await listProduct(creator);
    const video = await publishVideo(shop, creator, { productIds: [product.id] });
    const tapChip = () => tap(scene.buyer, video.id, product.id);
    await sellAndDeliver({ ...scene, seller: creator, product, tapChip });
    await pass();
    expect(amounts(await payEveryone(operator))).toEqual({ [creator.id]: 999 });

    await creator.call(api.setUpSeller, { body: { shopName: 'Mine', business: BUSINESS } });
    await sellAndDeliver(scene);
    await pass();
    expect(amounts(await payEveryone(operator))[creator.id]).toBe(18_991 + 999);
    const [latest] = (await creator.call(api.listPayouts)).items;
    expect(latest).toMatchObject({ creatorKrw: 999, sellerKrw: 18_991 });
  });

  test('gives a bank file of the accounts as verified, with their leading zeros, and logs it', async () => {
    const { creator, seller } = scene;
    const account = { bankName: '우체국', accountNumber: '0012-345-678901', holderName: '=1+1' };
    await makePayee(operator, creator, account);
    await sellAndDeliver(scene);
    await pass();
    const run = await operator.call(api.openPayoutRun);
    await creator.call(api.savePayoutAccount, { body: ACCOUNT });
    const transfers = async () => {
      const reply = await operator.send(api.downloadBankFile, about(run));
      const [, ...rows] = await rowsIn(Buffer.from(await reply.arrayBuffer()));
      return rows.map((row) => row.slice(0, 4)).sort();
    };
    const toCreator = ['우체국', '0012345678901', 999, '=1+1'];
    expect(await transfers()).toEqual([['국민은행', '110123456789', 18_991, '보고사'], toCreator]);

    const toSeller = run.payouts.find(({ memberId }) => memberId === seller.id);
    await operator.call(api.markPayoutPaid, about(toSeller, { reference: 'KB-2' }));
    expect(await transfers()).toEqual([toCreator]);
    const { items: log } = await operator.call(api.listOperatorActions);
    expect(log.filter(({ action }) => action === 'download_bank_file')).toHaveLength(2);
    expect((await operator.call(api.listPayoutRuns)).items[0].downloadedBy).toBe(operator.name);

    await creator.call(api.deleteAccount, { query: { forfeitEarnings: true } });
    expect(await operator.refusal(api.downloadBankFile, about(run))).toMatchObject({ status: 409 });
    expect(await operator.call(api.getTakings)).toMatchObject({ forfeitedKrw: 999 });
  });

  test("warns of a colleague's download, and of a member suspended since it opened", async () => {
    await sellAndDeliver(scene);
    await pass();
    const run = await operator.call(api.openPayoutRun);
    const colleague = await createOperator(shop);
    const unseen = about(run, { downloadedAt: null });
    expect((await colleague.send(api.downloadBankFile, unseen)).status).toBe(200);
    expect(await operator.refusal(api.downloadBankFile, unseen)).toMatchObject({
      status: 409,
      message: expect.stringContaining(colleague.name),
    });

    await operator.call(api.suspendMember, about(scene.seller, { reason: 'Fakes' }));
    const [{ downloadedAt, suspendedCount }] = (await operator.call(api.listPayoutRuns)).items;
    expect((await operator.send(api.downloadBankFile, about(run, { downloadedAt }))).status).toBe(
      200,
    );
    expect(suspendedCount).toBe(1);
    const { items } = await operator.call(api.findPayouts, { query: { runId: run.id } });
    expect(items.filter(({ isSuspended }) => isSuspended)).toMatchObject([
      { memberId: scene.seller.id },
    ]);
  });
});

test('money paid to a seller outside is recorded once, and never beyond what is owed', async () => {
  await sellAndDeliver(scene);
  const recording = (amountKrw: number, idempotencyKey = randomUUID()) => ({
    ...about(scene.seller, { amountKrw, reference: 'By hand' }),
    idempotencyKey,
  });
  expect(await operator.refusal(api.recordOutsidePayout, recording(18_992))).toMatchObject({
    message: 'This member is owed only ₩18,991 for sales',
  });
  const once = recording(10_000);
  const payout = await operator.call(api.recordOutsidePayout, once);
  expect(await operator.call(api.recordOutsidePayout, once)).toEqual(payout);
  expect(await operator.refusal(api.recordOutsidePayout, recording(10_000))).toMatchObject({
    code: 'already_recorded',
  });
  const changed = recording(1, once.idempotencyKey);
  expect((await operator.refusal(api.recordOutsidePayout, changed)).status).toBe(409);

  await pass();
  expect(await sellerBalance()).toMatchObject({
    ...EMPTY_BALANCE,
    ...{ settledKrw: 18_991, paidOutKrw: 10_000, payableKrw: 8991 },
  });
});

describe.runIf(isPostgres)('across two processes', () => {
  const ROUNDS = 5;
  const operatorAt = (url: string) =>
    createClient(
      () => url,
      () => operator.token,
    );
  async function race(rival: (order, url: string) => Promise<unknown>, check) {
    const clock = createSharedClock(shop.env.DATA_DIR);
    const catchUp = () => clock.jump(shop.clock.now().getTime() - clock.now().getTime());
    catchUp();
    const { url, stop } = await startServerProcess({ ...shop.env, ...clock.env });
    onTestFinished(async () => void (await stop()));
    for (let round = 1; round <= ROUNDS; round++) {
      const order = await sellAndDeliver(scene, 3);
      await pass();
      catchUp();
      const [reply, other] = await Promise.all([
        operator.send(api.openPayoutRun),
        rival(order, url),
      ]);
      await check(reply, other, round);
    }
  }

  test('two runs never hold the same won', () =>
    race(
      (_order, url) => operatorAt(url).send(api.openPayoutRun),
      async (one, other, round) => {
        expect([one.status, other.status].sort()).toEqual([201, 409]);
        expect(await sellerBalance()).toMatchObject({ payableKrw: 0, setAsideKrw: round * 56_972 });
      },
    ));

  test('a run never pays an account that has not been verified', () =>
    race(
      (_order, url) => {
        const body = { ...ACCOUNT, accountNumber: '3333012340000' };
        return scene.creator.at(url).call(api.savePayoutAccount, { body });
      },
      async () => {
        const { items } = await scene.creator.call(api.listPayouts);
        expect(items.map(({ accountMasked }) => accountMasked)).not.toContain('*********0000');
        await makePayee(operator, scene.creator);
      },
    ));

  test('a refund comes out of the run that it races, or out of the next', () =>
    race(
      (order, url) => operatorAt(url).call(api.refundOrder, refundInput(order)),
      async (_reply, _other, round) => {
        const { payableKrw, setAsideKrw } = await scene.creator.call(api.getStudio);
        expect([0, -999]).toContain(payableKrw);
        expect(payableKrw + setAsideKrw).toBe(round * 1999);
      },
    ));
});
