import { api } from '@bogosa/contract';
import { expect, it, onTestFinished, vi } from 'vitest';

import { buy, openShop, setScene, statementOf } from '../../../testing';

it('sheds first pages and views, and still sells, attributes and answers /health', async () => {
  const shop = await openShop();
  onTestFinished(() => shop.close());
  const { buyer, creator, product, video, tapChip } = await setScene(shop);

  // The line for browsing is too long. When that is so is for admission's own tests.
  const { admission } = shop.context;
  const { enter } = admission;
  const flood = vi
    .spyOn(admission, 'enter')
    .mockImplementation((worth, isGone) =>
      enter(worth, worth === 'browsing' ? () => true : isGone),
    );

  const page = await buyer.send(api.getFeed);
  expect([page.status, page.headers.get('Retry-After')]).toEqual([503, '1']);
  expect(await page.json()).toMatchObject({ code: 'overloaded' });
  const events = [{ id: video.id, type: 'view', videoId: video.id }];
  expect(await buyer.refusal(api.sendEvents, { body: { events } })).toMatchObject({ status: 503 });

  await tapChip();
  expect((await buy(buyer, product)).status).toBe('paid');
  expect(await statementOf(creator)).toHaveLength(1);
  await shop.nobody.call(api.getHealth);

  expect(flood.mock.calls.map(([worth]) => worth)).toEqual([
    'browsing',
    'browsing',
    'ordering',
    'ordering',
    'payment',
    'payment',
    'ordinary',
  ]);

  flood.mockRestore();
  expect((await buyer.call(api.getFeed)).items).toHaveLength(1);
});
