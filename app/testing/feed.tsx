import { api, type Video } from '@bogosa/contract';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FeedUpkeep } from '@/features/feed/FeedUpkeep';
import { FeedScreen } from '@/features/feed/screens/FeedScreen';
import { VideoScreen } from '@/features/feed/screens/VideoScreen';
import type { ScreenProps } from '@/navigation';
import { aPage, aVideo, fakeServer, refuse, renderScreen, swipe, videoPlayers } from './index';
// A first frame loads the other screens.
import './wholeApp';

export const Feed = () => (
  <>
    <FeedUpkeep />
    <FeedScreen />
  </>
);
export const OneVideo = (props: ScreenProps<'Video'>) => (
  <>
    <FeedUpkeep />
    <VideoScreen {...props} />
  </>
);

export const clips = (count: number) =>
  Array.from({ length: count }, (_, at) => aVideo({ id: `v${at + 1}`, caption: `Clip ${at + 1}` }));
export const alive = () => videoPlayers.filter((player) => !player.released);
export const idOf = (player: { source: unknown }) =>
  /videos\/(\w+)/.exec(JSON.stringify(player.source))?.[1];
export const playing = () => videoPlayers.filter((player) => player.playing).map(idOf);
export const sentEvents = () => fakeServer.calls(api.sendEvents).flatMap(({ body }) => body.events);
export const fire = (event: string, payload: object) =>
  act(async () => videoPlayers.find((player) => player.playing)?.fire(event, payload));

export function serve(videos: Video[]) {
  fakeServer.on(api.getFeed, aPage(videos));
  fakeServer.on(
    api.getVideo,
    ({ params }) => videos.find(({ id }) => id === params.id) ?? refuse(404, 'not_found', 'Gone'),
  );
  fakeServer.on(api.sendEvents);
}

export async function openFeed(videos: Video[]) {
  serve(videos);
  await renderScreen(Feed);
  await waitFor(() => expect(playing()).toEqual([videos[0]?.id]));
  await act(async () => fireEvent(screen.getByTestId('video-view'), 'firstFrameRender'));
}

export const drag = (translationY: number) => swipe('pager', translationY);
