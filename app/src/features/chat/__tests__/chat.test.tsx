import { api, type Message, type OutgoingMessage } from '@bogosa/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor, within } from '@testing-library/react-native';
import {
  aChat,
  aPage,
  aProduct,
  arriveAt,
  aUser,
  aVideo,
  fakeServer,
  fakeSocket,
  press,
  renderScreen,
  setOnline,
  typeInto,
} from '@testing';
import { randomUUID } from 'expo-crypto';
import type { ComponentType } from 'react';
import { forgetSession, useSession } from '@/services/session';
import { ChatSync } from '../parts/ChatSync';
import { ConversationScreen } from '../screens/ConversationScreen';
import { InboxScreen } from '../screens/InboxScreen';
import { LiveChatScreen } from '../screens/LiveChatScreen';
import '../../../../testing/wholeApp';

const me = aUser();

async function open<Props extends object>(Subject: ComponentType<Props>, params?: object) {
  const WithSync = (props: Props) => (
    <>
      <ChatSync />
      <Subject {...props} />
    </>
  );
  await renderScreen(WithSync, { params, me });
}

const expectLines = (...texts: string[]) =>
  waitFor(() => {
    const rows = screen.getAllByTestId('message').reverse();
    // A failed match on the rows themselves would print whole React trees on every try.
    expect(rows.length).toBe(texts.length);
    rows.forEach((row, index) => expect(within(row).getByText(texts[index] ?? '')).toBeTruthy());
  });
const arrive = (message: Message) => act(async () => fakeSocket.push('message:new', message));
const remove = ({ id, conversationId, kind }: Message) =>
  act(async () => fakeSocket.push('message:remove', { id, conversationId, kind }));
const sentMessages = () =>
  fakeSocket.sent.filter(({ event }) => event === 'message:send').map(({ payload }) => payload);
const keptKinds = async () =>
  (await AsyncStorage.getAllKeys())
    .flatMap((key) => key.match(/^outbox|^unsent-text/) ?? [])
    .sort();
async function send(text: string) {
  await typeInto('Message', text);
  await press('Send');
}

describe('a DM', () => {
  it('names the product in the first message only', async () => {
    const { conversation } = aChat();
    const product = aProduct();
    fakeServer.on(api.getProduct, product);
    await open(ConversationScreen, { id: conversation.id, productId: product.id });
    await screen.findByText(product.title);
    await send(' 재고 있나요? '.normalize('NFD'));
    await send('Thanks');
    await expectLines('재고 있나요?', 'Thanks');
    expect(sentMessages()).toMatchObject([{ productId: product.id }, { productId: undefined }]);
  });

  it('shows each message once and in order, fetches a gap, and marks them read', async () => {
    const { conversation, store } = aChat();
    store('One');
    await open(ConversationScreen, { id: conversation.id });
    const [two, , four] = [store('Two'), store('Three'), store('Four')];
    for (const message of [four, two, two]) await arrive(message);
    await expectLines('One', 'Two', 'Three', 'Four');
    await waitFor(() => expect(fakeServer.calls(api.markRead).at(-1)?.body).toEqual({ seq: 4 }));
  });

  it('says Reconnecting, then fetches what it missed and repeats what had no receipt', async () => {
    const { conversation, store, stored, accept } = aChat();
    store('Hello');
    await open(ConversationScreen, { id: conversation.id });
    fakeSocket.respond('message:send', (outgoing: OutgoingMessage) => {
      accept(outgoing);
      fakeSocket.drop();
      throw new Error('socket has been disconnected');
    });
    await send('Receipt lost');
    expect(await screen.findByText('Reconnecting')).toBeTruthy();
    expect(screen.getByText('Sending')).toBeTruthy();

    store('Missed');
    fakeSocket.respond('message:send', accept);
    await act(async () => void fakeSocket.connect());
    await expectLines('Hello', 'Receipt lost', 'Missed');
    expect([sentMessages().length, stored.length]).toEqual([2, 3]);
    expect(screen.queryByText(/Reconnecting|Sending/)).toBeNull();
  });

  it('drops a message that was removed while it was not connected', async () => {
    const { conversation, store, stored } = aChat();
    for (const text of ['One', 'Rude', 'Three']) store(text);
    await open(ConversationScreen, { id: conversation.id });
    await expectLines('One', 'Rude', 'Three');
    await act(async () => fakeSocket.drop());
    stored.splice(1, 1);
    await act(async () => void fakeSocket.connect());
    await expectLines('One', 'Three');
  });

  it('keeps typed text and messages without a receipt when the app closes, and sends each once', async () => {
    const { conversation, stored, accept } = aChat();
    await open(ConversationScreen, { id: conversation.id });
    fakeSocket.respond('message:send', (outgoing: OutgoingMessage) => {
      accept(outgoing);
      fakeSocket.drop();
      throw new Error('socket has been disconnected');
    });
    await send('Receipt lost');
    await send('Never left');
    await typeInto('Message', 'Half typed');

    // Signing in starts from the device's storage alone, as opening the app does.
    screen.unmount();
    useSession.setState({ member: null });
    fakeSocket.respond('message:send', accept);
    await open(ConversationScreen, { id: conversation.id });
    await waitFor(() => expect(screen.getByLabelText('Message')).toHaveDisplayValue('Half typed'));
    await expectLines('Receipt lost', 'Never left');
    await waitFor(async () => expect(await keptKinds()).toEqual(['unsent-text']));
    expect(stored.map(({ text }) => text)).toEqual(['Receipt lost', 'Never left']);
  });

  it('forgets both on signing out', async () => {
    await open(ConversationScreen, { id: aChat().conversation.id });
    await act(async () => fakeSocket.drop());
    await send('Never left');
    await typeInto('Message', 'Half typed');
    await waitFor(async () => expect(await keptKinds()).toEqual(['outbox', 'unsent-text']));
    screen.unmount();
    await forgetSession();
    expect(await keptKinds()).toEqual([]);
  });

  it('holds back text that is too long, and any text offline', async () => {
    await open(ConversationScreen, { id: aChat().conversation.id });
    await typeInto('Message', '가'.repeat(1001));
    expect(screen.getByText(/Use at most 1000 characters/)).toBeTruthy();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
    await typeInto('Message', '😀'.repeat(1000));
    expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled();
    await setOnline(false);
    expect(screen.getByText("You're offline")).toBeTruthy();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  it('gives way to Unblock when the member is blocked, and keeps the refused text', async () => {
    const { conversation } = aChat();
    fakeServer.on(api.unblock, () => void (conversation.closure = null));
    fakeSocket.respond('message:send', () => {
      conversation.closure = 'blocked';
      return { ok: false, code: 'blocked', message: { en: 'Blocked', ko: '차단' } };
    });
    await open(ConversationScreen, { id: conversation.id });
    await send('Hi');
    await press('Unblock');
    expect(await screen.findByLabelText('Message')).toHaveDisplayValue('Hi');
  });

  it('hides a reported message at once', async () => {
    const { conversation, store } = aChat();
    store('Fine');
    const rude = store('Rude');
    fakeServer.on(api.report, ({ body }) => ({
      ...body,
      id: randomUUID(),
      reporterId: me.id,
      status: 'open' as const,
    }));
    await open(ConversationScreen, { id: conversation.id });
    await press('Rude');
    await press('Report');
    await press('Spam', 'radio');
    await press('Send report');
    await expectLines('Fine');
    expect(fakeServer.calls(api.report)[0]?.body).toEqual({
      targetType: 'message',
      targetId: rude.id,
      reason: 'Spam',
    });
  });
});

describe('a live chat', () => {
  function aRoom() {
    const video = aVideo();
    fakeServer.on(api.getVideo, video);
    return aChat({ kind: 'live', videoId: video.id, endsAt: new Date().toISOString() });
  }

  it('keeps text that came too soon in the box, and says how long to wait', async () => {
    const { conversation } = aRoom();
    fakeSocket.respond('message:send', () => {
      fakeSocket.push('error:rate', { retryAfterMs: 60_000 });
      return { ok: false, code: 'too_fast', message: { en: 'Too fast', ko: '너무 빨라요' } };
    });
    await open(LiveChatScreen, { id: conversation.id });
    await send('Again');
    expect(await screen.findByText(/You can send again in \d+ s/)).toBeTruthy();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Again');
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();

    await act(async () => fakeSocket.push('error:rate', { retryAfterMs: 1 }));
    await waitFor(() => expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled());
  });

  it('drops a removed message at once, even if the removal overtakes it', async () => {
    const { conversation, store } = aRoom();
    store('Fine');
    const rude = store('Rude');
    await open(LiveChatScreen, { id: conversation.id });
    await expectLines('Fine', 'Rude');
    const overtaken = store('Ruder');
    for (const message of [rude, overtaken]) await remove(message);
    for (const message of [overtaken, store('Next')]) await arrive(message);
    await expectLines('Fine', 'Next');
  });

  it('joins again after a lost connection, and closes when the host ends it', async () => {
    const { conversation } = aRoom();
    await open(LiveChatScreen, { id: conversation.id });
    await screen.findByText('No messages yet');
    expect(screen.queryByRole('button', { name: 'End' })).toBeNull();
    await act(async () => fakeSocket.drop());
    await act(async () => void fakeSocket.connect());
    expect(fakeSocket.sent.filter(({ event }) => event === 'join')).toHaveLength(2);

    conversation.closure = 'ended';
    await act(async () => fakeSocket.push('premiere:end', { conversationId: conversation.id }));
    expect(await screen.findByText('This premiere has ended')).toBeTruthy();
    expect(screen.queryByLabelText('Message')).toBeNull();
  });
});

it('shows a new DM in the inbox, with its unread count', async () => {
  const { conversation, store, stored } = aChat();
  fakeServer.on(api.countUnread, () => ({ count: stored.length }));
  fakeServer.on(api.listConversations, () =>
    aPage(stored.map((lastMessage) => ({ ...conversation, lastMessage, unreadCount: 1 }))),
  );
  await open(InboxScreen);
  await screen.findByText('No messages yet');
  await arrive(store('Is it in stock?'));
  await press(/^Dewy, 1 unread, Is it in stock\?/);
  expect(await arriveAt('Conversation')).toEqual({ id: conversation.id });
});

it('takes a removed message out of the inbox without waiting for the server', async () => {
  const { conversation, store } = aChat();
  const lastMessage = store('Rude');
  fakeServer.on(api.countUnread, { count: 1 });
  fakeServer.on(api.listConversations, aPage([{ ...conversation, lastMessage, unreadCount: 1 }]));
  await open(InboxScreen);
  await screen.findByText('Rude');
  fakeServer.on(api.listConversations, () => new Promise<never>(() => {}));
  await remove(lastMessage);
  await waitFor(() => expect(screen.queryByText('Rude')).toBeNull());
});
