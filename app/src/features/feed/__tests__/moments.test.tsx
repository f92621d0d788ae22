import { api } from '@bogosa/contract';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { aPage, aProduct, aVideo, fakeServer, press, renderScreen, videoPlayers } from '@testing';
import { flushEvents } from '@/services/events';
import { fire, OneVideo, playing, sentEvents, serve } from '../../../../testing/feed';

let mockReducesMotion = false;
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: () => mockReducesMotion,
}));

const [tumbler, sunscreen] = [aProduct({ title: 'Tumbler' }), aProduct({ title: 'Sunscreen' })];
const video = aVideo({
  id: 'v1',
  products: [tumbler, sunscreen],
  moments: [
    { productId: sunscreen.id, startMs: 2000, endMs: 6000 },
    { productId: tumbler.id, startMs: 5000, endMs: 8000 },
  ],
});
const scrollTo = jest.mocked(ScrollView.prototype.scrollTo);
const playTo = (currentTime: number) => fire('timeUpdate', { currentTime, bufferedPosition: 0 });
const onChips = (event: string) => act(async () => fireEvent(screen.getByTestId('chips'), event));

async function open(params = {}) {
  serve([video]);
  fakeServer.on(api.listMemberVideos, aPage([video]));
  scrollTo.mockClear();
  await renderScreen(OneVideo, { params: { id: 'v1', ...params } });
  await waitFor(() => expect(playing()).toEqual(['v1']));
  Object.assign(videoPlayers[0] ?? {}, { duration: 10 });
}

afterEach(() => (mockReducesMotion = false));

it("brings a product's chip forward as it appears, and marks the moments on the bar", async () => {
  await open();
  expect(screen.getAllByTestId('moment')[1]).toHaveStyle({ left: '50%' });
  await playTo(1);
  expect(scrollTo).not.toHaveBeenCalled();
  await playTo(2);
  expect(scrollTo).toHaveBeenLastCalledWith({ x: 280, animated: true });
  expect(screen.getByRole('button', { name: /On screen$/ })).toHaveAccessibleName(/^Sunscreen/);
  await playTo(5.5);
  expect(scrollTo).toHaveBeenLastCalledWith({ x: 0, animated: true });
});

it('moves no chip under a finger, and catches up once it has been left alone', async () => {
  await open();
  await onChips('touchStart');
  await onChips('scrollBeginDrag');
  await onChips('touchCancel');
  await playTo(2);
  await onChips('scrollEndDrag');
  expect(scrollTo).not.toHaveBeenCalled();
  await waitFor(() => expect(scrollTo).toHaveBeenCalledWith({ x: 280, animated: true }));
});

it('starts at a moment, slides nothing under reduced motion, and says where it was', async () => {
  mockReducesMotion = true;
  await open({ startMs: 2000 });
  expect(videoPlayers[0]?.currentTime).toBe(2);
  expect(scrollTo.mock.calls).toEqual([[{ x: 280, animated: false }]]);
  await playTo(3.5);
  await press(/^Tumbler/);
  await flushEvents();
  expect(sentEvents()).toMatchObject([
    { type: 'view' },
    { type: 'product_click', productId: tumbler.id, positionMs: 3500 },
    { type: 'watch', fromMs: 2000, watchMs: 1500 },
  ]);
  expect(sentEvents()[1]).not.toHaveProperty('viaLink');
});
