import { afterAll, expect, test } from 'vitest';

import { startCommand } from '../../../../testing/process';
import { balanceOf, startGateway, startWallet } from '../../../../testing/providers';
import walletModule from '../../../../testing/providers/wallet-module';
import { systemClock } from '../../../platform/clock';
import { checkProvider } from '../provider-check';

const standIns = {
  wallet: await startWallet(systemClock),
  gateway: await startGateway(systemClock),
};
const { wallet } = standIns;
Object.assign(process.env, wallet.env);
afterAll(() => Object.values(standIns).forEach((standIn) => standIn.close()));

const PAGE = /http:\S+\/page\/\S+/;

test.each(Object.keys(standIns))('the command passes the module of the %s', async (name) => {
  const standIn = standIns[name];
  const command = await startCommand(['check-provider'], standIn.env, PAGE);
  await fetch(standIn.act(command.ready[0], 'pay'));
  await expect
    .poll(command.output, { timeout: 10_000 })
    .toContain('The module keeps the contract.');
  const trade = standIn.tradeAt(command.ready[0]);
  expect([trade.state, trade.refunds.length, balanceOf(trade)]).toEqual(['taken', 2, 0]);
});

function check(module) {
  let arrive;
  const cameBack = new Promise((resolve) => (arrive = resolve));
  const tell = (line) => {
    const [page] = line.match(PAGE) ?? [];
    if (page) arrive(Object.fromEntries(new URL(wallet.act(page, 'pay')).searchParams));
  };
  return checkProvider(module, { tell, cameBack, returnUrl: 'http://127.0.0.1/back' });
}

const showing = (change) => ({
  lookUp: async (...asked) =>
    (await walletModule.lookUp(...asked)).map((payment) => ({ ...payment, ...change(payment) })),
});
const refunding = (change) => ({
  refund: (request) => walletModule.refund({ ...request, ...change(request) }),
});

test.each([
  [/shows a success before the buyer has paid/, showing(() => ({ status: 'success' }))],
  [/shows no success after the payment/, { approve: async () => {} }],
  [/amountKrw 100000/, showing(({ amountKrw }) => ({ amountKrw: amountKrw * 100 }))],
  [/Add \+09:00/, showing(({ at }) => ({ at: new Date(at.getTime() + 9 * 3_600_000) }))],
  [/repeated refund was made twice/, refunding(() => ({ idempotencyKey: String(Math.random()) }))],
  [/the first gave back more/, refunding(() => ({ amountKrw: 1000 }))],
  [
    /nothing left to give back/,
    { refund: (request) => walletModule.refund(request).catch(() => {}) },
  ],
])('it says that %s', async (saying, flaw) => {
  await expect(check({ ...walletModule, ...flaw })).rejects.toThrow(saying);
});
