import { api } from '@bogosa/contract';
import { act, screen } from '@testing-library/react-native';
import {
  ADDRESS,
  aPage,
  aProduct,
  arriveAt,
  fakeServer,
  press,
  renderApp,
  serveCheckout,
  signIn,
} from '@testing';
import { navigationRef } from '@/navigation';
import '../../../../testing/wholeApp';

test('the chosen address is kept in the route, from which a browser reloads', async () => {
  const product = aProduct();
  const home = { id: 'home', address: ADDRESS, isDefault: true };
  const mother = { id: 'mother', address: { ...ADDRESS, recipient: '박엄마' }, isDefault: false };
  fakeServer.on(api.getFeed, aPage([]));
  fakeServer.on(api.getProduct, product);
  fakeServer.on(api.getCart, { items: [] });
  serveCheckout();
  fakeServer.on(api.listAddresses, aPage([home, mother]));
  await signIn();
  await renderApp();
  await act(async () => navigationRef.navigate('Checkout', { productId: product.id }));
  await press('Change address');
  await press(/박엄마/, 'radio');
  expect(await arriveAt('Checkout')).toMatchObject({ addressId: 'mother' });
  expect(screen.getByText(/^박엄마/)).toBeOnTheScreen();
});
