import { api, commissionKrw } from '@bogosa/contract';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  aCheckout,
  ADDRESS,
  aPage,
  aProduct,
  arriveAt,
  aStudio,
  aUser,
  aVideo,
  fakeServer,
  fakeSocket,
  press,
  renderApp,
  serveCheckout,
  signIn,
  swipe,
  tokensFor,
  typeInto,
  videoPlayers,
} from '@testing';
import '../../testing/wholeApp';

const product = aProduct({ title: 'Cream', priceKrw: 19_990, stock: 50 });
const creator = aUser({ handle: 'hana', isCreator: true });
const [first, shoppable] = [aVideo(), aVideo({ creator, products: [product] })];
const TASTES = ['Skincare', 'Camping', 'Coffee'];

const playing = () => videoPlayers.filter((player) => player.playing);
const waitToPlay = ({ url }: { url: string | null }) =>
  waitFor(() =>
    expect(playing().map(({ source }) => source)).toEqual([
      { uri: `http://localhost:4000${url}`, useCaching: true },
    ]),
  );

function serveSignUp() {
  const user = aUser();
  const items = TASTES.map((label, index) => ({
    id: index + 1,
    label,
    labelKo: label,
    category: 'Life',
    categoryKo: '생활',
    emoji: '',
    active: true,
  }));
  fakeServer.on(api.requestCode);
  fakeServer.on(api.verifyCode, { ...tokensFor(user), user, isNew: true });
  fakeServer.on(api.listPreferenceItems, aPage(items));
  fakeServer.on(api.getPreferences, aPage([]));
  fakeServer.on(api.savePreferences, aPage([]));
}

/** Gives what the server had heard of chip taps at the moment the order came. */
function serveShop() {
  let checkout = aCheckout(product);
  const tapsBeforeOrder: unknown[] = [];
  fakeServer.on(api.getFeed, aPage([first, shoppable]));
  fakeServer.on(api.getVideo, ({ params }) => (params.id === first.id ? first : shoppable));
  fakeServer.on(api.sendEvents);
  fakeServer.on(api.getProduct, product);
  serveCheckout([]);
  fakeServer.on(api.placeOrder, () => {
    const events = fakeServer.calls(api.sendEvents).flatMap(({ body }) => body.events);
    tapsBeforeOrder.push(...events.filter((event) => event?.type === 'product_click'));
    return checkout;
  });
  fakeServer.on(api.getCheckout, () => checkout);
  fakeServer.on(api.payLocally, { status: 'success', paymentRef: 'ref-1' });
  fakeServer.on(api.confirmPayment, () => {
    checkout = aCheckout(product, { ...checkout.orders[0], status: 'paid' });
    return checkout;
  });
  return tapsBeforeOrder;
}

it('takes a newcomer from sign-in to a purchase, and back to the same moment of the video', async () => {
  serveSignUp();
  const tapsBeforeOrder = serveShop();
  await renderApp();
  await press('Get started');
  await typeInto('Phone or e-mail', '010-1234-5678');
  await press('Send code');
  await typeInto('Code', '123456');
  for (const taste of TASTES) await press(taste, 'checkbox');
  await press('Save');

  await waitToPlay(first);
  await act(async () => fireEvent(screen.getByTestId('video-view'), 'firstFrameRender'));
  await swipe('pager', -600);
  await waitToPlay(shoppable);
  const [player] = playing();
  await act(async () => {
    Object.assign(player ?? {}, { duration: 10, currentTime: 4 });
    player?.fire('timeUpdate', { currentTime: 4, bufferedPosition: 8 });
  });

  await press('Cream, ₩19,990');
  await press('Buy now');
  expect(playing()).toEqual([]);
  await typeInto('Recipient', ADDRESS.recipient);
  await typeInto('Phone', '010-1234-5678');
  await typeInto('Postcode', ADDRESS.postcode);
  await typeInto('Street address', ADDRESS.line1);
  await press('Pay ₩19,990');
  await press('Approve payment');
  await screen.findByRole('heading', { name: 'Payment complete' });
  expect(tapsBeforeOrder).toMatchObject([{ videoId: shoppable.id, productId: product.id }]);
  expect(fakeServer.calls(api.placeOrder).map(({ body }) => body)).toMatchObject([
    { address: ADDRESS, items: [{ productId: product.id, qty: 1, unitPriceKrw: 19_990 }] },
  ]);

  await press('Keep watching');
  await arriveAt('Feed');
  await waitToPlay(shoppable);
  expect(playing()[0]).toBe(player);
  expect(player?.currentTime).toBe(4);
});

it("raises the creator's total while the studio is open", async () => {
  serveShop();
  fakeServer.on(api.getStudio, aStudio({ pendingKrw: 1000, version: 1 }));
  await signIn(creator);
  await renderApp();
  await press('Profile', 'tab');
  await press(/studio/i);
  await screen.findByLabelText('Total earnings ₩1,000');

  const amountKrw = commissionKrw({ unitPriceKrw: product.priceKrw, qty: 1 });
  await act(async () =>
    fakeSocket.push('earning:update', {
      version: 2,
      pendingKrw: 1000 + amountKrw,
      settledKrw: 0,
      paidOutKrw: 0,
      changes: [{ status: 'pending', amountKrw, videoId: shoppable.id, caption: 'Dewy skin' }],
    }),
  );
  expect(screen.getByLabelText('Total earnings ₩1,999')).toBeVisible();
  expect(screen.getByRole('alert')).toHaveTextContent('You earned ₩999Dewy skin');
});
