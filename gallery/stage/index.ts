import { loadDemoShop } from '../../server/src/demo';
import { readSettings } from '../../server/src/platform/settings';
import { createOperator, openShop } from '../../server/testing';
import { stageClaims } from './claims';
import { stageExtremes } from './extremes';
import { stageOrder } from './order';
import { stagePayouts } from './payouts';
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
  const claims = await stageClaims(shop, cast);
  const talk = await stageTalk(shop, cast);
  const extremes = await stageExtremes(shop, cast);
  const trouble = await stageTrouble(shop, cast, shopping.orders.paid);

  await stagePayouts(operator, cast);
  const order = await stageOrder(shop, operator, cast);

  return { shop, operator, ...order, ...cast, ...shopping, ...talk, ...trouble, extremes, claims };
}
