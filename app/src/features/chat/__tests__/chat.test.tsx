import { api, type Conversation, type Message, type OutgoingMessage } from '@bogosa/contract';
import { act, screen, waitFor, within } from '@testing-library/react-native';
import {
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
import { ChatSync } from '../parts/ChatSync';
import { ConversationScreen } from '../screens/ConversationScreen';
import { InboxScreen } from '../screens/InboxScreen';
import { LiveChatScreen } from '../screens/LiveChatScreen';
import { caughtUp, EMPTY_THREAD, hasGap, withArrival } from '../thread';

const me = aUser();
const peer = aUser({ handle: 'dewy', displayName: 'Dewy' });

/** A conversation on a pretend server that numbers, stores and pages its messages. */
function aChat(overrides: Partial<Conversation> = {}) {
  const conversation: Conversation = {
    id: randomUUID(),
    kind: 'dm',
    memberIds: [me.id, peer.id],
    peer,
    videoId: null,
    endsAt: null,
    closure: null,
    ...overrides,
  };
  const stored: Message[] = [];
  const store = (text: string, sender = peer, clientId = randomUUID()) => {
    const { id: conversationId, kind } = conversation;
    const message: Message = {
      id: randomUUID(),
      conversationId,
      kind,
      seq: stored.length + 1,
      clientId,
      senderId: sender.id,
      sender,
      text,
      product: null,
      createdAt: new Date().toISOString(),
    };
    stored.push(message);
    return message;
  };
  const page = ({ after = '0', cursor = 'Infinity' }: { after?: unknown; cursor?: unknown }) => {
    const found = stored.filter(({ seq }) => seq > Number(after) && seq < Number(cursor)).reverse();
    return aPage(found.slice(0, 20), found.length > 20 ? String(found[19]?.seq) : null);
  };
  const accept = ({ text, clientId }: OutgoingMessage) => ({
    ok: true,
    result: stored.find((each) => each.clientId === clientId) ?? store(text, me, clientId),
  });
  fakeServer.on(api.getConversation, () => ({ ...conversation }));
  fakeServer.on(api.listMessages, ({ query }) => page(query));
  fakeServer.on(api.markRead);
  fakeSocket.respond('message:send', accept);
  return { conversation, stored, store, page, accept };
}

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
const sentMessages = () =>
  fakeSocket.sent.filter(({ event }) => event === 'message:send').map(({ payload }) => payload);
async function send(text: string) {
  await typeInto('Message', text);
  await press('Send');
}

describe('a thread', () => {
  const seqs = ({ messages }: { messages: Message[] }) => messages.map(({ seq }) => seq);

  it('does not keep asking for a message that is hidden from the member', async () => {
    const { store, stored, page } = aChat();
    let thread = await caughtUp(
      () => EMPTY_THREAD,
      async (range) => page(range),
    );
    store('Hidden');
    thread = withArrival(thread, store('Shown'));
    expect(hasGap(thread)).toBe(true);
    stored.shift();
    expect(
      hasGap(
        await caughtUp(
          () => thread,
          async (range) => page(range),
        ),
      ),
    ).toBe(false);
  });

  it('keeps a message that arrives while it is catching up', async () => {
    const { store, page } = aChat();
    let thread = EMPTY_THREAD;
    store('Old');
    const result = await caughtUp(
      () => thread,
      async (range) => {
        const answer = page(range);
        thread = withArrival(thread, store('New'));
        return answer;
      },
    );
    expect([seqs(result), hasGap(result)]).toEqual([[2, 1], false]);
  });

  it('leaves no hole after a long absence, and holds a bounded part of a live chat', async () => {
    const { store, page } = aChat({ kind: 'live' });
    store('Seen');
    const before = await caughtUp(
      () => EMPTY_THREAD,
      async (range) => page(range),
    );
    for (let n = 0; n < 150; n++) store('Missed');
    let thread = await caughtUp(
      () => before,
      async (range) => page(range),
    );
    expect([seqs(thread).length, seqs(thread).at(-1), thread.earlierCursor]).toEqual([
      100,
      52,
      '52',
    ]);
    for (let n = 0; n < 250; n++) thread = withArrival(thread, store('Busy'));
    expect([seqs(thread).length, thread.earlierCursor]).toEqual([300, '102']);
  });
});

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
  function aRoom(host = peer) {
    const video = aVideo();
    fakeServer.on(api.getVideo, video);
    return aChat({ kind: 'live', peer: host, videoId: video.id, endsAt: new Date().toISOString() });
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
