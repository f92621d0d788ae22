import { api } from '@bogosa/contract';
import { screen } from '@testing-library/react-native';
import { aPage, aProduct, arriveAt, aStudioVideo, fakeServer, press, renderScreen } from '@testing';
import { DeadTags } from '../parts/DeadTags';

test('tags that cannot sell are counted, and each leads to its replacement', async () => {
  const dead = aProduct({ title: 'Toner', status: 'soldout' });
  const video = aStudioVideo({ products: [aProduct({ title: 'Cream' }), dead] });
  fakeServer.on(api.listDeadTags, { ...aPage([video]), tagCount: 7 });
  await renderScreen(DeadTags);
  await screen.findByText("7 tags on your videos can't sell");
  await press('Review');
  await screen.findByText('Toner');
  expect(screen.queryByText('Cream')).toBeNull();
  await press('Replace Toner');
  expect(await arriveAt('StudioVideo')).toEqual({ id: video.id, replace: dead.id });
});
