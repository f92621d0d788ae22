import { api, type Video } from '@bogosa/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { Button } from 'react-native';
import {
  aPage,
  aProduct,
  aUser,
  aVideo,
  fakeServer,
  press,
  refuse,
  renderScreen,
  setOnline,
} from '@testing';
import { useFollow } from '@/features/profile/startup';
import { invalidate, keyOf } from '@/services/api';
import { clips, drag, Feed, openFeed, playing, serve } from '../../../../testing/feed';

const hana = aUser({ handle: 'hana' });
const jun = aUser({ handle: 'jun' });
const catalogue = [
  aVideo({ id: 'h1', creator: hana }),
  aVideo({ id: 'h2', creator: hana }),
  aVideo({ id: 'j1', creator: jun }),
];
const EMPTY = 'Follow creators or widen your preferences';
const CAUGHT_UP = "You're all caught up";

function WithSearch() {
  const setFollowed = useFollow(jun.id);
  return (
    <>
      <Feed />
      <Button title="Follow from elsewhere" onPress={() => setFollowed(true)} />
    </>
  );
}

/** A server that remembers follows, and takes each only once `link` lets it through. */
async function openWithFollows(followedIds: string[], link = Promise.resolve()) {
  const followed = new Set(followedIds);
  const cards = (): Video[] =>
    catalogue.map((video) => ({ ...video, isFollowed: followed.has(video.creatorId) }));
  fakeServer.on(api.getFeed, ({ query }) =>
    aPage(cards().filter((video) => query.tab === 'for_you' || video.isFollowed)),
  );
  fakeServer.on(api.getVideo, ({ params }) => cards().find(({ id }) => id === params.id) as Video);
  fakeServer.on(api.follow, ({ params }) => link.then(() => void followed.add(params.id ?? '')));
  fakeServer.on(api.unfollow, ({ params }) => void followed.delete(params.id ?? ''));
  await renderScreen(WithSearch);
  await waitFor(() => expect(playing()).toEqual(['h1']));
}

it('shows the empty message in Following once its only creator is unfollowed', async () => {
  await openWithFollows([hana.id]);
  await press('Following', 'tab');
  await press('For you', 'tab');
  await press('Unfollow @hana');
  await press('Following', 'tab');
  await screen.findByText(EMPTY);
  expect(playing()).toEqual([]);
});

it('adds a creator who is followed while Following is open', async () => {
  await openWithFollows([hana.id]);
  await press('Following', 'tab');
  await screen.findByRole('button', { name: 'Unfollow @hana' });
  await press(/Follow from elsewhere/i);
  await drag(-600);
  await screen.findByText('@jun', { includeHiddenElements: true });
  await drag(-600);
  await waitFor(() => expect(playing()).toEqual(['j1']));
});

it('starts from the top when preferences are saved at the closing card', async () => {
  await openFeed(clips(1));
  await drag(-600);
  await screen.findByText(CAUGHT_UP);
  await act(() => invalidate(api.getFeed));
  await waitFor(() => expect(playing()).toEqual(['v1']));
});

it('keeps a follow on a slow link through other answers, and then fills Following', async () => {
  let letThrough = () => {};
  await openWithFollows([], new Promise((resolve) => (letThrough = resolve)));
  await press('Follow @hana');
  await drag(-600);
  await waitFor(() => expect(fakeServer.calls(api.getVideo).at(-1)?.params.id).toBe('h2'));
  await act(async () => {});
  expect(screen.getByRole('button', { name: 'Unfollow @hana' })).toBeOnTheScreen();

  await press('Following', 'tab');
  await waitFor(() => expect(fakeServer.calls(api.getFeed).at(-1)?.query.tab).toBe('following'));
  await act(async () => {});
  expect(screen.queryByText(EMPTY)).toBeNull();
  await act(async () => letThrough());
  await waitFor(() => expect(playing()).toEqual(['h1']));
});

it('shows the whole picture and the whole cover', async () => {
  await openFeed(clips(1));
  expect(screen.getByTestId('video-view')).toHaveProp('contentFit', 'contain');
  const pictures = screen.UNSAFE_getAllByType(Image).map(({ props }) => props);
  expect(pictures.find(({ source }) => /cover/.test(source.uri))?.contentFit).toBe('contain');
});

it('refuses a like of a video that has gone, which gives way, in the saved feed too', async () => {
  const videos = clips(2);
  await openFeed(videos);
  serve(videos.slice(1));
  await press('Like, 0');
  await screen.findByText('Gone');
  await waitFor(() => expect(playing()).toEqual(['v2']));
  await waitFor(async () =>
    expect((await AsyncStorage.getItem('server-cache'))?.match(/Clip \d/g)).toEqual(['Clip 2']),
  );
});

it('walks on through later pages, and ranks anew when the cursor has expired', async () => {
  const videos = clips(3);
  const starts = [aPage(videos.slice(0, 1), 'second'), aPage(videos.toReversed())];
  serve(videos);
  fakeServer.on(api.getFeed, ({ query }) => {
    if (query.cursor === 'second') return aPage(videos.slice(1, 2), 'third');
    return (!query.cursor && starts.shift()) || refuse(409, 'cursor_expired', 'Expired');
  });
  await renderScreen(Feed);
  await waitFor(() => expect(starts).toEqual([]));
  await screen.findByText('Clip 3', { includeHiddenElements: true });
  expect(playing()).toEqual(['v1']);
  const cursors = fakeServer.calls(api.getFeed).map(({ query }) => query.cursor);
  expect(cursors).toEqual([undefined, 'second', 'third', undefined]);
});

it('plays, offline, a feed that version 0.1 saved', async () => {
  const card = aVideo({ id: 'old', products: [aProduct({ title: 'Cream' })] });
  const { moments: _moments, renditions: _renditions, durationMs: _durationMs, ...saved } = card;
  const queryKey = keyOf(api.getFeed, 'list', { query: { tab: 'for_you' } });
  const data = { id: 'ranking', rankedAt: 0, pages: [aPage([saved])] };
  const state = { data, dataUpdatedAt: 1, status: 'success', fetchStatus: 'idle' };
  const queries = [
    { queryKey, queryHash: JSON.stringify(queryKey), state, meta: { persist: true } },
  ];
  const client = { buster: '', timestamp: Date.now(), clientState: { mutations: [], queries } };
  await AsyncStorage.setItem('server-cache', JSON.stringify(client));
  await setOnline(false);
  await renderScreen(Feed);
  await waitFor(() => expect(playing()).toEqual(['old']));
  expect(screen.getByRole('button', { name: /^Cream/ })).toBeOnTheScreen();
});
