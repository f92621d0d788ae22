import { api } from '@bogosa/contract';

import { loadDemoShop } from '../../server/src/demo';
import { readSettings } from '../../server/src/platform/settings';
import { createOperator, openShop } from '../../server/testing';
import { stageExtremes } from './extremes';
import { stageShopping } from './shopping';
import { stageTalk } from './talk';
import { stageTrouble } from './trouble';
import { meetCast } from './cast';

export type Stage = Awaited<ReturnType<typeof setStage>>;

/** The demo shop, with something added for each state that its history does not reach. */
export async function setStage() {
  const shop = await openShop({ env: { WEB_DIR: process.env.WEB_DIR ?? '', LOG_LEVEL: 'error' } });
  await shop.restart(() => loadDemoShop(readSettings(shop.env)));
  const cast = await meetCast(shop);
  const operator = await createOperator(shop);
  const shopping = await stageShopping(shop, cast);
  const talk = await stageTalk(shop, cast);
  const extremes = await stageExtremes(shop, cast);
  const trouble = await stageTrouble(shop, cast, shopping.orders.paid);

  const params = { id: cast.creator.id };
  const { revision } = await operator.call(api.revealPayoutAccount, { params });
  await operator.call(api.verifyPayoutAccount, { params, body: { revision } });
  const { settledKrw } = await cast.creator.call(api.getStudio, { query: { days: 7 } });
  const body = { amountKrw: settledKrw, reference: 'KB-0001' };
  await operator.call(api.recordPayout, { params, body });

  return { shop, operator, ...cast, ...shopping, ...talk, ...trouble, extremes };
}
