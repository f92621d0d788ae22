// expo-web-browser's own JavaScript runs here. Only its native half is played, as its Swift and
// Kotlin behave: iOS answers when the session ends, and Android as soon as the tab has opened.
import { api, type Checkout, type Order } from '@bogosa/contract';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import {
  aCheckout,
  aPage,
  aProduct,
  fakeServer,
  fakeSocket,
  press,
  refuse,
  renderApp,
  serveCheckout,
  signIn,
} from '@testing';
import { AppState, Linking, Platform } from 'react-native';
import { navigationRef } from '@/navigation';
import { whilePaying } from '../interrupted';
import '../../../../testing/wholeApp';

const PAGE = 'https://provider.example/pay/1';
const isIos = Platform.OS === 'ios';
const native = jest.requireActual('expo-web-browser/build/ExpoWebBrowser').default;
const product = aProduct({ priceKrw: 19_990, stock: 3 });
let checkout: Checkout;
let openPages: string[];
let endSession: (result: object) => void;

function listenersOf(emitter: { addEventListener: unknown }) {
  const listeners = new Set<(event: unknown) => void>();
  emitter.addEventListener = (type: string, listener: (event: unknown) => void) => {
    if (type === 'url' || type === 'change') listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
  return (event: unknown) => act(async () => [...listeners].forEach((listener) => listener(event)));
}
const sendLink = listenersOf(Linking);
const setAppState = listenersOf(AppState);

const resultLink = (query = '') => `bogosa://checkouts/${checkout.checkoutId}${query}`;
const moveOrder = (changes: Partial<Order>) => {
  checkout = aCheckout(product, { ...checkout.orders[0], ...changes });
};

async function leavePage(url?: string) {
  if (isIos) return act(async () => endSession({ type: url ? 'success' : 'cancel', url }));
  openPages.pop();
  if (url) await sendLink({ url });
  await setAppState('active');
}

beforeEach(async () => {
  checkout = aCheckout(product);
  openPages = [];
  native.dismissBrowser = undefined;
  native.openBrowserAsync = async (url: string) => (openPages.push(url), { type: 'opened' });
  native.dismissAuthSession = () => endSession({ type: 'dismiss' });
  native.openAuthSessionAsync = jest.fn((url: string) => {
    openPages.push(url);
    return new Promise((resolve) => (endSession = resolve)).finally(() => openPages.pop());
  });

  serveCheckout();
  fakeServer.on(api.getPaymentMethod, { method: 'page' });
  fakeServer.on(api.getFeed, aPage([]));
  fakeServer.on(api.getProduct, product);
  fakeServer.on(api.getCart, { items: [] });
  fakeServer.on(api.placeOrder, () => checkout);
  fakeServer.on(api.getCheckout, () => checkout);
  fakeServer.on(api.beginPayment, { url: PAGE });
  await signIn();
});

async function pressPay() {
  await renderApp();
  await act(async () => navigationRef.navigate('Checkout', { productId: product.id }));
  await press(/^Pay ₩/);
}

async function reachPage() {
  await pressPay();
  await waitFor(() => expect(openPages).toEqual([PAGE]));
  await setAppState('background');
}

test("Pay opens the provider's page, and the way back shows what the server says", async () => {
  await reachPage();
  expect(fakeServer.calls(api.beginPayment)).toMatchObject([{ body: { appScheme: 'bogosa' } }]);
  expect(native.openAuthSessionAsync.mock.calls).toMatchObject(
    isIos ? [[PAGE, 'bogosa://checkouts/', { preferEphemeralSession: true }]] : [],
  );
  moveOrder({ status: 'paid' });
  await leavePage(resultLink());
  await screen.findByText('Payment complete');
  expect(navigationRef.getRootState().routes.map(({ name }) => name)).toEqual([
    'Tabs',
    'OrderResult',
  ]);
});

test('closing the page leaves it to be resumed, or given up', async () => {
  await reachPage();
  await leavePage();
  await screen.findByText('Waiting for your payment');
  await press('Resume payment');
  await waitFor(() => expect(openPages).toEqual([PAGE]));
  await leavePage();

  fakeServer.on(api.abandonCheckout, () => {
    moveOrder({ status: 'cancelled', history: [{ move: 'give_up', status: 'cancelled', at: '' }] });
    return checkout;
  });
  await press('Give up');
  await screen.findByText('Give up this payment?');
  fireEvent.press(within(screen.getByTestId('layer')).getByRole('button', { name: 'Give up' }));
  expect(await screen.findByText('Payment given up')).toBeOnTheScreen();
});

test('an approval in doubt is not called unpaid', async () => {
  await reachPage();
  await leavePage(resultLink('?confirming=true'));
  expect(await screen.findByText('Still confirming your payment')).toBeOnTheScreen();
});

test.each(['a link', 'the socket'])(
  "when the bank's app returns to another browser, %s brings the result",
  async (bearer) => {
    await reachPage();
    moveOrder({ status: 'paid' });
    const { checkoutId } = checkout;
    const update = {
      checkoutId,
      orderId: checkoutId,
      status: 'paid',
      move: 'pay',
      role: 'buyer',
    } as const;
    if (bearer === 'a link') await sendLink({ url: resultLink() });
    else await act(async () => fakeSocket.push('order:update', update));
    if (!isIos) await leavePage();
    await screen.findByText('Payment complete');
    expect(openPages).toEqual([]);
  },
);

test('an app that was killed meanwhile starts at the result', async () => {
  moveOrder({ status: 'paid' });
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValueOnce(resultLink());
  await renderApp();
  expect(await screen.findByText('Payment complete')).toBeOnTheScreen();
});

test('one that was killed, and is opened by its icon, shows the result too', async () => {
  void whilePaying(checkout, () => new Promise(() => {}));
  moveOrder({ status: 'paid' });
  await renderApp();
  expect(await screen.findByText('Payment complete')).toBeOnTheScreen();
});

test('a page that cannot be opened says so, and leaves Resume payment', async () => {
  fakeServer.on(api.beginPayment, () => refuse(503, 'provider_unavailable', 'No page'));
  await pressPay();
  await screen.findByText('No page');
  await screen.findByRole('button', { name: 'Resume payment', disabled: false });
  expect(openPages).toEqual([]);
});
