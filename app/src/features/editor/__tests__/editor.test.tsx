import {
  mockFiles,
  me,
  quick,
  permissions,
  upload,
  answer,
  draftId,
  draft,
  saveDraft,
} from './device';
import { api } from '@bogosa/contract';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as picker from 'expo-image-picker';
import { openSettings } from 'expo-linking';
import {
  aPage,
  arriveAt,
  aUser,
  aVideo,
  fakeServer,
  press,
  refuse,
  renderScreen,
  typeInto,
  videoPlayers,
} from '@testing';
import { changeDraft } from '../drafts/store';
import { parseSeconds } from '../drafts/timeline';
import { DraftsScreen } from '../screens/DraftsScreen';
import { EditorScreen } from '../screens/EditorScreen';

const picked = (...durations: number[]) => ({
  assets: durations.map((duration) => ({ uri: 'file:///cache/IMG.MOV', duration })),
});
const openEditor = () => renderScreen(EditorScreen, { me, params: { draftId } });

describe('the editor', () => {
  test('Acceptance check 11: Camera permission denied', async () => {
    answer(permissions.Camera, { granted: false });
    answer(picker.launchImageLibraryAsync, picked(12_000));
    await openEditor();
    await press('Camera');
    expect(await screen.findByText(/Allow the camera in settings/)).toBeTruthy();
    await press('Open settings', 'link');
    expect(openSettings).toHaveBeenCalled();
    expect(picker.launchCameraAsync).not.toHaveBeenCalled();

    fireEvent.press(screen.getByRole('button', { name: 'Library' }));
    expect(await screen.findByRole('radio', { name: 'Clip 1, 12.0 s' })).toBeTruthy();
    expect([...mockFiles]).toEqual([expect.stringMatching(/^file:\/\/\/documents\/.+\.MOV$/)]);
  });

  test('explains a denied microphone, and the storage that an old Android wants for the camera', async () => {
    answer(permissions.Microphone, { granted: false });
    await openEditor();
    await press('Camera');
    expect(await screen.findByText('Microphone access is off')).toBeTruthy();

    answer(permissions.Microphone, { granted: true });
    jest
      .mocked(picker.launchCameraAsync)
      .mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });
    await press('Camera');
    expect(await screen.findByText('Photo access is off')).toBeTruthy();
  });

  test('takes ten clips and no more', async () => {
    answer(picker.launchImageLibraryAsync, picked(...Array(11).fill(1000)));
    await openEditor();
    fireEvent.press(screen.getByRole('button', { name: 'Library' }));
    expect(await screen.findByText('A video can have up to 10 clips')).toBeTruthy();
    expect(draft()?.clips).toHaveLength(10);
    expect(picker.launchImageLibraryAsync).toHaveBeenCalledWith(
      expect.objectContaining({ shouldDownloadFromNetwork: true }),
    );
  });

  test('trims, reorders and removes clips; a recipe guides without cutting, and the total counts speed', async () => {
    saveDraft();
    await openEditor();
    await typeInto('End', '5,5');
    fireEvent(screen.getByRole('slider', { name: 'Trim from' }), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });
    await press('Move later');
    expect(draft()?.clips).toMatchObject([
      { fileName: 'b.mov' },
      { fileName: 'a.mov', startMs: 500, endMs: 5500 },
    ]);

    await press('Unboxing', 'radio');
    expect(screen.getByText('5.0 of 3 s')).toBeTruthy();
    expect(screen.getByText(/^7\.5 s in all/)).toBeTruthy();

    await press(/^Clip 1/, 'radio');
    await press('Remove clip');
    await press('Remove');
    expect(
      await screen.findByText('A video must last 3 to 180 seconds; this one lasts 2.5'),
    ).toBeTruthy();
    expect(mockFiles.size).toBe(1);
    await press('Subtitles', 'tab');
    expect(screen.getByRole('button', { name: 'Next', disabled: true })).toBeTruthy();
  });

  test('the preview plays each trim in turn, at the speed, under the subtitles of that moment', async () => {
    saveDraft({ preset: quick });
    changeDraft(draftId, ({ clips }) => ({
      subtitles: [{ startMs: 2000, endMs: 4000, text: '촉촉해요' }],
      clips: clips.map((clip) => ({ ...clip, startMs: 2000, endMs: 6000 })),
    }));
    await openEditor();
    await press('Play');
    const [first, second] = videoPlayers;
    expect(videoPlayers).toMatchObject([
      { playing: true, currentTime: 2, playbackRate: 2 },
      { playing: false, currentTime: 2 },
    ]);
    expect(screen.queryByText('촉촉해요')).toBeNull();

    Object.assign(first ?? {}, { currentTime: 6 });
    expect(await screen.findByText('촉촉해요')).toBeTruthy();
    await waitFor(() => expect([first?.released, second?.playing]).toEqual([true, true]));
    await act(async () => second?.fire('playToEnd'));
    expect(screen.getByRole('button', { name: 'Play' })).toBeTruthy();
  });

  test('subtitles are drafted or typed, and a failed draft says to add them manually', async () => {
    saveDraft();
    fakeServer.on(api.draftSubtitles, () => refuse(409, 'cannot_draft', 'No'));
    await openEditor();
    await press('Subtitles', 'tab');
    await press('Auto-draft');
    expect(await screen.findByText("Couldn't draft subtitles; add them manually")).toBeTruthy();

    fakeServer.on(api.draftSubtitles, {
      subtitles: [{ startMs: 1000, endMs: 2000, text: 'so soft' }],
    });
    await press('Auto-draft');
    await press(/so soft/);
    await typeInto('Text', 'So soft!');
    await typeInto('End', '0.5');
    await press('Save');
    expect(await screen.findByText('A subtitle must end after it starts')).toBeTruthy();
    await typeInto('End', '3초');
    await press('Save');
    expect(draft()?.subtitles).toEqual([{ startMs: 1000, endMs: 3000, text: 'So soft!' }]);
    expect(upload).toHaveBeenCalledTimes(2);
    await press('Next');
    expect(await arriveAt('Publish')).toEqual({ draftId });
  });

  test('offers creator mode to a member who has not turned it on', async () => {
    await renderScreen(EditorScreen, { me: aUser({ isCreator: false }) });
    expect(screen.getByRole('button', { name: 'Become a creator' })).toBeTruthy();
  });

  test('reads times as people type them', () => {
    expect(['3', '2.5', '.5', '2,5', '1:05', ' 4 s', '', '-1', 'abc'].map(parseSeconds)).toEqual([
      3000,
      2500,
      500,
      2500,
      65_000,
      4000,
      NaN,
      NaN,
      NaN,
    ]);
  });
});

test.each([
  ['failed', 'Retry'],
  ['processing', 'Edit video'],
] as const)('Drafts lists a %s video once, with %s', async (stage, action) => {
  const video = aVideo({ caption: 'My find', status: stage });
  saveDraft({ caption: 'My find', stage, videoId: video.id });
  fakeServer.on(api.listMemberVideos, aPage([video, aVideo({ caption: 'An older one' })]));
  await renderScreen(DraftsScreen, { me });
  await screen.findByText('An older one');
  expect(screen.getAllByText('My find')).toHaveLength(1);
  expect(screen.getAllByRole('button', { name: action })).toHaveLength(stage === 'failed' ? 1 : 2);
});
