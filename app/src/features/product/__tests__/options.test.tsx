import { api } from '@bogosa/contract';
import { act, screen, waitFor } from '@testing-library/react-native';
import {
  aPage,
  aProduct,
  arriveAt,
  aUser,
  fakeServer,
  press,
  renderApp,
  serveCheckout,
  signIn,
} from '@testing';
import { useDraftStore } from '@/features/editor/drafts/store';
import { navigationRef } from '@/navigation';
import { updateMe } from '@/services/session';
import { pickersFor } from '../pickers';
import '../../../../testing/wholeApp';

const variants = [
  { option: '블랙 / M', priceKrw: 39_000, stock: 0 },
  { option: '블랙 / L', priceKrw: 39_000, stock: 9 },
  { option: '블랙 / XL', priceKrw: 42_000, stock: 2 },
  { option: '크림 / M', priceKrw: 39_000, stock: 9 },
  { option: '핑크 / M', priceKrw: 39_000, stock: 0 },
];
const options = variants.map(({ option }) => option);
const knit = aProduct({
  priceKrw: 39_000,
  hasPriceRange: true,
  stock: 20,
  soldCount: 1234,
  options,
  optionLabels: ['색상', ''],
  variants,
});
const me = aUser();
const radio = (name: string) => screen.getByRole('radio', { name });

beforeEach(async () => {
  fakeServer.on(api.getFeed, aPage([]));
  fakeServer.on(api.getProduct, knit);
  fakeServer.on(api.getCart, { items: [] });
  serveCheckout();
  await signIn(me);
  await renderApp();
  await act(async () => navigationRef.navigate('Product', { id: knit.id }));
  await screen.findByText('from ₩39,000');
});

test("each part has a picker, and checkout asks the chosen option's price", async () => {
  expect(screen.getByText('1,234 sold')).toBeOnTheScreen();
  expect(screen.getByLabelText('색상')).toContainElement(radio('블랙'));
  expect(screen.getByText('Option 2')).toBeOnTheScreen();
  expect(radio('핑크, Sold out')).toBeDisabled();
  await press('블랙', 'radio');
  expect(radio('M, Sold out')).toBeDisabled();
  await press('XL, ₩42,000', 'radio');
  expect(screen.getByText('Only 2 left')).toBeOnTheScreen();
  await press('Buy now');
  await screen.findByRole('button', { name: 'Pay ₩42,000', disabled: false });
});

test('a size that the new colour lacks has to be chosen again', async () => {
  await press('M', 'radio');
  await press('블랙', 'radio');
  await press('Buy now');
  await screen.findByText('Choose an option');
  expect(navigationRef.getCurrentRoute()?.name).toBe('Product');
});

test.each([[['S/M', 'L/XL']], [['블랙 / M', '프리']]])('%j stay in one picker', (names) => {
  const [picker, ...others] = pickersFor(aProduct({ options: names }), []);
  expect(picker?.values.map(({ name }) => name)).toEqual(names);
  expect(others).toEqual([]);
});

test('a creator is offered a video, whose draft starts with the product tagged', async () => {
  expect(screen.queryByText('Make a video with this')).toBeNull();
  await act(async () => updateMe({ ...me, isCreator: true }));
  await press(/Make a video with this/);
  await arriveAt('Editor');
  await waitFor(() =>
    expect(useDraftStore.getState().drafts).toMatchObject([{ products: [{ id: knit.id }] }]),
  );
});
