import { me, quick, draftId, draft, saveDraft } from './device';
import { api, type Subtitle } from '@bogosa/contract';
import { act, screen, waitFor, within } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import {
  aPage,
  aProduct,
  aVideo,
  fakeServer,
  press,
  renderScreen,
  typeInto,
  videoPlayers,
} from '@testing';
import { toEdit, withClip, withClipMoved, type Draft } from '../drafts/draft';
import { changeDraft } from '../drafts/store';
import { DraftsScreen } from '../screens/DraftsScreen';
import { EditorScreen } from '../screens/EditorScreen';
import { PublishScreen } from '../screens/PublishScreen';

const openEditor = () => renderScreen(EditorScreen, { me, params: { draftId } });
const line = (startMs: number, endMs: number, text = 'Hi') => ({ startMs, endMs, text });
const linesToSend = () => toEdit(draft() as Draft).subtitles;
const trimFirst =
  (trim: object) =>
  ({ clips }: Draft) => ({ clips: withClip(clips, 'a.mov', trim) });
const swap = ({ clips }: Draft) => ({ clips: withClipMoved(clips, 0, 1) });

describe('subtitles and moments follow the footage of two 10 s clips', () => {
  test.each([
    ['a change of speed', line(12_000, 14_000), { preset: quick }, [line(6000, 7000)]],
    ['a trim before them', line(12_000, 14_000), trimFirst({ endMs: 4000 }), [line(6000, 8000)]],
    ['a trim into them', line(2000, 6000), trimFirst({ startMs: 3000 }), [line(0, 3000)]],
    ['a trim of all of them', line(2000, 3000), trimFirst({ startMs: 3000 }), []],
    [
      'a trim at a cut that they span',
      line(8000, 11_000),
      trimFirst({ endMs: 9000 }),
      [line(8000, 10_000)],
    ],
    ['a change of order', line(2000, 3000), swap, [line(12_000, 13_000)]],
    ['the parting of their clips', line(8000, 11_000), swap, [line(18_000, 20_000)]],
  ])('through %s', (_change, before, change, after) => {
    saveDraft({ subtitles: [before], moments: [{ ...before, productId: 'cream' }] });
    changeDraft(draftId, change);
    expect(linesToSend()).toEqual(after);
    expect(draft()?.moments).toMatchObject(draft()?.subtitles ?? {});
  });

  test('and come back whole when a trim is undone', async () => {
    saveDraft({ subtitles: [line(5000, 8000)] });
    await openEditor();
    await typeInto('End', '1');
    await press('Subtitles', 'tab');
    expect(screen.getByText("Trimmed out, so it won't show")).toBeTruthy();
    await press('Clips', 'tab');
    await typeInto('End', '10');
    expect(linesToSend()).toEqual([line(5000, 8000)]);
  });
});

test('auto-draft goes on across steps, holds Next back, and gives way to a line typed meanwhile', async () => {
  let finish = (_lines: Subtitle[]) => {};
  fakeServer.on(
    api.draftSubtitles,
    () => new Promise((resolve) => (finish = (subtitles) => resolve({ subtitles }))),
  );
  saveDraft();
  await openEditor();
  await press('Subtitles', 'tab');
  await press('Auto-draft');
  await screen.findByText('Listening to your clips');
  await press('Style', 'tab');
  await press('Quick 2×', 'radio');
  await press('Subtitles', 'tab');
  expect(screen.getByText('Listening to your clips')).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
  await press('Add subtitle');
  await typeInto('Text', 'Mine');
  await press('Save');

  await act(async () => finish([line(1000, 2000, 'under mine'), line(8000, 10_000, 'heard')]));
  expect(linesToSend()).toEqual([line(0, 3000, 'Mine'), line(4000, 5000, 'heard')]);
  expect(screen.getByRole('button', { name: 'Next' })).toBeEnabled();
});

test('dragging End past Start leaves Start where it is', async () => {
  saveDraft();
  changeDraft(draftId, trimFirst({ startMs: 5000 }));
  await openEditor();
  // Unmeasured, the track is one pixel long, from x = 10.
  await act(async () =>
    fireGestureHandler(getByGestureTestId('Trim from'), [
      { state: State.BEGAN, x: 11 },
      { state: State.ACTIVE, x: 10.9 },
      { x: 10.2 },
      { state: State.END, x: 10.2 },
    ]),
  );
  expect(draft()?.clips[0]).toMatchObject({ startMs: 5000, endMs: 5100 });
});

test("a recipe says when it sets the preset, and leaves the creator's own alone", async () => {
  saveDraft();
  await openEditor();
  await press('Unboxing', 'radio');
  expect(await screen.findByText(/The recipe set the Quick preset/)).toBeTruthy();

  await press('Freestyle', 'radio');
  await act(async () => changeDraft(draftId, { preset: { ...quick, id: 'own' } }));
  await press('Unboxing', 'radio');
  expect(draft()).toMatchObject({ recipe: { id: 'unboxing' }, preset: { id: 'own' } });
});

test('the preview breaks a subtitle where the render does, and Library stays off the scrolling rail', async () => {
  saveDraft({ subtitles: [line(0, 2000, '가나다라마바사아자차카타파하')] });
  await openEditor();
  expect(screen.getByText('가나다라마바사아자차카타\n파하')).toBeTruthy();
  const rail = screen.UNSAFE_getAllByType(ScrollView).find(({ props }) => props.horizontal);
  expect(within(rail).getAllByRole('radio')).toHaveLength(2);
  expect(within(rail).queryByRole('button', { name: 'Library' })).toBeNull();
});

describe('marking moments', () => {
  const [cream, cup] = [aProduct({ title: 'Cream' }), aProduct({ title: 'Cup' })];

  test('before publishing shows the frame, and sends only those of tagged products', async () => {
    saveDraft({ products: [cream], moments: [{ productId: cup.id, startMs: 0, endMs: 1000 }] });
    fakeServer.on(api.createVideo, aVideo({ status: 'processing' }));
    await renderScreen(PublishScreen, { me, params: { draftId } });
    await press('Cream');
    await typeInto('End', '30');
    await typeInto('Start', '25');
    await press('Done');
    expect(await screen.findByText('A moment must start before the video ends')).toBeTruthy();
    await typeInto('Start', '12');
    await waitFor(() =>
      expect(videoPlayers.at(-1)).toMatchObject({
        source: expect.stringMatching(/b\.mov$/),
        currentTime: 2,
      }),
    );
    await press('Done');
    await press('Publish');
    await waitFor(() =>
      expect(fakeServer.calls(api.createVideo)[0]?.body.moments).toEqual([
        { productId: cream.id, startMs: 12_000, endMs: 20_000 },
      ]),
    );
  });

  test('in Edit video saves nothing else, and keeps one that was marked elsewhere', async () => {
    const moments = [{ productId: cream.id, startMs: 0, endMs: 2000 }];
    const video = aVideo({ products: [cream, cup], moments });
    fakeServer.on(api.listMemberVideos, aPage([video]));
    fakeServer.on(api.updateVideo, video);
    await renderScreen(DraftsScreen, { me });
    await press('Edit video');
    await press('Cup');
    await press('Done');
    await press('Remove moment 1');
    const theirs = { productId: cream.id, startMs: 3000, endMs: 4000 };
    fakeServer.on(api.getVideo, { ...video, moments: [...moments, theirs] });
    await press('Save');
    await waitFor(() =>
      expect(fakeServer.calls(api.updateVideo)[0]?.body).toEqual({
        moments: [{ productId: cup.id, startMs: 2000, endMs: 5000 }, theirs],
      }),
    );
  });
});
