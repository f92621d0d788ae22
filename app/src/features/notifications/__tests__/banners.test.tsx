import type { EarningUpdate, Message, OrderUpdate } from '@bogosa/contract';
import { act, screen } from '@testing-library/react-native';
import { arriveAt, aUser, fakeSocket, press, renderScreen } from '@testing';
import { toast } from '@/components';
import { navigationRef } from '@/navigation';
import { notifier } from '@/services/notifier';
import { NotificationBanners } from '../NotificationBanners';

const me = aUser();
const sender = aUser({ displayName: 'Dewy' });
const message: Message = {
  id: 'message',
  conversationId: 'dm',
  kind: 'dm',
  seq: 1,
  clientId: 'client',
  senderId: sender.id,
  sender,
  text: 'Back in stock',
  product: null,
  createdAt: new Date().toISOString(),
};
const order: OrderUpdate = {
  orderId: 'order',
  checkoutId: 'checkout',
  status: 'shipped',
  move: 'ship',
  role: 'buyer',
};
const earning: EarningUpdate = {
  pendingKrw: 999,
  settledKrw: 0,
  paidOutKrw: 0,
  version: 1,
  changes: [{ status: 'pending', amountKrw: 999, videoId: 'video', caption: 'Dewy morning' }],
};

beforeEach(() => renderScreen(NotificationBanners, { me }));
afterEach(() => jest.restoreAllMocks());

it.each([
  [/Back in stock/, () => fakeSocket.push('message:new', message), 'Conversation', { id: 'dm' }],
  [/on its way/, () => fakeSocket.push('order:update', order), 'Order', { id: 'order' }],
  [/₩999/, () => fakeSocket.push('earning:update', earning), 'Studio', undefined],
])(
  'opens the right screen from the banner %s, and is quiet there',
  async (words, arrive, route, params) => {
    await act(async () => arrive());
    await press(words, 'alert');
    expect(await arriveAt(route)).toEqual(params);

    const banner = jest.spyOn(toast, 'info');
    await act(async () => arrive());
    expect(banner).not.toHaveBeenCalled();
  },
);

it.each([
  ['expire', 'cancelled', 'Your unpaid order was cancelled'],
  ['auto_deliver', 'delivered', 'Your order was marked as delivered'],
] as const)('tells the buyer of what happened by itself: %s', async (move, status, title) => {
  await act(async () => fakeSocket.push('order:update', { ...order, move, status }));
  expect(await screen.findByText(title)).toBeTruthy();
});

it("is quiet about live chat and the member's own doings", async () => {
  const banner = jest.spyOn(toast, 'info');
  await act(async () => {
    fakeSocket.push('message:new', { ...message, kind: 'live' });
    fakeSocket.push('message:new', { ...message, senderId: me.id, sender: me });
    fakeSocket.push('order:update', { ...order, status: 'paid', move: 'pay' });
    fakeSocket.push('order:update', { ...order, status: 'cancelled', move: 'cancel' });
    fakeSocket.push('order:update', { ...order, status: 'delivered', move: 'receive' });
    fakeSocket.push('order:update', { ...order, role: 'seller' });
    fakeSocket.push('earning:update', { ...earning, changes: [] });
  });
  expect(banner).not.toHaveBeenCalled();
});

it('announces a DM while another conversation is open', async () => {
  await act(async () => navigationRef.navigate('Conversation', { id: 'another' }));
  await act(async () => notifier.fire({ kind: 'message', message }));
  expect(await screen.findByText('Back in stock')).toBeTruthy();
});
