import { type BrowserContextOptions, expect, type Page, test as base } from '@playwright/test';

import { openShop, type Shop, type TestMember } from '../../server/testing';
import { signedInState } from './session';

interface ShopKeeper {
  /** The same shop for as long as the same owner asks, and a fresh one for the next. */
  shopOf(owner: string): Promise<Shop>;
}

interface Fixtures {
  /** With `test.use({ ownShop: true })`, each test starts on an empty shop, not only each file. */
  ownShop: boolean;
  shop: Shop;
  /** Opens an address of the server in a browser profile of its own. */
  openWindow(address: string, options?: BrowserContextOptions): Promise<Page>;
  /** Opens a screen of the app, such as `orders`, signed in as the member, or as nobody. */
  openApp(
    member: TestMember | null,
    screen?: string,
    options?: BrowserContextOptions,
  ): Promise<Page>;
}

export const test = base.extend<Fixtures, { shopKeeper: ShopKeeper }>({
  shopKeeper: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, provide) => {
      let current: { owner: string; shop: Shop } | undefined;
      await provide({
        async shopOf(owner) {
          if (current?.owner === owner) return current.shop;
          await current?.shop.close();
          const env = { WEB_DIR: process.env.WEB_DIR ?? '' };
          current = { owner, shop: await openShop({ env }) };
          return current.shop;
        },
      });
      await current?.shop.close();
    },
    { scope: 'worker' },
  ],

  ownShop: [false, { option: true }],

  shop: async ({ shopKeeper, ownShop }, provide, { file, testId }) =>
    provide(await shopKeeper.shopOf(ownShop ? testId : file)),

  async openWindow({ browser, shop }, provide) {
    const uncaught: string[] = [];
    await provide(async (address, options) => {
      const context = await browser.newContext({ baseURL: shop.url, ...options });
      context.on('weberror', (failure) => uncaught.push(String(failure.error().stack)));
      const page = await context.newPage();
      await page.goto(address);
      return page;
    });
    await Promise.all(browser.contexts().map((context) => context.close()));
    expect(uncaught, 'errors that a page did not catch').toEqual([]);
  },

  openApp: ({ shop, openWindow }, provide) =>
    provide(async (member, screen = '', options) => {
      const storageState = await signedInState(shop, member?.id);
      return openWindow(`/app/${screen}`, { storageState, ...options });
    }),
});
