import { randomUUID } from 'node:crypto';

import { api, limits } from '@bogosa/contract';
import { expect } from 'vitest';

import { createOperator, lineOf, listProduct, say } from '../../../testing';
import { PHOTO } from '../../../testing/world';
import { addOperator } from '../../features/operators';
import { prepareCall } from '../valid-call';
import { newMember, nobody, pass, server, shop, times } from './rig';

// Each gives a value at a limit, and one just past it.
export const atMost = (max, make = (count) => count) => [make(max), make(max + 1)];
export const atLeast = (min, make = (count) => count) => [make(min), make(min - 1)];
export const characters = (max) => atMost(max, (count) => '😀'.repeat(count));
export const firstOf = (items) => (count) => items.slice(0, count);

function withValues(input, values) {
  const changed = structuredClone(input);
  for (const [field, value] of values) {
    const keys = field.split('.');
    const last = keys.pop();
    keys.reduce((part, key) => part[key], changed)[last] = value;
  }
  return changed;
}

/**
 * Each field past its limit is refused by itself, and all of them at their limits are accepted
 * together. `bounds` may be a function of the call's world. Gives the answer to the last.
 */
export async function tryBounds(name, bounds, operator?) {
  const { valid, send, world } = await prepareCall({ shop, url: server.url, operator }, name);
  const part = valid.body ? 'body' : 'query';
  const fields = Object.entries(typeof bounds === 'function' ? await bounds(world) : bounds);
  const sendWith = (values) => send({ [part]: withValues(valid[part], values) });
  const atLimits = fields.map(([field, [at]]) => [field, at]);
  for (const [field, [, past]] of fields) {
    const refusal = await sendWith([...atLimits, [field, past]]);
    expect(refusal.status, field).toBe(400);
    expect(JSON.parse(refusal.text).code, field).toMatch(/^(invalid_input|wrong_length)$/);
  }
  const { status, text } = await sendWith(atLimits);
  expect(status, text).toBeLessThan(300);
  return { answer: text && JSON.parse(text), world };
}

export const FIELD_TRIALS = {
  async 'Handle; display name; bio; shop name'(shortest, longest, displayName, bio, shopName) {
    const letters = (count) => 'h'.repeat(count);
    await tryBounds('updateMe', { handle: atLeast(shortest, letters) });
    await tryBounds('updateMe', {
      handle: atMost(longest, letters),
      displayName: characters(displayName),
      bio: characters(bio),
    });
    await tryBounds('setUpSeller', { shopName: characters(shopName) });
  },

  async 'Terms; privacy policy; support contact; a refused word'(terms, privacy, support, word) {
    const operator = await createOperator(shop);
    const texts = { terms: characters(terms), privacy: characters(privacy) };
    await tryBounds('publishPolicies', texts, operator);
    await tryBounds('editMarketplace', { supportContact: characters(support) }, operator);
    await tryBounds(
      'addRefusedWord',
      { word: atMost(word, (count) => 'z'.repeat(count)) },
      operator,
    );
  },

  async 'Preference items chosen'(fewest, all) {
    const items = (count) => times(count, (index) => index + 1);
    await tryBounds('savePreferences', { itemIds: atLeast(fewest, items) });
    await tryBounds('savePreferences', { itemIds: atMost(all, items) });
  },

  'Title; description': (title, description) =>
    tryBounds('createProduct', { title: characters(title), description: characters(description) }),

  async 'Price; stock'(cheapest, dearest, stock) {
    await tryBounds('createProduct', { priceKrw: atLeast(cheapest) });
    await tryBounds('createProduct', { priceKrw: atMost(dearest), stock: atMost(stock) });
  },

  'Photos; options': (photos, options, option) =>
    tryBounds('createProduct', async ({ owner }) => {
      const uploads = await Promise.all(times(photos + 1, () => owner.upload(PHOTO)));
      return {
        imageIds: atMost(photos, firstOf(uploads.map(({ id }) => id))),
        options: atMost(options, (count) => times(count, String)),
        'options.0': characters(option),
      };
    }),

  'Option labels': (labels, label) =>
    tryBounds('createProduct', {
      optionLabels: atMost(labels, (count) => times(count, String)),
      'optionLabels.0': characters(label),
    }),

  'Lines in a checkout; units on a line': (lines, units) =>
    tryBounds('placeOrder', async ({ party }) => {
      const details = { priceKrw: limits.product.maxPriceKrw, stock: units + 1 };
      const products = await Promise.all(times(lines + 1, () => listProduct(party, details)));
      return {
        items: atMost(lines, firstOf(products.map((product) => lineOf(product, { qty: units })))),
        'items.0.qty': atMost(units),
      };
    }),

  async 'Recipient; each address line; carrier; tracking number'(name, line, carrier, trackingNo) {
    await tryBounds('placeOrder', {
      'address.recipient': characters(name),
      'address.line1': characters(line),
      'address.line2': characters(line),
    });
    await tryBounds('shipOrder', {
      carrier: characters(carrier),
      trackingNo: atMost(trackingNo, (count) => '6'.repeat(count)),
    });
  },

  'Events in a batch': (events) =>
    tryBounds('sendEvents', async (world) => {
      const videoId = (await world.video()).id;
      const watch = () => ({ id: randomUUID(), type: 'watch', videoId, watchMs: 1 });
      return { events: atMost(events, (count) => times(count, watch)) };
    }),

  Text: (text) => tryBounds('postComment', { text: characters(text) }),

  async 'A message'(text) {
    const sender = await newMember();
    const body = { userId: (await shop.member()).id };
    const { id } = await sender.call(api.startConversation, { body });
    const [socket, [at, past]] = [await sender.connect(), characters(text)];
    expect(await say(socket, id, past)).toMatchObject({ ok: false, code: 'invalid_input' });
    expect(await say(socket, id, at)).toMatchObject({ ok: true, result: { text: at } });
  },

  async 'A query; the history'(query, kept) {
    await tryBounds('search', { q: characters(query) });
    const member = await newMember();
    const queries = times(kept + 1, (index) => `query ${index}`);
    for (const text of queries) {
      pass(1);
      await member.call(api.saveSearch, { body: { text } });
    }
    const { items } = await member.call(api.listSearchHistory);
    expect(items.map(({ text }) => text)).toEqual(queries.slice(1).reverse());
  },

  async 'Recently viewed products'(kept) {
    const [seller, member] = [await newMember(), await newMember()];
    await seller.call(api.setUpSeller, { body: { shopName: seller.id } });
    const products = await Promise.all(times(kept + 1, () => listProduct(seller)));
    for (const params of products) await member.call(api.noteViewedProduct, { params });
    const viewed = async (cursor?: string | null) => {
      const { items, nextCursor } = await member.call(api.listViewedProducts, {
        query: { cursor },
      });
      return nextCursor ? [...items, ...(await viewed(nextCursor))] : items;
    };
    expect(await viewed()).toMatchObject(
      products
        .slice(1)
        .reverse()
        .map(({ id }) => ({ id })),
    );
  },

  'A reason': (reason) => tryBounds('report', { reason: characters(reason) }),

  async 'An account number'(fewest, most) {
    const digits = (count) => '1'.repeat(count);
    await tryBounds('savePayoutAccount', { accountNumber: atLeast(fewest, digits) });
    await tryBounds('savePayoutAccount', { accountNumber: atMost(most, digits) });
  },

  async "A bank's name; the holder's name; a transfer's reference"(bank, holder, reference) {
    await tryBounds('savePayoutAccount', {
      bankName: characters(bank),
      holderName: characters(holder),
    });
    await tryBounds(
      'markPayoutPaid',
      { reference: characters(reference) },
      await createOperator(shop),
    );
  },

  async 'Why a transfer failed'(note) {
    await tryBounds('markPayoutFailed', { note: characters(note) }, await createOperator(shop));
  },

  async "A business's name; representative; mail-order number; address"(...longest) {
    const fields = ['name', 'representative', 'mailOrderNo', 'address'];
    const bounds = fields.map((field, place) => [`business.${field}`, characters(longest[place])]);
    await tryBounds('setUpSeller', Object.fromEntries(bounds));
  },

  async 'A name; a password'(longestName, shortest, longest) {
    const [name, longName] = atMost(longestName, (count) => 'n'.repeat(count));
    const [password, longPassword] = characters(longest);
    const [weakest, tooWeak] = atLeast(shortest, (count) => 'p'.repeat(count));
    await addOperator(shop.context, 'brief', weakest);
    await addOperator(shop.context, name, password);
    await expect(addOperator(shop.context, 'briefer', tooWeak)).rejects.toThrow('A password has');
    for (const body of [
      { name: longName, password },
      { name, password: longPassword },
    ]) {
      await expect(addOperator(shop.context, body.name, body.password)).rejects.toThrow(/has \d/);
      expect(await nobody.refusal(api.signInOperator, { body })).toMatchObject({
        code: 'invalid_input',
      });
    }
    await nobody.call(api.signInOperator, { body: { name, password } });
  },
};
