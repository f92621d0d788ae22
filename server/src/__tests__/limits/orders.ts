import { api, MEGABYTE } from '@bogosa/contract';
import { unzipSync, zipSync } from 'fflate';
import { expect } from 'vitest';

import { buy, claim, claimInput, fileOf, listProduct, ship, SHIPMENT } from '../../../testing';
import { PHOTO } from '../../../testing/world';
import { atMost, characters, firstOf, tryBounds } from './fields';
import { server, shop, times } from './rig';

const HEADER = ['Order number', 'Carrier', 'Tracking number'];

export const ORDER_TRIALS = {
  async 'A note on a claim, cancel or refund; photos on a claim'(note, photos) {
    await tryBounds('declineClaim', { note: characters(note) });
    await tryBounds('cancelOrder', { note: characters(note) });
    await tryBounds('openClaim', async ({ owner }) => {
      const uploads = await Promise.all(times(photos + 1, () => owner.upload(PHOTO)));
      return {
        note: characters(note),
        photoIds: atMost(photos, firstOf(uploads.map(({ id }) => id))),
      };
    });
  },

  async 'Claims on one order'(most) {
    const [seller, buyer] = [await shop.seller(), await shop.shopper()];
    const order = await ship(
      seller,
      await buy(buyer, await listProduct(seller), { qty: most + 1 }),
    );
    for (let made = 0; made < most; made++) await claim(buyer.at(server.url), order);
    expect(await buyer.at(server.url).refusal(api.openClaim, claimInput(order))).toMatchObject({
      status: 409,
      code: 'too_many_claims',
    });
  },

  async 'A spreadsheet to import'(rows, fileMb, unpackedMb) {
    const seller = (await shop.seller()).at(server.url);
    const statusOf = async (body) => (await seller.send(api.previewShipping, { body })).status;
    const withRows = (count) =>
      fileOf([HEADER, ...times(count, (row) => [20_000_000 + row, 'CJ', `6891${row}0000`])]);
    expect(await statusOf(await withRows(rows))).toBe(200);
    expect(await statusOf(await withRows(rows + 1))).toBe(413);

    const parts = unzipSync(await withRows(1));
    const padded = (megabytes, level) =>
      zipSync({ ...parts, padding: new Uint8Array(megabytes * MEGABYTE) }, { level });
    expect(await statusOf(padded(fileMb - 0.125, 0))).toBe(200);
    expect(await statusOf(padded(fileMb, 0))).toBe(413);
    expect(await statusOf(padded(unpackedMb - 0.125, 1))).toBe(200);
    expect(await statusOf(padded(unpackedMb, 1))).toBe(413);
  },

  'Orders shipped in one call': (most) =>
    tryBounds('shipOrders', async (world) => {
      const parcel = { ...SHIPMENT, orderId: (await world.order()).id };
      return { parcels: atMost(most, (count) => times(count, () => parcel)) };
    }),
};
