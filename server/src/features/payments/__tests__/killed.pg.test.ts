import { api, MINUTE_MS } from '@bogosa/contract';
import { expect, test } from 'vitest';

import { startServerProcess } from '../../../../testing/process';
import { comeBack, openPage, startGateway } from '../../../../testing/providers';
import { cancel } from '../../orders/__tests__/helpers';
import { openProviderShop } from './provider-shop';

const { shop, setUp, hold } = await openProviderShop(startGateway);

test('a server is killed in the middle of every step, and another finishes', async () => {
  const [opening, unheard, untaken, looking, refunding] = await Promise.all(
    Array.from({ length: 5 }, setUp),
  );
  await comeBack(await refunding.reachReturn());
  const returns = await Promise.all([unheard, untaken, looking].map((each) => each.reachReturn()));

  // With this process's server stopped, its sweeps leave the work to the doomed one.
  await shop.restart(async () => {
    const doomed = await startServerProcess(shop.env);
    const returnTo = (address) => comeBack(address.replace(shop.url, doomed.url));
    const strand = async (step, holds, act) => {
      const { arrived } = hold(step, holds);
      act().catch(() => {});
      await arrived();
    };
    await strand('begin', 'after', () => openPage(opening.buyer.at(doomed.url), opening.checkout));
    await strand('lookUp', 'after', () => returnTo(returns[2]));
    await strand('refund', 'after', () =>
      cancel(refunding.buyer.at(doomed.url), refunding.checkout.orders[0]),
    );
    await strand('approve', 'before', () => returnTo(returns[1]));
    await strand('approve', 'after', () => returnTo(returns[0]));
    await doomed.kill();
  });

  await shop.pass(MINUTE_MS);
  for (const paid of [unheard, looking]) {
    expect([await paid.status(), paid.keptKrw()]).toEqual(['paid', 10_000]);
  }
  expect([await refunding.status(), refunding.trades()[0].refunds.length]).toEqual(['refunded', 1]);

  await shop.pass(MINUTE_MS);
  for (const unpaid of [opening, untaken]) {
    await comeBack(await unpaid.reachReturn());
    expect([await unpaid.status(), unpaid.keptKrw()]).toEqual(['paid', 10_000]);
  }
});

test('two tabs that come back to two servers are charged once', async () => {
  const other = await shop.addServer();
  for (let round = 0; round < 10; round++) {
    const { buyer, params, reachReturn, keptKrw, trades } = await setUp();
    const tabs = [await reachReturn(), (await reachReturn()).replace(shop.url, other.url)];
    const [{ orders }] = await Promise.all([
      buyer.at(round % 2 ? shop.url : other.url).call(api.abandonCheckout, { params }),
      ...tabs.map((tab) => comeBack(tab)),
    ]);
    const taken = trades().filter(({ state }) => state === 'taken').length;
    expect([taken, keptKrw()]).toEqual(orders[0].status === 'paid' ? [1, 10_000] : [0, 0]);
  }
});
