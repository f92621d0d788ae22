import { api, limits } from '@bogosa/contract';
import type { Locator, Page } from '@playwright/test';

import { sendMessage } from '../server/src/features/chat';
import { createOperator, listProduct, publishVideo, type Shop } from '../server/testing';
import { expect, expectAccessible, test } from './support';
import { button } from './support/locators';

const messageBox = (page: Page): Locator => page.getByRole('textbox', { name: 'Message' });

async function write(page: Page, label: string, text: string): Promise<void> {
  await page.getByRole('textbox', { name: label }).fill(text);
  await button(page, 'Send').click();
}

async function expectMessages(page: Page, ...texts: string[]): Promise<void> {
  // The list is drawn from the bottom up.
  await expect(page.getByTestId('message')).toHaveCount(texts.length);
  await expect(page.getByTestId('message')).toContainText(texts.toReversed());
  await expect(page.getByText('Sending')).toBeHidden();
}

async function openDm(shop: Shop) {
  const [ann, bo] = [await shop.shopper(), await shop.creator()];
  const { id } = await ann.call(api.startConversation, { body: { userId: bo.id } });
  const boSays = (text: string) =>
    sendMessage(shop.context, bo.id, { conversationId: id, text, clientId: text });
  const stored = async () =>
    (await bo.call(api.listMessages, { params: { id } })).items.map(({ text }) => text).reverse();
  return { ann, bo, id, boSays, stored };
}

test('Acceptance check 8: Comment replies', async ({ shop, openApp }) => {
  const [creator, author] = [await shop.creator(), await shop.shopper()];
  const { id: videoId } = await publishVideo(shop, creator, { demoClip: 'dewy-morning' });
  const top = await author.call(api.postComment, { body: { videoId, text: 'Is it sticky?' } });
  await creator.call(api.postComment, { body: { videoId, text: 'Not at all', parentId: top.id } });
  const page = await openApp(author, `videos/${videoId}`);
  const comment = (text: string) => page.getByTestId('comment').filter({ hasText: text });

  await button(page, /^Comments/).click();
  await button(comment('Not at all'), 'Reply').click();
  await write(page, 'Add a reply', 'Good to know');
  await expect(page.getByTestId('comment-thread')).toHaveText([
    /Is it sticky\?.*Not at all.*Good to know/,
  ]);
  const { items } = await creator.call(api.listComments, { query: { videoId } });
  expect(items).toMatchObject([{ replies: [{ parentId: top.id }, { parentId: top.id }] }]);
  await expectAccessible(page);

  await button(comment('Is it sticky?'), 'Delete').click();
  await button(page.getByRole('alertdialog'), 'Delete').click();
  const remains = [/deleted.*Not at all.*Good to know/];
  await expect(page.getByTestId('comment-thread')).toHaveText(remains);
  await page.reload();
  await button(page, /^Comments/).click();
  await expect(page.getByTestId('comment-thread')).toHaveText(remains);
  await expect(page.getByText('Is it sticky?')).toBeHidden();

  await button(comment('Not at all'), 'Report').click();
  await page.getByRole('radio', { name: 'Spam' }).click();
  await expectAccessible(page);
  await button(page, 'Send report').click();
  await expect(page.getByTestId('comment')).toHaveText([/Good to know/]);
});

test('Acceptance check 9: DM', async ({ shop, openApp }) => {
  const [buyer, seller] = [await shop.shopper(), await shop.seller()];
  const product = await listProduct(seller);
  const sellerPage = await openApp(seller, 'inbox');
  await expect(sellerPage.getByText('No messages yet')).toBeVisible();
  const buyerPage = await openApp(buyer, `products/${product.id}`);

  await button(buyerPage, 'Message seller').click();
  await expect(buyerPage.getByText('Asking about')).toBeVisible();
  await write(buyerPage, 'Message', 'Is this in stock?');
  const conversation = button(sellerPage, /1 unread, Is this in stock\?/);
  await expect(conversation).toBeVisible({ timeout: 3000 });
  await expectAccessible(sellerPage);

  await conversation.click();
  await expect(sellerPage.getByTestId('message')).toContainText(product.title);
  await expect.poll(() => seller.call(api.countUnread)).toEqual({ count: 0 });
  await expectAccessible(sellerPage);

  await button(buyerPage, 'Back').last().click();
  await expect(messageBox(buyerPage)).toBeHidden();
  await write(sellerPage, 'Message', 'Yes, plenty');
  await buyerPage.getByRole('alert').filter({ hasText: 'Yes, plenty' }).click();
  await expectMessages(buyerPage, 'Is this in stock?', 'Yes, plenty');
});

test('missed messages arrive once and in order after a restart, an expired token and going offline', async ({
  shop,
  openApp,
}) => {
  const { ann, id, boSays, stored } = await openDm(shop);
  await boSays('Before');
  const page = await openApp(ann, `conversations/${id}`);
  await expectMessages(page, 'Before');

  await shop.restart(async () => {
    await expect(page.getByText('Reconnecting')).toBeVisible();
    shop.clock.advance(limits.token.accessMs);
  });
  await boSays('Missed one');
  await boSays('Missed two');
  await expect(page.getByText('Reconnecting')).toBeHidden({ timeout: 30_000 });
  await write(page, 'Message', 'Back again');
  await expectMessages(page, 'Before', 'Missed one', 'Missed two', 'Back again');

  await page.context().setOffline(true);
  await messageBox(page).fill('Typed offline');
  await expect(page.getByText("You're offline").last()).toBeVisible();
  await expect(button(page, 'Send')).toBeDisabled();
  await boSays('While offline');
  await page.context().setOffline(false);
  await button(page, 'Send').click();
  const all = [
    'Before',
    'Missed one',
    'Missed two',
    'Back again',
    'While offline',
    'Typed offline',
  ];
  await expectMessages(page, ...all);
  expect(await stored()).toEqual(all);
});

test('sending in the middle of a Korean syllable sends one whole message', async ({
  shop,
  openApp,
}) => {
  const { ann, id, stored } = await openDm(shop);
  const page = await openApp(ann, `conversations/${id}`);
  const keyboard = await page.context().newCDPSession(page);
  async function typeUpTo(done: string, ...composing: string[]): Promise<void> {
    await messageBox(page).focus();
    await page.keyboard.insertText(done);
    for (const text of composing) {
      await keyboard.send('Input.imeSetComposition', { text, selectionStart: 1, selectionEnd: 1 });
    }
  }

  // An input method reports Enter twice: while it composes, and again once the syllable is done.
  await typeUpTo('안', 'ㄴ', '녀', '녕');
  await keyboard.send('Input.dispatchKeyEvent', {
    type: 'rawKeyDown',
    key: 'Enter',
    windowsVirtualKeyCode: 229,
  });
  await page.keyboard.insertText('녕');
  await page.keyboard.press('Enter');
  await expect(messageBox(page)).toHaveValue('');

  await typeUpTo('고마워', 'ㅇ', '요');
  await button(page, 'Send').click();
  await expectMessages(page, '안녕', '고마워요');
  await expect(messageBox(page)).toHaveValue('');
  expect(await stored()).toEqual(['안녕', '고마워요']);
});

test('a live chat slows a fast sender kindly, and closes when its host ends it', async ({
  shop,
  openApp,
}) => {
  const [host, fan] = [await shop.creator(), await shop.shopper()];
  const video = await publishVideo(shop, host, { demoClip: 'dewy-morning' });
  const { id } = await host.call(api.startPremiere, { params: { id: video.id } });
  const [hostPage, fanPage] = [await openApp(host, `live/${id}`), await openApp(fan, `live/${id}`)];
  shop.clock.hold();

  await write(fanPage, 'Message', 'First');
  await expectMessages(hostPage, 'First');
  await write(fanPage, 'Message', 'Second');
  await expect(fanPage.getByText(/You can send again in/)).toBeVisible();
  await expect(messageBox(fanPage)).toHaveValue('Second');
  shop.clock.advance(limits.chat.liveGapMs);
  await button(fanPage, 'Send').click();
  await expectMessages(hostPage, 'First', 'Second');
  await expectAccessible(hostPage);

  await button(hostPage, 'End').click();
  await button(hostPage, 'End premiere').click();
  await expect(fanPage.getByText('This premiere has ended')).toBeVisible();
});

test('a removed message leaves an open chat, and what was unsent survives closing the app', async ({
  shop,
  openApp,
}) => {
  const { ann, id, boSays, stored } = await openDm(shop);
  await boSays('Fine');
  const rude = await boSays('Rude');
  const page = await openApp(ann, `conversations/${id}`);
  await expectMessages(page, 'Fine', 'Rude');
  await (await createOperator(shop)).call(api.takeDownMessage, { params: { id: rude.id } });
  await expectMessages(page, 'Fine');

  const address = page.url();
  await shop.restart(async () => {
    await expect(page.getByText('Reconnecting')).toBeVisible();
    await write(page, 'Message', 'Never left');
    await messageBox(page).fill('Half typed');
    await expect(page.getByText('Sending')).toBeVisible();
    await page.goto('about:blank');
  });
  expect(await stored()).toEqual(['Fine']);
  await page.goto(address);
  await expectMessages(page, 'Fine', 'Never left');
  await expect(messageBox(page)).toHaveValue('Half typed');
  expect(await stored()).toEqual(['Fine', 'Never left']);
});
