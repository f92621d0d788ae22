import { api } from '@bogosa/contract';
import { screen, waitFor } from '@testing-library/react-native';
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
  const typed = { ...toTyped(product), priceKrw, stock: '1,200개' };
  expect(productFormSchema.validateSync(typed)).toMatchObject({ priceKrw: 12_900, stock: 1200 });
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
  await press('Add option');
  await press('Add option');
  await typeInto('Option 2', '1,000ml');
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
      preferenceItemIds: [],
    },
  ]);
});

test('an edit leaves untouched stock out, and a failed save is not lost without a question', async () => {
  fakeServer.on(api.updateProduct, loseReply);
  await renderScreen(ProductFormScreen, { params: { id: product.id }, me: aUser(product.seller) });
  await typeInto('Title', 'Renamed');
  await press('Save');
  await screen.findByText(/Couldn't reach the server/);
  expect(edits()).toEqual([expect.not.objectContaining({ stock: expect.anything() })]);

  await press('Back');
  await press('Keep editing');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Renamed');
});

test('a stock edit names the stock it saw, and after a sale names the new one', async () => {
  fakeServer.on(api.updateProduct, ({ body }) =>
    body.stockSeen === 9
      ? product
      : refuse(409, 'stock_changed', 'The stock is now 9', { stock: 9 }),
  );
  await renderScreen(ProductFormScreen, { params: { id: product.id }, me: aUser(product.seller) });
  await typeInto('Stock', '20');
  await press('Save');
  await screen.findByText('The stock is now 9');
  await press('Save');
  await waitFor(() =>
    expect(edits()).toMatchObject([
      { stock: 20, stockSeen: 10 },
      { stock: 20, stockSeen: 9 },
    ]),
  );
  await arriveAt('Tabs');
});
