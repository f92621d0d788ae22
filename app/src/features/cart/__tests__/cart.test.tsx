import { api, type CartItem, type Product } from '@bogosa/contract';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  aCartItem,
  aPage,
  aProduct,
  fakeServer,
  loseReply,
  press,
  renderApp,
  serveCheckout,
  signIn,
} from '@testing';
import { navigationRef, openTab } from '@/navigation';
import '../../../../testing/wholeApp';

let product: Product;
let cart: CartItem[];

beforeEach(async () => {
  product = aProduct({ priceKrw: 19_990, stock: 3 });
  cart = [];
  fakeServer.on(api.getFeed, aPage([]));
  fakeServer.on(api.getProduct, () => product);
  fakeServer.on(api.getCart, () => ({ items: cart }));
  serveCheckout();
  await signIn();
  await renderApp();
});

const openCart = () => act(async () => openTab('Cart'));

test('an option is asked for, and adding counts what the cart already has', async () => {
  product = { ...product, options: ['50ml', '100ml'] };
  await act(async () => navigationRef.navigate('Product', { id: product.id }));
  cart = [aCartItem(product, { option: '100ml', qty: 2 })];
  fakeServer.on(api.putCartItem, () => ({ items: cart }));
  await press('Add to cart');
  await screen.findByText('Choose an option');
  await act(async () =>
    screen.getAllByRole('radio', { name: '100ml' }).forEach((chip) => fireEvent.press(chip)),
  );
  await press('Add to cart · ₩19,990');
  await screen.findByText('Added to your cart');
  expect(fakeServer.calls(api.putCartItem)).toMatchObject([{ body: { option: '100ml', qty: 3 } }]);
});

test('adding again after a lost reply adds once, and adding after that adds more', async () => {
  let isLost = true;
  fakeServer.on(api.putCartItem, ({ body }) => {
    cart = [aCartItem(product, body)];
    return isLost ? loseReply() : { items: cart };
  });
  await act(async () => navigationRef.navigate('Product', { id: product.id }));
  await press('Add to cart');
  await screen.findByText(/Couldn't reach the server/);
  isLost = false;
  await press('Add to cart');
  await screen.findByText('Added to your cart');
  expect(cart).toMatchObject([{ qty: 1 }]);
  await press('Add to cart');
  await waitFor(() => expect(cart).toMatchObject([{ qty: 2 }]));
});

test('a product found to be sold out on adding says so on its page', async () => {
  await act(async () => navigationRef.navigate('Product', { id: product.id }));
  await screen.findByText('Only 3 left');
  product = { ...product, stock: 0, status: 'soldout' };
  fakeServer.on(api.putCartItem, ({ body }) => ({ items: [aCartItem(product, body)] }));
  await press('Add to cart');
  await screen.findByRole('button', { name: 'Buy now', disabled: true });
});

test.each([
  [1, 'Added 2 of 3, the most you can buy', [{ option: 'M', qty: 2 }]],
  [3, 'Your cart already has the most you can buy', []],
])(
  'with %i of a shared stock of 3 in the cart, adding 3 more says "%s"',
  async (qty, said, sent) => {
    product = { ...product, options: ['S', 'M'] };
    cart = [aCartItem(product, { option: 'S', qty })];
    fakeServer.on(api.putCartItem, ({ body }) => ({ items: [...cart, aCartItem(product, body)] }));
    await act(async () => navigationRef.navigate('Product', { id: product.id }));
    await press('M', 'radio');
    await press('Increase quantity');
    await press('Increase quantity');
    await press('Add to cart');
    await screen.findByText(said);
    expect(fakeServer.calls(api.putCartItem).map(({ body }) => body)).toMatchObject(sent);
  },
);

test("options share their product's stock, and a line that is gone blocks checkout until removed", async () => {
  product = { ...product, options: ['S', 'M'] };
  cart = ['S', 'M', 'XL'].map((option) => aCartItem(product, { option, qty: 2 }));
  fakeServer.on(api.removeCartItem, ({ params }) => ({
    items: (cart = cart.filter(({ id }) => id !== params.id)),
  }));
  fakeServer.on(api.putCartItem, ({ body }) => ({
    items: (cart = cart.map((item) =>
      item.option === body.option ? { ...item, qty: body.qty } : item,
    )),
  }));
  await openCart();
  await screen.findByText("This option isn't on sale");
  await press('Remove');
  await screen.findByRole('button', { name: 'Undo' });
  expect(screen.getByRole('button', { name: 'Check out' })).toBeDisabled();
  await press('Take 1');
  await press('Check out');
  expect(screen.queryByText('Undo')).toBeNull();
  await screen.findByRole('button', { name: 'Pay ₩59,970', disabled: false });
});

test('a step shows at once, and is taken back when it cannot be saved', async () => {
  cart = [aCartItem(product)];
  let answer = () => {};
  fakeServer.on(api.putCartItem, () =>
    new Promise<void>((resolve) => (answer = resolve)).then(loseReply),
  );
  await openCart();
  await press('Increase quantity');
  expect(screen.getAllByText('₩39,980')).toHaveLength(2);
  await act(async () => answer());
  await screen.findByText(/Couldn't reach the server/);
  expect(screen.getAllByText('₩19,990')).toHaveLength(2);
});
