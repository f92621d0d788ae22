import { api, DAY_MS, type Product } from '@bogosa/contract';

import { readSettings } from '../server/src/platform/settings';
import { startServer } from '../server/src/server';
import {
  createClient,
  createOperator,
  listProduct,
  listSizes,
  makePayee,
  publishVideo,
  type TestMember,
} from '../server/testing';
import { createMember } from '../server/testing/members';
import type { ServerEnvironment } from '../server/testing/process';

/** Longer than all the clock's jumps together. */
const TOKEN_MS = 60 * DAY_MS;
const STOCKS = [10, ...Array<number>(11).fill(100_000)];

interface Member {
  id: string;
  token: string;
}

/** A product, and the one video that tags it. */
interface Stall {
  product: Product;
  videoId: string;
  creatorId: string;
}

export interface Town {
  buyers: Member[];
  /** Each sells some products, and tags those of the next. */
  traders: Member[];
  stalls: Stall[];
  operatorToken: string;
}

/** Sets up members, products and videos through a server that nothing disturbs. */
export async function foundTown(env: ServerEnvironment, buyerCount: number): Promise<Town> {
  const server = await startServer(readSettings({ ...env, PORT: '0', LOG_LEVEL: 'error' }));
  const host = { url: () => server.url, context: () => server.context, sockets: [] };
  const members = (count: number): Promise<TestMember[]> =>
    Promise.all(Array.from({ length: count }, () => createMember(host)));
  const signIn = ({ id }: TestMember): Member => ({
    id,
    token: server.context.tokens.issue('member', id, TOKEN_MS),
  });

  const [buyers, traders] = [await members(buyerCount), await members(3)];
  for (const [place, trader] of traders.entries()) {
    const name = `trader_${place}`;
    await trader.call(api.updateMe, { body: { handle: name, displayName: name } });
    await trader.call(api.becomeCreator);
    await trader.call(api.setUpSeller, { body: { shopName: name } });
  }
  const stalls: Stall[] = [];
  for (const [place, stock] of STOCKS.entries()) {
    const [seller, creator] = [0, 1].map((shift) => traders[(place + shift) % traders.length]);
    if (!seller || !creator) throw new Error('The town has no traders.');
    const priceKrw = 9_990 + 1_013 * place;
    const product = await (place % 3 === 1
      ? listSizes(seller, { S: [priceKrw, 5], L: [priceKrw + 500, stock] })
      : listProduct(seller, { stock, priceKrw, options: place % 3 ? ['Whole', 'Ground'] : [] }));
    const video = await publishVideo(server, creator, { productIds: [product.id] });
    stalls.push({ product, videoId: video.id, creatorId: creator.id });
  }

  const { context } = server;
  const operator = await createOperator({
    url: server.url,
    context,
    nobody: createClient(host.url),
  });
  for (const trader of traders) await makePayee(operator, trader);
  const operatorToken = context.tokens.issue('operator', operator.sessionId, TOKEN_MS);
  const town = { buyers: buyers.map(signIn), traders: traders.map(signIn), stalls, operatorToken };
  await server.stop();
  return town;
}
