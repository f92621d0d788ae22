import { api, type Video } from '@bogosa/contract';
import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { clearVideoCacheAsync, setVideoCacheSizeAsync } from 'expo-video';
import { Platform, Share } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import {
  aPage,
  aProduct,
  arriveAt,
  aUser,
  aVideo,
  fakeServer,
  fakeSocket,
  loseReply,
  press,
  renderScreen,
  setOnline,
  videoPlayers,
} from '@testing';
import { navigationRef } from '@/navigation';
import { invalidate, keyOf, queryClient } from '@/services/api';
import { flushEvents } from '@/services/events';
import { forgetSession } from '@/services/session';
import {
  alive,
  clips,
  drag,
  Feed,
  fire,
  idOf,
  OneVideo,
  openFeed,
  playing,
  sentEvents,
  serve,
} from '../../../../testing/feed';

afterEach(() => focusManager.setFocused(undefined));

it('turns for a flick whose moves all came as one', async () => {
  await openFeed(clips(3));
  const lifted = { absoluteY: 100, translationY: 0, velocityY: 0 };
  await act(async () =>
    fireGestureHandler(getByGestureTestId('pager'), [
      { state: State.BEGAN, absoluteY: 700 },
      { state: State.ACTIVE, ...lifted },
      { state: State.END, ...lifted },
    ]),
  );
  await waitFor(() => expect(playing()).toEqual(['v2']));
});

it('plays one of at most three cached players, and none when covered or in the background', async () => {
  await openFeed(clips(6));
  expect(setVideoCacheSizeAsync).toHaveBeenCalledWith(256 * 1024 ** 2);
  expect(videoPlayers[0]).toMatchObject({
    source: { useCaching: true },
    loop: true,
    audioMixingMode: 'auto',
    muted: false,
    bufferOptions: { preferredForwardBufferDuration: 8 },
  });

  for (const id of ['v2', 'v3', 'v4']) {
    await drag(-600);
    await waitFor(() => expect(playing()).toEqual([id]));
  }
  await waitFor(() => expect(alive().map(idOf)).toEqual(['v3', 'v4', 'v5']));
  expect(screen.queryByText('Clip 5')).toBeNull();
  await press('Mute');
  expect(alive().map((player) => player.muted)).toEqual([true, true, true]);

  await act(async () => focusManager.setFocused(false));
  expect(playing()).toEqual([]);
  await act(async () => focusManager.setFocused(true));
  await press('@hana', 'link');
  await arriveAt('Member');
  expect(playing()).toEqual([]);
  expect(alive().map(idOf)).toEqual(['v4']);
  await act(async () => navigationRef.goBack());
  await waitFor(() => expect(playing()).toEqual(['v4']));

  jest.mocked(clearVideoCacheAsync).mockClear();
  await act(forgetSession);
  await waitFor(() => expect(clearVideoCacheAsync).toHaveBeenCalled());
  expect(alive()).toEqual([]);
});

it('records a view, watch time and a tap, and lets a screen reader turn the page', async () => {
  const product = aProduct({ title: 'Cream', stock: 3 });
  await openFeed([aVideo({ id: 'v1' }), aVideo({ id: 'v2', products: [product] })]);
  Object.assign(videoPlayers[0] ?? {}, { duration: 10 });
  await fire('timeUpdate', { currentTime: 1.5, bufferedPosition: 5 });
  await act(async () =>
    fireEvent(screen.getByRole('button', { name: /^Pause/ }), 'accessibilityAction', {
      nativeEvent: { actionName: 'next' },
    }),
  );

  expect(playing()).not.toContain('v1');
  await screen.findByText('Creator earns a commission on purchases');
  await press('Cream, ₩19,990, 3 left');
  expect(await arriveAt('Product')).toEqual({ id: product.id });
  await flushEvents();
  expect(sentEvents()).toMatchObject([
    { type: 'view', videoId: 'v1' },
    { type: 'watch', videoId: 'v1', watchMs: 1500 },
    { type: 'product_click', videoId: 'v2', productId: product.id },
  ]);
});

it('likes at once, takes it back on failure, and never queues a like', async () => {
  await openFeed([aVideo({ id: 'v1', likeCount: 4 })]);
  let answer = () => {};
  fakeServer.on(api.sendEvents, () =>
    new Promise<void>((resolve) => (answer = resolve)).then(loseReply),
  );
  await press('Like, 4');
  await screen.findByRole('button', { name: 'Unlike, 5' });
  await act(async () => answer());
  await screen.findByRole('button', { name: 'Like, 4' });

  await setOnline(false);
  await press('Like, 4');
  await setOnline(true);
  await flushEvents();
  expect(screen.getByRole('button', { name: 'Like, 4' })).toBeOnTheScreen();
  expect(sentEvents()).toHaveLength(1);
});

it('offers Retry on a video that fails, and shares its link', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await openFeed(clips(2));
  await fire('statusChange', { status: 'error' });
  expect(screen.getByText("Couldn't play this video")).toBeOnTheScreen();
  await press('Retry');
  await waitFor(() => expect(playing()).toEqual(['v1']));

  fakeServer.on(api.shareVideo, { shareCount: 1 });
  await press('Share, 0');
  await screen.findByRole('button', { name: 'Share, 1' });
  const link = 'http://localhost:4000/app/videos/v1';
  expect(share).toHaveBeenCalledWith(Platform.OS === 'ios' ? { url: link } : { message: link });
});

it('tries a video that failed to preload again when its turn comes', async () => {
  await openFeed(clips(2));
  await waitFor(() => expect(alive().map(idOf)).toEqual(['v1', 'v2']));
  await act(async () => alive()[1]?.fire('statusChange', { status: 'error' }));
  await drag(-600);
  await waitFor(() => expect(playing()).toEqual(['v2']));
});

it('loads a failed video and picture again once the server is back, and no other picture', async () => {
  await openFeed([aVideo({ id: 'v1', products: [aProduct({ imageUrl: '/cream.jpg' })] })]);
  const [failed, loaded] = screen.UNSAFE_getAllByType(Image).map(({ instance }) => instance);
  await act(async () => fakeSocket.drop());
  await fire('statusChange', { status: 'error' });
  await act(async () => failed.props.onError?.({ error: 'Refused' }));
  expect(playing()).toEqual([]);

  await act(async () => fakeSocket.connect());
  await waitFor(() => expect(playing()).toEqual(['v1']));
  const pictures = screen.UNSAFE_getAllByType(Image).map(({ instance }) => instance);
  expect([pictures.includes(failed), pictures.includes(loaded)]).toEqual([false, true]);
});

it('shows Retry after a failure, and the empty message only after an empty answer', async () => {
  fakeServer.on(api.getFeed, loseReply);
  await renderScreen(Feed);
  await screen.findByText("Couldn't load this");
  expect(screen.queryByText(/^Follow creators/)).toBeNull();
  serve([]);
  await press('Retry');
  await screen.findByText('Follow creators or widen your preferences');

  serve(clips(1));
  await drag(600);
  await screen.findByText('Clip 1');
});

it('shows the saved feed while the server is slow, then keeps that card and ranks the rest', async () => {
  const [first, second, third] = clips(3) as [Video, Video, Video];
  serve([first, second, third]);
  let answer = () => {};
  fakeServer.on(api.getFeed, () =>
    new Promise<void>((resolve) => (answer = resolve)).then(() => aPage([third, first])),
  );
  const key = keyOf(api.getFeed, 'list', { query: { tab: 'for_you' } });
  queryClient.setQueryData(key, { id: 'saved', rankedAt: 0, pages: [aPage([first, second])] });
  await renderScreen(Feed);
  await screen.findByText('Clip 1');

  await act(async () => answer());
  await screen.findByText('Clip 3', { includeHiddenElements: true });
  expect(playing()).toEqual(['v1']);
  await drag(-600);
  await screen.findByText('Clip 3');
});

it('drops a card that is reported, or gone from the server', async () => {
  const videos = clips(3);
  await openFeed(videos);
  serve(videos.slice(2));
  fakeServer.on(api.report, ({ body }) => ({
    ...body,
    id: 'r',
    reporterId: 'me',
    status: 'open' as const,
  }));
  await press('More');
  await press('Report');
  await press('Spam', 'radio');
  await press('Send report');
  await waitFor(() => expect(playing()).toEqual(['v3']));
  expect(screen.queryByText(/Clip [12]/, { includeHiddenElements: true })).toBeNull();
});

it("takes one's own failed draft through retry and processing to publishing", async () => {
  const me = aUser({ isCreator: true });
  const ready = aVideo({ id: 'v1', creator: me, visibility: 'draft' });
  const failure = { en: 'The clip is damaged', ko: '손상된 클립이에요' };
  const processing = { ...ready, status: 'processing', url: null } as const;
  const thenServe = (video: Video) => () => {
    serve([video]);
    return video;
  };
  serve([{ ...processing, status: 'failed', failure }]);
  fakeServer.on(api.retryVideo, thenServe(processing));
  fakeServer.on(api.updateVideo, thenServe({ ...ready, visibility: 'public' }));
  await renderScreen(OneVideo, { me, params: { id: 'v1' } });

  await screen.findByText(failure.en);
  await press('Retry');
  await screen.findByText('Processing your video');
  serve([ready]);
  await act(() => invalidate(api.getVideo));
  await press('Publish');
  await screen.findByText('Your video is published');
  await screen.findByRole('button', { name: 'Share, 0' });
  expect(fakeServer.calls(api.updateVideo)[0]?.body).toMatchObject({ visibility: 'public' });
});
