import { api } from '@bogosa/contract';
import { screen } from '@testing-library/react-native';
import {
  aPage,
  aProduct,
  arriveAt,
  aUser,
  aVideo,
  fakeServer,
  press,
  renderScreen,
  typeInto,
} from '@testing';
import { SearchScreen } from '../screens/SearchScreen';

const FIELD = 'Search videos, products and creators';
const reinterpreted = { how: 'keyboard', text: '수분크림' } as const;

async function search(q: string, answers: Record<string, object>) {
  fakeServer.on(api.listProducts, aPage([]));
  fakeServer.on(api.listSearchHistory, aPage([]));
  fakeServer.on(api.saveSearch, undefined);
  fakeServer.on(api.search, ({ query }) => ({
    ...aPage([]),
    ...(query.q ? answers[String(query.type)] : {}),
  }));
  await renderScreen(SearchScreen);
  await typeInto(FIELD, q);
}

test('a reinterpreted query says so, and enters the history once a result is opened', async () => {
  await search('tnqnszmfla', { products: { items: [aProduct()], reinterpreted } });
  await screen.findByText('Showing results for “수분크림”, as typed in Korean');
  expect(fakeServer.calls(api.saveSearch)).toEqual([]);
  await press(/수분크림/);
  await arriveAt('Product');
  expect(fakeServer.calls(api.saveSearch)).toMatchObject([{ body: { text: 'tnqnszmfla' } }]);
});

test('the tab that matches as typed opens, and shows a shop by its name', async () => {
  const shop = aUser({ displayName: '', shopName: '옹기 공방' });
  await search('옹기', {
    videos: { items: [aVideo()], reinterpreted },
    creators: { items: [shop] },
  });
  await screen.findByText('옹기 공방');
  expect(screen.queryByText(/Showing results/)).toBeNull();
});
