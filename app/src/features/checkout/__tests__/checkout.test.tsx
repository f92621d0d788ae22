import { api, type Checkout, type Order, type Product } from '@bogosa/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  aCheckout,
  ADDRESS,
  aPage,
  aProduct,
  arriveAt,
  fakeServer,
  fakeSocket,
  loseReply,
  press,
  refuse,
  renderApp,
  setOnline,
  serveCheckout,
  signIn,
  typeInto,
} from '@testing';
import { navigationRef } from '@/navigation';
import { recordEvent } from '@/services/events';
import { outcomeOf } from '../outcome';
import '../../../../testing/wholeApp';

const PAY = /^Pay ₩/;
let product: Product;
let checkout: Checkout;

const keysSent = () =>
  fakeServer.calls(api.placeOrder).map(({ headers }) => headers['Idempotency-Key']);
const moveOrder = (changes: Partial<Order>) => {
  checkout = aCheckout(product, { ...checkout.orders[0], ...changes });
  return checkout;
};

beforeEach(async () => {
  product = aProduct({ title: 'Cream', priceKrw: 19_990, stock: 3 });
  checkout = aCheckout(product);
  fakeServer.on(api.getFeed, aPage([]));
  fakeServer.on(api.getProduct, () => product);
  fakeServer.on(api.getCart, { items: [] });
  serveCheckout();
  fakeServer.on(api.placeOrder, () => checkout);
  fakeServer.on(api.getCheckout, () => checkout);
  fakeServer.on(api.payLocally, ({ body }) => ({ status: body.outcome, paymentRef: 'ref-1' }));
  fakeServer.on(api.confirmPayment, () => moveOrder({ status: 'paid' }));
  await signIn();
});

async function openProduct() {
  await renderApp();
  await act(async () => navigationRef.navigate('Product', { id: product.id }));
}

async function openCheckout() {
  await openProduct();
  await press('Buy now');
  await screen.findByRole('button', { name: PAY, disabled: false });
}

async function typeAddress() {
  await typeInto('Recipient', ' 김보고'.normalize('NFD'));
  await typeInto('Phone', '010 1234 5678');
  await typeInto('Postcode', '045 24');
  await typeInto('Street address', ADDRESS.line1);
}

describe('checkout', () => {
  test('a first purchase checks the address, delivers the tap before the order, and ends on the feed', async () => {
    serveCheckout([]);
    fakeServer.on(api.sendEvents, loseReply);
    await openCheckout();
    await act(async () =>
      recordEvent({ type: 'product_click', videoId: checkout.checkoutId, productId: product.id }),
    );
    await press(PAY);
    expect(
      await screen.findByText('Enter a phone number, such as 010-1234-5678'),
    ).toBeOnTheScreen();

    await typeAddress();
    await press(PAY);
    await screen.findByText(/You haven't been charged/);
    expect(keysSent()).toEqual([]);

    fakeServer.on(api.sendEvents);
    await press(PAY);
    await screen.findByText('Test payment');
    await press('Approve payment');
    await screen.findByText('Payment complete');
    expect(fakeServer.calls(api.placeOrder).map(({ body }) => body)).toEqual([
      {
        items: [{ productId: product.id, option: null, qty: 1, unitPriceKrw: 19_990 }],
        address: { ...ADDRESS, note: '' },
        fromCart: false,
        replacesPending: true,
      },
    ]);
    await press('Keep watching');
    await arriveAt('Feed');
  });

  test('tapping Pay twice sends one order', async () => {
    await openCheckout();
    const pay = screen.getByRole('button', { name: PAY });
    await act(async () => {
      fireEvent.press(pay);
      fireEvent.press(pay);
    });
    await screen.findByText('Test payment');
    expect(keysSent()).toHaveLength(1);
  });

  test('the key is saved before sending, kept after a lost reply, and replaced when the order changes', async () => {
    let savedAtSending: string | null = null;
    fakeServer.on(api.placeOrder, async () => {
      savedAtSending ??= await AsyncStorage.getItem('last-order-attempt');
      return loseReply();
    });
    await openCheckout();
    for (const [sent, change] of [[1], [2], [3, 'Increase quantity']] as const) {
      if (change) await press(change);
      await press(PAY);
      await waitFor(() => expect(keysSent()).toHaveLength(sent));
    }
    await screen.findByText(/You haven't been charged/);
    const [first, second, third] = keysSent();
    expect(savedAtSending).toContain(first);
    expect(second).toBe(first);
    expect(third).not.toBe(first);
  });

  test('a declined payment says so, and trying again opens a new checkout', async () => {
    fakeServer.on(api.confirmPayment, () => moveOrder({ status: 'cancelled' }));
    await openCheckout();
    await press(PAY);
    await press('Decline');
    await screen.findByText('Payment failed');

    const [firstKey] = keysSent();
    fakeServer.on(api.placeOrder, ({ headers }) => {
      if (headers['Idempotency-Key'] !== firstKey) checkout = aCheckout(product);
      return checkout;
    });
    await press('Try again');
    await press(PAY);
    await screen.findByText('Test payment');
    expect(keysSent().at(-1)).not.toBe(firstKey);
  });

  test.each(['Time out', 'Approve payment'])(
    'after "%s" only the server can say paid',
    async (choice) => {
      fakeServer.on(api.confirmPayment, () => checkout);
      await openCheckout();
      await press(PAY);
      await press(choice);
      await screen.findByText('Still confirming your payment');
      expect(screen.getByText(/\d+:\d\d left to pay/)).toBeOnTheScreen();

      const { checkoutId } = moveOrder({ status: 'paid' });
      await act(async () =>
        fakeSocket.push('order:update', {
          checkoutId,
          orderId: checkoutId,
          status: 'paid',
          move: 'pay',
          role: 'buyer',
        }),
      );
      expect(await screen.findByText('Payment complete')).toBeOnTheScreen();
    },
  );

  test.each([
    [
      'price_changed',
      { priceKrw: 21_000 },
      'The price changed from ₩19,990 to ₩21,000',
      'Accept',
      'Pay ₩42,000',
    ],
    ['out_of_stock', { stock: 1 }, 'Only 1 left', 'Take 1', 'Pay ₩19,990'],
  ])('%s lands on its line, and one tap settles it', async (code, change, told, fix, payAfter) => {
    await openCheckout();
    await press('Increase quantity');
    fakeServer.on(api.placeOrder, () => {
      product = { ...product, ...change };
      return refuse(409, code, 'Changed', { productId: product.id });
    });
    await press(PAY);
    await screen.findByText(told);
    expect(screen.getByRole('button', { name: PAY })).toBeDisabled();
    await press(fix);
    expect(screen.getByRole('button', { name: payAfter })).toBeEnabled();
  });

  test('a product withdrawn at the last moment can only be removed', async () => {
    await openCheckout();
    fakeServer.on(api.getProduct, () =>
      refuse(404, 'not_found', 'This product is no longer on sale'),
    );
    fakeServer.on(api.placeOrder, () =>
      refuse(409, 'product_withdrawn', 'Gone', { productId: product.id }),
    );
    await press(PAY);
    await screen.findByText('No longer on sale');
    await press('Remove');
    await arriveAt('Product');
    expect(await screen.findByText('This product is no longer on sale')).toBeOnTheScreen();
  });

  test('any other refusal is shown as the server words it, and offline Pay waits', async () => {
    fakeServer.on(api.placeOrder, () =>
      refuse(409, 'too_many_pending', 'You have 5 orders waiting'),
    );
    await openCheckout();
    await press(PAY);
    await screen.findByText('You have 5 orders waiting');
    await setOnline(false);
    expect(screen.getByText("You're offline")).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: PAY })).toBeDisabled();
  });

  test.each<[Partial<Order>, string]>([
    [{ status: 'shipped' }, 'paid'],
    [
      { status: 'cancelled', history: [{ move: 'expire', status: 'cancelled', at: '' }] },
      'expired',
    ],
    [{ status: 'cancelled', isRefundOwed: true }, 'refunding'],
    [{ status: 'refunded' }, 'refunded'],
  ])('an order that is %j reads as %s, whatever the device believes', (order, outcome) => {
    expect(outcomeOf(moveOrder(order), 'confirming')).toBe(outcome);
  });
});

describe('an unfinished payment', () => {
  test('is offered at the next launch, and cannot be resumed once its time has run out', async () => {
    moveOrder({ expiresAt: new Date(Date.now() - 1000).toISOString() });
    fakeServer.on(api.getCheckoutDetails, { address: ADDRESS, pending: [checkout] });
    await renderApp();
    fireEvent.press(await screen.findByText('You have an unfinished payment'));
    await screen.findByText('The time to pay has run out');
    expect(screen.getByRole('button', { name: 'Resume payment' })).toBeDisabled();
  });

  test('whose reply was lost is reached by Pay again, with no question about the address', async () => {
    serveCheckout([]);
    fakeServer.on(api.placeOrder, () => {
      serveCheckout();
      fakeServer.on(api.getCheckoutDetails, { address: ADDRESS, pending: [checkout] });
      fakeServer.on(api.placeOrder, checkout);
      return loseReply();
    });
    await openCheckout();
    await typeAddress();
    await press(PAY);
    await screen.findByText(/You haven't been charged/);
    await press(PAY);
    expect(await screen.findByText('Test payment')).toBeOnTheScreen();
    expect(new Set(keysSent()).size).toBe(1);
  });

  test('does not make its last unit sold out, and is replaced by a new checkout', async () => {
    product = { ...product, stock: 0, status: 'soldout' };
    await openProduct();
    await screen.findByText('Sold out');
    expect(screen.getByRole('button', { name: 'Buy now' })).toBeDisabled();

    fakeServer.on(api.getCheckoutDetails, { address: ADDRESS, pending: [checkout] });
    await act(async () => void fakeSocket.connect());
    await screen.findByText('Only 1 left');
    await press('Buy now');
    await screen.findByText('This replaces your unfinished payment for Cream.');
    expect(screen.queryByRole('button', { name: 'Resume payment' })).toBeNull();
  });

  test('that turns out to be paid is shown, and nothing new is ordered', async () => {
    const { checkoutId } = moveOrder({ status: 'paid' });
    fakeServer.on(api.placeOrder, () =>
      refuse(409, 'already_paid', 'It went through', { checkoutId }),
    );
    await openCheckout();
    await press(PAY);
    expect(await screen.findByText('Payment complete')).toBeOnTheScreen();
  });
});
