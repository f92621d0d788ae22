import { api, type Timeline } from '@bogosa/contract';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { aProduct, aVideo, fakeServer, press, renderScreen, videoPlayers } from '@testing';
import { refetchStudio } from '../hooks/useEarningUpdates';
import { VideoTimeline } from '../timeline/VideoTimeline';

const cream = aProduct({ title: 'Cream' });
const video = aVideo({
  durationMs: 4000,
  products: [cream],
  moments: [{ productId: cream.id, startMs: 2000, endMs: 4000 }],
});

function timelineOf(rows: number[][]): Timeline {
  const seconds = rows.map(([watching = 0, taps = 0, salesKrw = 0], second) => {
    return { second, watching, taps, salesKrw, earnedKrw: salesKrw / 20 };
  });
  return {
    seconds,
    total: { taps: 10, salesKrw: 100_000 },
    viaLink: { taps: 2, salesKrw: 60_000 },
  };
}
const selling = timelineOf([[50], [20, 6, 20_000], [15, 3, 60_000], [10]]);

async function open(timeline = selling, isRemoved = false) {
  fakeServer.on(api.getTimeline, timeline);
  fakeServer.on(api.getVideo, video);
  await renderScreen(() => <VideoTimeline id={video.id} isRemoved={isRemoved} />);
}
const chart = () => screen.getByRole('slider', { name: 'Second of the video' });
const expectReading = (reading: string | RegExp) =>
  waitFor(() => expect(chart().props['aria-valuetext']).toMatch(reading));

test('opens on the second that sold the most, with its frame, and follows a new sale', async () => {
  await open();
  await expectReading('0:02, Still watching 30%, Taps 3, Sales ₩60,000, You earned ₩3,000');
  await waitFor(() => expect(videoPlayers).toMatchObject([{ currentTime: 2.5, playing: false }]));
  expect(screen.getByText('Cream')).toBeTruthy();
  expect(screen.getByText('₩60,000 of ₩100,000')).toBeTruthy();
  expect(screen.getByText(/₩20,000 more came from taps with no recorded second/)).toBeTruthy();

  fakeServer.on(api.getTimeline, timelineOf([[50], [20], [15], [10, 1, 90_000]]));
  await act(refetchStudio);
  await expectReading(/^0:03/);
});

test('a finger, a screen reader and a highlight each move the frame', async () => {
  await open();
  await expectReading(/^0:02/);
  await act(async () => fireEvent(chart(), 'layout', { nativeEvent: { layout: { width: 400 } } }));
  await act(async () =>
    fireGestureHandler(getByGestureTestId('chart'), [
      { state: State.BEGAN, x: 900 },
      { state: State.ACTIVE, x: 900 },
      { state: State.END, x: 900 },
    ]),
  );
  await expectReading(/^0:03, Still watching 20%/);
  await press(/Biggest drop/);
  await expectReading(/^0:00, Still watching 100%/);
  await act(async () =>
    fireEvent(chart(), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } }),
  );
  await expectReading(/^0:01/);
  expect(videoPlayers[0]?.currentTime).toBe(1.5);
});

test('the figures follow the video as it plays, and stop at its end', async () => {
  await open();
  await press('Play from here');
  const [player] = videoPlayers;
  expect(player?.playing).toBe(true);
  Object.assign(player ?? {}, { currentTime: 3.2 });
  await expectReading(/^0:03/);
  await act(async () => player?.fire('playToEnd'));
  expect(player?.playing).toBe(false);
});

test("a removed video keeps its figures, and one with no audience says what's to come", async () => {
  await open(selling, true);
  await expectReading(/^0:02/);
  expect([videoPlayers, fakeServer.calls(api.getVideo)]).toEqual([[], []]);

  fakeServer.on(api.getTimeline, timelineOf([[], [], [], []]));
  await act(refetchStudio);
  expect(await screen.findByText('The curve begins with the first view')).toBeTruthy();
});
