import { api, type Claim, DAY_MS, type Order } from '@bogosa/contract';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import {
  aCheckout,
  aPage,
  aProduct,
  arriveAt,
  aUser,
  aWorkload,
  fakeServer,
  fakeSocket,
  loseReply,
  press,
  refuse,
  renderScreen,
  setOnline,
  typeInto,
} from '@testing';
import { pickPhotos } from '@/services/picker';
import { uploadMedia } from '@/services/upload';
import { ClaimScreen } from '../claims/ClaimScreen';
import { refreshOrders } from '../orderCache';
import { OrdersBackground } from '../parts/OrdersBackground';
import { OrderScreen } from '../screens/OrderScreen';
import { OrdersScreen } from '../screens/OrdersScreen';

jest.mock('@/services/picker', () => ({ pickPhotos: jest.fn() }));
jest.mock('@/services/upload', () => ({ uploadMedia: jest.fn() }));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openURL: jest.fn(async () => true),
}));

const [buyer, seller] = [aUser(), aUser({ isSeller: true, shopName: 'Shop' })];
const product = aProduct({ title: 'Cream', priceKrw: 19_990, sellerId: seller.id });
const inDays = (days) => new Date(Date.now() + days * DAY_MS).toISOString();
const units = { productId: product.id, title: 'Cream', option: null, qty: 1 };
const SHIPPED = { status: 'shipped', carrier: 'CJ대한통운', trackingNo: '6891-2345-6789' } as const;

let order: Order;

function given(details: Partial<Order> = {}, line = {}) {
  const [base] = aCheckout(product, { buyerId: buyer.id, status: 'paid', totalKrw: 59_970 }).orders;
  order = {
    ...base,
    id: 'order',
    items: [{ ...base.items[0], qty: 3, claimableQty: 3, ...line }],
    ...details,
  };
  return order;
}

const aClaim = (details: Partial<Claim> = {}): Claim => ({
  id: 'claim',
  orderId: 'order',
  status: 'open',
  reason: 'wrong_or_faulty',
  items: [units],
  amountKrw: 19_990,
  dueKrw: 19_990,
  note: 'Cracked',
  photoCount: 0,
  sellerNote: null,
  operatorNote: null,
  answerBy: inDays(7),
  disputedAt: null,
  endedAt: null,
  createdAt: inDays(-1),
  ...details,
});

const Live = (props) => (
  <>
    <OrdersBackground />
    <OrderScreen {...props} />
  </>
);
const openOrder = (me) => renderScreen(Live, { me, params: { id: 'order' } });
const openClaimForm = () => renderScreen(ClaimScreen, { me: buyer, params: { orderId: 'order' } });
const bodies = (endpoint) => fakeServer.calls(endpoint).map(({ body }) => body);
const hear = (move) =>
  act(async () =>
    fakeSocket.push('order:update', {
      orderId: 'order',
      checkoutId: '',
      status: order.status,
      move,
      role: 'buyer',
    }),
  );

beforeEach(() => {
  fakeServer.on(api.getOrder, () => order);
  fakeServer.on(api.getWorkload, aWorkload({ lastCarrier: '한진택배' }));
  fakeServer.on(api.getReturnAddress, { returnTo: null });
});

describe('the buyer', () => {
  it('sees each order with its number, and what is late or claimed on', async () => {
    const claimed = {
      ...given({ ...SHIPPED, claims: [aClaim()] }),
      id: 'other',
      number: '10000002',
    };
    fakeServer.on(api.listOrders, aPage([given({ isLate: true }), claimed]));
    await renderScreen(OrdersScreen, { me: buyer });
    for (const words of [/10000001/, 'Late', /10000002/, 'Waiting for the seller']) {
      expect(await screen.findByText(words)).toBeOnTheScreen();
    }
  });

  it('cancels for what has not been refunded yet, and only after a question', async () => {
    given({ refundedKrw: 19_990 });
    fakeServer.on(api.cancelOrder, () =>
      given({ status: 'cancelled', isRefundOwed: true, refundedKrw: 59_970 }),
    );
    await openOrder(buyer);
    await press('Cancel order');
    await screen.findByText(/₩39,980 back/);
    expect(bodies(api.cancelOrder)).toHaveLength(0);
    const dialog = screen.UNSAFE_getByProps({ role: 'alertdialog' });
    fireEvent.press(within(dialog).getByRole('button', { name: 'Cancel order' }));
    expect(await screen.findByText('Refund on its way')).toBeOnTheScreen();
  });

  it("opens the carrier's page from the tracking number", async () => {
    given(SHIPPED);
    await openOrder(buyer);
    await press(/Track/, 'link');
    expect(openURL).toHaveBeenCalledWith(expect.stringMatching(/cjlogistics.*=689123456789$/));
  });

  it('has no way to claim once the window has closed', async () => {
    given({ ...SHIPPED, status: 'delivered', claimableUntil: inDays(-1) });
    await openOrder(buyer);
    await screen.findByText(/The time to ask for a refund ended/);
    expect(screen.queryByText('Problem with this order')).toBeNull();
  });

  it('claims once, through a lost reply, with the units and photo on screen', async () => {
    given(SHIPPED);
    jest.mocked(pickPhotos).mockResolvedValue([{ uri: 'file:///lid.jpg' }]);
    jest.mocked(uploadMedia).mockResolvedValue({ id: 'photo', kind: 'image', url: '/media/photo' });
    fakeServer.on(api.openClaim, () => {
      given({ ...SHIPPED, claims: [aClaim()] }, { claimableQty: 1 });
      return bodies(api.openClaim).length === 1 ? loseReply() : aClaim();
    });
    await openClaimForm();
    await press('Increase units of Cream');
    await press('Ask for ₩39,980 back');
    await screen.findByText('Choose what happened');

    await press('Wrong or faulty', 'radio');
    await typeInto('Note (optional)', 'Cracked');
    await press('Add photos');
    await press('Ask for ₩39,980 back');
    await screen.findByText(/Couldn't reach the server/);
    await press('Ask for ₩39,980 back');
    expect(await arriveAt('Order')).toEqual({ id: 'order' });

    const [first, second] = fakeServer.calls(api.openClaim);
    expect(second).toEqual(first);
    expect(first.body).toEqual({
      reason: 'wrong_or_faulty',
      items: [{ productId: product.id, option: null, qty: 2 }],
      note: 'Cracked',
      photoIds: ['photo'],
    });
  });

  it('is told when a claim that was edited after a lost reply had gone through', async () => {
    given(SHIPPED);
    fakeServer.on(api.openClaim, () => refuse(409, 'idempotency_key_reused', 'Reused'));
    await openClaimForm();
    await press('Never arrived', 'radio');
    await press('Ask for ₩19,990 back');
    expect(
      await screen.findByText('Your first request had already gone through'),
    ).toBeOnTheScreen();
  });

  it('sees where to send the goods, and follows the claim until the money is back', async () => {
    given({ ...SHIPPED, claims: [aClaim()] }, { claimableQty: 2 });
    fakeServer.on(api.getReturnAddress, {
      returnTo: { name: '보고상회', address: '성수이로 7', phone: '+8221234567' },
    });
    await openOrder(buyer);
    expect(await screen.findByText(/보고상회 · 02-123-4567\s+성수이로 7/)).toBeOnTheScreen();
    expect(screen.getByText('Paused while a refund request is open')).toBeOnTheScreen();

    const refund = {
      id: 'refund',
      cause: 'claim',
      cancelReason: null,
      note: null,
      items: [units],
      amountKrw: 19_990,
      createdAt: inDays(0),
      refundedAt: null,
    };
    const refunded = { ...SHIPPED, claims: [aClaim({ status: 'refunded' })], refundedKrw: 19_990 };
    given({ ...refunded, refunds: [refund], isRefundOwed: true });
    await hear('approve');
    await screen.findByText('Refund on its way');
    given({ ...refunded, refunds: [{ ...refund, refundedAt: inDays(0) }] });
    await hear('refund_part');
    await screen.findByText('₩19,990 is back with the buyer');
    expect(screen.queryByText('Withdraw request')).toBeNull();
  });

  it('cannot withdraw offline', async () => {
    given({ ...SHIPPED, claims: [aClaim()] });
    await openOrder(buyer);
    await screen.findByText('Cracked');
    await setOnline(false);
    expect(screen.getByRole('button', { name: 'Withdraw request' })).toBeDisabled();
  });
});

describe('the seller', () => {
  it('ships with the last carrier to the address on screen, and a rounded number is refused', async () => {
    const addressChangedAt = inDays(-1);
    given({ addressChangedAt });
    fakeServer.on(api.shipOrder, () => given(SHIPPED));
    await openOrder(seller);
    await screen.findByDisplayValue('한진택배');
    expect(screen.getByText(/The address was changed/)).toBeOnTheScreen();
    await typeInto('Tracking number', '6.01235E+11');
    await press('Mark shipped');
    await screen.findByText(/A spreadsheet has rounded/);

    await typeInto('Tracking number', '６８９１ ２３４５ ６７８９');
    await press('Mark shipped');
    await screen.findByText('Marked as shipped');
    expect(bodies(api.shipOrder)).toEqual([
      { carrier: '한진택배', trackingNo: '689123456789', addressChangedAt, refundedKrw: 0 },
    ]);
  });

  it('is shown the parcel anew if it changed while they were packing it', async () => {
    const { address } = given();
    fakeServer.on(api.shipOrder, () => given(SHIPPED));
    await openOrder(seller);
    await screen.findByDisplayValue('한진택배');
    await typeInto('Tracking number', '689123456789');
    const changes = { addressChangedAt: inDays(0), refundedKrw: 19_990 };
    given({ ...changes, address: { ...address, line1: '부산 센텀로 1' } }, { refundedQty: 1 });
    await act(refreshOrders);
    await screen.findByText(/The address was changed/);
    await press('Mark shipped');
    await screen.findByText(/Cream × 2.*부산 센텀로 1/s);
    expect(bodies(api.shipOrder)).toEqual([]);
    await press('Ship this');
    await screen.findByText('Marked as shipped');
    expect(bodies(api.shipOrder)).toMatchObject([changes]);
  });

  it('cancels with a reason', async () => {
    given();
    fakeServer.on(api.cancelOrder, () => given({ status: 'cancelled' }));
    await openOrder(seller);
    await press('Cancel order');
    expect(await screen.findByRole('button', { name: 'Cancel and refund ₩59,970' })).toBeDisabled();
    await press('Out of stock', 'radio');
    await press('Cancel and refund ₩59,970');
    await screen.findByText('Cancelled');
    expect(bodies(api.cancelOrder)).toEqual([{ reason: 'out_of_stock', note: '' }]);
  });

  it('corrects the shipment', async () => {
    given(SHIPPED);
    fakeServer.on(api.correctShipment, ({ body }) => given({ ...SHIPPED, ...body }));
    await openOrder(seller);
    await press('Correct the shipment');
    await typeInto('Tracking number', '689100001111');
    await press('Save');
    expect(await screen.findByText('689100001111')).toBeOnTheScreen();
  });

  it('must say whether to restock, and learns that the buyer withdrew meanwhile', async () => {
    given({ ...SHIPPED, claims: [aClaim()] });
    fakeServer.on(api.approveClaim, () => {
      given({ ...SHIPPED, claims: [aClaim({ status: 'withdrawn' })] });
      return refuse(409, 'wrong_status', 'The buyer withdrew this claim');
    });
    await openOrder(seller);
    await press('Refund');
    expect(await screen.findByRole('button', { name: 'Refund ₩19,990' })).toBeDisabled();
    await press("Don't restock", 'radio');
    await press('Refund ₩19,990');
    await screen.findByText('Withdrawn');
    expect(screen.getByText('The buyer withdrew this claim')).toBeOnTheScreen();
    expect(bodies(api.approveClaim)).toEqual([{ restock: false }]);
  });

  it('declines only with a reason', async () => {
    given({ ...SHIPPED, claims: [aClaim()] });
    fakeServer.on(api.declineClaim, aClaim({ status: 'disputed' }));
    await openOrder(seller);
    await press('Decline');
    await press('Decline request');
    await screen.findByText('This is required');
    await typeInto('Why are you declining?', 'It was worn');
    await press('Decline request');
    await waitFor(() => expect(bodies(api.declineClaim)).toEqual([{ note: 'It was worn' }]));
  });
});
