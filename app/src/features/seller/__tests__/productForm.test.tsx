import { api, type Product } from '@bogosa/contract';
import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  aPage,
  aProduct,
  aUser,
  arriveAt,
  fakeServer,
  loseReply,
  press,
  refuse,
  renderScreen,
  typeInto,
} from '@testing';
import { pickPhotos } from '@/services/picker';
import { uploadMedia } from '@/services/upload';
import { productFormSchema, toTyped } from '../productForm';
import { ProductFormScreen } from '../screens/ProductFormScreen';

jest.mock('@/services/picker', () => ({ pickPhotos: jest.fn() }));
jest.mock('@/services/upload', () => ({ uploadMedia: jest.fn() }));

const product = aProduct({ stock: 10 });
const edits = () => fakeServer.calls(api.updateProduct).map(({ body }) => body);

beforeEach(() => {
  fakeServer.on(api.listPreferenceItems, aPage([]));
  fakeServer.on(api.getProduct, product);
});

test.each(['12,900', '₩12900', '12900원', ' １２９００ '])('%s is read as a price', (priceKrw) => {
  const typed = { ...toTyped(product), figures: { shared: { priceKrw, stock: '\u202d1,200개' } } };
  expect(productFormSchema(typed).validateSync(typed).figures).toEqual({
    shared: { priceKrw: 12_900, stock: 1200 },
  });
});

test('a new product names what is wrong, waits for a failed photo, and drops a blank option', async () => {
  jest.mocked(pickPhotos).mockResolvedValue([{ uri: 'file:///mug.jpg' }]);
  jest
    .mocked(uploadMedia)
    .mockRejectedValueOnce(new Error('Dropped'))
    .mockResolvedValue({ id: 'photo-1', kind: 'image', url: '/media/photo-1' });
  fakeServer.on(api.createProduct, product);
  await renderScreen(ProductFormScreen);
  await typeInto('Title', 'Mug');
  await typeInto('Price', '12.900');
  await press('Save');
  await screen.findByText('Enter whole won, such as 12,900');
  expect(screen.getByText('This is required')).toBeOnTheScreen();

  await typeInto('Price', '12900원');
  await typeInto('Stock', '0');
  await typeInto('Size 1', 'x');
  await typeInto('Size 2', '1,000ml');
  await typeInto('Size 1', ' ');
  await typeInto('Name of list 2', 'Volume');
  await press('Shared by all', 'radio');
  await press('Add photos');
  await press('Save');
  await screen.findByText('Retry or remove the photos that failed to upload');
  await press('Retry');
  await press('Save');
  await arriveAt('Tabs');
  expect(fakeServer.calls(api.createProduct).map(({ body }) => body)).toEqual([
    {
      title: 'Mug',
      description: '',
      priceKrw: 12_900,
      stock: 0,
      imageIds: ['photo-1'],
      options: ['1,000ml'],
      optionLabels: ['Volume'],
      preferenceItemIds: [],
    },
  ]);
});

test('an edit sends only what was changed, and a failed save is not lost without a question', async () => {
  fakeServer.on(api.updateProduct, loseReply);
  await renderScreen(ProductFormScreen, { params: { id: product.id }, me: aUser(product.seller) });
  await typeInto('Title', 'Renamed');
  await press('Save');
  await screen.findByText(/Couldn't reach the server/);
  expect(edits()).toEqual([{ title: 'Renamed' }]);

  await press('Back');
  await press('Keep editing');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Renamed');
});

const openForm = (opened: Product) => {
  fakeServer.on(api.getProduct, opened);
  return renderScreen(ProductFormScreen, { params: { id: opened.id }, me: aUser(opened.seller) });
};

test('a stock edit names the stock it saw, and after a sale names the new one', async () => {
  fakeServer.on(api.updateProduct, ({ body }) =>
    body.stockSeen === 9 ? product : refuse(409, 'stock_changed', 'The stock is now 9'),
  );
  await openForm(product);
  await typeInto('Stock', '20');
  fakeServer.on(api.getProduct, { ...product, stock: 9 });
  await press('Save');
  await screen.findByText('It is now 9. Check, and save again');
  await press('Save');
  await arriveAt('Tabs');
  expect(edits()).toEqual([
    { stock: 20, stockSeen: 10 },
    { stock: 20, stockSeen: 9 },
  ]);
});

test('a stock edit whose reply was lost saves on the next try, with no false alarm', async () => {
  fakeServer.on(api.updateProduct, loseReply);
  await openForm(product);
  await typeInto('Stock', '20');
  await press('Save');
  await screen.findByText(/Couldn't reach the server/);
  fakeServer.on(api.getProduct, { ...product, stock: 20 });
  fakeServer.on(api.updateProduct, ({ body }) =>
    body.stockSeen === 20 ? product : refuse(409, 'stock_changed', 'The stock is now 20'),
  );
  await press('Save');
  await arriveAt('Tabs');
  expect(edits().at(-1)).toEqual({ stock: 20, stockSeen: 20 });
});

test('colours and sizes make a grid, which is sent under one key, and once for a double tap', async () => {
  fakeServer.on(api.createProduct, loseReply);
  await renderScreen(ProductFormScreen);
  await typeInto('Title', 'Knit');
  await typeInto('Colour 1', '블랙');
  await typeInto('Size 1', 'M');
  await typeInto('Size 2', 'L');
  await typeInto('Fill every price', '39,000');
  await typeInto('Fill every stock', '5');
  await typeInto('Colour 2', '블랙');
  await press('Save');
  await screen.findByText('"블랙 / M" is there twice');
  await typeInto('Colour 2', '크림');
  await press('Save');
  await screen.findByText(/Couldn't reach the server/);

  fakeServer.on(api.createProduct, product);
  await typeInto('크림 / L Price', '42000');
  const save = screen.getByRole('button', { name: 'Save' });
  await act(async () => [1, 2].forEach(() => fireEvent.press(save)));
  await arriveAt('Tabs');
  const [first, second, ...others] = fakeServer.calls(api.createProduct);
  expect(others).toEqual([]);
  expect(second?.headers['Idempotency-Key']).toBe(first?.headers['Idempotency-Key'] ?? 'a key');
  expect(second?.body.variants).toEqual([
    { option: '블랙 / M', priceKrw: 39_000, stock: 5 },
    { option: '블랙 / L', priceKrw: 39_000, stock: 5 },
    { option: '크림 / M', priceKrw: 39_000, stock: 5 },
    { option: '크림 / L', priceKrw: 42_000, stock: 5 },
  ]);
});

describe('options with their own stock', () => {
  const options = ['블랙 / S', '블랙 / M', '블랙 / L'];
  const knit = aProduct({
    options,
    stock: 6,
    variants: options.map((option, place) => ({ option, priceKrw: 39_000, stock: 2 * place })),
    held: [{ option: '블랙 / S', units: 2, isMarkedSoldOut: false }],
  });

  beforeEach(async () => {
    fakeServer.on(api.updateProduct, knit);
    await openForm(knit);
  });

  async function saved() {
    await press('Save');
    await arriveAt('Tabs');
    return edits();
  }

  test('a renamed option carries on, a cleared one goes, and a new one is given in full', async () => {
    await typeInto('Size 2', 'Medium');
    await typeInto('Size 3', '');
    await typeInto('Size 4', 'XL');
    await typeInto('블랙 / XL Price', '42000');
    await typeInto('블랙 / XL Stock', '1');
    expect(await saved()).toEqual([
      {
        optionsSeen: options,
        variants: [
          { option: '블랙 / S' },
          { option: '블랙 / Medium', renamedFrom: '블랙 / M' },
          { option: '블랙 / XL', priceKrw: 42_000, stock: 1, stockSeen: 1 },
        ],
      },
    ]);
  });

  test('one that is wholly held can be marked sold out', async () => {
    await screen.findByText('2 more held by unpaid checkouts');
    await press('Mark sold out');
    await screen.findByText(/staying off sale/);
    const [edit] = await saved();
    expect(edit?.variants).toEqual([
      { option: '블랙 / S', stock: 0, stockSeen: 0 },
      { option: '블랙 / M' },
      { option: '블랙 / L' },
    ]);
  });

  test('they can be made to share', async () => {
    await press('Shared by all', 'radio');
    await typeInto('Price', '30000');
    await typeInto('Stock', '8');
    expect(await saved()).toEqual([
      { options, optionsSeen: options, variants: [], priceKrw: 30_000, stock: 8, stockSeen: 6 },
    ]);
  });
});
