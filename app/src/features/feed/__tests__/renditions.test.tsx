import { act, waitFor } from '@testing-library/react-native';
import { aVideo, setOnline } from '@testing';
import { alive, drag, openFeed } from '../../../../testing/feed';
import { chooseRendition, noteLoaded, noteSpeed } from '../linkSpeed';
import { isSlow, speedOf } from '../logic/renditions';
import { usePlaybackSettings } from '../playbackSettings';

function withBoth(id: string) {
  const [url, small] = [`/videos/${id}/video.mp4`, `/videos/${id}/small.mp4`];
  const renditions = [
    { height: 1280, url },
    { height: 640, url: small },
  ];
  return { ...aVideo({ id, renditions }), url };
}
const fileOf = ({ source }: { source: unknown }) =>
  /\w+\/\w+\.mp4/.exec(JSON.stringify(source))?.[0];

afterEach(() => usePlaybackSettings.setState({ savesData: false }));

it('goes by the median speed, whichever rendition measured it', () => {
  expect([[], [1], [1, 9], [9, 1, 9], [1, 9, 1]].map(isSlow)).toEqual([
    false,
    true,
    true,
    false,
    true,
  ]);
  expect(isSlow([speedOf(2, 0.5, false)])).toBe(false);
  expect(isSlow([speedOf(2, 0.5, true)])).toBe(true);
});

it('on a slow link, loads only small renditions and only ahead', async () => {
  await openFeed(['v1', 'v2', 'v3'].map(withBoth));
  await waitFor(() => expect(alive().map(fileOf)).toEqual(['v1/video.mp4', 'v2/video.mp4']));
  // Once both have been measured.
  await new Promise((resolve) => setTimeout(resolve, 600));
  await act(async () => [1, 1, 1].forEach(noteSpeed));
  await drag(-600);
  await waitFor(() => expect(alive().map(fileOf)).toEqual(['v2/video.mp4', 'v3/small.mp4']));
});

it('always loads small under Data saver, where there is one', () => {
  noteSpeed(50);
  expect(chooseRendition(withBoth('v1')).isSmall).toBe(false);
  usePlaybackSettings.setState({ savesData: true });
  expect(chooseRendition(withBoth('v1')).url).toMatch(/small/);
  expect(chooseRendition({ ...withBoth('v1'), renditions: [] }).url).toMatch(/video\.mp4/);
});

it('asks offline for whichever rendition the cache was given', async () => {
  noteLoaded('v1', true);
  noteLoaded('v2', false);
  usePlaybackSettings.setState({ savesData: true });
  await setOnline(false);
  expect(['v1', 'v2'].map((id) => chooseRendition(withBoth(id)).isSmall)).toEqual([true, false]);
});
